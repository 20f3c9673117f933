import {array, object, string, type ObjectSchema} from 'yup';
import {LENGTH_UNITS, WORK_STATUSES, type WorkFields} from '../types';
import {
  createTextSchema,
  createTypedNumberSchema,
  type FieldError,
} from '../validation';
import {parseLength, parsePrice, parseYear} from './parseNumbers';
import {normalizeTags} from './tags';

export const MAX_TEXT_LENGTHS = {
  title: 200,
  artist: 120,
  medium: 120,
  notes: 5000,
  tag: 40,
  inventoryNumber: 40,
  location: 120,
  edition: 40,
  inscriptions: 500,
};

const MAX_TAG_COUNT = 30;
const MIN_YEAR = 1000;
const MAX_LENGTH = 10000;
const MAX_PRICE = 1e12;

export const EMPTY_WORK_FIELDS: WorkFields = {
  title: '',
  artist: '',
  medium: '',
  year: null,
  height: null,
  width: null,
  depth: null,
  unit: 'cm',
  notes: '',
  tags: [],
  status: 'draft',
  inventoryNumber: null,
  price: null,
  currency: 'USD',
  location: '',
  edition: '',
  inscriptions: '',
};

const lengthSchema = createTypedNumberSchema(parseLength)
  .positive({code: 'notPositive'} satisfies FieldError)
  .max(MAX_LENGTH, {code: 'tooLarge', max: MAX_LENGTH} satisfies FieldError);

const priceSchema = createTypedNumberSchema(parsePrice)
  .min(0)
  .max(MAX_PRICE, {code: 'tooLarge', max: MAX_PRICE} satisfies FieldError);

function isStringArray(value: unknown): value is string[] {
  return Array.isArray(value) && value.every(item => typeof item === 'string');
}

const tagsSchema = array(string().defined())
  .defined()
  .transform(tags => (isStringArray(tags) ? normalizeTags(tags) : tags))
  .max(MAX_TAG_COUNT, {
    code: 'tooManyTags',
    max: MAX_TAG_COUNT,
  } satisfies FieldError)
  .test({
    message: {
      code: 'tagTooLong',
      max: MAX_TEXT_LENGTHS.tag,
    } satisfies FieldError,
    test: tags =>
      !isStringArray(tags) ||
      tags.every(tag => tag.length <= MAX_TEXT_LENGTHS.tag),
  });

/**
 * The rules for a work's fields, for both the form and the catalog's writes.
 * A numeric field also accepts the text that the user typed. A blank title is valid, and is replaced on saving.
 */
export function createWorkFieldsSchema(
  currentYear: number,
): ObjectSchema<WorkFields> {
  const maxYear = currentYear + 1;
  const yearError: FieldError = {
    code: 'yearOutOfRange',
    min: MIN_YEAR,
    max: maxYear,
  };
  return object({
    title: createTextSchema(MAX_TEXT_LENGTHS.title),
    artist: createTextSchema(MAX_TEXT_LENGTHS.artist),
    medium: createTextSchema(MAX_TEXT_LENGTHS.medium),
    year: createTypedNumberSchema(parseYear)
      .typeError(yearError)
      .integer(yearError)
      .min(MIN_YEAR, yearError)
      .max(maxYear, yearError),
    height: lengthSchema,
    width: lengthSchema,
    depth: lengthSchema,
    unit: string().defined().oneOf(LENGTH_UNITS),
    notes: createTextSchema(MAX_TEXT_LENGTHS.notes),
    tags: tagsSchema,
    status: string().defined().oneOf(WORK_STATUSES),
    inventoryNumber: createTextSchema(MAX_TEXT_LENGTHS.inventoryNumber)
      .transform(text => (text === '' ? null : text))
      .nullable(),
    price: priceSchema,
    currency: string()
      .defined()
      .trim()
      .uppercase()
      .matches(/^[A-Z]{3}$/),
    location: createTextSchema(MAX_TEXT_LENGTHS.location),
    edition: createTextSchema(MAX_TEXT_LENGTHS.edition),
    inscriptions: createTextSchema(MAX_TEXT_LENGTHS.inscriptions),
  });
}
