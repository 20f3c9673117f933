import {hasStatusCode} from '../errors';
import {updateCheckpoint} from '../storage/checkpoint';
import {markAllUnsent} from '../storage/unsentRecords';
import {commitChanges} from './commitChanges';
import {downloadRemoteFiles} from './downloadFiles';
import {pullChanges} from './pullChanges';
import {type PushOutcome, pushChanges} from './pushChanges';
import {reconcileCatalog} from './reconcileCatalog';
import type {SyncSession} from './SyncSession';

/**
 * Pulls, pushes, and then downloads thumbnails before originals, so that the Library is usable early.
 * The downloads end early when `isNextCycleDue`, so that they never delay an edit.
 */
export async function runSyncCycle(
  session: SyncSession,
  isNextCycleDue: () => boolean,
): Promise<PushOutcome> {
  await pullWithRollbackRecovery(session);
  await reconcileCatalog(session);
  const outcome = await pushChanges(session).catch(async (error: unknown) => {
    // A full quota must not prevent a restore.
    if (hasStatusCode(error, 507)) {
      await downloadMissingFiles(session, isNextCycleDue);
    }
    throw error;
  });
  await reconcileCatalog(session);

  const {database, clock} = session.catalog;
  await updateCheckpoint(database, {
    lastSyncedAt: new Date(clock.getTimeMs()).toISOString(),
  });
  await downloadMissingFiles(session, isNextCycleDue);
  return outcome;
}

/** Status 409 means that the server lacks changes that it had acknowledged: it was restored from a backup, or this is another library. */
async function pullWithRollbackRecovery(session: SyncSession): Promise<void> {
  try {
    await pullChanges(session);
  } catch (error) {
    if (!hasStatusCode(error, 409)) {
      throw error;
    }
    await commitChanges(session, markAllUnsent);
    await pullChanges(session);
  }
}

async function downloadMissingFiles(
  session: SyncSession,
  isNextCycleDue: () => boolean,
): Promise<void> {
  if (!session.fileState.mayLackFiles) {
    return;
  }
  const thumbnailCount = await downloadRemoteFiles(
    session,
    'thumbnails',
    async () => !isNextCycleDue(),
  );
  const originalCount = await downloadRemoteFiles(
    session,
    'originals',
    async () => !isNextCycleDue() && session.canTransferPhotos(),
  );
  session.fileState.mayLackFiles = thumbnailCount + originalCount > 0;
}
