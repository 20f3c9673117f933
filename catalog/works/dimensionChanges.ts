import {convertLength} from '../captions';
import type {Catalog} from '../Catalog';
import {getDimensionFit, type DimensionFit} from '../images/correctedSize';
import type {Dimensions, ImageVersion} from '../types';
import type {WorksEdit} from './editWorks';
import {listWorkDetails} from './workDetails';

export const LENGTH_NAMES = ['height', 'width', 'depth'] as const;

/** The dimensions that an edit gives one work, and how they relate to its current image. */
export interface DimensionChange {
  workId: string;
  currentVersion: ImageVersion | null;
  dimensions: Dimensions;
  fit: DimensionFit;
  /** True if the image is to have its photo's proportions. `fit` then refers to those. */
  keepsProportions?: boolean;
}

export type MismatchChoice = 'swap' | 'keep' | 'apply';

const CONVERTED_SIGNIFICANT_DIGITS = 4;

/** A work has one unit, so a stored length that was not entered again is converted to the entered unit. */
export function mergeDimensions(
  stored: Dimensions,
  entered: Partial<Dimensions>,
): Dimensions {
  const unit = entered.unit ?? stored.unit;

  function convertStoredLength(length: number | null): number | null {
    if (length === null || unit === stored.unit) {
      return length;
    }
    const convertedLength = convertLength(length, stored.unit, unit);
    return Number(convertedLength.toPrecision(CONVERTED_SIGNIFICANT_DIGITS));
  }

  const {
    height = convertStoredLength(stored.height),
    width = convertStoredLength(stored.width),
    depth = convertStoredLength(stored.depth),
  } = entered;
  return {height, width, depth, unit};
}

/** Returns one change per work, or none if `fields` has no length. It writes nothing. */
export async function planDimensionChanges(
  catalog: Catalog,
  {workIds, fields = {}}: WorksEdit,
): Promise<DimensionChange[]> {
  if (!LENGTH_NAMES.some(name => name in fields)) {
    return [];
  }
  const affectsImage = 'height' in fields || 'width' in fields;
  const works = await listWorkDetails(catalog, workIds);
  return works.map(({work, currentVersion}) => {
    const dimensions = mergeDimensions(work, fields);
    const fit =
      affectsImage && currentVersion
        ? getDimensionFit(currentVersion, dimensions)
        : 'exact';
    return {workId: work.id, currentVersion, dimensions, fit};
  });
}

export function distortsImage({fit}: DimensionChange): boolean {
  return fit === 'swapped' || fit === 'mismatch';
}

/** Applies the user's answer to a change that would distort its image. Where a swap does not fit, it acts as `keep`. */
export function resolveMismatch(
  change: DimensionChange,
  choice: MismatchChoice,
): DimensionChange {
  const {currentVersion, dimensions, fit} = change;
  if (choice === 'apply' || !currentVersion || !distortsImage(change)) {
    return change;
  }
  if (choice === 'swap' && fit === 'swapped') {
    const {height, width} = dimensions;
    return {
      ...change,
      dimensions: {...dimensions, height: width, width: height},
      fit: 'close',
    };
  }
  return {
    ...change,
    fit: getDimensionFit(currentVersion, {height: null, width: null}),
    keepsProportions: true,
  };
}
