import type {Camera} from '../Camera';
import type {MotionSensors} from '../MotionSensors';

export interface CaptureServices {
  camera: Camera;
  motionSensors: MotionSensors;
}
