import type {Clock} from '../../../services/Clock';
import {CameraSimulator} from '../../camera/CameraSimulator';

const FRAME_INTERVAL_MS = 50;

async function readImage(path: string): Promise<Uint8Array> {
  const response = await fetch(`/${path}`);
  return new Uint8Array(await response.arrayBuffer());
}

export function startCameraSimulator(clock: Clock): CameraSimulator {
  const simulator = new CameraSimulator({
    readImage,
    frameSize: {width: 240, height: 320},
    photoSize: {width: 960, height: 1280},
  });
  setInterval(
    () => simulator.emitSamples(clock.getTimeMs()),
    FRAME_INTERVAL_MS,
  );
  return simulator;
}
