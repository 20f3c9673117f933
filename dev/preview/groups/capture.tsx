import type {CaptureServices} from '../../../services/groups/capture';
import {CameraSimulator} from '../../camera/CameraSimulator';
import {createSimulatedCamera} from '../../camera/createSimulatedCamera';
import {SceneControls} from '../../camera/SceneControls';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';

const FRAME_INTERVAL_MS = 50;

async function readImage(path: string): Promise<Uint8Array> {
  const response = await fetch(`/${path}`);
  return new Uint8Array(await response.arrayBuffer());
}

export function createCaptureStandIns({
  clock,
}: CoreStandIns): StandInGroup<CaptureServices> {
  const simulator = new CameraSimulator({
    readImage,
    frameSize: {width: 240, height: 320},
    photoSize: {width: 960, height: 1280},
  });
  setInterval(
    () => simulator.emitSamples(clock.getTimeMs()),
    FRAME_INTERVAL_MS,
  );
  return {
    services: {
      camera: createSimulatedCamera(simulator),
      motionSensors: simulator.motionSensors,
    },
    controls: <SceneControls simulator={simulator} />,
  };
}
