import {
  number,
  string,
  ValidationError,
  type NumberSchema,
  type Schema,
  type StringSchema,
} from 'yup';
import {CatalogError} from './errors';
import {removeUnstorableCharacters} from './normalizeText';

/** Schemas use these as their yup messages, and forms map them to text. */
export type FieldError =
  | {code: 'required'}
  | {code: 'invalid'}
  | {code: 'notANumber'}
  | {code: 'notPositive'}
  | {code: 'tooLarge'; max: number}
  | {code: 'tooLong'; max: number}
  | {code: 'yearOutOfRange'; min: number; max: number}
  | {code: 'tooManyTags'; max: number}
  | {code: 'tagTooLong'; max: number};

/** The first error of each invalid field, by field name. */
export type FieldErrors = Record<string, FieldError>;

export class InvalidFieldsError extends CatalogError {
  readonly name = 'InvalidFieldsError';

  constructor(readonly fieldErrors: FieldErrors) {
    super(`Invalid fields: ${JSON.stringify(fieldErrors)}`);
  }
}

export function createTextSchema(max: number): StringSchema<string> {
  return string()
    .defined()
    .transform(text =>
      typeof text === 'string' ? removeUnstorableCharacters(text) : text,
    )
    .trim()
    .max(max, {code: 'tooLong', max} satisfies FieldError);
}

/** Accepts a number, or text that `parseText` reads as one. */
export function createTypedNumberSchema(
  parseText: (text: string) => number | null,
): NumberSchema<number | null> {
  return number()
    .transform((value, input) =>
      typeof input === 'string' ? parseText(input) : value,
    )
    .typeError({code: 'notANumber'} satisfies FieldError)
    .nullable()
    .defined();
}

/** Returns an empty object if `values` are valid. */
export function getFieldErrors(schema: Schema, values: unknown): FieldErrors {
  const fieldErrors: FieldErrors = {};
  try {
    schema.validateSync(values, {abortEarly: false});
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    for (const {path = '', errors} of error.inner) {
      // Rules that no form can break keep yup's own message, which is a string.
      fieldErrors[path] ??=
        typeof errors[0] === 'string' ? {code: 'invalid'} : errors[0];
    }
  }
  return fieldErrors;
}

/** Returns `values` cleaned by `schema`, without unknown keys, or throws `InvalidFieldsError`. */
export function parseFields<Fields>(
  schema: Schema<Fields>,
  values: unknown,
): Fields {
  try {
    return schema.validateSync(values, {stripUnknown: true});
  } catch {
    throw new InvalidFieldsError(getFieldErrors(schema, values));
  }
}
