import type {RgbaImage} from '../types';

/** Uses the BT.601 weights, so that a still agrees with the camera's luma plane. */
export function readLuma(image: RgbaImage, pixelIndex: number): number {
  'worklet';
  const {data} = image;
  const offset = pixelIndex * 4;
  return (
    (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) / 256
  );
}
