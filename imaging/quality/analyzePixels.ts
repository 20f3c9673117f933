import {hasGlare} from '../../guidance/glare';
import {
  detectCorners,
  LOW_CONFIDENCE_THRESHOLD,
} from '../detection/detectCorners';
import type {AnalysisOptions, PhotoAnalysis} from '../ImageProcessor';
import {FULL_FRAME, type RgbaImage} from '../types';
import {measureBlur} from './measureBlur';
import {measureGlareFraction} from './measureGlareFraction';

export const ANALYSIS_LONG_EDGE_PX = 1280;

/** At `ANALYSIS_LONG_EDGE_PX`. A Gaussian blur gives edges 2.5 times as wide as its sigma. */
const MAX_SHARP_EDGE_WIDTH_PX = 3.5;

export function analyzePixels(
  image: RgbaImage,
  options: AnalysisOptions = {},
): PhotoAnalysis {
  'worklet';
  const detection = detectCorners(image);
  const corners = detection?.corners ?? FULL_FRAME;
  // Without its outline or surroundings, a softly painted work looks the same as a blurred one.
  const mayBeCropped = !detection && !options.isFromCamera;
  return {
    corners,
    hasUncertainCorners:
      !detection || detection.confidence < LOW_CONFIDENCE_THRESHOLD,
    isBlurred:
      !mayBeCropped && measureBlur(image, corners) > MAX_SHARP_EDGE_WIDTH_PX,
    hasGlare: hasGlare(measureGlareFraction(image, corners)),
  };
}
