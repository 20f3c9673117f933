import {object} from 'yup';
import {createTextSchema, type FieldError} from './validation';

export const MAX_NAME_LENGTH = 80;
const MAX_STAGE_LABEL_LENGTH = 60;

/** The name of a collection or a preset. */
export const nameSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH).required({
    code: 'required',
  } satisfies FieldError),
});

export const stageLabelSchema = object({
  label: createTextSchema(MAX_STAGE_LABEL_LENGTH),
});
