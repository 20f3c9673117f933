import '../../test/native-modules/fileSystem';
import {File} from 'expo-file-system';
import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';
import BlobUtil from 'react-native-blob-util';
import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {HttpStatusError, NoResponseError} from '../../sync/errors';
import {HttpTransport} from '../../sync/transport/HttpTransport';
import {fileTransfer} from './fileTransfer';
import {networkStatus} from './networkStatus';
import {secureStorage} from './secureStorage';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network/build/Network.types'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({config: jest.fn()}));
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

describe('secureStorage', () => {
  it.each([
    [false, null],
    [
      {
        username: 'token',
        password: 'secret',
        service: 'app.recto.token',
        storage: 'keychain',
      },
      'secret',
    ],
  ])('reads the item %j as %s', async (item, expectedValue) => {
    getGenericPassword.mockResolvedValue(item);

    expect(await secureStorage.readSecret('token')).toBe(expectedValue);
  });

  it.each([
    [true, 'AccessibleAfterFirstUnlockThisDeviceOnly'],
    [false, 'AccessibleAfterFirstUnlock'],
  ])('maps isThisDeviceOnly %s to %s', async (isThisDeviceOnly, accessible) => {
    setGenericPassword.mockResolvedValue({
      service: 'app.recto.token',
      storage: 'keychain',
    });

    await secureStorage.writeSecret('token', 'secret', {isThisDeviceOnly});

    expect(setGenericPassword).toHaveBeenLastCalledWith(
      'token',
      'secret',
      expect.objectContaining({accessible}),
    );
  });

  it('rejects when the keychain does not store the secret', async () => {
    setGenericPassword.mockResolvedValue(false);

    await expect(
      secureStorage.writeSecret('token', 'secret', {isThisDeviceOnly: true}),
    ).rejects.toThrow('token');
  });
});

describe('networkStatus', () => {
  it.each([
    [{type: 'NONE', isConnected: false}, 'none'],
    [{type: 'WIFI', isConnected: true}, 'wifi'],
    [{type: 'ETHERNET', isConnected: true}, 'wifi'],
    [{type: 'CELLULAR', isConnected: true}, 'cellular'],
    [{type: 'UNKNOWN', isConnected: false}, 'cellular'],
  ])('reads %j as %s', async (state, expectedType) => {
    getNetworkStateAsync.mockResolvedValue(state);

    expect(await networkStatus.getConnectionType()).toBe(expectedType);
  });

  it('ignores an event that changes nothing', () => {
    const listener = jest.fn();
    networkStatus.subscribe(listener);
    const [emitState] = addNetworkStateListener.mock.lastCall;

    ['WIFI', 'WIFI', 'CELLULAR'].forEach(type =>
      emitState({type, isInternetReachable: true}),
    );

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('fileTransfer', () => {
  const transport = new HttpTransport(
    fileTransfer,
    {serverUrl: 'https://sync.test', token: 'secret'},
    1000,
  );

  /** The library returns a promise with methods, and `cancel` rejects it. */
  function mockDownloadTask() {
    const controls = {};
    const task = new Promise((resolve, reject) => {
      controls.finish = status => resolve({info: () => ({status})});
      controls.cancel = () => reject(new Error('canceled'));
    });
    task.cancel = controls.cancel;
    task.progress = listener => {
      controls.emitProgress = listener;
      return task;
    };
    BlobUtil.config.mockReturnValue({fetch: () => task});
    return controls;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('uploads with PUT in a foreground session, and reports the status code', async () => {
    const upload = jest
      .spyOn(File.prototype, 'upload')
      .mockResolvedValue({status: 507, body: '', headers: {}});

    await expect(transport.uploadFile('ab', 'raw/ab.jpg')).rejects.toEqual(
      new HttpStatusError(507),
    );

    expect(upload).toHaveBeenCalledWith(
      'https://sync.test/sync/files/ab',
      expect.objectContaining({
        httpMethod: 'PUT',
        sessionType: 'foreground',
        headers: {
          Authorization: 'Bearer secret',
          'Content-Type': 'application/octet-stream',
        },
      }),
    );
  });

  it('cancels a download that stalls', async () => {
    mockDownloadTask();
    const download = transport.downloadFile('ab', 'temporary/ab');

    jest.advanceTimersByTime(1000);

    await expect(download).rejects.toThrow(NoResponseError);
  });

  it('lets a slow download finish while bytes arrive', async () => {
    const controls = mockDownloadTask();
    const download = transport.downloadFile('ab', 'temporary/ab');

    jest.advanceTimersByTime(900);
    controls.emitProgress(1, 2);
    jest.advanceTimersByTime(900);
    controls.finish(200);

    await expect(download).resolves.toBeUndefined();
  });
});
