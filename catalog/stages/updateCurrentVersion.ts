import type {Transaction} from '../database/runTransaction';
import {getData} from '../records/readRecords';
import {saveRecord} from '../records/writeRecords';
import {getWorkDetails} from '../works/workDetails';

/** After a change to a work's stages, makes the newest one current, unless the user's choice still exists. */
export async function updateCurrentVersion(
  transaction: Transaction,
  workId: string,
): Promise<void> {
  const work = await getData(transaction, 'work', workId);
  const {stages} = await getWorkDetails(transaction, workId);
  const versionIds = stages.map(stage => stage.version.id);
  const keepsChoice =
    work.hasChosenStage && versionIds.some(id => id === work.currentVersionId);
  const newestVersionId = versionIds.at(-1) ?? null;
  if (!keepsChoice && newestVersionId !== work.currentVersionId) {
    await saveRecord(transaction, 'work', {
      ...work,
      currentVersionId: newestVersionId,
      hasChosenStage: false,
    });
  }
}
