import {
  AlphaType,
  ColorType,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type {RgbaImage, Size} from '../types';
import {disposeAfter} from './disposeAfter';
import {BYTES_PER_PIXEL} from './rgbaImage';

/** Copies opaque pixels into an image that the caller disposes. `data` must span its whole buffer. */
export function createSkiaImage({data, width, height}: RgbaImage): SkImage {
  'worklet';
  const imageInfo = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
  };
  const image = disposeAfter(
    Skia.Data.fromBytes(new Uint8Array(data.buffer)),
    pixelData =>
      Skia.Image.MakeImage(imageInfo, pixelData, width * BYTES_PER_PIXEL),
  );
  if (!image) {
    throw new Error(`Cannot create an image of ${width} × ${height} px`);
  }
  return image;
}

/** Reads the top left of `source` without color conversion, or returns null if that fails. */
export function readSkiaPixels(
  source: SkCanvas | SkImage,
  {width, height}: Size,
): RgbaImage | null {
  'worklet';
  const pixels = source.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  return pixels && {width, height, data: new Uint8ClampedArray(pixels.buffer)};
}
