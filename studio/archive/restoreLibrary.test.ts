import {
  createCollection,
  deleteCollection,
  listCollections,
} from '../../catalog/collections/collections';
import {deleteStage} from '../../catalog/stages/editStages';
import {purgeWorks} from '../../catalog/trash/purge';
import {trashWorks} from '../../catalog/trash/trash';
import {editWorks} from '../../catalog/works/editWorks';
import {findWorkDetails} from '../../catalog/works/workDetails';
import {addCertificate} from '../../test/addCertificate';
import {exportBytes, readContents, restoreBytes} from '../../test/archives';
import {createStudioCatalog} from '../../test/createStudioCatalog';
import {
  addStage,
  addWork,
  createTestCatalog,
} from '../../test/createTestCatalog';
import {
  createDevicePair,
  listAllRecords,
  runCycles,
} from '../../test/sync/createTestDevice';
import {MemorySyncStore} from '../../test/sync/MemorySyncStore';
import {savePreset} from '../presets/presets';

let source;
let target;
let work;
let collection;
let secondVersion;
let archiveBytes;

beforeEach(async () => {
  source = await createStudioCatalog();
  // Without Studio, because restoring is free.
  target = await createTestCatalog();
  ({work} = await addWork(source, {
    title: 'Íris',
    inventoryNumber: 'A-1',
    tags: ['blue'],
  }));
  secondVersion = await addStage(source, work.id);
  collection = await createCollection(source, 'Flowers');
  await editWorks(source, {
    workIds: [work.id],
    addedCollectionIds: [collection.id],
  });
  await savePreset(source, {name: 'Oils', fields: {medium: 'Oil'}});
  await addCertificate(source, work);
  archiveBytes = await exportBytes(source);
});

it('gives an empty install identical records and file hashes', async () => {
  await restoreBytes(target, archiveBytes);

  expect(await readContents(target)).toEqual(await readContents(source));
});

it('reports what it would add', async () => {
  const confirmRestore = jest.fn();

  await restoreBytes(target, archiveBytes, confirmRestore);

  expect(confirmRestore.mock.calls[0][0].counts).toEqual({
    newWorks: 1,
    updatedWorks: 0,
    unchangedWorks: 0,
    photos: 2,
    collections: 1,
    certificates: 1,
    presets: 1,
  });
});

it('changes nothing without confirmation', async () => {
  const expectedContents = await readContents(target);

  await restoreBytes(target, archiveBytes, async () => false);

  expect(await readContents(target)).toEqual(expectedContents);
});

it('adds nothing when it is repeated', async () => {
  await restoreBytes(target, archiveBytes);
  const expectedContents = await readContents(target);

  await restoreBytes(target, archiveBytes);

  expect(await readContents(target)).toEqual(expectedContents);
});

it.each([
  [
    'title',
    () => editWorks(source, {workIds: [work.id], fields: {title: 'Newer'}}),
  ],
  ['move to the trash', () => trashWorks(source, [work.id])],
  ['deletion of a stage', () => deleteStage(source, secondVersion.stageId)],
  ['deletion of a collection', () => deleteCollection(source, collection.id)],
])('keeps a newer %s', async (_description, editLibrary) => {
  await editLibrary();
  const expectedContents = await readContents(source);

  await restoreBytes(source, archiveBytes);

  expect(await readContents(source)).toEqual(expectedContents);
});

it('updates a work that is newer in the archive', async () => {
  await restoreBytes(target, archiveBytes);
  await editWorks(source, {workIds: [work.id], fields: {title: 'Newer'}});

  await restoreBytes(target, await exportBytes(source));

  expect((await findWorkDetails(target, work.id)).work.title).toBe('Newer');
});

it('brings back a work that was deleted for good, with its photos', async () => {
  await trashWorks(source, [work.id]);
  await purgeWorks(source, [work.id]);

  await restoreBytes(source, archiveBytes);

  expect((await findWorkDetails(source, work.id)).stages).toHaveLength(2);
  expect(await source.files.hasFile(secondVersion.rawPath)).toBe(true);
});

it('adds a work to a collection again if the archive has the later edit', async () => {
  await restoreBytes(target, archiveBytes);
  const removal = {workIds: [work.id], removedCollectionIds: [collection.id]};
  await editWorks(target, removal);
  await editWorks(source, removal);
  await editWorks(source, {
    workIds: [work.id],
    addedCollectionIds: [collection.id],
  });

  await restoreBytes(target, await exportBytes(source));

  expect((await findWorkDetails(target, work.id)).collections).toEqual([
    collection,
  ]);
});

it('supplies an original that the library refers to but lacks', async () => {
  await source.files.deleteFile(secondVersion.rawPath);

  await restoreBytes(source, archiveBytes, async ({hasChanges}) => hasChanges);

  expect(await source.files.hasFile(secondVersion.rawPath)).toBe(true);
});

it('marks a shared inventory number as a conflict instead of renumbering', async () => {
  await addWork(target, {inventoryNumber: 'A-1'});

  await restoreBytes(target, archiveBytes);

  expect((await findWorkDetails(target, work.id)).work).toMatchObject({
    inventoryNumber: 'A-1',
    syncState: 'conflict',
  });
});

it('keeps collection names unique', async () => {
  await createCollection(target, 'Flowers');

  await restoreBytes(target, archiveBytes);

  expect((await listCollections(target)).map(({name}) => name)).toEqual([
    'Flowers',
    'Flowers 2',
  ]);
});

describe('with sync on', () => {
  let phone;
  let tablet;

  beforeEach(async () => {
    [phone, tablet] = await createDevicePair('direct', {
      store: new MemorySyncStore(),
    });
    await restoreBytes(phone, archiveBytes);
    await runCycles(phone, tablet);
  });

  it('sends the restored records to another device', async () => {
    expect(await listAllRecords(tablet)).toEqual(await listAllRecords(phone));
  });

  it('brings back on every device a work that was deleted for good', async () => {
    await trashWorks(tablet, [work.id]);
    await purgeWorks(tablet, [work.id]);
    await runCycles(tablet, phone);

    await restoreBytes(phone, archiveBytes);
    await runCycles(phone, tablet, phone, tablet);

    expect((await findWorkDetails(tablet, work.id)).stages).toHaveLength(2);
    expect(await tablet.files.listFiles('raw')).toHaveLength(2);
  });
});
