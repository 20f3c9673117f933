import {Skia, type SkImage} from '@shopify/react-native-skia';
import type {EncodedPhoto} from '../files/prepareForDecoding';
import {disposeAfter} from './disposeAfter';
import {createSkiaImage, readSkiaPixels} from './skiaPixels';

export interface DecodedPhoto {
  /** The pixels as stored, with the file's color profile. */
  image: SkImage;
  orientation: number;
  dispose(): void;
}

/** Skia would decode a lazy image that exceeds its cache again for every tile. */
function rasterizeImage(lazyImage: SkImage): SkImage | null {
  'worklet';
  try {
    return lazyImage.makeNonTextureImage();
  } catch {
    // Skia's CanvasKit backend can copy a grayscale image only as RGBA.
    const size = {width: lazyImage.width(), height: lazyImage.height()};
    const pixels = readSkiaPixels(lazyImage, size);
    return pixels && createSkiaImage(pixels);
  }
}

/** Returns null if the pixels cannot be decoded. */
export function decodePhoto({
  bytes,
  orientation,
}: EncodedPhoto): DecodedPhoto | null {
  'worklet';
  // Skia reads a view's whole buffer, whatever its offset and length.
  const fileBytes =
    bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
  const lazyImage = disposeAfter(Skia.Data.fromBytes(fileBytes), data =>
    Skia.Image.MakeImageFromEncoded(data),
  );
  const image = lazyImage && disposeAfter(lazyImage, rasterizeImage);
  return image && {image, orientation, dispose: () => image.dispose()};
}
