import '../../test/native-modules/fileSystem';
import {File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {Images} from 'react-native-nitro-image';
import {photoPicker} from './photoPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-nitro-image', () => ({
  Images: {loadFromFileAsync: jest.fn()},
}));

const JPEG = '\xff\xd8\xff\xe0';
const HEIC = '\0\0\0\x18ftypheic';
/** A TIFF header and one directory entry: Orientation = 6. */
const ROTATED_TIFF =
  'MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0';

/** iOS labels every format that it does not recognize as `image/jpg`. */
function createAsset(fileName, contents, overrides = {}) {
  const file = new File(Paths.cache, fileName);
  file.write(new Uint8Array(Buffer.from(contents, 'latin1')));
  return {
    uri: file.uri,
    fileName,
    type: 'image/jpg',
    width: 4032,
    height: 3024,
    ...overrides,
  };
}

function createImage(savedPath) {
  return {
    saveToTemporaryFileAsync: async () => savedPath,
    rotateAsync: async degrees => createImage(`/tmp/rotated-${degrees}.jpg`),
    dispose: jest.fn(),
  };
}

async function pickAssets(...assets) {
  launchImageLibrary.mockResolvedValue({assets});
  return (await photoPicker.pickPhotos(10)).photos;
}

function listCacheNames() {
  return Paths.cache.list().map(entry => entry.name);
}

beforeEach(() => {
  Platform.OS = 'ios';
  Images.loadFromFileAsync.mockResolvedValue(createImage('/tmp/converted.jpg'));
});

it('covers the screen, which stops the camera under it', async () => {
  await pickAssets();

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({presentationStyle: 'fullScreen'}),
  );
});

describe('picker responses', () => {
  it.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
  ])('maps %j to %s', async (response, status) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await photoPicker.pickPhotos(1)).toEqual({status});
  });

  it('rejects on any other error code', async () => {
    launchImageLibrary.mockResolvedValue({
      errorCode: 'others',
      errorMessage: 'Activity error',
    });

    await expect(photoPicker.pickPhotos(1)).rejects.toThrow('"others"');
  });

  it('limits the selection to what Android accepts', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    await photoPicker.pickPhotos(500);

    expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(100);
  });

  it.each([
    ['android', ['b.jpg', 'a.jpg']],
    ['ios', ['Photo 1', 'Photo 2']],
  ])('names photos in selection order on %s', async (os, expectedNames) => {
    Platform.OS = os;

    const photos = await pickAssets(
      createAsset('b.jpg', JPEG),
      createAsset('a.jpg', JPEG),
    );

    expect(photos.map(photo => photo.fileName)).toEqual(expectedNames);
  });
});

describe('conversion', () => {
  it('leaves a JPEG file unchanged', async () => {
    const asset = createAsset('a.jpg', JPEG);

    const [photo] = await pickAssets(asset);

    expect(photo.uri).toBe(asset.uri);
  });

  it.each([
    ['HEIC', HEIC],
    ['TIFF', ROTATED_TIFF],
  ])('converts %s bytes under a JPEG name', async (_format, contents) => {
    const [photo] = await pickAssets(createAsset('a.jpg', contents));

    expect(photo.uri).toBe('file:///tmp/converted.jpg');
  });

  it('applies the orientation tag on Android', async () => {
    Platform.OS = 'android';

    const [photo] = await pickAssets(createAsset('a.jpg', ROTATED_TIFF));

    expect(photo.uri).toBe('file:///tmp/rotated-90.jpg');
  });

  it('releases the decoded bitmap', async () => {
    const image = createImage('/tmp/converted.jpg');
    Images.loadFromFileAsync.mockResolvedValue(image);

    await pickAssets(createAsset('a.jpg', HEIC));

    expect(image.dispose).toHaveBeenCalledTimes(1);
  });

  it('does not decode an oversized photo', async () => {
    const asset = createAsset('a.jpg', HEIC, {width: 16320, height: 12240});

    const [photo] = await pickAssets(asset);

    expect(photo.uri).toBe(asset.uri);
  });
});

describe('unusable photos', () => {
  it('returns an undecodable file and converts the next one', async () => {
    Images.loadFromFileAsync.mockRejectedValueOnce(
      new Error('Failed to read image from file'),
    );
    const corruptAsset = createAsset('a.jpg', HEIC);

    const photos = await pickAssets(corruptAsset, createAsset('b.jpg', HEIC));

    expect(photos.map(photo => photo.uri)).toEqual([
      corruptAsset.uri,
      'file:///tmp/converted.jpg',
    ]);
  });

  it('returns an empty file for a photo that iOS could not load', async () => {
    const [photo] = await pickAssets({
      uri: 'file:///tmp/6F1E.jpg',
      fileName: '6F1E.jpg',
      width: 0,
      height: 0,
    });

    expect(await new File(photo.uri).bytes()).toHaveLength(0);
  });
});

describe('temporary files', () => {
  it('deletes the source of a conversion', async () => {
    await pickAssets(createAsset('a.jpg', HEIC));

    expect(listCacheNames()).toEqual([]);
  });

  it("deletes only the picker's duplicate copies", async () => {
    createAsset('export.jpg', JPEG);
    createAsset('rn_image_picker_lib_temp_2.jpg', JPEG);

    await pickAssets(createAsset('rn_image_picker_lib_temp_1.jpg', JPEG));

    expect(listCacheNames()).toEqual([
      'export.jpg',
      'rn_image_picker_lib_temp_1.jpg',
    ]);
  });
});
