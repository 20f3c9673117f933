import {File, FileMode, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import {launchImageLibrary, type Asset} from 'react-native-image-picker';
import {detectFormat} from '../../imaging/files/detectFormat';
import {MAX_PHOTO_PIXEL_COUNT} from '../../imaging/limits';
import type {PhotoPicker, PickedPhoto} from '../PhotoPicker';
import {convertToJpeg} from './convertToJpeg';

/** Android's photo picker throws when it is asked for more. */
const MAX_SELECTION_COUNT = 100;
const HEADER_SIZE_BYTES = 16;
const CONVERTIBLE_FORMATS = ['avif', 'heic', 'tiff'];
const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** Both platforms set these fields for every photo, although the library's type makes them optional. */
type PhotoAsset = Required<
  Pick<Asset, 'uri' | 'fileName' | 'width' | 'height'>
>;

function readHeader(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(HEADER_SIZE_BYTES);
  } finally {
    handle.close();
  }
}

/**
 * Returns the file to import. An unusable photo is returned too, so that the
 * import reports its name and the cause, and continues with the others.
 */
async function prepareFile(asset: PhotoAsset): Promise<File> {
  const file = new File(asset.uri);
  if (!file.exists) {
    // iOS writes no file and reports no error when loading fails, as for an iCloud photo while offline.
    const emptyFile = new File(Paths.cache, file.name);
    emptyFile.create({overwrite: true});
    return emptyFile;
  }

  const isConvertible =
    CONVERTIBLE_FORMATS.includes(detectFormat(readHeader(file))) &&
    asset.width * asset.height <= MAX_PHOTO_PIXEL_COUNT;
  if (!isConvertible) {
    return file;
  }
  try {
    const jpegFile = await convertToJpeg(file);
    file.delete();
    return jpegFile;
  } catch {
    return file;
  }
}

/** Android's picker leaves a second copy of each photo in the cache, location tags included. */
function deleteDuplicateCopies(assets: PhotoAsset[]): void {
  const assetNames = assets.map(asset => Paths.basename(asset.uri));
  Paths.cache
    .list()
    .filter(({name}) => name.startsWith(ANDROID_COPY_PREFIX))
    .filter(({name}) => !assetNames.includes(name))
    .forEach(copy => copy.delete());
}

async function preparePhotos(assets: PhotoAsset[]): Promise<PickedPhoto[]> {
  const photos: PickedPhoto[] = [];
  // Sequential, because a conversion holds a full-size bitmap in memory.
  for (const [index, asset] of assets.entries()) {
    const {uri} = await prepareFile(asset);
    // iOS reports a random UUID as the name, which would not identify the photo in a message.
    const fileName =
      Platform.OS === 'ios' ? `Photo ${index + 1}` : asset.fileName;
    photos.push({uri, fileName});
  }
  return photos;
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(selectionLimit) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: Math.min(selectionLimit, MAX_SELECTION_COUNT),
      // Any lower quality makes the picker encode the pixels again.
      quality: 1,
      assetRepresentationMode: 'compatible',
      // Under the default page sheet, iOS keeps Capture visible, so auto-capture could fire.
      presentationStyle: 'fullScreen',
    });
    if (response.didCancel) {
      return {status: 'cancelled'};
    }
    if (response.errorCode === 'permission') {
      return {status: 'denied'};
    }
    if (response.errorCode) {
      throw new Error(
        `The photo picker failed with errorCode "${response.errorCode}"`,
        {cause: response.errorMessage},
      );
    }

    const assets = response.assets as PhotoAsset[];
    deleteDuplicateCopies(assets);
    return {status: 'picked', photos: await preparePhotos(assets)};
  },
};
