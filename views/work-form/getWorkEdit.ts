import type {WorkFields} from '../../catalog/types';
import {getChangedFields, type WorksEdit} from '../../catalog/works/editWorks';

interface FormContent {
  fields: WorkFields;
  collectionIds: string[];
}

function subtractIds(ids: string[], excludedIds: string[]): string[] {
  return ids.filter(id => !excludedIds.includes(id));
}

function getFieldsToSave(
  initialFields: WorkFields,
  editedFields: WorkFields,
): Partial<WorkFields> {
  const {height, width, depth, price, currency} = editedFields;
  const {currency: changedCurrency, ...changedFields} = getChangedFields(
    initialFields,
    editedFields,
  );
  const hasNewPrice =
    price !== null &&
    ('price' in changedFields || changedCurrency !== undefined);
  return {
    ...changedFields,
    // A new unit applies to the numbers as the form shows them. Left out, they would be converted.
    ...('unit' in changedFields && {height, width, depth}),
    ...(hasNewPrice && {currency}),
  };
}

/** Returns an edit that holds only what the user changed. */
export function getWorkEdit(
  workId: string,
  initial: FormContent,
  edited: FormContent,
): WorksEdit {
  return {
    workIds: [workId],
    fields: getFieldsToSave(initial.fields, edited.fields),
    addedCollectionIds: subtractIds(
      edited.collectionIds,
      initial.collectionIds,
    ),
    removedCollectionIds: subtractIds(
      initial.collectionIds,
      edited.collectionIds,
    ),
  };
}
