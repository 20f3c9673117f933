import type {Transaction} from '../../catalog/database/runTransaction';
import {
  type StoredRecord,
  selectData,
  selectRecords,
} from '../../catalog/records/readRecords';
import {getFilePaths} from '../../catalog/records/recordTypes';
import {getTimeAfter, putRecord} from '../../catalog/records/writeRecords';
import {CHILD_TYPES} from '../../catalog/trash/purge';
import type {PulledRecord} from '../protocol/types';
import {parseLosingRecord, parseRemoteRecord} from '../recordConversion';
import {
  putConflictRecord,
  selectConflictRecords,
} from '../storage/conflictRecords';
import {deleteInvalidRecord, putInvalidRecord} from '../storage/invalidRecords';

/** A pulled record leaves a pending row untouched. The `current` record of a superseded push replaces it. */
type RecordSource = 'pull' | 'supersededPush';

/** Returns the file paths that the replaced row referred to. */
export async function applyRemoteRecord(
  transaction: Transaction,
  pulled: PulledRecord,
  source: RecordSource,
): Promise<string[]> {
  await deleteInvalidRecord(transaction, pulled);
  if (pulled.type === 'conflict') {
    await applyConflictRecord(transaction, pulled, source);
    return [];
  }
  const remote = parseRemoteRecord(pulled, pulled.revision);
  if (!remote) {
    await putInvalidRecord(transaction, pulled);
    return [];
  }
  return applyCatalogRecord(transaction, remote, source);
}

async function applyConflictRecord(
  transaction: Transaction,
  pulled: PulledRecord,
  source: RecordSource,
): Promise<void> {
  if (!pulled.purged && !parseLosingRecord(pulled)) {
    await putInvalidRecord(transaction, pulled);
    return;
  }
  const [pendingRecord] = await selectConflictRecords(
    transaction,
    "id = ? AND syncState != 'synced'",
    [pulled.id],
  );
  if (!pendingRecord || source === 'supersededPush') {
    await putConflictRecord(
      transaction,
      {...pulled, baseRevision: pulled.revision},
      'synced',
    );
  }
}

async function applyCatalogRecord(
  transaction: Transaction,
  remote: StoredRecord,
  source: RecordSource,
): Promise<string[]> {
  const [local] = await selectRecords(transaction, remote.type, 'id = ?', [
    remote.id,
  ]);
  if (!local) {
    await putRecord(transaction, remote);
    return [];
  }
  if (source === 'pull' && local.baseRevision >= remote.baseRevision) {
    return [];
  }

  const retainedData = remote.data
    ? null
    : await findRetainedData(transaction, local, remote);
  if (retainedData) {
    await putRecord(transaction, {
      ...remote,
      data: retainedData,
      updatedAt: getTimeAfter(remote.updatedAt, local.updatedAt),
      syncState: 'pending',
      writeReason:
        remote.type === 'work' || isUnsentEdit(local) ? undefined : 'resend',
    });
    return [];
  }

  // A version holds no edit, and the server rejects its resend if its files are gone.
  const isDeletedVersion =
    local.type === 'imageVersion' &&
    local.writeReason === 'resend' &&
    !remote.data;
  if (source === 'pull' && local.syncState !== 'synced' && !isDeletedVersion) {
    return [];
  }
  await putRecord(transaction, remote);
  return local.data ? getFilePaths(local.type, local.data) : [];
}

function isUnsentEdit({data, syncState, writeReason}: StoredRecord): boolean {
  return data !== null && syncState !== 'synced' && writeReason !== 'resend';
}

/** Returns the content to write over `tombstone`, or null if the deletion stands. */
async function findRetainedData(
  transaction: Transaction,
  local: StoredRecord,
  tombstone: StoredRecord,
): Promise<StoredRecord['data']> {
  const {data} = local;
  if (!data) {
    return null;
  }
  if ('workId' in data && tombstone.writeReason === 'workPurge') {
    const [liveWork] = await selectData(transaction, 'work', 'id = ?', [
      data.workId,
    ]);
    return liveWork ? data : null;
  }
  if (local.type !== 'work') {
    return null;
  }
  if (isUnsentEdit(local)) {
    return data;
  }
  return (await hasEditedChild(transaction, local.id))
    ? {...data, deleted: false, deletedAt: null}
    : null;
}

async function hasEditedChild(
  transaction: Transaction,
  workId: string,
): Promise<boolean> {
  for (const type of CHILD_TYPES) {
    const children = await selectRecords(transaction, type, 'workId = ?', [
      workId,
    ]);
    if (children.some(isUnsentEdit)) {
      return true;
    }
  }
  return false;
}
