import type {ReactElement} from 'react';
import {Linking, NativeModules, Platform} from 'react-native';
import {
  checkArCoreAvailability,
  type ArCoreAvailability,
} from '../../../modules/arcore-availability/ArCoreAvailability';
import type {
  ArAvailability,
  ArViewProps,
  AugmentedReality,
} from '../../AugmentedReality';

const AR_SERVICES_URL =
  'https://play.google.com/store/apps/details?id=com.google.ar.core';

const ARCORE_AVAILABILITIES: Partial<
  Record<ArCoreAvailability, ArAvailability>
> = {
  SUPPORTED_INSTALLED: 'supported',
  SUPPORTED_NOT_INSTALLED: 'needsInstall',
  SUPPORTED_APK_TOO_OLD: 'needsInstall',
  UNSUPPORTED_DEVICE_NOT_CAPABLE: 'unsupported',
};

async function getArCoreAvailability(): Promise<ArAvailability> {
  const result = await checkArCoreAvailability();
  const availability = ARCORE_AVAILABILITIES[result];
  if (!availability) {
    throw new Error(`ARCore reported availability=${result}`);
  }
  return availability;
}

async function getArKitAvailability(): Promise<ArAvailability> {
  const viro: typeof import('@reactvision/react-viro') = require('@reactvision/react-viro');
  const {isARSupported} = await viro.isARSupportedOnDevice();
  return isARSupported ? 'supported' : 'unsupported';
}

function LazyViroView(props: ArViewProps): ReactElement {
  const {ViroView}: typeof import('./ViroView') = require('./ViroView');
  return <ViroView {...props} />;
}

/** Viro is not linked in the iOS simulator or on x86 Android, so it is loaded only once its native module is found. */
export const augmentedReality: AugmentedReality = {
  async getAvailability() {
    if (!NativeModules.VRTARSceneNavigatorModule) {
      return 'unsupported';
    }
    return Platform.OS === 'android'
      ? getArCoreAvailability()
      : getArKitAvailability();
  },
  openInstallPage: () => Linking.openURL(AR_SERVICES_URL),
  View: LazyViroView,
};
