import type {PulledRecord} from '../protocol/types';
import {type Checkpoint, readCheckpoint} from '../storage/checkpoint';
import {listInvalidRecords} from '../storage/invalidRecords';
import {applyRemoteRecord} from './applyRemoteRecord';
import {commitChanges} from './commitChanges';
import type {SyncSession} from './SyncSession';

function applyPage(
  session: SyncSession,
  records: PulledRecord[],
  checkpoint?: Partial<Checkpoint>,
): Promise<void> {
  session.fileState.mayLackFiles ||= records.some(
    record => record.fileHashes.length > 0,
  );
  return commitChanges(
    session,
    async (transaction, releasedPaths) => {
      for (const record of records) {
        releasedPaths.push(
          ...(await applyRemoteRecord(transaction, record, 'pull')),
        );
      }
    },
    checkpoint,
  );
}

export async function pullChanges(session: SyncSession): Promise<void> {
  let completedCount = 0;
  while (true) {
    const {cursor, commitId} = await readCheckpoint(session.catalog.database);
    const page = await session.transport.pullRecords(cursor, commitId);
    await applyPage(session, page.records, {
      cursor: page.nextCursor,
      commitId: page.commitId,
    });
    if (!page.hasMore) {
      return;
    }
    completedCount += page.records.length;
    session.onProgress({phase: 'pull', completedCount, totalCount: null});
  }
}

/** Applies the records that an earlier version of the app could not read. */
export async function retryInvalidRecords(session: SyncSession): Promise<void> {
  await applyPage(session, await listInvalidRecords(session.catalog.database));
}
