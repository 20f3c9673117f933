import type {Size} from '../types';
import type {ColorPlanes} from './colorPlanes';
import type {DetectionOptions} from './detectionOptions';
import {samplePlanes, type SourceImage} from './sourceImage';

/** Index offsets of evenly spread samples within one block of source pixels. */
function getBlockOffsets(
  block: Size,
  sourceWidth: number,
  maxSamplesPerAxis: number,
): number[] {
  'worklet';
  const samplesPerAxis = Math.min(maxSamplesPerAxis, Math.round(block.width));
  const offsets: number[] = [];
  for (let row = 0; row < samplesPerAxis; row++) {
    for (let column = 0; column < samplesPerAxis; column++) {
      const x = Math.floor(((column + 0.5) * block.width) / samplesPerAxis);
      const y = Math.floor(((row + 0.5) * block.height) / samplesPerAxis);
      offsets.push(y * sourceWidth + x);
    }
  }
  return offsets;
}

/** Reduces `source` by reading a fixed number of pixels, so the time does not depend on its size. */
export function createWorkingImage(
  source: SourceImage,
  options: DetectionOptions,
): ColorPlanes {
  'worklet';
  const reduction = Math.max(
    1,
    Math.sqrt((source.width * source.height) / options.workingPixelCount),
  );
  const width = Math.ceil(source.width / reduction);
  const height = Math.ceil(source.height / reduction);
  const blockWidth = source.width / width;
  const blockHeight = source.height / height;
  const pixelIndexes = new Int32Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    const rowStart = Math.floor(y * blockHeight) * source.width;
    for (let x = 0; x < width; x++) {
      pixelIndexes[index++] = rowStart + x * blockWidth;
    }
  }
  const offsets = getBlockOffsets(
    {width: blockWidth, height: blockHeight},
    source.width,
    options.maxSamplesPerAxis,
  );
  return samplePlanes(source, {width, height, pixelIndexes, offsets});
}
