import {ImageFormat, type SkImage} from '@shopify/react-native-skia';
import type {ImageEncoding, JpegEncoding} from '../ImageProcessor';
import type {RgbaImage} from '../types';
import {disposeAfter} from './disposeAfter';
import {createSkiaImage} from './skiaPixels';

function encodeImage(
  image: SkImage,
  format: ImageFormat,
  quality?: number,
): Uint8Array {
  'worklet';
  const bytes: Uint8Array | null = image.encodeToBytes(format, quality);
  if (!bytes) {
    throw new Error(
      `Cannot encode an image of ${image.width()} × ${image.height()} px`,
    );
  }
  return bytes;
}

function encodeJpeg(
  image: SkImage,
  {quality, sizeLimit}: JpegEncoding,
): Uint8Array {
  'worklet';
  const bestBytes = encodeImage(image, ImageFormat.JPEG, quality);
  if (!sizeLimit || bestBytes.length <= sizeLimit.maxBytes) {
    return bestBytes;
  }
  let fittingBytes: Uint8Array | null = null;
  let oversizedBytes = bestBytes;
  let low = sizeLimit.minQuality;
  let high = quality - 1;
  while (low <= high) {
    const middle = Math.floor((low + high) / 2);
    const bytes = encodeImage(image, ImageFormat.JPEG, middle);
    if (bytes.length <= sizeLimit.maxBytes) {
      fittingBytes = bytes;
      low = middle + 1;
    } else {
      oversizedBytes = bytes;
      high = middle - 1;
    }
  }
  return fittingBytes ?? oversizedBytes;
}

/** Returns a baseline JPEG or an 8-bit RGB PNG, without an sRGB tag. */
export function encodePixels(
  pixels: RgbaImage,
  encoding: ImageEncoding,
): Uint8Array {
  'worklet';
  return disposeAfter(createSkiaImage(pixels), image =>
    encoding.format === 'png'
      ? encodeImage(image, ImageFormat.PNG)
      : encodeJpeg(image, encoding),
  );
}
