import '../../test/native-modules/fileSystem';
import {File, Paths} from 'expo-file-system';
import {NativeModules} from 'react-native';
import {InsufficientSpaceError} from '../../studio/archive/errors';
import {TaskCancelledError} from '../task';
import {archiver} from './archiver';

jest.mock('react-native-blob-util', () => ({}));

const nativeModule = {
  zipFolder: jest.fn(async (_source, target) => target),
  listContents: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancel: jest.fn(async () => {}),
};
NativeModules.RNZipArchive = nativeModule;

function mockPickedFile(file) {
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValue({result: file, canceled: file === null});
}

it('stores a directory without compression, by absolute paths', async () => {
  await archiver.createArchive('temporary/a b', 'temporary/library.zip');

  expect(nativeModule.zipFolder).toHaveBeenCalledWith(
    '/mock/document/temporary/a b',
    '/mock/document/temporary/library.zip',
    0,
  );
});

it('reports an aborted signal as a cancelled task', async () => {
  const controller = new AbortController();
  controller.abort();

  const result = archiver.createArchive('a', 'a.zip', controller.signal);

  await expect(result).rejects.toThrow(TaskCancelledError);
});

it('lists entries with their uncompressed size', async () => {
  nativeModule.listContents.mockResolvedValue([
    {
      path: '../a.jpg',
      size: 900,
      compressedSize: 10,
      isDirectory: false,
      isEncrypted: false,
    },
  ]);

  expect(await archiver.listEntries('a.zip')).toEqual([
    {name: '../a.jpg', sizeBytes: 900},
  ]);
});

it.each([
  ['nothing when the picker is cancelled', null, null],
  [
    'the temporary copy that iOS makes',
    {uri: 'file:///tmp/Inbox/a.zip'},
    'file:///tmp/Inbox/a.zip',
  ],
  [
    'a copy of an Android document',
    {uri: 'content://downloads/7', copy: async () => {}},
    'file:///mock/cache/picked-archive.zip',
  ],
])('picks %s', async (_description, file, expectedUri) => {
  mockPickedFile(file);

  expect(await archiver.pickArchive()).toBe(expectedUri);
});

it('rejects an Android document that is too large to copy and extract', async () => {
  mockPickedFile({
    uri: 'content://downloads/7',
    size: Paths.availableDiskSpace / 2,
  });

  await expect(archiver.pickArchive()).rejects.toThrow(InsufficientSpaceError);
});

it('deletes the partial copy of an Android document', async () => {
  mockPickedFile({
    uri: 'content://downloads/7',
    async copy(target) {
      target.write('PK');
      throw new Error('Read failed');
    },
  });

  await expect(archiver.pickArchive()).rejects.toThrow('Read failed');

  expect(Paths.cache.list()).toEqual([]);
});
