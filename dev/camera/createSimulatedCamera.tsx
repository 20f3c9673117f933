import {useEffect, useSyncExternalStore, type ReactNode} from 'react';
import type {
  Camera,
  CameraController,
  CameraLens,
  CameraState,
  CameraViewProps,
} from '../../services/Camera';
import type {CameraSimulator} from './CameraSimulator';
import type {CameraFault} from './scene';
import {ShotCanvas} from './ShotCanvas';

const DEVICE_ID = 'simulated';

const LENSES: CameraLens[] = [0.5, 1, 2].map(zoomFactor => ({
  zoomFactor,
  deviceId: DEVICE_ID,
  deviceZoom: zoomFactor,
  exposureRange: {minimum: -2, maximum: 2, step: 0.1, unit: 'ev'},
}));

const FAULT_STATUSES: Partial<Record<CameraFault, CameraState['status']>> = {
  noCamera: 'failed',
  startFailure: 'failed',
  interruption: 'interrupted',
};

/** The rendered scene is always in focus and its light never drifts, so a lock has nothing to hold. */
function createController(simulator: CameraSimulator): CameraController {
  return {
    takePhoto: () => simulator.takePhoto(),
    focusAt: async () => {},
    lockFocusAt: async () => {},
    lockWhiteBalance: async () =>
      simulator.scene.fault === 'noWhiteBalanceGains'
        ? null
        : {deviceId: DEVICE_ID, redGain: 1, greenGain: 1, blueGain: 1},
    restoreWhiteBalance: async () => {},
    unlockWhiteBalance: async () => {},
  };
}

export function createSimulatedCamera(simulator: CameraSimulator): Camera {
  function SimulatedCameraView({
    lens,
    isActive,
    exposureBias = 0,
    frameListener,
    onStateChange,
  }: CameraViewProps): ReactNode {
    const shot = useSyncExternalStore(
      simulator.subscribe,
      () => simulator.shot,
    );
    const fault = useSyncExternalStore(
      simulator.subscribe,
      () => simulator.scene.fault,
    );
    const status = isActive ? (FAULT_STATUSES[fault] ?? 'running') : 'stopped';

    useEffect(() => {
      simulator.setOptics({zoomFactor: lens.zoomFactor, exposureBias});
    }, [lens.zoomFactor, exposureBias]);

    const hasShot = shot !== null;
    useEffect(() => {
      if (hasShot) {
        onStateChange(
          status === 'running'
            ? {status, controller: createController(simulator)}
            : {status},
        );
      }
    }, [hasShot, status, onStateChange]);

    useEffect(() => {
      if (status === 'running' && frameListener) {
        return simulator.addFrameListener(frameListener);
      }
    }, [status, frameListener]);

    return shot && status === 'running' && <ShotCanvas shot={shot} />;
  }

  return {
    getLenses: async () => (simulator.scene.fault === 'noCamera' ? [] : LENSES),
    View: SimulatedCameraView,
  };
}
