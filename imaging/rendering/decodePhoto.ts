import {Skia, type SkImage} from '@shopify/react-native-skia';
import type {EncodedPhoto} from '../files/prepareForDecoding';
import {disposeAfter} from './disposeAfter';

export interface DecodedPhoto {
  /** The pixels as stored, with the file's color profile. */
  image: SkImage;
  orientation: number;
  dispose(): void;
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
  // A lazy image that exceeds Skia's cache would be decoded again for every tile.
  const image =
    lazyImage && disposeAfter(lazyImage, () => lazyImage.makeNonTextureImage());
  return image && {image, orientation, dispose: () => image.dispose()};
}
