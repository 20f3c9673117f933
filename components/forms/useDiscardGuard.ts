import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import {useBackButton} from '../../navigation/useBackButton';
import {useDialogs} from '../sheets/useDialogs';

/**
 * Returns a function that calls `leaveScreen`, after asking if there are unsaved
 * changes. Android's back button does the same.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  leaveScreen: () => void,
): () => Promise<void> {
  const {formatMessage} = useIntl();
  const {confirmAction} = useDialogs();

  async function requestLeave(): Promise<void> {
    const canLeave =
      !hasUnsavedChanges ||
      (await confirmAction({
        title: formatMessage(commonMessages.discardTitle),
        description: formatMessage(commonMessages.discardDescription),
        confirmLabel: formatMessage(commonMessages.discard),
        cancelLabel: formatMessage(commonMessages.keepEditing),
        isDestructive: true,
      }));
    if (canLeave) {
      leaveScreen();
    }
  }

  useBackButton(requestLeave);
  return requestLeave;
}
