import {act, render} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {Platform} from 'react-native';
import * as VisionCamera from 'react-native-vision-camera';
import {camera} from '../../services/native/camera/camera';

const METERING_DEVICE = {
  position: 'back',
  type: 'wide-angle',
  supportsExposureBias: true,
  supportsExposureMetering: true,
  supportsFocusMetering: true,
};
export const IPHONE_WIDE = {
  ...METERING_DEVICE,
  id: 'wide',
  minZoom: 1,
  maxZoom: 123,
  minExposureBias: -8,
  maxExposureBias: 8,
  supportsWhiteBalanceLocking: true,
};
export const IPHONE_ULTRA_WIDE = {
  ...IPHONE_WIDE,
  id: 'ultra-wide',
  type: 'ultra-wide-angle',
  supportsFocusMetering: false,
};
export const PIXEL = {
  ...METERING_DEVICE,
  id: '0',
  minZoom: 0.67,
  maxZoom: 8,
  minExposureBias: -24,
  maxExposureBias: 24,
  supportsWhiteBalanceLocking: false,
};
export const GAINS = {redGain: 2.1, greenGain: 1, blueGain: 1.7};
export function installDevices(devices) {
  jest.replaceProperty(
    Platform,
    'OS',
    devices[0] === PIXEL ? 'android' : 'ios',
  );
  VisionCamera.getAllCameraDevices.mockReturnValue(devices);
  VisionCamera.getDefaultCameraDevice.mockResolvedValue(devices[0]);
}

export const getLibraryProps = () => VisionCamera.Camera.mock.lastCall[0];

export async function startCamera(device, props = {}) {
  installDevices([device]);
  const nativeController = {
    device,
    whiteBalanceGains: GAINS,
    lockCurrentWhiteBalance: jest.fn(async () => {}),
    resetFocus: jest.fn(async () => {}),
    setExposureBias: jest
      .fn()
      .mockRejectedValue(
        new Error('Cancelled by another setExposureCompensationIndex()'),
      ),
    setWhiteBalanceLocked: jest.fn(async () => {}),
    setZoom: jest.fn(async () => {}),
  };
  const focusTo = jest.fn(async () => {});
  VisionCamera.usePhotoOutput.mockReturnValue({
    capturePhotoToFile: async () => ({filePath: '/cache/photo 1.jpg'}),
  });
  VisionCamera.Camera.mockImplementation(function LibraryCamera({ref}) {
    useImperativeHandle(
      ref,
      () => ({controller: nativeController, focusTo}),
      [],
    );
    return null;
  });
  const lens = (await camera.getLenses()).at(-1);
  const onStateChange = jest.fn();
  render(
    <camera.View
      lens={lens}
      isActive
      onStateChange={onStateChange}
      {...props}
    />,
  );
  await act(async () => getLibraryProps().onStarted());
  const getState = () => onStateChange.mock.lastCall[0];
  return {
    controller: getState().controller,
    getState,
    focusTo,
    nativeController,
  };
}
