import type {Correction} from '../../imaging/types';
import {reportProgress, type TaskControl} from '../../services/task';
import type {Catalog} from '../Catalog';
import type {Transaction} from '../database/runTransaction';
import {getCorrectedSize} from '../images/correctedSize';
import {createVersion} from '../images/createVersion';
import {selectData} from '../records/readRecords';
import {parseRecordData} from '../records/recordSchemas';
import {saveRecord} from '../records/writeRecords';
import {updateCurrentVersion} from '../stages/updateCurrentVersion';
import type {ImageVersion, PresetFields, WorkData} from '../types';
import {getDefaultTitle} from '../works/getDefaultTitle';
import {EMPTY_WORK_FIELDS} from '../works/workFieldsSchema';
import {getPendingCapture, type PendingCapture} from './pendingCaptures';
import {resolveTarget} from './resolveTarget';

export interface CaptureSave {
  pendingCaptureId: string;
  /** Defaults to the capture's stored correction. */
  correction?: Correction;
  /** The initial fields of a new work, such as the default artist and unit. */
  defaults: PresetFields;
}

export interface BatchSave extends TaskControl {
  pendingCaptureIds: string[];
  defaults: PresetFields;
  /** Called for each capture, so the caller also learns what was saved before a failure or cancellation. */
  onSaved: (version: ImageVersion) => void;
}

function createWork(
  transaction: Transaction,
  version: ImageVersion,
  defaults: PresetFields,
): Promise<void> {
  const work = parseRecordData('work', {
    ...EMPTY_WORK_FIELDS,
    title: getDefaultTitle(transaction.now),
    ...defaults,
    id: version.workId,
    currentVersionId: version.id,
    hasChosenStage: false,
    createdAt: transaction.now,
    deleted: false,
    deletedAt: null,
  } satisfies WorkData);
  return saveRecord(transaction, 'work', work);
}

/** A date in the future comes from a camera with a wrong clock, and would keep the stage the newest. */
function getCaptureTime({source, photo, createdAt}: PendingCapture): string {
  return source === 'import' && photo.takenAt && photo.takenAt < createdAt
    ? photo.takenAt
    : createdAt;
}

async function getNextStageOrder(
  transaction: Transaction,
  workId: string,
): Promise<number> {
  const stages = await selectData(transaction, 'stage', 'workId = ?', [workId]);
  return Math.max(-1, ...stages.map(stage => stage.order)) + 1;
}

/**
 * Renders a pending capture and, in one transaction, turns it into a new work, a stage or an additional photo.
 * After a failure the capture is still pending.
 */
export async function savePendingCapture(
  catalog: Catalog,
  save: CaptureSave,
): Promise<ImageVersion> {
  const capture = await getPendingCapture(
    catalog.database,
    save.pendingCaptureId,
  );
  const {rawPath, photo} = capture;
  const correction = save.correction ?? capture.correction;
  const {target, aspectRatio} = await resolveTarget(catalog, capture.target);
  const isNewWork = target.kind === 'newWork';
  const workId = isNewWork ? catalog.createId() : target.workId;
  const stageId = catalog.createId();
  const size = getCorrectedSize({photo, correction, aspectRatio});

  return createVersion(
    catalog,
    {workId, stageId, rawPath, photo, correction, size},
    async (transaction, version) => {
      // This fails if the capture was saved or discarded during rendering.
      await getPendingCapture(transaction, capture.id);
      await transaction.runStatement(
        'DELETE FROM pending_captures WHERE id = ?',
        [capture.id],
      );
      await saveRecord(transaction, 'stage', {
        id: stageId,
        workId,
        kind: isNewWork ? 'stage' : target.kind,
        label: '',
        capturedAt: getCaptureTime(capture),
        order: await getNextStageOrder(transaction, workId),
      });
      if (isNewWork) {
        await createWork(transaction, version, save.defaults);
      } else {
        await updateCurrentVersion(transaction, workId);
      }
    },
  );
}

/** Saves the captures in order. After a failure or cancellation, the rest are still pending. */
export async function savePendingCaptures(
  catalog: Catalog,
  {pendingCaptureIds, defaults, onSaved, ...control}: BatchSave,
): Promise<void> {
  for (const [index, pendingCaptureId] of pendingCaptureIds.entries()) {
    await reportProgress(control, index, pendingCaptureIds.length);
    onSaved(await savePendingCapture(catalog, {pendingCaptureId, defaults}));
  }
}
