import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type {CameraFrame} from '../../imaging/frames/types';
import type {Size} from '../../imaging/types';
import {drawShot, type Shot} from './drawShot';
import {encodeCameraFrame} from './encodeCameraFrame';

const JPEG_QUALITY = 92;

function renderShot<Result>(
  shot: Shot,
  size: Size,
  readImage: (image: SkImage) => Result,
): Result {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new Error(
      `Cannot create a surface of ${size.width} × ${size.height} px`,
    );
  }
  drawShot(surface.getCanvas(), size, shot);
  const image = surface.makeImageSnapshot();
  const result = readImage(image);
  image.dispose();
  surface.dispose();
  return result;
}

export function renderFrame(shot: Shot, size: Size): CameraFrame {
  const pixels = renderShot(shot, size, image =>
    image.readPixels(0, 0, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    }),
  );
  if (!pixels) {
    throw new Error(`Cannot read a frame of ${size.width} × ${size.height} px`);
  }
  return encodeCameraFrame({...size, data: new Uint8ClampedArray(pixels)});
}

export function renderJpeg(shot: Shot, size: Size): Uint8Array {
  return renderShot(shot, size, image =>
    image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
  );
}
