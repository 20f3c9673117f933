import {useIntl} from 'react-intl';
import {DuplicateInventoryNumberError} from '../../catalog/errors';
import {useRestoreWorksMutation} from '../../store/trash';
import {useDialogs} from '../sheets/useDialogs';
import {messages} from './messages';

/** Returns a function that takes a work out of the trash, and resolves with false if the user declines a new inventory number. */
export function useRestoreWork(): (workId: string) => Promise<boolean> {
  const {formatMessage} = useIntl();
  const {confirmAction} = useDialogs();
  const [restoreWorks] = useRestoreWorksMutation();

  return async workId => {
    try {
      await restoreWorks({workIds: [workId]}).unwrap();
      return true;
    } catch (error) {
      if (!(error instanceof DuplicateInventoryNumberError)) {
        throw error;
      }
      const clash = {...error.clash};
      const acceptsNewNumber = await confirmAction({
        title: formatMessage(messages.numberTakenTitle, clash),
        description: formatMessage(messages.numberTakenDescription, clash),
        confirmLabel: formatMessage(messages.useNumber, clash),
      });
      if (acceptsNewNumber) {
        await restoreWorks({
          workIds: [workId],
          renumbersDuplicates: true,
        }).unwrap();
      }
      return acceptsNewNumber;
    }
  };
}
