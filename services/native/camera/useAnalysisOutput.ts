import {useMemo} from 'react';
import {
  CommonResolutions,
  useFrameOutput,
  type CameraFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import {scheduleOnRN} from 'react-native-worklets';
import type {FrameListener} from '../../Camera';
import {convertFrame} from './convertFrame';

function createFrameCallback({
  analyzeFrame,
  onAnalysis,
}: FrameListener): (frame: Frame) => void {
  return frame => {
    'worklet';
    try {
      // The unit of frame.timestamp differs between the platforms.
      scheduleOnRN(
        onAnalysis,
        analyzeFrame(convertFrame(frame, performance.now())),
      );
    } finally {
      // The camera stalls when its few buffers are not returned.
      frame.dispose();
    }
  };
}

/** Frames are dropped during each detection. Without a handler, the library warns about every one. */
function ignoreDroppedFrame(): void {}

export function useAnalysisOutput(
  frameListener: FrameListener | undefined,
): CameraFrameOutput {
  const onFrame = useMemo(
    () => frameListener && createFrameCallback(frameListener),
    [frameListener],
  );
  return useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    onFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
