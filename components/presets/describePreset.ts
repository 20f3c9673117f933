import type {IntlShape} from 'react-intl';
import {formatEnteredDimensions} from '../../catalog/captions';
import type {PresetFields} from '../../catalog/types';
import {EMPTY_WORK_FIELDS} from '../../catalog/works/workFieldsSchema';
import {statusMessages} from '../../i18n/workMessages';

const MAX_FACT_COUNT = 4;

/** Lists a preset's main values, or returns `undefined` if it sets none of them. */
export function describePreset(
  {formatMessage}: IntlShape,
  fields: PresetFields,
): string | undefined {
  const facts = [
    fields.artist,
    fields.year,
    fields.medium,
    formatEnteredDimensions({...EMPTY_WORK_FIELDS, ...fields}),
    fields.status && formatMessage(statusMessages[fields.status]),
    fields.location,
    ...(fields.tags ?? []),
  ];
  return (
    facts.filter(Boolean).slice(0, MAX_FACT_COUNT).join(' · ') || undefined
  );
}
