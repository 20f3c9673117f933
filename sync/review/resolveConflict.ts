import type {Catalog} from '../../catalog/Catalog';
import {runTransaction} from '../../catalog/database/runTransaction';
import {deleteUnreferencedFiles} from '../../catalog/files/deleteUnreferencedFiles';
import {getData, selectData} from '../../catalog/records/readRecords';
import {getFilePaths} from '../../catalog/records/recordTypes';
import {saveRecord} from '../../catalog/records/writeRecords';
import {purgeConflictRecord} from '../storage/conflictRecords';

export interface ConflictResolution {
  /** Also the ID of the conflict copy, if the conflict has one. */
  conflictId: string;
  choice: 'keepCurrent' | 'useCopy';
}

/** Either choice purges the conflict record and its copy. Using the copy is an ordinary edit of the work. */
export async function resolveConflict(
  catalog: Catalog,
  {conflictId, choice}: ConflictResolution,
): Promise<void> {
  const paths = await runTransaction(catalog, async transaction => {
    const copies = await selectData(transaction, 'imageVersion', 'id = ?', [
      conflictId,
    ]);
    if (choice === 'useCopy') {
      const {conflictingWork} = await getData(
        transaction,
        'imageVersion',
        conflictId,
      );
      if (conflictingWork) {
        // A copy that was in the trash gets the whole retention period again.
        const deletedAt = conflictingWork.deleted ? transaction.now : null;
        await saveRecord(transaction, 'work', {...conflictingWork, deletedAt});
      }
    }
    await purgeConflictRecord(transaction, conflictId);
    return copies.flatMap(copy => getFilePaths('imageVersion', copy));
  });
  await deleteUnreferencedFiles(catalog, paths);
}
