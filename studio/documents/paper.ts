import type {Size} from '../../imaging/types';

export const PAPER_NAMES = ['a4', 'letter'] as const;
export type PaperName = (typeof PAPER_NAMES)[number];

export const POINTS_PER_INCH = 72;
export const POINTS_PER_MM = POINTS_PER_INCH / 25.4;

/** In points. */
export const PAPER_SIZES: Record<PaperName, Size> = {
  a4: {width: 210 * POINTS_PER_MM, height: 297 * POINTS_PER_MM},
  letter: {width: 8.5 * POINTS_PER_INCH, height: 11 * POINTS_PER_INCH},
};

/** ISO 3166 codes of the regions where US Letter is the usual paper. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the usual paper in the region of `locale`, a BCP 47 tag such as `en-CA`. */
export function getDefaultPaper(locale: string): PaperName {
  const subtags = locale.split('-');
  return subtags.some(subtag => LETTER_REGIONS.includes(subtag))
    ? 'letter'
    : 'a4';
}
