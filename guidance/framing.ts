import {getMeanEdgeLengths} from '../imaging/geometry/quad';
import type {Quad} from '../imaging/types';

/** A work is small when it spans less than this fraction of the frame in both directions. */
const MIN_WORK_SPAN = 0.4;
/** A corner this close to the border, as a fraction of the frame, is cut off. */
const CUT_OFF_MARGIN = 0.005;
/** A work that was this close to the border when its outline was lost has left the frame. */
const EXIT_MARGIN = 0.06;

export type Framing = 'complete' | 'small' | 'cutOff' | 'absent';

function getBorderDistance(corners: Quad): number {
  return Math.min(...corners.flatMap(({x, y}) => [x, y, 1 - x, 1 - y]));
}

/** The detector finds only complete outlines, so `lastSeenCorners` tells a cut-off work from an absent one. */
export function getFraming(
  corners: Quad | null,
  lastSeenCorners: Quad | null,
): Framing {
  if (!corners) {
    return lastSeenCorners && getBorderDistance(lastSeenCorners) < EXIT_MARGIN
      ? 'cutOff'
      : 'absent';
  }
  if (getBorderDistance(corners) < CUT_OFF_MARGIN) {
    return 'cutOff';
  }
  const {width, height} = getMeanEdgeLengths(corners);
  return Math.max(width, height) < MIN_WORK_SPAN ? 'small' : 'complete';
}
