import {createSimulatedCamera} from '../../../dev/camera/createSimulatedCamera';
import {createTestCameraSimulator} from '../../createTestCameraSimulator';

export function createCaptureTestServices() {
  const cameraSimulator = createTestCameraSimulator();
  return {
    cameraSimulator,
    camera: createSimulatedCamera(cameraSimulator),
    motionSensors: cameraSimulator.motionSensors,
  };
}
