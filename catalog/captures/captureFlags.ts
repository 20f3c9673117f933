import isEqual from 'fast-deep-equal';
import type {PhotoAnalysis} from '../../imaging/ImageProcessor';
import type {Quad} from '../../imaging/types';
import {getCorrectedSize} from '../images/correctedSize';
import type {PendingCapture} from './pendingCaptures';

const CAPTURE_FLAGS = [
  'uncertainCorners',
  'blur',
  'glare',
  'reducedSize',
] as const;

type CaptureFlag = (typeof CAPTURE_FLAGS)[number];

/** True until the user moves corners that were detected with low confidence. */
export function needsCornerCheck(
  analysis: PhotoAnalysis,
  corners: Quad,
): boolean {
  return analysis.hasUncertainCorners && isEqual(analysis.corners, corners);
}

/** Returns what the user should know about a capture before saving it. */
export function listCaptureFlags({
  analysis,
  correction,
  photo,
}: PendingCapture): CaptureFlag[] {
  const isFlagSet: Record<CaptureFlag, boolean> = {
    uncertainCorners: needsCornerCheck(analysis, correction.corners),
    blur: analysis.isBlurred,
    glare: analysis.hasGlare,
    reducedSize: getCorrectedSize({photo, correction, aspectRatio: null})
      .isReduced,
  };
  return CAPTURE_FLAGS.filter(flag => isFlagSet[flag]);
}
