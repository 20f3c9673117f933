import {useEffect, useMemo} from 'react';
import {
  applyFrame,
  applyMotionSample,
  clearFrames,
} from '../../guidance/guidanceState';
import {useServices} from '../../helpers/useServices';
import {createFrameAnalyzer} from '../../imaging/frames/createFrameAnalyzer';
import type {Point} from '../../imaging/types';
import type {FrameListener} from '../../services/Camera';
import {useGuidanceStore} from './useGuidance';

/** Feeds the guidance with sensor samples while the camera runs, and returns the listener that feeds it frames. */
export function useGuidanceInputs(
  isCameraRunning: boolean,
  samplePoint: Point | null,
): FrameListener {
  const {clock, motionSensors} = useServices();
  const store = useGuidanceStore();

  useEffect(() => {
    // Also on a start, because a last frame can arrive after the camera has stopped.
    store.updateState(clearFrames);
    if (isCameraRunning) {
      return motionSensors.subscribe({
        onSample: sample =>
          store.updateState(state =>
            applyMotionSample(state, sample, clock.getTimeMs()),
          ),
        onUnavailable: () =>
          store.updateState(state => ({...state, hasMotionSensors: false})),
      });
    }
  }, [clock, isCameraRunning, motionSensors, store]);

  return useMemo(
    () => ({
      analyzeFrame: createFrameAnalyzer(samplePoint),
      onAnalysis: analysis =>
        store.updateState(state =>
          applyFrame(state, analysis, clock.getTimeMs()),
        ),
    }),
    [clock, samplePoint, store],
  );
}
