import type {Catalog} from '../Catalog';
import {addToCollection, removeFromCollection} from '../collections/membership';
import {runTransaction} from '../database/runTransaction';
import {DuplicateInventoryNumberError} from '../errors';
import {getData} from '../records/readRecords';
import {saveRecord} from '../records/writeRecords';
import type {WorkFields} from '../types';
import {parseFields} from '../validation';
import {getDefaultTitle} from './getDefaultTitle';
import {
  findInventoryNumberClash,
  getNextInventoryNumbers,
} from './inventoryNumbers';
import {createWorkFieldsSchema, EMPTY_WORK_FIELDS} from './workFieldsSchema';

export interface WorksEdit {
  workIds: string[];
  /** Fields that are left out keep their stored values. */
  fields?: Partial<WorkFields>;
  /** Values that differ from work to work. They override `fields`. */
  fieldsByWorkId?: Record<string, Partial<WorkFields>>;
  addedTags?: string[];
  addedCollectionIds?: string[];
  removedCollectionIds?: string[];
  /** Gives consecutive numbers, in the order of `workIds`, to the works that have none. */
  assignsInventoryNumbers?: boolean;
}

const FIELD_NAMES = Object.keys(EMPTY_WORK_FIELDS) as (keyof WorkFields)[];

/** A form saves only these, so that it does not undo what sync changed while it was open. */
export function getChangedFields(
  initialFields: WorkFields,
  editedFields: WorkFields,
): Partial<WorkFields> {
  const changedNames = FIELD_NAMES.filter(
    name =>
      JSON.stringify(initialFields[name]) !==
      JSON.stringify(editedFields[name]),
  );
  return Object.fromEntries(
    changedNames.map(name => [name, editedFields[name]]),
  );
}

/** Edits all the works or none. Throws `InvalidFieldsError` or `DuplicateInventoryNumberError`. */
export function editWorks(catalog: Catalog, edit: WorksEdit): Promise<void> {
  const {
    workIds,
    fieldsByWorkId = {},
    addedTags = [],
    addedCollectionIds = [],
    removedCollectionIds = [],
  } = edit;
  return runTransaction(catalog, async transaction => {
    const year = new Date(transaction.now).getFullYear();
    const schema = createWorkFieldsSchema(year);
    const tagsSchema = schema.pick(['tags']);
    const partialSchema = schema.partial();
    const fields = parseFields(partialSchema, edit.fields ?? {});
    const freeNumbers = edit.assignsInventoryNumbers
      ? await getNextInventoryNumbers(transaction, year, workIds.length)
      : [];

    for (const workId of workIds) {
      const storedWork = await getData(transaction, 'work', workId);
      const ownFields =
        fieldsByWorkId[workId] &&
        parseFields(partialSchema, fieldsByWorkId[workId]);
      const work = {...storedWork, ...fields, ...ownFields};
      work.title ||= getDefaultTitle(work.createdAt);
      work.inventoryNumber ??= freeNumbers.shift() ?? null;
      work.tags = parseFields(tagsSchema, {
        tags: [...work.tags, ...addedTags],
      }).tags;

      const changedFields = getChangedFields(storedWork, work);
      // A duplicate that sync produced must not block edits to other fields.
      const clash =
        changedFields.inventoryNumber &&
        (await findInventoryNumberClash(transaction, work));
      if (clash) {
        throw new DuplicateInventoryNumberError(clash);
      }
      if (Object.keys(changedFields).length > 0) {
        await saveRecord(transaction, 'work', work);
      }
    }
    for (const collectionId of addedCollectionIds) {
      await addToCollection(transaction, collectionId, workIds);
    }
    for (const collectionId of removedCollectionIds) {
      await removeFromCollection(transaction, collectionId, workIds);
    }
  });
}
