import type {Quad, Size} from '../types';
import {getBorderDistance, getCenterOffset} from './pixelCoordinates';
import type {RankedQuad} from './rankCandidates';
import {clampValue} from './statistics';

/** A corner is cut off this far outside the image, and in view this far inside. */
const CUT_OFF_MARGIN_PX = 2;

// Terms of the log odds. docs/detection.md describes how the weights were chosen.
const BASE_LOG_ODDS = -4.2;
const SUPPORT_WEIGHT = 8.5;
const CONTRAST_WEIGHT = 4.5;
const BACKGROUND_WEIGHT = 1.5;
const COST_WEIGHT = 0.1;
const OFF_CENTER_WEIGHT = 15;
const CUT_OFF_WEIGHT = 7;
/** In a scan, a quad is usually a shape in the picture. Only a flawless one, such as a card under the lid, is a work. */
const SCAN_WEIGHT = 5;

function getCutOffLikelihood(corners: Quad, size: Size): number {
  'worklet';
  const distancePx = Math.min(
    ...corners.map(corner => getBorderDistance(corner, size)),
  );
  return clampValue((1 - distancePx / CUT_OFF_MARGIN_PX) / 2, 0, 1);
}

/** How likely (0–1) `quad` is a whole work. Any image yields a best quad, but a chance one has a weak side. */
export function getConfidence(
  {sides, corners, cost}: RankedQuad,
  size: Size,
  isScan: boolean,
): number {
  'worklet';
  const logOdds =
    BASE_LOG_ODDS +
    SUPPORT_WEIGHT * Math.min(...sides.map(side => side.support)) +
    CONTRAST_WEIGHT * Math.min(...sides.map(side => side.contrast)) +
    BACKGROUND_WEIGHT * Math.min(...sides.map(side => side.background)) -
    COST_WEIGHT * cost -
    OFF_CENTER_WEIGHT * getCenterOffset(corners, size) -
    CUT_OFF_WEIGHT * getCutOffLikelihood(corners, size) -
    (isScan ? SCAN_WEIGHT : 0);
  return 1 / (1 + Math.exp(-logOdds));
}
