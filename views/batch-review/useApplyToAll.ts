import {useIntl} from 'react-intl';
import type {PendingCapture} from '../../catalog/captures/pendingCaptures';
import {useToasts} from '../../components/toasts/useToasts';
import {commonMessages} from '../../i18n/commonMessages';
import {
  useApplyAdjustmentsToBatchMutation,
  useUpdatePendingCorrectionMutation,
} from '../../store/pendingCaptures';
import {messages} from './messages';

/** Returns a function that gives one capture's light and color to all `captures`, and offers Undo. */
export function useApplyToAll(
  captures: PendingCapture[],
): (sourceCapture: PendingCapture) => Promise<void> {
  const {formatMessage} = useIntl();
  const {showToast, showError} = useToasts();
  const [applyAdjustmentsToBatch] = useApplyAdjustmentsToBatchMutation();
  const [updatePendingCorrection] = useUpdatePendingCorrectionMutation();

  function restoreCorrections(): void {
    Promise.all(
      captures.map(({id, correction}) =>
        updatePendingCorrection({pendingCaptureId: id, correction}).unwrap(),
      ),
    ).catch(showError);
  }

  return async sourceCapture => {
    try {
      await applyAdjustmentsToBatch(sourceCapture.id).unwrap();
      showToast({
        tone: 'success',
        message: formatMessage(messages.appliedToAll),
        action: {
          label: formatMessage(commonMessages.undo),
          onPress: restoreCorrections,
        },
      });
    } catch (error) {
      showError(error);
    }
  };
}
