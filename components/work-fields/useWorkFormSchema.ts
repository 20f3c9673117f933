import {useMemo} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import type {WorkFields} from '../../catalog/types';
import {
  getFieldErrors,
  parseFields,
  type FieldError,
} from '../../catalog/validation';
import {parseTags} from '../../catalog/works/tags';
import {
  createWorkFieldsSchema,
  EMPTY_WORK_FIELDS,
} from '../../catalog/works/workFieldsSchema';
import {useServices} from '../../helpers/useServices';
import {describeFieldError} from '../../i18n/describeError';
import {messages} from './messages';
import type {WorkFormValues} from './workFormValues';

interface WorkFormSchema {
  /** Returns the error text of each invalid field, for Formik's `validate`. */
  validateValues(values: WorkFormValues): Record<string, string>;
  parseValues(values: WorkFormValues): WorkFields;
}

function getSchemaInput(values: WorkFormValues): object {
  return {
    ...values,
    status: values.status ?? EMPTY_WORK_FIELDS.status,
    tags: [...values.tags, ...parseTags(values.tagText)],
  };
}

function describeWorkFieldError(
  intl: IntlShape,
  name: string,
  error: FieldError,
): string {
  if (name === 'currency') {
    return intl.formatMessage(messages.invalidCurrency);
  }
  if (error.code === 'notANumber' && name !== 'price') {
    return intl.formatMessage(messages.invalidLength);
  }
  return describeFieldError(intl, error);
}

/** Applies the catalog's rules for a work to a form's values. */
export function useWorkFormSchema(): WorkFormSchema {
  const intl = useIntl();
  const {clock} = useServices();
  const year = new Date(clock.getTimeMs()).getFullYear();
  const schema = useMemo(() => createWorkFieldsSchema(year), [year]);
  return {
    validateValues(values) {
      const errors = getFieldErrors(schema, getSchemaInput(values));
      return Object.fromEntries(
        Object.entries(errors).map(([name, error]) => [
          name,
          describeWorkFieldError(intl, name, error),
        ]),
      );
    },
    parseValues: values => parseFields(schema, getSchemaInput(values)),
  };
}
