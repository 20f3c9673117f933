import type {Catalog} from '../Catalog';
import {JSON_LIST} from '../database/columns';
import {runTransaction, type Transaction} from '../database/runTransaction';
import {deleteUnreferencedFiles} from '../files/deleteUnreferencedFiles';
import {selectData, selectRecords} from '../records/readRecords';
import {getFilePaths, RECORD_DEFINITIONS} from '../records/recordTypes';
import {getUnsentState, purgeRecords, putRecord} from '../records/writeRecords';
import {listTrash} from './trash';

export const CHILD_TYPES = [
  'stage',
  'imageVersion',
  'workCollection',
  'certificate',
] as const;

/** Conflict copies and saved documents never leave the device, so they need no tombstones. */
async function deleteLocalChildren(
  transaction: Transaction,
  workId: string,
): Promise<string[]> {
  const copyCondition = 'workId = ? AND conflictingWork IS NOT NULL';
  const copies = await selectData(transaction, 'imageVersion', copyCondition, [
    workId,
  ]);
  await transaction.runStatement(
    `DELETE FROM image_versions WHERE ${copyCondition}`,
    [workId],
  );
  const documents = await transaction.selectRows<{path: string}>(
    'SELECT path FROM saved_documents WHERE workId = ?',
    [workId],
  );
  await transaction.runStatement(
    'DELETE FROM saved_documents WHERE workId = ?',
    [workId],
  );
  return [
    ...copies.flatMap(copy => getFilePaths('imageVersion', copy)),
    ...documents.map(({path}) => path),
  ];
}

async function purgeWorkChildren(
  transaction: Transaction,
  workId: string,
): Promise<string[]> {
  const paths = await deleteLocalChildren(transaction, workId);
  for (const type of CHILD_TYPES) {
    paths.push(
      ...(await purgeRecords(
        transaction,
        type,
        'workId = ?',
        [workId],
        'workPurge',
      )),
    );
  }
  return paths;
}

/**
 * `condition` selects among the works' tombstones.
 * Returns the children's file paths, to pass to `deleteUnreferencedFiles` after the commit.
 */
export async function purgeChildrenOfPurgedWorks(
  transaction: Transaction,
  condition = 'TRUE',
): Promise<string[]> {
  const childConditions = CHILD_TYPES.map(
    type =>
      `EXISTS (SELECT 1 FROM ${RECORD_DEFINITIONS[type].table} WHERE workId = works.id)`,
  );
  // `deleted` is NULL only in a tombstone and, unlike `purged`, has an index.
  const purgedWorks = await transaction.selectRows<{id: string}>(
    `SELECT id FROM works WHERE deleted IS NULL AND ${condition} AND (${childConditions.join(' OR ')})`,
  );
  const paths: string[] = [];
  for (const {id} of purgedWorks) {
    paths.push(...(await purgeWorkChildren(transaction, id)));
  }
  return paths;
}

/**
 * Permanently deletes those of the works that are in the trash. While sync is on, their
 * children and files stay until the server accepts the deletion, since another device may have restored them.
 */
export async function purgeWorks(
  catalog: Catalog,
  workIds: string[],
): Promise<void> {
  const isSyncEnabled = await catalog.remoteLibrary?.isSyncEnabled();
  const paths = await runTransaction(catalog, async transaction => {
    const records = await selectRecords(
      transaction,
      'work',
      `id IN ${JSON_LIST}`,
      [JSON.stringify(workIds)],
    );
    for (const record of records.filter(({data}) => data?.deleted)) {
      // The tombstone keeps the time of the move to the trash, so a later restore on another device wins.
      await putRecord(transaction, {
        ...record,
        data: null,
        syncState: getUnsentState(record.baseRevision),
      });
    }
    return isSyncEnabled ? [] : purgeChildrenOfPurgedWorks(transaction);
  });
  await deleteUnreferencedFiles(catalog, paths);
}

export async function purgeExpiredTrash(catalog: Catalog): Promise<void> {
  const tiles = await listTrash(catalog);
  const expiredIds = tiles
    .filter(tile => tile.daysLeft === 0)
    .map(tile => tile.id);
  await purgeWorks(catalog, expiredIds);
}
