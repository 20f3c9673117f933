import {createFetchFileTransfer} from '../../../dev/services/createFetchFileTransfer';
import {FakeNetworkStatus} from '../../../dev/services/FakeNetworkStatus';
import {createMemorySecureStorage} from '../../sync/createMemorySecureStorage';

export function createSyncTestServices({files}) {
  return {
    defaultSyncServerUrl: '',
    deviceName: 'iPhone',
    fileTransfer: createFetchFileTransfer(files),
    networkStatus: new FakeNetworkStatus(),
    secureStorage: createMemorySecureStorage(),
    shareText: jest.fn(async () => {}),
  };
}
