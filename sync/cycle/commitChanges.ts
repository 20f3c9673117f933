import {
  type Transaction,
  runTransaction,
} from '../../catalog/database/runTransaction';
import {deleteUnreferencedFiles} from '../../catalog/files/deleteUnreferencedFiles';
import {type Checkpoint, updateCheckpoint} from '../storage/checkpoint';
import type {SyncSession} from './SyncSession';

async function countChangedRows(transaction: Transaction): Promise<number> {
  const [{rowCount}] = await transaction.selectRows<{rowCount: number}>(
    'SELECT total_changes() AS rowCount',
  );
  return rowCount;
}

/**
 * Commits `writeRows` and `checkpoint` together, and reports a change if a row was written.
 * Afterwards it deletes those of `releasedPaths` that no row refers to.
 */
export async function commitChanges(
  {catalog, onCatalogChange}: SyncSession,
  writeRows: (
    transaction: Transaction,
    releasedPaths: string[],
  ) => Promise<void>,
  checkpoint?: Partial<Checkpoint>,
): Promise<void> {
  const releasedPaths: string[] = [];
  const hasChanged = await runTransaction(catalog, async transaction => {
    const initialRowCount = await countChangedRows(transaction);
    await writeRows(transaction, releasedPaths);
    const finalRowCount = await countChangedRows(transaction);
    if (checkpoint) {
      await updateCheckpoint(transaction, checkpoint);
    }
    return finalRowCount > initialRowCount;
  });
  if (hasChanged) {
    onCatalogChange();
  }
  await deleteUnreferencedFiles(catalog, releasedPaths);
}
