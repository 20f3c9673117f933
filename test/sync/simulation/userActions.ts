import {
  createCollection,
  deleteCollection,
} from '../../../catalog/collections/collections';
import {runTransaction} from '../../../catalog/database/runTransaction';
import {
  getCorrectedPath,
  getFileHash,
  getRawPath,
  getThumbnailPath,
} from '../../../catalog/files/paths';
import {selectData} from '../../../catalog/records/readRecords';
import {saveRecord} from '../../../catalog/records/writeRecords';
import {deleteStage, updateStage} from '../../../catalog/stages/editStages';
import {updateCurrentVersion} from '../../../catalog/stages/updateCurrentVersion';
import {purgeWorks} from '../../../catalog/trash/purge';
import {restoreWorks, trashWorks} from '../../../catalog/trash/trash';
import {editWorks} from '../../../catalog/works/editWorks';
import {getWorkDetails} from '../../../catalog/works/workDetails';
import {EMPTY_WORK_FIELDS} from '../../../catalog/works/workFieldsSchema';
import {FULL_FRAME, NEUTRAL_ADJUSTMENTS} from '../../../imaging/types';
import {resolveConflict} from '../../../sync/review/resolveConflict';
import {hashContents} from '../ProtocolClient';

/**
 * What the users did. Each edit appends a unique token to a work's notes or a stage's label,
 * so a value also names the edits that it was made on top of.
 */
export class UserHistory {
  tokens = [];
  /** Tokens that a user saw and then purged or rejected. */
  discardedTokens = new Set();
  /** For each token in a work's notes, the stages that the work had on the editing device. */
  stagesAtEdits = [];
  workIdsByLabelToken = new Map();
  stages = [];
  deletedStageIds = new Set();
  purgedWorkIds = new Set();

  appendToken(text) {
    this.tokens.push(`e${this.tokens.length}`);
    return `${text} ${this.tokens.at(-1)}`.trim();
  }

  /** Purging a work also purges its stages, with any label that the server had already applied. */
  isDiscarded(token) {
    return (
      this.discardedTokens.has(token) ||
      this.purgedWorkIds.has(this.workIdsByLabelToken.get(token))
    );
  }

  discardTokens(text) {
    text.split(' ').forEach(token => this.discardedTokens.add(token));
  }
}

async function writeFile(device, getPath) {
  const bytes = Buffer.from(device.createId());
  const path = getPath(hashContents(bytes), 'jpeg');
  await device.files.writeBytes(path, bytes);
  return path;
}

/** Writes the records that saving a capture writes, without decoding an image. */
async function saveStage(device, history, existingWorkId) {
  const workId = existingWorkId ?? device.createId();
  const stageId = device.createId();
  const id = device.createId();
  const rawPath = await writeFile(device, getRawPath);
  const thumbPath = await writeFile(device, getThumbnailPath);
  await runTransaction(device, async transaction => {
    const {now} = transaction;
    if (!existingWorkId) {
      await saveRecord(transaction, 'work', {
        ...EMPTY_WORK_FIELDS,
        id: workId,
        title: 'Untitled',
        notes: history.appendToken(''),
        currentVersionId: id,
        hasChosenStage: false,
        createdAt: now,
        deleted: false,
        deletedAt: null,
      });
    }
    await saveRecord(transaction, 'stage', {
      id: stageId,
      workId,
      kind: 'stage',
      label: '',
      capturedAt: now,
      order: 0,
    });
    await saveRecord(transaction, 'imageVersion', {
      ...NEUTRAL_ADJUSTMENTS,
      id,
      workId,
      stageId,
      rawPath,
      thumbPath,
      correctedPath: getCorrectedPath(id),
      corners: FULL_FRAME,
      rotationDegrees: 0,
      widthPx: 1,
      heightPx: 1,
      photo: {
        width: 1,
        height: 1,
        format: 'jpeg',
        focalLength35mm: null,
        takenAt: null,
      },
      conflictingWork: null,
      createdAt: now,
    });
    await updateCurrentVersion(transaction, workId);
  });
  history.stages.push({id: stageId, workId});
}

/** Performs one random action that the device's screens would currently offer. */
export async function performUserAction(device, history, random) {
  const work = random.pickItem(
    await selectData(device.database, 'work', 'purged = 0 ORDER BY id'),
  );
  if (!work || random.hasOccurred(0.08)) {
    return saveStage(device, history);
  }
  const details = await getWorkDetails(device.database, work.id);
  const actions = work.deleted
    ? listTrashActions(device, history, details)
    : listWorkActions(device, history, details, random);
  return random.pickItem(actions)();
}

function listTrashActions(device, history, {work}) {
  async function purgeWork() {
    history.purgedWorkIds.add(work.id);
    history.discardTokens(work.notes);
    await purgeWorks(device, [work.id]);
  }
  return [purgeWork, () => restoreWorks(device, {workIds: [work.id]})];
}

function listWorkActions(
  device,
  history,
  {work, stages, collections, conflictCopies},
  random,
) {
  const workIds = [work.id];
  const stage = random.pickItem(stages);
  const [copy] = conflictCopies;

  async function editNotes() {
    await editWorks(device, {
      workIds,
      fields: {notes: history.appendToken(work.notes)},
    });
    const token = history.tokens.at(-1);
    for (const {id, version} of stages) {
      const isRemote = !(await device.files.hasFile(version.rawPath));
      history.stagesAtEdits.push({
        token,
        id,
        remoteHash: isRemote && getFileHash(version.rawPath),
      });
    }
  }
  async function renameStage() {
    await updateStage(device, {
      stageId: stage.id,
      label: history.appendToken(stage.label),
    });
    history.workIdsByLabelToken.set(history.tokens.at(-1), work.id);
  }
  async function removeStage() {
    history.deletedStageIds.add(stage.id);
    history.discardTokens(stage.label);
    await deleteStage(device, stage.id);
  }
  async function addToCollection() {
    const [existingCollection] = await selectData(
      device.database,
      'collection',
      "name = 'Studies'",
    );
    const {id} =
      existingCollection ?? (await createCollection(device, 'Studies'));
    await editWorks(device, {workIds, addedCollectionIds: [id]});
  }
  async function reviewConflict() {
    const choice = random.pickItem(['keepCurrent', 'useCopy']);
    history.discardTokens(
      (choice === 'useCopy' ? work : copy.conflictingWork).notes,
    );
    await resolveConflict(device, {conflictId: copy.id, choice});
  }

  return [
    editNotes,
    editNotes,
    editNotes,
    () => trashWorks(device, workIds),
    () => trashWorks(device, workIds),
    () => saveStage(device, history, work.id),
    collections.length === 0
      ? addToCollection
      : () => deleteCollection(device, collections[0].id),
    stage && renameStage,
    stages.length > 1 && removeStage,
    copy && reviewConflict,
  ].filter(Boolean);
}
