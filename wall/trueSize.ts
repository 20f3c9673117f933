import {convertLength} from '../catalog/captions';
import type {Dimensions, LengthUnit} from '../catalog/types';
import type {Size} from '../imaging/types';

export interface TrueSize {
  sizeMeters: Size;
  /**
   * - `entered`: the work's dimensions. The image supplies a missing one.
   * - `longEdge`: only the longer dimension, because the image has other proportions.
   * - `default`: the work has no dimensions.
   */
  source: 'entered' | 'longEdge' | 'default';
}

export const DEFAULT_WIDTH_CM = 50;

const CENTIMETERS_PER_METER = 100;
/** Covers the rounding of an image's size to whole pixels. */
const ASPECT_RATIO_TOLERANCE = 0.005;
const DISPLAY_STEPS_PER_UNIT: Record<LengthUnit, number> = {
  mm: 1,
  cm: 10,
  in: 8,
};

export function convertToMeters(length: number, unit: LengthUnit): number {
  return convertLength(length, unit, 'cm') / CENTIMETERS_PER_METER;
}

export function scaleSize({width, height}: Size, scale: number): Size {
  return {width: width * scale, height: height * scale};
}

/** Returns the size at which a work hangs. It has the proportions of `imageSize`, so the image is never stretched. */
export function getTrueSize(
  {height, width, unit}: Dimensions,
  imageSize: Size,
): TrueSize {
  const metersPerUnit = convertToMeters(1, unit);

  function scaleImage(unitsPerPixel: number): Size {
    return scaleSize(imageSize, unitsPerPixel * metersPerUnit);
  }

  if (width !== null && height !== null) {
    const stretchFactor = width / height / (imageSize.width / imageSize.height);
    const longEdgePx = Math.max(imageSize.width, imageSize.height);
    return Math.abs(stretchFactor - 1) <= ASPECT_RATIO_TOLERANCE
      ? {
          sizeMeters: scaleSize({width, height}, metersPerUnit),
          source: 'entered',
        }
      : {
          sizeMeters: scaleImage(Math.max(width, height) / longEdgePx),
          source: 'longEdge',
        };
  }
  if (width !== null) {
    return {sizeMeters: scaleImage(width / imageSize.width), source: 'entered'};
  }
  if (height !== null) {
    return {
      sizeMeters: scaleImage(height / imageSize.height),
      source: 'entered',
    };
  }
  const defaultWidth = convertLength(DEFAULT_WIDTH_CM, 'cm', unit);
  return {
    sizeMeters: scaleImage(defaultWidth / imageSize.width),
    source: 'default',
  };
}

/** Converts `sizeMeters` to the work's unit. A length is rounded unless it equals the entered one. */
export function getDisplayedDimensions(
  sizeMeters: Size,
  entered: Dimensions,
): Dimensions {
  const {unit} = entered;

  function getLength(name: keyof Size): number | null {
    const length = sizeMeters[name] / convertToMeters(1, unit);
    const stepsPerUnit = DISPLAY_STEPS_PER_UNIT[unit];
    const isAsEntered = Math.fround(length) === Math.fround(entered[name] ?? 0);
    return isAsEntered
      ? entered[name]
      : Math.max(1, Math.round(length * stepsPerUnit)) / stepsPerUnit;
  }

  return {
    height: getLength('height'),
    width: getLength('width'),
    depth: null,
    unit,
  };
}
