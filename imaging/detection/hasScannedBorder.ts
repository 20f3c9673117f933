import type {ColorPlanes} from './colorPlanes';
import {getBorderIndexes} from './pixelCoordinates';
import type {SourceImage} from './sourceImage';
import {getMedian, getRange} from './statistics';

/** Before the tones are stretched. A camera exposes a white wall darker than this. */
const MIN_PAPER_LEVELS = 231;
const MAX_UNEVENNESS_LEVELS = 6;

/** Whether all four borders are the same paper white, as in a scan. A photographed surface is seldom lit that evenly. */
export function hasScannedBorder(
  source: SourceImage,
  workingImage: ColorPlanes,
): boolean {
  'worklet';
  const lumas = getBorderIndexes(workingImage).map(indexes =>
    getMedian(indexes.map(index => workingImage.luma[index])),
  );
  const minPaperLuma = (MIN_PAPER_LEVELS - source.blackLevel) * source.gain;
  return (
    Math.min(...lumas) >= minPaperLuma &&
    getRange(lumas) <= MAX_UNEVENNESS_LEVELS
  );
}
