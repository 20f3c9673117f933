import {Platform} from 'react-native';
import type {CameraDevice} from 'react-native-vision-camera';
import type {CameraLens, ExposureRange} from '../../Camera';

/** iOS allows ±8 EV, of which only the middle is useful on a slider. */
const MAX_EXPOSURE_BIAS_EV = 2;
const EXPOSURE_STEP_EV = 0.1;
const ULTRA_WIDE_ZOOM_FACTOR = 0.5;
/** A crop of the main lens, which focuses closer than a telephoto lens does. */
const CLOSE_UP_ZOOM_FACTOR = 2;

function getExposureRange(device: CameraDevice): ExposureRange | null {
  if (!device.supportsExposureBias) {
    return null;
  }
  return Platform.OS === 'android'
    ? {
        minimum: device.minExposureBias,
        maximum: device.maxExposureBias,
        step: 1,
        unit: 'index',
      }
    : {
        minimum: Math.max(device.minExposureBias, -MAX_EXPOSURE_BIAS_EV),
        maximum: Math.min(device.maxExposureBias, MAX_EXPOSURE_BIAS_EV),
        step: EXPOSURE_STEP_EV,
        unit: 'ev',
      };
}

function createLens(
  device: CameraDevice,
  zoomFactor: number,
  deviceZoom: number,
): CameraLens {
  return {
    zoomFactor,
    deviceId: device.id,
    deviceZoom,
    exposureRange: getExposureRange(device),
  };
}

/** Android reaches the ultra-wide lens by zooming out. On iOS it is a device of its own. */
function findWideLens(
  mainDevice: CameraDevice,
  devices: CameraDevice[],
): CameraLens | null {
  if (mainDevice.minZoom > 0 && mainDevice.minZoom < 1) {
    return createLens(mainDevice, mainDevice.minZoom, mainDevice.minZoom);
  }
  const ultraWideDevice = devices.find(
    ({id, position, type}) =>
      id !== mainDevice.id &&
      position === 'back' &&
      type === 'ultra-wide-angle',
  );
  return ultraWideDevice
    ? createLens(ultraWideDevice, ULTRA_WIDE_ZOOM_FACTOR, 1)
    : null;
}

export function listLenses(
  mainDevice: CameraDevice,
  devices: CameraDevice[],
): CameraLens[] {
  return [
    findWideLens(mainDevice, devices),
    createLens(mainDevice, 1, 1),
    mainDevice.maxZoom >= CLOSE_UP_ZOOM_FACTOR
      ? createLens(mainDevice, CLOSE_UP_ZOOM_FACTOR, CLOSE_UP_ZOOM_FACTOR)
      : null,
  ].filter(lens => lens !== null);
}
