import type {Point, RgbaImage, RgbColor} from '../types';

/** Wide enough to average out sensor noise and the grain of paper or canvas. */
const SAMPLE_RADIUS_PX = 3;

function getSampleRange(position: number, length: number): [number, number] {
  const center = Math.min(
    length - 1,
    Math.max(0, Math.floor(position * length)),
  );
  return [
    Math.max(0, center - SAMPLE_RADIUS_PX),
    Math.min(length, center + SAMPLE_RADIUS_PX + 1),
  ];
}

/** Returns the mean color around a normalized point. */
export function sampleColor(image: RgbaImage, point: Point): RgbColor {
  const [left, right] = getSampleRange(point.x, image.width);
  const [top, bottom] = getSampleRange(point.y, image.height);
  const sum = {red: 0, green: 0, blue: 0};
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const offset = (y * image.width + x) * 4;
      sum.red += image.data[offset];
      sum.green += image.data[offset + 1];
      sum.blue += image.data[offset + 2];
    }
  }
  const pixelCount = (right - left) * (bottom - top);
  return {
    red: sum.red / pixelCount,
    green: sum.green / pixelCount,
    blue: sum.blue / pixelCount,
  };
}
