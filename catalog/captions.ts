import type {Dimensions, LengthUnit, WorkFields} from './types';

export type CaptionFields = Dimensions &
  Pick<WorkFields, 'artist' | 'title' | 'year' | 'medium'>;

const MILLIMETERS_PER_UNIT: Record<LengthUnit, number> = {
  mm: 1,
  cm: 10,
  in: 25.4,
};

const EIGHTH_GLYPHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
const INCH_DENOMINATORS = [8, 16, 32, 64];
const MAX_DECIMAL_PLACES = 6;

/** Below this length an eighth of an inch is too coarse, as for a stamp. */
const SMALL_LENGTH_INCHES = 4;

export function convertLength(
  value: number,
  sourceUnit: LengthUnit,
  targetUnit: LengthUnit,
): number {
  return (
    value *
    (MILLIMETERS_PER_UNIT[sourceUnit] / MILLIMETERS_PER_UNIT[targetUnit])
  );
}

/** Formats `value` without its unit. Inches take a fraction when a ruler's fraction is exact. */
export function formatLength(value: number, unit: LengthUnit): string {
  const denominator = INCH_DENOMINATORS.find(candidate =>
    Number.isInteger(value * candidate),
  );
  if (unit !== 'in' || denominator === undefined) {
    return String(Number(value.toFixed(MAX_DECIMAL_PLACES)));
  }
  const wholeInches = Math.floor(value);
  const numerator = (value - wholeInches) * denominator;
  const fraction =
    denominator === 8
      ? EIGHTH_GLYPHS[numerator]
      : `${numerator}/${denominator}`;
  return [wholeInches, fraction].filter(Boolean).join(' ');
}

/** Returns `60 × 80 cm`, or an empty string if no length is set. */
export function formatEnteredDimensions(dimensions: Dimensions): string {
  const {height, width, depth, unit} = dimensions;
  // Position identifies a length only when both height and width are present.
  const needsLabels = height === null || width === null;
  const lengths = Object.entries({H: height, W: width, D: depth}).flatMap(
    ([label, value]) => {
      if (value === null) {
        return [];
      }
      const length = formatLength(value, unit);
      return needsLabels ? `${label} ${length}` : length;
    },
  );
  return lengths.length > 0 ? `${lengths.join(' × ')} ${unit}` : '';
}

function convertToOtherSystem(dimensions: Dimensions): Dimensions {
  const unit = dimensions.unit === 'in' ? 'cm' : 'in';

  function convertAndRound(value: number | null): number | null {
    if (value === null) {
      return null;
    }
    const length = convertLength(value, dimensions.unit, unit);
    const stepsPerInch = length < SMALL_LENGTH_INCHES ? 16 : 8;
    const stepsPerUnit = unit === 'in' ? stepsPerInch : 10;
    return Math.max(1, Math.round(length * stepsPerUnit)) / stepsPerUnit;
  }

  return {
    height: convertAndRound(dimensions.height),
    width: convertAndRound(dimensions.width),
    depth: convertAndRound(dimensions.depth),
    unit,
  };
}

/** Returns `60 × 80 cm (23 ⅝ × 31 ½ in)`, or an empty string if no length is set. */
export function formatDimensions(dimensions: Dimensions): string {
  const entered = formatEnteredDimensions(dimensions);
  const converted = formatEnteredDimensions(convertToOtherSystem(dimensions));
  return entered && `${entered} (${converted})`;
}

/** Returns artist, title, year, medium and dimensions on one line, without the empty fields. */
export function formatCaption(work: CaptionFields): string {
  return [
    work.artist,
    work.title,
    work.year,
    work.medium,
    formatDimensions(work),
  ]
    .filter(Boolean)
    .join(', ');
}
