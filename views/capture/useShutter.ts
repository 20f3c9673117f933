import {useRef, useState} from 'react';
import type {NewPhoto} from '../../catalog/captures/storePhoto';
import {markSceneCaptured} from '../../guidance/guidanceState';
import {getUprightRotation} from '../../guidance/level';
import {useServices} from '../../helpers/useServices';
import type {CameraController} from '../../services/Camera';
import {selectSessionWhiteBalance} from '../../store/captureSession';
import {useStoreSelector} from '../../store/hooks';
import {useGuidanceStore} from './useGuidance';

/** The camera's temporary file, with what the viewfinder knew when it was taken. */
export type TakenPhoto = Omit<NewPhoto, 'target' | 'batchId' | 'batchIndex'>;

interface ShutterOptions {
  controller: CameraController | null;
  /** The shutter stays busy until the result has resolved. */
  onPhoto: (photo: TakenPhoto) => Promise<void> | void;
  onError: (error: unknown) => void;
}

export function useShutter({controller, onPhoto, onError}: ShutterOptions): {
  isBusy: boolean;
  takePhoto: () => void;
} {
  const {haptics} = useServices();
  const guidanceStore = useGuidanceStore();
  const whiteBalance = useStoreSelector(selectSessionWhiteBalance);
  const [isBusy, setIsBusy] = useState(false);
  // The second tap of a double tap can arrive before the render that disables the button.
  const isTakingPhoto = useRef(false);

  async function takePhoto(): Promise<void> {
    if (!controller || isTakingPhoto.current) {
      return;
    }
    isTakingPhoto.current = true;
    setIsBusy(true);
    haptics.playEffect('impact');
    const {analysis, corners, motion} = guidanceStore.getState();
    guidanceStore.updateState(markSceneCaptured);
    try {
      await onPhoto({
        uri: await controller.takePhoto(),
        fileName: '',
        source: 'camera',
        whiteBalance: whiteBalance?.correction,
        rotationDegrees: motion ? getUprightRotation(motion.gravity) : 0,
        viewfinderOutline: analysis &&
          corners && {corners, frameSize: analysis.frameSize},
      });
    } catch (error) {
      onError(error);
    } finally {
      isTakingPhoto.current = false;
      setIsBusy(false);
    }
  }

  return {isBusy, takePhoto};
}
