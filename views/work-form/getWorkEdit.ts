import type {WorkFields} from '../../catalog/types';
import {getChangedFields, type WorksEdit} from '../../catalog/works/editWorks';

interface FormContent {
  fields: WorkFields;
  collectionIds: string[];
}

function subtractIds(ids: string[], excludedIds: string[]): string[] {
  return ids.filter(id => !excludedIds.includes(id));
}

/** Returns an edit that holds only what the user changed. */
export function getWorkEdit(
  workId: string,
  initial: FormContent,
  edited: FormContent,
): WorksEdit {
  const changedFields = getChangedFields(initial.fields, edited.fields);
  const {height, width, depth} = edited.fields;
  return {
    workIds: [workId],
    // A new unit applies to the numbers as the form shows them. Left out, they would be converted.
    fields:
      'unit' in changedFields
        ? {...changedFields, height, width, depth}
        : changedFields,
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
