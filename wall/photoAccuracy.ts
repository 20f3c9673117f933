import {invertMatrix} from '../imaging/geometry/matrix3';
import {getMeanEdgeLengths, mapQuad} from '../imaging/geometry/quad';
import type {Rectangle, Size} from '../imaging/types';
import {getWallToPhoto, type PhotoReference} from './photoReference';
import {
  getWorkBounds,
  INITIAL_PLACEMENT,
  projectBounds,
  projectVisiblePoint,
  type Placement,
} from './placement';

/** The assumed standard deviation of a marked corner: 2 px of the corner editor's 1600 px picture. */
const MARKING_ERROR_FRACTION_OF_LONG_EDGE = 2 / 1600;
const MAX_RELIABLE_SCALE_ERROR = 0.05;

/**
 * Returns the relative standard deviation that inexact marking gives the drawn work's width or height,
 * whichever is larger. It grows quickly with the work's distance from a small reference.
 */
export function estimateScaleError(
  reference: PhotoReference,
  photoSize: Size,
  workBounds: Rectangle,
): number {
  const errorPx =
    MARKING_ERROR_FRACTION_OF_LONG_EDGE *
    Math.max(photoSize.width, photoSize.height);
  const shiftedQuads = reference.corners.flatMap(({x, y}, shiftedIndex) =>
    [
      {x: x + errorPx / photoSize.width, y},
      {x, y: y + errorPx / photoSize.height},
    ].map(shiftedCorner =>
      mapQuad(reference.corners, (corner, index) =>
        index === shiftedIndex ? shiftedCorner : corner,
      ),
    ),
  );
  const outlines = [reference.corners, ...shiftedQuads].map(corners =>
    projectBounds(
      getWallToPhoto({...reference, corners}, photoSize),
      workBounds,
    ),
  );
  if (!outlines.every(outline => outline !== null)) {
    return Infinity;
  }
  const [drawnSize, ...shiftedSizes] = outlines.map(getMeanEdgeLengths);
  return Math.max(
    Math.hypot(...shiftedSizes.map(({width}) => width / drawnSize.width - 1)),
    Math.hypot(
      ...shiftedSizes.map(({height}) => height / drawnSize.height - 1),
    ),
  );
}

export function isScaleReliable(
  reference: PhotoReference,
  photoSize: Size,
  workBounds: Rectangle,
): boolean {
  return (
    estimateScaleError(reference, photoSize, workBounds) <=
    MAX_RELIABLE_SCALE_ERROR
  );
}

/** Starts the work in the middle of the photo if its scale is reliable there, and otherwise on the reference. */
export function getInitialPlacement(
  reference: PhotoReference,
  photoSize: Size,
  sizeMeters: Size,
): Placement {
  const photoToWall = invertMatrix(getWallToPhoto(reference, photoSize));
  const center = projectVisiblePoint(photoToWall, {
    x: photoSize.width / 2,
    y: photoSize.height / 2,
  });
  const placement = center && {center, scale: 1};
  return placement &&
    isScaleReliable(reference, photoSize, getWorkBounds(placement, sizeMeters))
    ? placement
    : INITIAL_PLACEMENT;
}
