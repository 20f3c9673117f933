import type {PhotoInfo} from '../ImageProcessor';
import type {Quad} from '../types';
import {getHomography} from './homography';
import {getDotProduct, transposeMatrix} from './matrix3';
import {getMeanEdgeLengths, isConvexQuad, mapQuad, scaleQuad} from './quad';

export type PhotoGeometry = Pick<
  PhotoInfo,
  'width' | 'height' | 'focalLength35mm'
>;

const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);

/** A 16:9 photo spans the width of a 4:3 sensor, and its focal length refers to that sensor. */
const CAMERA_FORMATS = [
  {photoRatio: 4 / 3, sensorRatio: 4 / 3},
  {photoRatio: 3 / 2, sensorRatio: 3 / 2},
  {photoRatio: 16 / 9, sensorRatio: 4 / 3},
];
const CAMERA_RATIO_TOLERANCE = 0.01;

/** The cosine of 75°. Edges at a smaller angle in space are not those of a rectangle. */
const MAX_EDGE_COSINE = 0.26;

/** Returns null for a cropped photo, whose scale and optical center are unknown. */
function getFocalLengthPx(photo: PhotoGeometry): number | null {
  const longEdgePx = Math.max(photo.width, photo.height);
  const ratio = longEdgePx / Math.min(photo.width, photo.height);
  const format = CAMERA_FORMATS.find(
    ({photoRatio}) => Math.abs(ratio / photoRatio - 1) < CAMERA_RATIO_TOLERANCE,
  );
  if (!format || photo.focalLength35mm === null) {
    return null;
  }
  const diagonalPx = Math.hypot(longEdgePx, longEdgePx / format.sensorRatio);
  return (photo.focalLength35mm * diagonalPx) / FULL_FRAME_DIAGONAL_MM;
}

/**
 * Zhang and He, "Whiteboard scanning and image enhancement" (2007): in camera coordinates,
 * the homography's first two columns are the rectangle's edges in space, up to scale.
 * With a known focal length this also holds where opposite edges are parallel in the photo.
 */
function estimateProjectiveRatio(
  corners: Quad,
  photo: PhotoGeometry,
): number | null {
  const focalLengthPx = getFocalLengthPx(photo);
  if (focalLengthPx === null || !isConvexQuad(corners)) {
    return null;
  }
  const cameraCorners = mapQuad(corners, ({x, y}) => ({
    x: ((x - 0.5) * photo.width) / focalLengthPx,
    y: ((y - 0.5) * photo.height) / focalLengthPx,
  }));
  const [topEdge, leftEdge] = transposeMatrix(getHomography(cameraCorners));
  const width = Math.hypot(...topEdge);
  const height = Math.hypot(...leftEdge);
  const cosine = getDotProduct(topEdge, leftEdge) / (width * height);
  return Math.abs(cosine) <= MAX_EDGE_COSINE ? width / height : null;
}

/** Returns width ÷ height of the rectangle that appears at the normalized `corners`. */
export function estimateAspectRatio(
  corners: Quad,
  photo: PhotoGeometry,
): number {
  const {width, height} = getMeanEdgeLengths(scaleQuad(corners, photo));
  return estimateProjectiveRatio(corners, photo) ?? width / height;
}
