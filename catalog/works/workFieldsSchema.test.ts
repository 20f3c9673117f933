import fc from 'fast-check';
import {formatLength} from '../captions';
import {getFieldErrors, parseFields} from '../validation';
import {parseTags} from './tags';
import {createWorkFieldsSchema, EMPTY_WORK_FIELDS} from './workFieldsSchema';

fc.configureGlobal({seed: 1});

const schema = createWorkFieldsSchema(2024);

function parseField(name: string, input: unknown) {
  return parseFields(schema, {...EMPTY_WORK_FIELDS, [name]: input})[name];
}

function getErrors(input: object) {
  return getFieldErrors(schema, {...EMPTY_WORK_FIELDS, ...input});
}

function createTags(count: number) {
  return Array.from({length: count}, (_, index) => `tag ${index}`);
}

it.each([
  ['height', '29,7', 29.7],
  ['height', ' 29.7 ', 29.7],
  ['height', '.5', 0.5],
  ['height', '11 3/4', 11.75],
  ['height', '11\u00a03/4', 11.75],
  ['height', '11-3/4', 11.75],
  ['height', '11¾', 11.75],
  ['height', '23 ⅝', 23.625],
  ['height', '5³⁄₁₆', 5.1875],
  ['height', '3/4', 0.75],
  ['height', '２９．７', 29.7],
  ['height', '٢٩٫٧', 29.7],
  ['height', '10000', 10000],
  ['height', ' ', null],
  ['year', '1000', 1000],
  ['year', '2025', 2025],
  ['year', '۲۰۲۴', 2024],
  ['year', '', null],
  ['price', '0', 0],
  ['price', '1200', 1200],
  ['price', '1,200', 1200],
  ['price', '1.200', 1200],
  ['price', '12,5', 12.5],
  ['price', '1,200.50', 1200.5],
  ['price', '1.200,50', 1200.5],
  ['price', '1,20,000', 120000],
  ['inventoryNumber', '  ', null],
  ['currency', 'eur', 'EUR'],
  ['title', '  Iris ', 'Iris'],
  ['tags', ['Oil', ' oil ', '', 'ÉTÉ', 'été'], ['Oil', 'ÉTÉ']],
  ['tags', ["Mia's", 'Mia’s', '\u200b', 'ink\ud83c'], ["Mia's", 'ink']],
])('reads %s %j as %j', (name, input, expected) => {
  expect(parseField(name, input)).toEqual(expected);
});

it.each([
  ['height', '0', {code: 'notPositive'}],
  ['height', '-3', {code: 'notPositive'}],
  ['height', '10000.1', {code: 'tooLarge', max: 10000}],
  ['height', '60 x 80', {code: 'notANumber'}],
  ['height', '11 3', {code: 'notANumber'}],
  ['height', '113/4', {code: 'notANumber'}],
  ['height', '1/0', {code: 'notANumber'}],
  ['height', '1e3', {code: 'notANumber'}],
  ['height', '1,200', {code: 'notANumber'}],
  ['year', '999', {code: 'yearOutOfRange', min: 1000, max: 2025}],
  ['year', '2026', {code: 'yearOutOfRange', min: 1000, max: 2025}],
  ['year', 'c. 1900', {code: 'yearOutOfRange', min: 1000, max: 2025}],
  ['price', '1,2,3', {code: 'notANumber'}],
  ['price', '-5', {code: 'notANumber'}],
  ['price', '.', {code: 'notANumber'}],
  ['status', 'lost', {code: 'invalid'}],
])('rejects %s %j with %j', (name, input, expected) => {
  expect(getErrors({[name]: input})).toEqual({[name]: expected});
});

it.each([
  ['title', 200],
  ['artist', 120],
  ['medium', 120],
  ['notes', 5000],
])('limits %s to %d characters', (name, max) => {
  expect(getErrors({[name]: 'x'.repeat(max)})).toEqual({});
  expect(getErrors({[name]: 'x'.repeat(max + 1)})).toEqual({
    [name]: {code: 'tooLong', max},
  });
});

it('limits tags to 30 after removing duplicates', () => {
  expect(getErrors({tags: [...createTags(30), 'TAG 0']})).toEqual({});
  expect(getErrors({tags: createTags(31)})).toEqual({
    tags: {code: 'tooManyTags', max: 30},
  });
});

it('limits a tag to 40 characters', () => {
  expect(getErrors({tags: ['x'.repeat(40)]})).toEqual({});
  expect(getErrors({tags: ['x'.repeat(41)]})).toEqual({
    tags: {code: 'tagTooLong', max: 40},
  });
});

it('reports every invalid field at once', () => {
  const errors = getErrors({year: '1', width: '0'});

  expect(Object.keys(errors).sort()).toEqual(['width', 'year']);
});

it('splits pasted tags at commas and line breaks', () => {
  expect(parseTags('still life, oil,\nOil,')).toEqual(['still life', 'oil']);
});

it('reads back any length that it formats', () => {
  const steps = fc.integer({min: 1, max: 100000});
  fc.assert(
    fc.property(
      steps,
      fc.constantFrom(10, 64, 1000),
      fc.constantFrom('cm', 'in'),
      (stepCount, stepsPerUnit, unit) => {
        const length = stepCount / stepsPerUnit;

        expect(parseField('height', formatLength(length, unit))).toBe(length);
      },
    ),
  );
});

it('reads any price in the notation of common locales', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
  fc.assert(
    fc.property(fc.nat(1e9), locales, (cents, locale) => {
      const price = cents / 100;

      expect(parseField('price', price.toLocaleString(locale))).toBe(price);
    }),
  );
});

it('accepts no typed text as a length outside the valid range', () => {
  const typedText = fc.string({
    unit: fc.constantFrom(...'0123456789.,/ -¾e'),
    minLength: 1,
    maxLength: 6,
  });
  fc.assert(
    fc.property(typedText, height => {
      fc.pre(height.trim() !== '' && !getErrors({height}).height);

      expect(parseField('height', height)).toBeGreaterThan(0);
      expect(parseField('height', height)).toBeLessThanOrEqual(10000);
    }),
  );
});

it('leaves fields that it has parsed unchanged', () => {
  const text = fc.string({unit: 'binary', maxLength: 10});
  const inputs = fc.record({
    title: text,
    inventoryNumber: text,
    tags: fc.array(text),
  });
  fc.assert(
    fc.property(inputs, input => {
      const fields = parseFields(schema, {...EMPTY_WORK_FIELDS, ...input});

      expect(parseFields(schema, fields)).toEqual(fields);
    }),
  );
});
