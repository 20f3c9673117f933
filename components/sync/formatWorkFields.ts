import type {IntlShape} from 'react-intl';
import {formatEnteredDimensions} from '../../catalog/captions';
import type {WorkFields} from '../../catalog/types';
import {formatPrice} from '../../catalog/works/formatPrice';
import {statusMessages} from '../../i18n/workMessages';
import {fieldMessages} from '../work-fields/messages';
import {messages} from './messages';

const FIELD_NAMES = [
  'title',
  'artist',
  'medium',
  'year',
  'dimensions',
  'status',
  'inventoryNumber',
  'price',
  'location',
  'edition',
  'inscriptions',
  'tags',
  'notes',
] as const;

const LABELS = {...fieldMessages, dimensions: messages.dimensions};

interface FormattedField {
  label: string;
  /** Empty if the field is not set. */
  text: string;
}

/** Returns every field that the user edits, always in the same order. */
export function formatWorkFields(
  {formatMessage}: IntlShape,
  work: WorkFields,
): FormattedField[] {
  const texts: Record<(typeof FIELD_NAMES)[number], string> = {
    ...work,
    year: String(work.year ?? ''),
    dimensions: formatEnteredDimensions(work),
    status: formatMessage(statusMessages[work.status]),
    inventoryNumber: work.inventoryNumber ?? '',
    price: formatPrice(work),
    tags: work.tags.join(', '),
  };
  return FIELD_NAMES.map(name => ({
    label: formatMessage(LABELS[name]),
    text: texts[name],
  }));
}
