import type {Catalog} from '../Catalog';
import {runTransaction} from '../database/runTransaction';
import {LastStageError, RecordNotFoundError} from '../errors';
import {deleteUnreferencedFiles} from '../files/deleteUnreferencedFiles';
import {getData} from '../records/readRecords';
import {parseRecordData} from '../records/recordSchemas';
import {purgeRecords, saveRecord} from '../records/writeRecords';
import {getWorkDetails} from '../works/workDetails';
import {updateCurrentVersion} from './updateCurrentVersion';

export interface StageUpdate {
  stageId: string;
  label?: string;
  /** As `Date.toISOString` returns it. */
  capturedAt?: string;
}

/** Renames a stage or an additional photo, or changes its date. */
export function updateStage(
  catalog: Catalog,
  {stageId, label, capturedAt}: StageUpdate,
): Promise<void> {
  return runTransaction(catalog, async transaction => {
    const stage = await getData(transaction, 'stage', stageId);
    const updatedStage = parseRecordData('stage', {
      ...stage,
      label: label ?? stage.label,
      capturedAt: capturedAt ?? stage.capturedAt,
    });
    await saveRecord(transaction, 'stage', updatedStage);
    await updateCurrentVersion(transaction, stage.workId);
  });
}

/** Permanently deletes a stage or an additional photo. Throws `LastStageError` for a work's only stage. */
export async function deleteStage(
  catalog: Catalog,
  stageId: string,
): Promise<void> {
  const paths = await runTransaction(catalog, async transaction => {
    const {workId} = await getData(transaction, 'stage', stageId);
    const {stages} = await getWorkDetails(transaction, workId);
    if (stages.length === 1 && stages[0].id === stageId) {
      throw new LastStageError(stageId);
    }
    await purgeRecords(transaction, 'stage', 'id = ?', [stageId]);
    const versionPaths = await purgeRecords(
      transaction,
      'imageVersion',
      'workId = ? AND stageId = ?',
      [workId, stageId],
    );
    await updateCurrentVersion(transaction, workId);
    return versionPaths;
  });
  await deleteUnreferencedFiles(catalog, paths);
}

/** An earlier stage stays current when stages are added. Choosing the newest one ends that. */
export function chooseCurrentStage(
  catalog: Catalog,
  stageId: string,
): Promise<void> {
  return runTransaction(catalog, async transaction => {
    const {workId} = await getData(transaction, 'stage', stageId);
    const {work, stages} = await getWorkDetails(transaction, workId);
    const stage = stages.find(({id}) => id === stageId);
    if (!stage) {
      throw new RecordNotFoundError('timeline stage', stageId);
    }
    await saveRecord(transaction, 'work', {
      ...work,
      currentVersionId: stage.version.id,
      hasChosenStage: stage !== stages.at(-1),
    });
  });
}
