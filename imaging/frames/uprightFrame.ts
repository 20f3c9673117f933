import type {LumaImage} from '../detection/trackCorners';
import type {Size} from '../types';
import type {CameraFrame, FrameOrientation, FramePlane} from './types';

/** Expands stored samples to full range: `(luma - lumaOffset) * lumaScale` and `(chroma - 128) * chromaScale`. */
interface RangeExpansion {
  lumaOffset: number;
  lumaScale: number;
  chromaScale: number;
}

/** Views of a frame's planes in which (0, 0) is the top left of the upright picture. */
export interface UprightFrame extends RangeExpansion {
  luma: LumaImage;
  chromaBlue: LumaImage;
  chromaRed: LumaImage;
}

const RANGE_EXPANSIONS: Record<CameraFrame['colorRange'], RangeExpansion> = {
  full: {lumaOffset: 0, lumaScale: 1, chromaScale: 1},
  video: {lumaOffset: 16, lumaScale: 255 / 219, chromaScale: 255 / 224},
};

function getUprightPlane(
  {data, pixelStride, rowStride}: FramePlane,
  {width, height}: Size,
  orientation: FrameOrientation,
): LumaImage {
  'worklet';
  const lastColumnOffset = (width - 1) * pixelStride;
  const lastRowOffset = (height - 1) * rowStride;
  switch (orientation) {
    case 'up':
      return {
        data,
        width,
        height,
        offset: 0,
        columnStride: pixelStride,
        rowStride,
      };
    case 'down':
      return {
        data,
        width,
        height,
        offset: lastRowOffset + lastColumnOffset,
        columnStride: -pixelStride,
        rowStride: -rowStride,
      };
    case 'left':
      return {
        data,
        width: height,
        height: width,
        offset: lastRowOffset,
        columnStride: -rowStride,
        rowStride: pixelStride,
      };
    case 'right':
      return {
        data,
        width: height,
        height: width,
        offset: lastColumnOffset,
        columnStride: rowStride,
        rowStride: -pixelStride,
      };
  }
}

/** Copies no pixels, so the result is valid only as long as the frame's buffers are. */
export function getUprightFrame(frame: CameraFrame): UprightFrame {
  'worklet';
  const chromaSize = {width: frame.width >> 1, height: frame.height >> 1};
  return {
    ...RANGE_EXPANSIONS[frame.colorRange],
    luma: getUprightPlane(frame.luma, frame, frame.orientation),
    chromaBlue: getUprightPlane(
      frame.chromaBlue,
      chromaSize,
      frame.orientation,
    ),
    chromaRed: getUprightPlane(frame.chromaRed, chromaSize, frame.orientation),
  };
}

/** Returns the data offsets of `count` evenly spaced columns. */
export function getColumnOffsets(plane: LumaImage, count: number): number[] {
  'worklet';
  return Array.from(
    {length: count},
    (_, index) =>
      Math.floor(((index + 0.5) * plane.width) / count) * plane.columnStride,
  );
}

/** Returns the data offsets of the first samples of `count` evenly spaced rows. */
export function getRowOffsets(plane: LumaImage, count: number): number[] {
  'worklet';
  return Array.from(
    {length: count},
    (_, index) =>
      plane.offset +
      Math.floor(((index + 0.5) * plane.height) / count) * plane.rowStride,
  );
}
