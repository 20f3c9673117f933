import type {SquarePadding} from '../ImageProcessor';
import type {Point, RgbaImage, Size} from '../types';

export const BYTES_PER_PIXEL = 4;

/** Opaque RGBA pixels as little-endian words. */
const PADDING_PIXELS = {black: 0xff000000, white: 0xffffffff};

export function createRgbaImage({width, height}: Size): RgbaImage {
  'worklet';
  const data = new Uint8ClampedArray(width * height * BYTES_PER_PIXEL);
  return {width, height, data};
}

export function copyPixels(
  source: RgbaImage,
  target: RgbaImage,
  position: Point,
): void {
  'worklet';
  const rowLength = source.width * BYTES_PER_PIXEL;
  for (let row = 0; row < source.height; row++) {
    target.data.set(
      source.data.subarray(row * rowLength, (row + 1) * rowLength),
      ((position.y + row) * target.width + position.x) * BYTES_PER_PIXEL,
    );
  }
}

export function padToSquare(image: RgbaImage, color: SquarePadding): RgbaImage {
  'worklet';
  const edgePx = Math.max(image.width, image.height);
  const square = createRgbaImage({width: edgePx, height: edgePx});
  new Uint32Array(square.data.buffer).fill(PADDING_PIXELS[color]);
  copyPixels(image, square, {
    x: Math.floor((edgePx - image.width) / 2),
    y: Math.floor((edgePx - image.height) / 2),
  });
  return square;
}
