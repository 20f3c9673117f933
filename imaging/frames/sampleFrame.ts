import type {LumaImage} from '../detection/trackCorners';
import {getHomography} from '../geometry/homography';
import {scaleQuad} from '../geometry/quad';
import type {Quad, RgbaImage, RgbColor} from '../types';
import {
  getColumnOffsets,
  getRowOffsets,
  type UprightFrame,
} from './uprightFrame';

// The YCbCr to RGB coefficients of ITU-R BT.601.
const RED_PER_CHROMA_RED = 1.402;
const GREEN_PER_CHROMA_BLUE = -0.344136;
const GREEN_PER_CHROMA_RED = -0.714136;
const BLUE_PER_CHROMA_BLUE = 1.772;

/** Returns an image of about `pixelCount` pixels, each from 2 × 2 luma samples and one chroma sample. */
export function sampleRgbaImage(
  frame: UprightFrame,
  pixelCount: number,
): RgbaImage {
  'worklet';
  const {luma, chromaBlue, chromaRed, lumaOffset, lumaScale, chromaScale} =
    frame;
  const scale = Math.sqrt(pixelCount / (luma.width * luma.height));
  const width = Math.round(luma.width * scale);
  const height = Math.round(luma.height * scale);
  const lumaColumns = getColumnOffsets(luma, 2 * width);
  const lumaRows = getRowOffsets(luma, 2 * height);
  // Both platforms give the two chroma planes the same strides.
  const chromaColumns = getColumnOffsets(chromaBlue, width);
  const chromaRows = getRowOffsets(chromaBlue, height);
  const lumaData = luma.data;
  const blueData = chromaBlue.data;
  const redData = chromaRed.data;
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  let offset = 0;
  for (let y = 0; y < height; y++) {
    const upperRow = lumaRows[2 * y];
    const lowerRow = lumaRows[2 * y + 1];
    const chromaRow = chromaRows[y];
    for (let x = 0; x < width; x++) {
      const left = lumaColumns[2 * x];
      const right = lumaColumns[2 * x + 1];
      const lumaSum =
        lumaData[upperRow + left] +
        lumaData[upperRow + right] +
        lumaData[lowerRow + left] +
        lumaData[lowerRow + right];
      const gray = (lumaSum / 4 - lumaOffset) * lumaScale;
      const chromaOffset = chromaRow + chromaColumns[x];
      const blue = (blueData[chromaOffset] - 128) * chromaScale;
      const red = (redData[chromaOffset] - 128) * chromaScale;
      data[offset] = gray + RED_PER_CHROMA_RED * red;
      data[offset + 1] =
        gray + GREEN_PER_CHROMA_BLUE * blue + GREEN_PER_CHROMA_RED * red;
      data[offset + 2] = gray + BLUE_PER_CHROMA_BLUE * blue;
      offset += 4;
    }
  }
  return {data, width, height};
}

const SAMPLES_PER_CELL_SIDE = 4;
const COLOR_CELLS_PER_SIDE = 3;

/** Divides `region` into a square grid, and returns the mean stored value of each cell, row by row. */
export function sampleCells(
  plane: LumaImage,
  region: Quad,
  cellsPerSide: number,
): number[] {
  'worklet';
  const {data, width, height, offset, columnStride, rowStride} = plane;
  const [toX, toY, toW] = getHomography(scaleQuad(region, plane));
  const samplesPerSide = cellsPerSide * SAMPLES_PER_CELL_SIDE;
  const sums = new Array<number>(cellsPerSide * cellsPerSide).fill(0);
  for (let row = 0; row < samplesPerSide; row++) {
    const v = (row + 0.5) / samplesPerSide;
    const firstCellIndex = Math.floor(v * cellsPerSide) * cellsPerSide;
    for (let column = 0; column < samplesPerSide; column++) {
      const u = (column + 0.5) / samplesPerSide;
      const w = toW[0] * u + toW[1] * v + toW[2];
      const x = ((toX[0] * u + toX[1] * v + toX[2]) / w) | 0;
      const y = ((toY[0] * u + toY[1] * v + toY[2]) / w) | 0;
      if (x >= 0 && y >= 0 && x < width && y < height) {
        sums[firstCellIndex + ((u * cellsPerSide) | 0)] +=
          data[offset + x * columnStride + y * rowStride];
      }
    }
  }
  return sums.map(sum => sum / SAMPLES_PER_CELL_SIDE ** 2);
}

export function sampleMeanColor(frame: UprightFrame, region: Quad): RgbColor {
  'worklet';
  const getMean = (plane: LumaImage): number =>
    sampleCells(plane, region, COLOR_CELLS_PER_SIDE).reduce(
      (sum, value) => sum + value,
    ) /
    COLOR_CELLS_PER_SIDE ** 2;
  const gray = (getMean(frame.luma) - frame.lumaOffset) * frame.lumaScale;
  const blue = (getMean(frame.chromaBlue) - 128) * frame.chromaScale;
  const red = (getMean(frame.chromaRed) - 128) * frame.chromaScale;
  const clampChannel = (value: number): number =>
    Math.min(255, Math.max(0, value));
  return {
    red: clampChannel(gray + RED_PER_CHROMA_RED * red),
    green: clampChannel(
      gray + GREEN_PER_CHROMA_BLUE * blue + GREEN_PER_CHROMA_RED * red,
    ),
    blue: clampChannel(gray + BLUE_PER_CHROMA_BLUE * blue),
  };
}
