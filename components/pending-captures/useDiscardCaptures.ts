import {useIntl} from 'react-intl';
import type {PendingCapture} from '../../catalog/captures/pendingCaptures';
import {commonMessages} from '../../i18n/commonMessages';
import {useDiscardPendingCapturesMutation} from '../../store/pendingCaptures';
import {useDialogs} from '../sheets/useDialogs';
import {useToasts} from '../toasts/useToasts';
import {messages} from './messages';

type DiscardCaptures = (
  pendingCaptureIds: string[],
  source: PendingCapture['source'],
) => Promise<boolean>;

/** Returns a function that asks for confirmation, and resolves with whether the captures were discarded. */
export function useDiscardCaptures(): DiscardCaptures {
  const {formatMessage} = useIntl();
  const {confirmAction} = useDialogs();
  const {showError} = useToasts();
  const [discardPendingCaptures] = useDiscardPendingCapturesMutation();

  return async (pendingCaptureIds, source) => {
    const count = pendingCaptureIds.length;
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.discardTitle, {count}),
      description: formatMessage(
        source === 'camera'
          ? messages.discardCaptured
          : messages.discardImported,
        {count},
      ),
      confirmLabel: formatMessage(commonMessages.discard),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await discardPendingCaptures(pendingCaptureIds).unwrap();
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
