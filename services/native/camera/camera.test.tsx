import {describeFrames} from '../../../test/camera/describeFrames';
import {describeLenses} from '../../../test/camera/describeLenses';
import {describeMetering} from '../../../test/camera/describeMetering';
import {describeSession} from '../../../test/camera/describeSession';

jest.mock('expo-keep-awake', () => ({useKeepAwake: () => {}}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  getAllCameraDevices: jest.fn(),
  getDefaultCameraDevice: jest.fn(),
  useFrameOutput: jest.fn(() => 'frameOutput'),
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback, value) => callback(value),
}));

describeLenses();
describeSession();
describeMetering();
describeFrames();
