import {File} from 'expo-file-system';
import {Platform} from 'react-native';
import {Images, type Image} from 'react-native-nitro-image';
import {readExif} from '../../imaging/files/readExif';

/** The result becomes the work's raw file, so it gets the highest quality. */
const JPEG_QUALITY = 100;

const CLOCKWISE_DEGREES_BY_ORIENTATION: Partial<Record<number, number>> = {
  3: 180,
  6: 90,
  8: 270,
};

/** iOS copies the orientation tag to the JPEG. Android drops it, so the pixels must be rotated. */
async function getRotationDegrees(source: File): Promise<number> {
  if (Platform.OS === 'ios') {
    return 0;
  }
  const {orientation} = readExif(await source.bytes());
  return CLOCKWISE_DEGREES_BY_ORIENTATION[orientation] ?? 0;
}

async function loadUprightImage(source: File): Promise<Image> {
  const rotationDegrees = await getRotationDegrees(source);
  const image = await Images.loadFromFileAsync(source.uri);
  if (rotationDegrees === 0) {
    return image;
  }
  try {
    return await image.rotateAsync(rotationDegrees);
  } finally {
    image.dispose();
  }
}

/** Writes a temporary JPEG file. Rejects if the operating system cannot decode `source`. */
export async function convertToJpeg(source: File): Promise<File> {
  const image = await loadUprightImage(source);
  try {
    const path = await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
    return new File(`file://${path}`);
  } finally {
    image.dispose();
  }
}
