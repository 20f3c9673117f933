import type {Transaction} from '../../catalog/database/runTransaction';
import {hasStatusCode} from '../errors';
import {MAX_PUSH_RECORD_COUNT} from '../protocol/limits';
import {
  type PushResult,
  type PushedRecord,
  RECORD_TYPES,
} from '../protocol/types';
import {parseRemoteRecord} from '../recordConversion';
import {readCheckpoint} from '../storage/checkpoint';
import {
  type OutgoingRecord,
  countUnsentRecords,
  isEditedSincePush,
  listUnsentRecords,
  markApplied,
} from '../storage/unsentRecords';
import {applyRemoteRecord} from './applyRemoteRecord';
import {commitChanges} from './commitChanges';
import {FileUploader, type UploadOutcome} from './FileUploader';
import {acceptPurge, repairThumbnail} from './repairMissingFiles';
import type {SyncSession} from './SyncSession';

/** A photo is restorable only once its record is pushed, so records do not wait for many uploads. */
const MAX_FILE_RECORDS_PER_BATCH = 10;

/** Counts the records that a push left pending. */
export interface PushOutcome {
  awaitingWifiCount: number;
  rejectedCount: number;
}

async function visitUnsentRecords(
  {catalog}: SyncSession,
  visitRecord: (outgoing: OutgoingRecord) => Promise<void>,
): Promise<void> {
  for (const type of RECORD_TYPES) {
    let page: OutgoingRecord[] = [];
    do {
      page = await listUnsentRecords(
        catalog.database,
        type,
        page.at(-1)?.record.id ?? '',
      );
      for (const outgoing of page) {
        await visitRecord(outgoing);
      }
    } while (page.length > 0);
  }
}

/** Sends every unsent record after its files. A failed upload is thrown once the other records are sent. */
export async function pushChanges(session: SyncSession): Promise<PushOutcome> {
  const outcome = {awaitingWifiCount: 0, rejectedCount: 0};
  const totalCount = await countUnsentRecords(session.catalog.database);
  if (totalCount === 0) {
    return outcome;
  }
  const uploader = new FileUploader(session);
  const batch: PushedRecord[] = [];
  let completedCount = 0;

  await visitUnsentRecords(session, async ({record, uploadPaths}) => {
    const uploadOutcome = await uploader.uploadFiles(uploadPaths);
    outcome.awaitingWifiCount += Number(uploadOutcome === 'awaitingWifi');
    if (!(await repairRecord(session, record, uploadOutcome))) {
      outcome.rejectedCount += 1;
    }
    if (uploadOutcome !== 'stored') {
      return;
    }
    batch.push(record);
    completedCount = Math.min(completedCount + 1, totalCount);
    if (uploadPaths.length > 0 || batch.length === 1) {
      session.onProgress({phase: 'push', completedCount, totalCount});
    }
    if (isBatchFull(batch)) {
      outcome.rejectedCount += await pushBatch(session, batch.splice(0));
    }
  });
  if (batch.length > 0) {
    outcome.rejectedCount += await pushBatch(session, batch);
  }
  if (uploader.error) {
    throw uploader.error;
  }
  return outcome;
}

/** Returns false if the record has a refused or missing file that cannot be repaired. */
async function repairRecord(
  session: SyncSession,
  record: PushedRecord,
  uploadOutcome: UploadOutcome,
): Promise<boolean> {
  switch (uploadOutcome) {
    case 'missingThumbnail':
      return repairThumbnail(session, record);
    case 'missingOriginal':
      return acceptPurge(session, record);
    default:
      return uploadOutcome !== 'refused';
  }
}

function isBatchFull(batch: PushedRecord[]): boolean {
  const fileRecords = batch.filter(record => record.fileHashes.length > 0);
  return (
    batch.length === MAX_PUSH_RECORD_COUNT ||
    fileRecords.length === MAX_FILE_RECORDS_PER_BATCH
  );
}

/** Returns the number of rejected records. A batch that is refused as a whole is halved. */
async function pushBatch(
  session: SyncSession,
  batch: PushedRecord[],
): Promise<number> {
  try {
    return await sendBatch(session, batch);
  } catch (error) {
    if (!hasStatusCode(error, 400, 413)) {
      throw error;
    }
    if (batch.length === 1) {
      return 1;
    }
    const middleIndex = Math.floor(batch.length / 2);
    return (
      (await pushBatch(session, batch.slice(0, middleIndex))) +
      (await pushBatch(session, batch.slice(middleIndex)))
    );
  }
}

async function sendBatch(
  session: SyncSession,
  batch: PushedRecord[],
): Promise<number> {
  const checkpoint = await readCheckpoint(session.catalog.database);
  const {results, commitId} = await session.transport.pushRecords(
    batch,
    checkpoint.commitId,
  );
  session.fileState.mayLackFiles ||= results.some(result => result.current);
  await commitChanges(
    session,
    async (transaction, releasedPaths) => {
      for (const [index, pushed] of batch.entries()) {
        releasedPaths.push(
          ...(await applyResult(transaction, pushed, results[index])),
        );
      }
    },
    {commitId},
  );
  return results.filter(isRejected).length;
}

/** A record also stays pending if this version of the app cannot read the one that superseded it. */
function isRejected({status, current}: PushResult): boolean {
  return current && current.type !== 'conflict'
    ? !parseRemoteRecord(current, current.revision)
    : status === 'rejected';
}

/** Returns the file paths that a replaced row referred to. */
async function applyResult(
  transaction: Transaction,
  pushed: PushedRecord,
  {status, revision, current, conflict}: PushResult,
): Promise<string[]> {
  if (conflict) {
    await applyRemoteRecord(transaction, conflict, 'pull');
  }
  if (status === 'applied') {
    await markApplied(transaction, pushed, revision);
  }
  return current && !(await isEditedSincePush(transaction, pushed))
    ? applyRemoteRecord(transaction, current, 'supersededPush')
    : [];
}
