import {useEffect, useRef} from 'react';
import {useIntl} from 'react-intl';
import type {CaptureTarget} from '../../catalog/captures/pendingCaptures';
import {useDialogs} from '../../components/sheets/useDialogs';
import {useServices} from '../../helpers/useServices';
import {useNavigation} from '../../navigation/useNavigation';
import {useStorePhotoMutation} from '../../store/pendingCaptures';
import {messages} from './messages';
import {useDiscardForRetake} from './useDiscardForRetake';
import type {TakenPhoto} from './useShutter';

/** Returns a function that stores a photo, offers to retake a blurred one, and opens Correct. */
export function useSingleCapture(
  target: CaptureTarget,
): (photo: TakenPhoto) => Promise<void> {
  const {formatMessage} = useIntl();
  const {createId} = useServices();
  const {replaceScreen} = useNavigation();
  const {confirmAction} = useDialogs();
  const [storePhoto] = useStorePhotoMutation();
  const discardForRetake = useDiscardForRetake();

  const isScreenOpen = useRef(false);
  useEffect(() => {
    isScreenOpen.current = true;
    return () => {
      isScreenOpen.current = false;
    };
  }, []);

  function confirmRetake(): Promise<boolean> {
    return confirmAction({
      title: formatMessage(messages.blurredTitle),
      description: formatMessage(messages.blurredDescription),
      confirmLabel: formatMessage(messages.retake),
      cancelLabel: formatMessage(messages.usePhoto),
    });
  }

  return async photo => {
    const {id, analysis} = await storePhoto({
      ...photo,
      target,
      batchId: createId(),
      batchIndex: 0,
    }).unwrap();
    if (!isScreenOpen.current) {
      // The Library offers to resume the photo.
      return;
    }
    if (analysis.isBlurred && (await confirmRetake())) {
      await discardForRetake(id);
    } else {
      await replaceScreen('Correct', {mode: 'save', pendingCaptureIds: [id]});
    }
  };
}
