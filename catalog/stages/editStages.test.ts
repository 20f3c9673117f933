import {
  addStage,
  addWork,
  createTestCatalog,
} from '../../test/createTestCatalog';
import {runTransaction} from '../database/runTransaction';
import {LastStageError} from '../errors';
import {saveRecord} from '../records/writeRecords';
import {findWorkDetails} from '../works/workDetails';
import {chooseCurrentStage, deleteStage, updateStage} from './editStages';

let catalog;
let work;
let firstVersion;

beforeEach(async () => {
  catalog = await createTestCatalog();
  ({work, currentVersion: firstVersion} = await addWork(catalog));
});

function getDetails() {
  return findWorkDetails(catalog, work.id);
}

async function getCurrentVersion() {
  return (await getDetails()).currentVersion;
}

it('lists the first capture and two more as three stages by date', async () => {
  const secondVersion = await addStage(catalog, work.id);
  const thirdVersion = await addStage(catalog, work.id);

  const {stages} = await getDetails();

  expect(stages.map(stage => stage.version)).toEqual([
    firstVersion,
    secondVersion,
    thirdVersion,
  ]);
});

it('makes a new stage current', async () => {
  const version = await addStage(catalog, work.id);

  expect(await getCurrentVersion()).toEqual(version);
});

it('keeps a chosen earlier stage current when another is added', async () => {
  await addStage(catalog, work.id);
  await chooseCurrentStage(catalog, firstVersion.stageId);

  await addStage(catalog, work.id);

  expect(await getCurrentVersion()).toEqual(firstVersion);
});

it('follows new stages again once the newest is chosen', async () => {
  const secondVersion = await addStage(catalog, work.id);
  await chooseCurrentStage(catalog, firstVersion.stageId);
  await chooseCurrentStage(catalog, secondVersion.stageId);

  const thirdVersion = await addStage(catalog, work.id);

  expect(await getCurrentVersion()).toEqual(thirdVersion);
});

it('changes the current image when the newest stage is dated earlier', async () => {
  const {stageId} = await addStage(catalog, work.id);

  await updateStage(catalog, {stageId, capturedAt: '2020-01-01T00:00:00.000Z'});

  expect(await getCurrentVersion()).toEqual(firstVersion);
});

it('renames a stage', async () => {
  await updateStage(catalog, {
    stageId: firstVersion.stageId,
    label: ' Underpainting ',
  });

  expect((await getDetails()).stages).toMatchObject([{label: 'Underpainting'}]);
});

it('rejects a label of more than 60 characters', async () => {
  const update = updateStage(catalog, {
    stageId: firstVersion.stageId,
    label: 'x'.repeat(61),
  });

  await expect(update).rejects.toMatchObject({
    fieldErrors: {label: {code: 'tooLong', max: 60}},
  });
});

it('makes the newest stage current when the chosen one is deleted', async () => {
  await addStage(catalog, work.id);
  const newestVersion = await addStage(catalog, work.id);
  await chooseCurrentStage(catalog, firstVersion.stageId);

  await deleteStage(catalog, firstVersion.stageId);

  expect(await getCurrentVersion()).toEqual(newestVersion);
});

it("deletes a deleted stage's raw file", async () => {
  const {stageId, rawPath} = await addStage(catalog, work.id);

  await deleteStage(catalog, stageId);

  expect(await catalog.files.hasFile(rawPath)).toBe(false);
});

it('refuses to delete the only stage, even beside an additional photo', async () => {
  await addStage(catalog, work.id, 'back');

  await expect(deleteStage(catalog, firstVersion.stageId)).rejects.toThrow(
    LastStageError,
  );
});

it('keeps an additional photo apart from the stages', async () => {
  const version = await addStage(catalog, work.id, 'back');

  expect(await getDetails()).toMatchObject({
    currentVersion: firstVersion,
    stages: [{version: firstVersion}],
    additionalPhotos: [{kind: 'back', version}],
  });
});

it('shows the newest stage when sync leaves the current version missing', async () => {
  const newestVersion = await addStage(catalog, work.id);
  await addStage(catalog, work.id, 'back');

  await runTransaction(catalog, transaction =>
    saveRecord(transaction, 'work', {...work, currentVersionId: 'missing'}),
  );

  expect(await getCurrentVersion()).toEqual(newestVersion);
});

it('reports a conflict copy without making it current', async () => {
  const copy = {
    ...firstVersion,
    id: 'copy',
    stageId: null,
    conflictingWork: {...work, title: 'Losing title'},
  };

  await runTransaction(catalog, transaction =>
    saveRecord(transaction, 'imageVersion', copy),
  );

  expect(await getDetails()).toMatchObject({
    work: {syncState: 'conflict'},
    currentVersion: firstVersion,
    conflictCopies: [copy],
  });
});
