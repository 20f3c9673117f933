import type {CaptureServices} from '../../groups/capture';
import {camera} from '../camera/camera';
import {motionSensors} from '../motionSensors';

export const captureServices: CaptureServices = {camera, motionSensors};
