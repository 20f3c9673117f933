import {NEUTRAL_CORRECTION} from '../../imaging/types';
import {decodeImage, encodeImage} from './createPhoto';
import {createTestImageProcessor} from './createTestImageProcessor';

export const PHOTO_PATH = 'raw/photo';

/** Returns an image processor whose storage holds `bytes` at `PHOTO_PATH`. */
export async function storePhoto(bytes: Uint8Array) {
  const {files, imageProcessor} = createTestImageProcessor();
  await files.writeBytes(PHOTO_PATH, bytes);
  return imageProcessor;
}

/** Renders a sharp pipeline's output through the app to a file, and decodes that with sharp. */
export async function renderPhoto(
  photo,
  {width, height},
  correction = {},
  encoding = {format: 'png'},
) {
  const imageProcessor = await storePhoto(await encodeImage(photo));
  const [bytes] = await imageProcessor.renderCorrected(
    PHOTO_PATH,
    {...NEUTRAL_CORRECTION, ...correction},
    [{size: {width, height}, encoding}],
  );
  return decodeImage(bytes);
}
