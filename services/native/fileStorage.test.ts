import '../../test/native-modules/fileSystem';
import {Directory, File, Paths} from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import {fileStorage} from './fileStorage';

jest.mock('react-native-blob-util', () => ({
  fs: {hash: jest.fn(), ls: jest.fn(), stat: jest.fn()},
}));

const BYTES = new Uint8Array([1, 2, 3]);
const OTHER_BYTES = new Uint8Array([9]);

function createFileUri(absolutePath) {
  return `file://${encodeURI(absolutePath)}`;
}

beforeEach(() => {
  BlobUtil.fs.ls.mockImplementation(async path =>
    new Directory(createFileUri(path)).list().map(entry => entry.name),
  );
  BlobUtil.fs.stat.mockImplementation(async path => {
    const {exists, isDirectory} = Paths.info(createFileUri(path));
    if (!exists) {
      throw new Error(`failed to stat path ${path}`);
    }
    return isDirectory
      ? {type: 'directory', size: 4096}
      : {type: 'file', size: new File(createFileUri(path)).size};
  });
});

afterEach(() => jest.restoreAllMocks());

describe('paths', () => {
  it.each([
    ['images/a.jpg', 'file:///mock/document/images/a.jpg'],
    ['cache/export/a.jpg', 'file:///mock/cache/export/a.jpg'],
    ['cached/a.jpg', 'file:///mock/document/cached/a.jpg'],
    ['cache/[1] 50%|#é', 'file:///mock/cache/%5B1%5D%2050%25%7C%23%C3%A9'],
  ])('resolves %s to %s', (path, expectedUri) => {
    expect(fileStorage.getUri(path)).toBe(expectedUri);
  });

  it.each(['', '/a.jpg', 'images/../../a.jpg'])('rejects "%s"', path => {
    expect(() => fileStorage.getUri(path)).toThrow('normalized relative path');
  });

  it('hashes a file by its unencoded absolute path', async () => {
    await fileStorage.hashFile('images/50% é.jpg');

    expect(BlobUtil.fs.hash).toHaveBeenCalledWith(
      '/mock/document/images/50% é.jpg',
      'sha256',
    );
  });
});

describe('writing', () => {
  it('creates missing directories', async () => {
    await fileStorage.writeBytes('works/Study [2]/a.jpg', BYTES);

    expect(await fileStorage.readBytes('works/Study [2]/a.jpg')).toEqual(BYTES);
  });

  it('rejects a short write', async () => {
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(2);

    await expect(fileStorage.writeBytes('a.jpg', BYTES)).rejects.toThrow(
      'Wrote 2 of 3 bytes',
    );
  });

  it('removes the temporary file that it imports', async () => {
    new File(Paths.cache, 'photo.jpg').write(BYTES);

    await fileStorage.importFile(`${Paths.cache.uri}photo.jpg`, 'raw/a.jpg');

    expect(await fileStorage.readBytes('raw/a.jpg')).toEqual(BYTES);
    expect(await fileStorage.hasFile('cache/photo.jpg')).toBe(false);
  });
});

describe.each(['moveFile', 'copyFile'])('%s', method => {
  it('replaces an existing target', async () => {
    await fileStorage.writeBytes('source', BYTES);
    await fileStorage.writeBytes('target', OTHER_BYTES);

    await fileStorage[method]('source', 'target');

    expect(await fileStorage.readBytes('target')).toEqual(BYTES);
  });

  it('keeps the target when the source is missing', async () => {
    await fileStorage.writeBytes('target', BYTES);

    await expect(fileStorage[method]('source', 'target')).rejects.toThrow(
      'File file:///mock/document/source does not exist',
    );
    expect(await fileStorage.readBytes('target')).toEqual(BYTES);
  });
});

describe('directories', () => {
  it('lists files recursively with decoded paths', async () => {
    await fileStorage.writeBytes('cache/export/Étude 1.jpg', BYTES);
    await fileStorage.writeBytes('cache/export/raw/b.jpg', OTHER_BYTES);

    expect(await fileStorage.listFiles('cache/export')).toEqual([
      {path: 'cache/export/Étude 1.jpg', sizeBytes: 3},
      {path: 'cache/export/raw/b.jpg', sizeBytes: 1},
    ]);
  });

  it('lists more files than one batch holds', async () => {
    for (let index = 0; index < 201; index++) {
      await fileStorage.writeBytes(`images/${index}.jpg`, BYTES);
    }

    expect(await fileStorage.listFiles('images')).toHaveLength(201);
  });

  it('omits a file that is deleted during the listing', async () => {
    await fileStorage.writeBytes('images/a.jpg', BYTES);
    BlobUtil.fs.ls.mockResolvedValueOnce(['deleted.jpg', 'a.jpg']);

    expect(await fileStorage.listFiles('images')).toEqual([
      {path: 'images/a.jpg', sizeBytes: 3},
    ]);
  });

  it('rejects when an existing file cannot be inspected', async () => {
    await fileStorage.writeBytes('images/a.jpg', BYTES);
    const error = new Error('Operation not permitted');
    BlobUtil.fs.stat.mockRejectedValueOnce(error);

    await expect(fileStorage.listFiles('images')).rejects.toBe(error);
  });

  it('deletes recursively', async () => {
    await fileStorage.writeBytes('images/raw/a.jpg', BYTES);

    await fileStorage.deleteDirectory('images');

    expect(await fileStorage.hasFile('images/raw/a.jpg')).toBe(false);
  });
});

describe('a missing path', () => {
  it.each([
    ['deleteFile', undefined],
    ['deleteDirectory', undefined],
    ['listFiles', []],
  ])('is accepted by %s', async (method, expectedResult) => {
    await expect(fileStorage[method]('missing')).resolves.toEqual(
      expectedResult,
    );
  });

  it.each(['getSizeBytes', 'readBytes'])('is rejected by %s', async method => {
    await expect(fileStorage[method]('missing')).rejects.toThrow();
  });
});
