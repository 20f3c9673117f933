import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {Share} from 'react-native';
import {normalizeServerAddress} from '../../sync/serverAddress';
import {systemClock} from '../Clock';
import type {Services} from '../Services';
import {augmentedReality} from './ar/augmentedReality';
import {archiver} from './archiver';
import {camera} from './camera/camera';
import {createDatePicker} from './createDatePicker';
import {createStoreBilling} from './createStoreBilling';
import {fileStorage} from './fileStorage';
import {fileTransfer} from './fileTransfer';
import {fontFiles} from './fontFiles';
import {getDeviceName} from './getDeviceName';
import {haptics} from './haptics';
import {motionSensors} from './motionSensors';
import {networkStatus} from './networkStatus';
import {openSqlConnection} from './openSqlConnection';
import {pdfViewer} from './pdfViewer';
import {permissions} from './permissions';
import {photoPicker} from './photoPicker';
import {qrScanner} from './qr-scanner/qrScanner';
import {screenNavigator} from './screenNavigator';
import {secureStorage} from './secureStorage';
import {shareSheet} from './shareSheet';
import {systemFallbackFonts} from './systemFallbackFonts';
import {workerRuntime} from './workerRuntime';

export const nativeServices: Services = {
  archiver,
  augmentedReality,
  billing: createStoreBilling(systemClock, networkStatus),
  camera,
  clock: systemClock,
  createId: randomUUID,
  datePicker: createDatePicker(),
  // babel-preset-expo inlines this variable when it bundles.
  defaultSyncServerUrl:
    normalizeServerAddress(process.env.EXPO_PUBLIC_SYNC_SERVER_URL ?? '') ?? '',
  deviceName: getDeviceName(),
  fallbackFonts: systemFallbackFonts,
  files: fileStorage,
  fileTransfer,
  fontFiles,
  haptics,
  motionSensors,
  navigator: screenNavigator,
  networkStatus,
  openSqlConnection,
  pdfViewer,
  permissions,
  photoPicker,
  qrScanner,
  secureStorage,
  settingsStorage: AsyncStorage,
  shareSheet,
  async shareText(message) {
    await Share.share({message});
  },
  workerRuntime,
};
