import type {IntlShape} from 'react-intl';
import {formatEnteredDimensions} from '../../catalog/captions';
import type {WorkFields} from '../../catalog/types';
import {statusMessages} from '../../i18n/workMessages';
import {fieldMessages} from './fieldMessages';

interface FormattedField {
  label: string;
  /** Empty if the field is not set. */
  text: string;
}

/** Returns every field that the user edits, always in the same order. */
export function formatWorkFields(
  {formatMessage, formatNumber}: IntlShape,
  work: WorkFields,
): FormattedField[] {
  const {price, currency} = work;
  const texts: Record<keyof typeof fieldMessages, string> = {
    ...work,
    year: String(work.year ?? ''),
    dimensions: formatEnteredDimensions(work),
    status: formatMessage(statusMessages[work.status]),
    inventoryNumber: work.inventoryNumber ?? '',
    price:
      price === null ? '' : formatNumber(price, {style: 'currency', currency}),
    tags: work.tags.join(', '),
  };
  const names = Object.keys(fieldMessages) as (keyof typeof fieldMessages)[];
  return names.map(name => ({
    label: formatMessage(fieldMessages[name]),
    text: texts[name],
  }));
}
