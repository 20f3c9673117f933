import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import {
  useRestoreWorksMutation,
  useTrashWorksMutation,
} from '../../store/trash';
import {useDialogs} from '../sheets/useDialogs';
import {useToasts} from '../toasts/useToasts';
import {messages} from './messages';

/**
 * Returns a function that asks, moves works to the trash and offers Undo. It resolves with
 * whether they were moved. `onConfirm` finishes before they are.
 */
export function useDeleteWorks(
  onConfirm?: () => Promise<void>,
): (workIds: string[]) => Promise<boolean> {
  const {formatMessage} = useIntl();
  const {confirmAction} = useDialogs();
  const {showToast, showError} = useToasts();
  const [trashWorks] = useTrashWorksMutation();
  const [restoreWorks] = useRestoreWorksMutation();

  return async workIds => {
    const count = workIds.length;
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.deleteTitle, {count}),
      description: formatMessage(messages.deleteDescription, {count}),
      confirmLabel: formatMessage(commonMessages.delete),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await onConfirm?.();
      await trashWorks(workIds).unwrap();
    } catch (error) {
      showError(error);
      return false;
    }
    showToast({
      tone: 'success',
      message: formatMessage(messages.deleted, {count}),
      action: {
        label: formatMessage(commonMessages.undo),
        onPress: () => restoreWorks({workIds}).unwrap().catch(showError),
      },
    });
    return true;
  };
}
