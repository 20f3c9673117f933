import {rearmAutoCapture} from '../../guidance/guidanceState';
import {useDiscardPendingCapturesMutation} from '../../store/pendingCaptures';
import {useGuidanceStore} from './useGuidance';

/** Returns a function that deletes a photo and lets auto-capture take the same work again. */
export function useDiscardForRetake(): (
  pendingCaptureId: string,
) => Promise<void> {
  const guidanceStore = useGuidanceStore();
  const [discardCaptures] = useDiscardPendingCapturesMutation();

  return async pendingCaptureId => {
    await discardCaptures([pendingCaptureId]).unwrap();
    guidanceStore.updateState(rearmAutoCapture);
  };
}
