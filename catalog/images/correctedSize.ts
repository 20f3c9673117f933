import {getOutputSize} from '../../imaging/geometry/getOutputSize';
import type {PhotoInfo} from '../../imaging/ImageProcessor';
import type {Correction, Size} from '../../imaging/types';
import type {Dimensions, ImageVersion} from '../types';

/** What Correct edits, and what a new version is rendered from. */
export interface CorrectionSource {
  rawPath: string;
  photo: PhotoInfo;
  correction: Correction;
  /** Width ÷ height from the work's dimensions, or null to use the photo's proportions. */
  aspectRatio: number | null;
}

/**
 * How entered dimensions relate to an image. `exact` needs no rendering, and `close` is applied without asking.
 * `swapped` would be close with height and width exchanged, and `mismatch` would not.
 */
export type DimensionFit = 'exact' | 'close' | 'swapped' | 'mismatch';

type FaceDimensions = Pick<Dimensions, 'height' | 'width'>;

const MAX_CLOSE_DIFFERENCE = 0.05;

/** A tilt of 30° shortens one side of a work by about this much. */
const MAX_FORESHORTENING = 0.15;

function getRelativeDifference(
  firstRatio: number,
  secondRatio: number,
): number {
  return Math.max(firstRatio / secondRatio, secondRatio / firstRatio) - 1;
}

function isCloseRatio(firstRatio: number, secondRatio: number): boolean {
  return getRelativeDifference(firstRatio, secondRatio) <= MAX_CLOSE_DIFFERENCE;
}

function measureAspectRatio(photo: PhotoInfo, correction: Correction): number {
  const {width, height} = getOutputSize({
    ...correction,
    photo,
    aspectRatio: null,
  });
  return width / height;
}

export function getEnteredAspectRatio({
  width,
  height,
}: FaceDimensions): number | null {
  return width && height ? width / height : null;
}

/** Returns the entered aspect ratio, or null if `version` shows that the user kept the photo's proportions. */
export function getAppliedAspectRatio(
  version: ImageVersion,
  dimensions: FaceDimensions,
): number | null {
  const enteredRatio = getEnteredAspectRatio(dimensions);
  const ratio = version.widthPx / version.heightPx;
  const isApplied =
    enteredRatio !== null &&
    (isCloseRatio(ratio, enteredRatio) ||
      isCloseRatio(ratio, 1 / enteredRatio));
  return isApplied ? enteredRatio : null;
}

/** Returns the size that Save renders. A work that lies on its side keeps its shape instead of being stretched. */
export function getCorrectedSize({
  photo,
  correction,
  aspectRatio,
}: Omit<CorrectionSource, 'rawPath'>): Size & {isReduced: boolean} {
  if (aspectRatio === null) {
    return getOutputSize({...correction, photo, aspectRatio});
  }
  const measuredRatio = measureAspectRatio(photo, correction);
  const uprightDifference = getRelativeDifference(measuredRatio, aspectRatio);
  const sidewaysDifference = getRelativeDifference(
    measuredRatio,
    1 / aspectRatio,
  );
  const isSideways =
    uprightDifference > Math.max(MAX_FORESHORTENING, sidewaysDifference);
  return getOutputSize({
    ...correction,
    photo,
    aspectRatio: isSideways ? 1 / aspectRatio : aspectRatio,
  });
}

export function getDimensionFit(
  version: ImageVersion,
  dimensions: FaceDimensions,
): DimensionFit {
  const aspectRatio = getEnteredAspectRatio(dimensions);
  const {width, height} = getOutputSize({...version, aspectRatio});
  if (width === version.widthPx && height === version.heightPx) {
    return 'exact';
  }
  const measuredRatio = measureAspectRatio(version.photo, version);
  if (aspectRatio === null || isCloseRatio(measuredRatio, aspectRatio)) {
    return 'close';
  }
  return isCloseRatio(measuredRatio, 1 / aspectRatio) ? 'swapped' : 'mismatch';
}
