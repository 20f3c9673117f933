import type {Transaction} from '../../catalog/database/runTransaction';
import {MAX_NAME_LENGTH} from '../../catalog/nameSchemas';
import {getUniquenessKey} from '../../catalog/normalizeText';
import {selectData} from '../../catalog/records/readRecords';
import {RECORD_DEFINITIONS} from '../../catalog/records/recordTypes';
import {putRecord, saveRecord} from '../../catalog/records/writeRecords';
import {CHILD_TYPES, purgeWorkChildren} from '../../catalog/trash/purge';
import type {WorkData} from '../../catalog/types';
import {toCanonicalJson} from '../protocol/records';
import type {SyncRecord} from '../protocol/types';
import {type CatalogRecord, parseLosingRecord} from '../recordConversion';
import {
  purgeConflictRecord,
  selectConflictsWithoutCopy,
} from '../storage/conflictRecords';
import type {SyncSession} from './SyncSession';
import {commitChanges} from './commitChanges';

/** Applies the rules that span several records. It needs a complete pull, since records arrive in any order. */
export function reconcileCatalog(session: SyncSession): Promise<void> {
  return commitChanges(session, async (transaction, releasedPaths) => {
    for (const workId of await listPurgedWorksWithChildren(transaction)) {
      releasedPaths.push(...(await purgeWorkChildren(transaction, workId)));
    }
    await renameDuplicateCollections(transaction);
    for (const conflict of await selectConflictsWithoutCopy(transaction)) {
      await reconcileConflict(transaction, conflict);
    }
  });
}

async function listPurgedWorksWithChildren(
  transaction: Transaction,
): Promise<string[]> {
  const childConditions = CHILD_TYPES.map(
    type =>
      `EXISTS (SELECT 1 FROM ${RECORD_DEFINITIONS[type].table} WHERE workId = works.id)`,
  );
  // `deleted` is NULL only in a tombstone and, unlike `purged`, has an index.
  const rows = await transaction.selectRows<{id: string}>(
    `SELECT id FROM works WHERE deleted IS NULL AND syncState = 'synced' AND (${childConditions.join(' OR ')})`,
  );
  return rows.map(row => row.id);
}

/** Every device computes the same name, so their renames do not conflict. */
async function renameDuplicateCollections(
  transaction: Transaction,
): Promise<void> {
  const collections = await selectData(
    transaction,
    'collection',
    'purged = 0 ORDER BY id',
  );
  const nameKeys = collections.map(({name}) => getUniquenessKey(name));
  for (const [index, collection] of collections.entries()) {
    if (nameKeys.indexOf(nameKeys[index]) < index) {
      const name = addFreeSuffix(collection.name, nameKeys);
      nameKeys[index] = getUniquenessKey(name);
      // The earliest possible `updatedAt` lets a user's concurrent rename or deletion win.
      await saveRecord(
        {...transaction, now: collection.createdAt},
        'collection',
        {...collection, name},
      );
    }
  }
}

function addFreeSuffix(name: string, usedKeys: string[]): string {
  for (let sequenceNumber = 2; ; sequenceNumber++) {
    const suffix = ` ${sequenceNumber}`;
    const stem = name
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .replace(/[\ud800-\udbff]$/, '');
    if (!usedKeys.includes(getUniquenessKey(stem + suffix))) {
      return stem + suffix;
    }
  }
}

async function reconcileConflict(
  transaction: Transaction,
  conflict: SyncRecord,
): Promise<void> {
  const loser = parseLosingRecord(conflict);
  if (!loser) {
    return;
  }
  const isImmutable =
    loser.type === 'imageVersion' || loser.type === 'certificate';
  if (
    !loser.data ||
    isImmutable ||
    (await equalsSyncedRecord(transaction, loser))
  ) {
    // The losing side holds no edit that the user could miss.
    await purgeConflictRecord(transaction, conflict.id);
  } else if (loser.type === 'work') {
    await addConflictCopy(transaction, conflict, loser.data);
  }
}

async function equalsSyncedRecord(
  transaction: Transaction,
  {type, id, data}: CatalogRecord,
): Promise<boolean> {
  const [syncedData] = await selectData(
    transaction,
    type,
    "id = ? AND syncState = 'synced'",
    [id],
  );
  return toCanonicalJson(syncedData) === toCanonicalJson(data);
}

/** A purged work, or one whose images have not arrived, gets no copy. Its conflict is listed under sync status. */
async function addConflictCopy(
  transaction: Transaction,
  {id, updatedAt}: SyncRecord,
  conflictingWork: WorkData,
): Promise<void> {
  const [version] = await selectData(
    transaction,
    'imageVersion',
    'workId = ? AND conflictingWork IS NULL ORDER BY id = ? DESC, createdAt DESC LIMIT 1',
    [conflictingWork.id, conflictingWork.currentVersionId],
  );
  if (version) {
    await putRecord(transaction, {
      type: 'imageVersion',
      id,
      updatedAt,
      syncState: 'synced',
      baseRevision: 0,
      data: {
        ...version,
        id,
        stageId: null,
        conflictingWork,
        createdAt: updatedAt,
      },
    });
  }
}
