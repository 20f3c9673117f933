import {
  boolean,
  type NumberSchema,
  object,
  type ObjectSchema,
  string,
} from 'yup';
import {createTypedNumberSchema} from '../../catalog/validation';
import {parseLength} from '../../catalog/works/parseNumbers';
import {MAX_OUTPUT_LONG_EDGE_PX} from '../../imaging/limits';
import {hasUnknownToken} from './namePattern';

export const PADDING_OPTIONS = ['none', 'black', 'white'] as const;

export const LONG_EDGE_RANGE_PX = {min: 100, max: MAX_OUTPUT_LONG_EDGE_PX};
export const SIZE_CAP_RANGE_MB = {min: 0.01, max: 100};

/** The smaller of the two meanings, so a file passes whichever one an open call uses. */
export const BYTES_PER_MB = 1_000_000;

export interface SubmissionSettings {
  longEdgePx: number;
  sizeCapMb: number;
  /** Text with the tokens of `NAME_TOKENS` in braces. */
  namePattern: string;
  isAsciiOnly: boolean;
  padding: (typeof PADDING_OPTIONS)[number];
  isAnonymous: boolean;
}

export const DEFAULT_SUBMISSION_SETTINGS: SubmissionSettings = {
  longEdgePx: 1920,
  sizeCapMb: 1.8,
  namePattern: '{last}{first}{number}',
  isAsciiOnly: true,
  padding: 'none',
  isAnonymous: false,
};

/** Accepts `1920`, `1,920` and `1920 px`. */
function parsePixels(text: string): number {
  return Number(
    text.normalize('NFKC').replace(/[.,\s](?=\d{3})|px|pixels/gi, ''),
  );
}

/** Accepts `1.8`, `1,8`, `2 MB` and `500 KB`. */
function parseMegabytes(text: string): number {
  const value = parseLength(text.replace(/[km]b/i, '')) ?? NaN;
  return /kb/i.test(text) ? value / 1000 : value;
}

function createRangeSchema(
  parseText: (text: string) => number,
  {min, max}: {min: number; max: number},
): NumberSchema<number> {
  return createTypedNumberSchema(parseText).required().min(min).max(max);
}

/** A numeric field also accepts the text that the user typed. */
export const submissionSettingsSchema: ObjectSchema<SubmissionSettings> =
  object({
    longEdgePx: createRangeSchema(parsePixels, LONG_EDGE_RANGE_PX).integer(),
    sizeCapMb: createRangeSchema(parseMegabytes, SIZE_CAP_RANGE_MB),
    namePattern: string()
      .trim()
      .required()
      .test(namePattern => !hasUnknownToken(namePattern)),
    isAsciiOnly: boolean().required(),
    padding: string().required().oneOf(PADDING_OPTIONS),
    isAnonymous: boolean().required(),
  });
