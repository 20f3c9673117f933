import type {Catalog} from '../Catalog';
import {runTransaction, type Transaction} from '../database/runTransaction';
import {DuplicateCollectionNameError} from '../errors';
import {nameSchema} from '../nameSchemas';
import {getUniquenessKey, matchesSearch, sortByName} from '../normalizeText';
import {getData, selectData} from '../records/readRecords';
import {purgeRecords, saveRecord} from '../records/writeRecords';
import type {Collection, Thumbnail} from '../types';
import {parseFields} from '../validation';
import {THUMBNAIL_SQL} from '../works/workSql';

export interface CollectionSummary extends Collection {
  /** Without the works in the trash. */
  workCount: number;
  /** The most recently added works first. */
  covers: Thumbnail[];
}

export interface CollectionRename {
  collectionId: string;
  name: string;
}

const MAX_COVER_COUNT = 3;

// CROSS JOIN makes SQLite start from the collection's links instead of from all works.
const MEMBERS_SQL = `work_collections AS link CROSS JOIN works AS member ON member.id = link.workId
  WHERE link.collectionId = collections.id AND member.deleted = 0`;

const SELECT_SUMMARIES = `
  SELECT id, name, createdAt,
    (SELECT count(*) FROM ${MEMBERS_SQL}) AS workCount,
    (SELECT json_group_array(json(${THUMBNAIL_SQL})) FROM (
      SELECT member.id, member.currentVersionId FROM ${MEMBERS_SQL}
      ORDER BY link.updatedAt DESC, member.createdAt DESC LIMIT ${MAX_COVER_COUNT}
    ) AS works) AS covers
  FROM collections WHERE purged = 0`;

/** Returns the collections ordered by name. */
export async function listCollections(
  catalog: Catalog,
): Promise<CollectionSummary[]> {
  const rows = await catalog.database.selectRows<
    Collection & {workCount: number; covers: string}
  >(SELECT_SUMMARIES);
  return sortByName(
    rows.map(row => ({...row, covers: JSON.parse(row.covers).filter(Boolean)})),
  );
}

/** Like `listCollections` without counts and covers, so it reads no work. */
export async function listCollectionNames(
  catalog: Catalog,
): Promise<Collection[]> {
  return sortByName(await selectData(catalog.database, 'collection'));
}

export function filterCollections(
  collections: CollectionSummary[],
  search: string,
): CollectionSummary[] {
  return collections.filter(({name}) => matchesSearch(name, search));
}

export async function findCollection(
  catalog: Catalog,
  collectionId: string,
): Promise<Collection | null> {
  const [collection] = await selectData(
    catalog.database,
    'collection',
    'id = ?',
    [collectionId],
  );
  return collection ?? null;
}

async function saveCollection(
  transaction: Transaction,
  input: Collection,
): Promise<Collection> {
  const collection = {...input, ...parseFields(nameSchema, input)};
  const nameKey = getUniquenessKey(collection.name);
  const others = await selectData(transaction, 'collection', 'id != ?', [
    collection.id,
  ]);
  const duplicate = others.find(
    other => getUniquenessKey(other.name) === nameKey,
  );
  if (duplicate) {
    throw new DuplicateCollectionNameError(duplicate.name);
  }
  await saveRecord(transaction, 'collection', collection);
  return collection;
}

export function createCollection(
  catalog: Catalog,
  name: string,
): Promise<Collection> {
  return runTransaction(catalog, transaction =>
    saveCollection(transaction, {
      id: catalog.createId(),
      name,
      createdAt: transaction.now,
    }),
  );
}

export function renameCollection(
  catalog: Catalog,
  {collectionId, name}: CollectionRename,
): Promise<Collection> {
  return runTransaction(catalog, async transaction => {
    const collection = await getData(transaction, 'collection', collectionId);
    return saveCollection(transaction, {...collection, name});
  });
}

/** The collection's works are kept. */
export function deleteCollection(
  catalog: Catalog,
  collectionId: string,
): Promise<void> {
  return runTransaction(catalog, async transaction => {
    await purgeRecords(transaction, 'workCollection', 'collectionId = ?', [
      collectionId,
    ]);
    await purgeRecords(transaction, 'collection', 'id = ?', [collectionId]);
  });
}
