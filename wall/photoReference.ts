import type {LengthUnit} from '../catalog/types';
import {
  estimateAspectRatio,
  type PhotoGeometry,
} from '../imaging/geometry/estimateAspectRatio';
import {getHomography} from '../imaging/geometry/homography';
import {
  createDiagonalMatrix,
  createTranslationMatrix,
  multiplyMatrices,
  type Matrix3,
} from '../imaging/geometry/matrix3';
import {scaleQuad} from '../imaging/geometry/quad';
import type {Quad, Size} from '../imaging/types';
import {convertToMeters, scaleSize} from './trueSize';

export interface ReferenceSize extends Size {
  unit: LengthUnit;
}

/** A rectangle of known size that lies flat and level on the photographed wall. */
export interface PhotoReference {
  /** Normalized to the photo, and convex. */
  corners: Quad;
  size: ReferenceSize;
}

export const PAPER_SIZES = {
  a4: {height: 29.7, width: 21, unit: 'cm'},
  letter: {height: 11, width: 8.5, unit: 'in'},
} satisfies Record<string, ReferenceSize>;

export const INITIAL_REFERENCE_CORNERS: Quad = [
  {x: 0.3, y: 0.28},
  {x: 0.7, y: 0.28},
  {x: 0.7, y: 0.72},
  {x: 0.3, y: 0.72},
];

export function getCommonDoorSize(unit: LengthUnit): ReferenceSize {
  return unit === 'in'
    ? {height: 80, width: 32, unit}
    : {height: 203, width: 81, unit: 'cm'};
}

/** Turns a portrait sheet if the marked `corners` show it in landscape. */
export function orientPaper(
  size: ReferenceSize,
  corners: Quad,
  photo: PhotoGeometry,
): ReferenceSize {
  return estimateAspectRatio(corners, photo) > 1
    ? {...size, width: size.height, height: size.width}
    : size;
}

/** Returns the homography to a copy of the photo of `photoSize`. The wall's origin is the reference's center. */
export function getWallToPhoto(
  {corners, size}: PhotoReference,
  photoSize: Size,
): Matrix3 {
  const {width, height} = scaleSize(size, convertToMeters(1, size.unit));
  return multiplyMatrices(
    getHomography(scaleQuad(corners, photoSize)),
    createTranslationMatrix(0.5, 0.5),
    createDiagonalMatrix(1 / width, 1 / height, 1),
  );
}
