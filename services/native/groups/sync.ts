import {Share} from 'react-native';
import {normalizeServerAddress} from '../../../sync/serverAddress';
import type {SyncServices} from '../../groups/sync';
import {fileTransfer} from '../fileTransfer';
import {getDeviceName} from '../getDeviceName';
import {networkStatus} from '../networkStatus';
import {secureStorage} from '../secureStorage';

export const syncServices: SyncServices = {
  // babel-preset-expo inlines this variable when it bundles.
  defaultSyncServerUrl:
    normalizeServerAddress(process.env.EXPO_PUBLIC_SYNC_SERVER_URL ?? '') ?? '',
  deviceName: getDeviceName(),
  fileTransfer,
  networkStatus,
  secureStorage,
  async shareText(message) {
    await Share.share({message});
  },
};
