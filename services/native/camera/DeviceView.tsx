import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  getAllCameraDevices,
  usePhotoOutput,
  type CameraRef,
  type Constraint,
} from 'react-native-vision-camera';
import type {CameraState, CameraViewProps} from '../../Camera';
import {createController} from './createController';
import {useAnalysisOutput} from './useAnalysisOutput';

const JPEG_QUALITY = 0.95;

/** iOS otherwise delivers Display P3 frames, which the eyedropper would read as sRGB. */
const SRGB_CONSTRAINT: Constraint = {
  videoDynamicRange: {
    bitDepth: 'sdr-8-bit',
    colorSpace: 'srgb',
    colorRange: 'full',
  },
};

/** Android rejects a pending request when a newer one replaces it or the camera closes. */
function ignoreCancellation(): void {}

/** Runs one camera device. Its parent remounts it for another device. */
export function DeviceView({
  lens,
  isActive,
  exposureBias = 0,
  frameListener,
  onStateChange,
}: CameraViewProps): ReactElement {
  const [device] = useState(() =>
    getAllCameraDevices().find(({id}) => id === lens.deviceId),
  );
  const [view, setView] = useState<CameraRef | null>(null);
  const [sessionStatus, setSessionStatus] =
    useState<CameraState['status']>('stopped');
  const [isInterrupted, setIsInterrupted] = useState(false);
  const status =
    isInterrupted && sessionStatus !== 'failed' ? 'interrupted' : sessionStatus;
  const nativeController = status === 'running' ? view?.controller : undefined;

  const analysisOutput = useAnalysisOutput(frameListener);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.UHD_4_3,
    // The default on iOS is HEIC, which Skia cannot decode.
    containerFormat: 'jpeg',
    quality: JPEG_QUALITY,
    qualityPrioritization: 'quality',
  });
  // Earlier constraints weigh more in the choice of a format, and the library lists the preview first.
  const constraints = useMemo(
    () => [{resolutionBias: photoOutput}, SRGB_CONSTRAINT],
    [photoOutput],
  );

  useEffect(() => {
    if (!view || !nativeController) {
      onStateChange({status: status === 'running' ? 'stopped' : status});
      return;
    }
    const controller = createController(view, nativeController, photoOutput);
    // An iOS device keeps its locks from one session to the next. Later calls queue behind this one.
    nativeController.resetFocus().catch(ignoreCancellation);
    onStateChange({status: 'running', controller});
  }, [view, nativeController, status, photoOutput, onStateChange]);

  // The library's zoom and exposure props would report each cancellation to onError.
  useEffect(() => {
    nativeController?.setZoom(lens.deviceZoom).catch(ignoreCancellation);
  }, [nativeController, lens.deviceZoom]);

  useEffect(() => {
    if (nativeController?.device.supportsExposureBias) {
      nativeController.setExposureBias(exposureBias).catch(ignoreCancellation);
    }
  }, [nativeController, exposureBias]);

  return (
    <Camera
      ref={setView}
      style={StyleSheet.absoluteFill}
      device={device ?? 'back'}
      isActive={isActive}
      outputs={frameListener ? [photoOutput, analysisOutput] : [photoOutput]}
      constraints={constraints}
      // The device's own orientation is undefined while it lies flat over a print.
      orientationSource="interface"
      resizeMode="contain"
      onStarted={() => setSessionStatus('running')}
      onStopped={() =>
        setSessionStatus(current =>
          current === 'failed' ? current : 'stopped',
        )
      }
      onError={() => setSessionStatus('failed')}
      onInterruptionStarted={() => setIsInterrupted(true)}
      onInterruptionEnded={() => setIsInterrupted(false)}
    />
  );
}
