import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import {useDialogs} from '../sheets/useDialogs';

/** Returns a function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const {formatMessage} = useIntl();
  const {confirmAction} = useDialogs();
  return () =>
    confirmAction({
      title: formatMessage(commonMessages.discardTitle),
      description: formatMessage(commonMessages.discardDescription),
      confirmLabel: formatMessage(commonMessages.discard),
      cancelLabel: formatMessage(commonMessages.keepEditing),
      isDestructive: true,
    });
}
