import {MAX_OUTPUT_LONG_EDGE_PX} from '../limits';
import type {Quad, RotationDegrees, Size} from '../types';
import {estimateAspectRatio, type PhotoGeometry} from './estimateAspectRatio';
import {fitLongEdge} from './fitSize';
import {getMeanEdgeLengths, rotateQuad, scaleQuad} from './quad';

interface OutputGeometry {
  corners: Quad;
  rotationDegrees: RotationDegrees;
  photo: PhotoGeometry;
  /** Entered width ÷ height of the work as it hangs, or null to estimate it from the photo. */
  aspectRatio: number | null;
}

/**
 * Returns the corrected image's size after rotation. It has as many pixels as the work
 * covers in the photo, unless `MAX_OUTPUT_LONG_EDGE_PX` reduces it.
 */
export function getOutputSize({
  corners,
  rotationDegrees,
  photo,
  aspectRatio,
}: OutputGeometry): Size & {isReduced: boolean} {
  const edgeLengths = getMeanEdgeLengths(scaleQuad(corners, photo));
  const pixelCount = edgeLengths.width * edgeLengths.height;
  if (pixelCount === 0) {
    return {width: 1, height: 1, isReduced: false};
  }
  const ratio =
    aspectRatio ??
    estimateAspectRatio(rotateQuad(corners, rotationDegrees), photo);
  const width = Math.sqrt(pixelCount * ratio);
  const height = width / ratio;
  return {
    ...fitLongEdge({width, height}, MAX_OUTPUT_LONG_EDGE_PX),
    isReduced: Math.round(Math.max(width, height)) > MAX_OUTPUT_LONG_EDGE_PX,
  };
}
