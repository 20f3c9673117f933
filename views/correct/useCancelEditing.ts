import {useIntl} from 'react-intl';
import {useDialogs} from '../../components/sheets/useDialogs';
import {commonMessages} from '../../i18n/commonMessages';
import type {Correction} from '../../imaging/types';
import {useNavigation} from '../../navigation/useNavigation';

/** Returns a function that closes the screen, after a confirmation if there are edits. */
export function useCancelEditing(): (
  edits: Correction | null,
) => Promise<void> {
  const {formatMessage} = useIntl();
  const {confirmAction} = useDialogs();
  const {closeScreen} = useNavigation();

  function confirmDiscard(): Promise<boolean> {
    return confirmAction({
      title: formatMessage(commonMessages.discardTitle),
      description: formatMessage(commonMessages.discardDescription),
      confirmLabel: formatMessage(commonMessages.discard),
      cancelLabel: formatMessage(commonMessages.keepEditing),
      isDestructive: true,
    });
  }

  return async edits => {
    if (!edits || (await confirmDiscard())) {
      await closeScreen();
    }
  };
}
