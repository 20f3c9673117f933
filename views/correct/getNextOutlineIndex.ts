import {getCornerShift} from '../../imaging/frames/getCornerShift';
import type {Quad} from '../../imaging/types';

/** Corners within this fraction of the photo from an outline are on that outline. */
const MAX_MATCHING_SHIFT = 0.005;

/** Returns the index of the outline inside the one at `corners`. After the innermost, or from any other corners, it is the outermost. */
export function getNextOutlineIndex(outlines: Quad[], corners: Quad): number {
  const currentIndex = outlines.findIndex(
    outline => getCornerShift(outline, corners) <= MAX_MATCHING_SHIFT,
  );
  return (currentIndex + 1) % outlines.length;
}
