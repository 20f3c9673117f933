import {formatLength} from '../../catalog/captions';
import type {PresetFields, WorkFields, WorkStatus} from '../../catalog/types';
import {
  LENGTH_NAMES,
  mergeDimensions,
} from '../../catalog/works/dimensionChanges';
import {getChangedFields} from '../../catalog/works/editWorks';
import {normalizeTags} from '../../catalog/works/tags';
import {EMPTY_WORK_FIELDS} from '../../catalog/works/workFieldsSchema';

type NullableFieldName =
  'year' | 'height' | 'width' | 'depth' | 'price' | 'inventoryNumber';

/** A work's fields as a form holds them. Numbers are the text that the user typed. */
export interface WorkFormValues
  extends
    Omit<WorkFields, NullableFieldName | 'status'>,
    Record<NullableFieldName, string> {
  /** `null` while no status is chosen, in a form that sets only some fields. */
  status: WorkStatus | null;
  /** Text in the tag input that is not a chip yet. */
  tagText: string;
  collectionIds: string[];
}

export function getFormValues(fields: WorkFields): WorkFormValues {
  function formatOptionalLength(length: number | null): string {
    return length === null ? '' : formatLength(length, fields.unit);
  }

  return {
    ...fields,
    year: String(fields.year ?? ''),
    height: formatOptionalLength(fields.height),
    width: formatOptionalLength(fields.width),
    depth: formatOptionalLength(fields.depth),
    price: String(fields.price ?? ''),
    inventoryNumber: fields.inventoryNumber ?? '',
    tagText: '',
    collectionIds: [],
  };
}

/** Returns the values of a form that sets only some fields. The others are blank. */
export function getPartialFormValues(
  fields: Partial<WorkFields>,
): WorkFormValues {
  return {
    ...getFormValues({...EMPTY_WORK_FIELDS, ...fields}),
    status: fields.status ?? null,
  };
}

/**
 * Returns the parsed `fields` that are not blank in `values`.
 * The unit counts only with a length, and the currency only with a price.
 */
export function getFilledFields(
  values: WorkFormValues,
  {unit, currency, status, ...otherFields}: WorkFields,
): Partial<WorkFields> {
  const filledFields = getChangedFields(EMPTY_WORK_FIELDS, {
    ...EMPTY_WORK_FIELDS,
    ...otherFields,
  });
  return {
    ...filledFields,
    ...(LENGTH_NAMES.some(name => name in filledFields) && {unit}),
    ...('price' in filledFields && {currency}),
    ...(values.status !== null && {status}),
  };
}

/** Replaces the fields that `preset` sets, and adds its tags. */
export function applyPreset(
  values: WorkFormValues,
  preset: PresetFields,
): WorkFormValues {
  // A typed length that stays must keep its unit, so the preset's lengths are converted to it.
  const keepsTypedLength = LENGTH_NAMES.some(
    name => values[name].trim() !== '' && !(name in preset),
  );
  const unit = keepsTypedLength ? values.unit : (preset.unit ?? values.unit);
  const presetFields = {...EMPTY_WORK_FIELDS, ...preset};
  const presetValues = getFormValues({
    ...presetFields,
    ...mergeDimensions(presetFields, {unit}),
  });
  const replacedEntries = Object.entries(presetValues).filter(
    ([name]) => name in preset,
  );
  return {
    ...values,
    ...Object.fromEntries(replacedEntries),
    unit,
    tags: normalizeTags([...values.tags, ...presetValues.tags]),
  };
}
