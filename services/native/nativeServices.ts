import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {systemClock} from '../Clock';
import type {Services} from '../Services';
import {fileStorage} from './fileStorage';
import {archiveServices} from './groups/archive';
import {billingServices} from './groups/billing';
import {captureServices} from './groups/capture';
import {documentsServices} from './groups/documents';
import {syncServices} from './groups/sync';
import {wallServices} from './groups/wall';
import {worksServices} from './groups/works';
import {haptics} from './haptics';
import {openSqlConnection} from './openSqlConnection';
import {permissions} from './permissions';
import {photoPicker} from './photoPicker';
import {screenNavigator} from './screenNavigator';
import {shareSheet} from './shareSheet';
import {workerRuntime} from './workerRuntime';

export const nativeServices: Services = {
  clock: systemClock,
  createId: randomUUID,
  files: fileStorage,
  haptics,
  navigator: screenNavigator,
  openSqlConnection,
  permissions,
  photoPicker,
  settingsStorage: AsyncStorage,
  shareSheet,
  workerRuntime,
  ...archiveServices,
  ...billingServices,
  ...captureServices,
  ...documentsServices,
  ...syncServices,
  ...wallServices,
  ...worksServices,
};
