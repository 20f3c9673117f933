import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {
  createCollection,
  deleteCollection,
  listCollections,
} from '../../catalog/collections/collections';
import {LIBRARY_DIRECTORIES} from '../../catalog/files/paths';
import {selectRecords} from '../../catalog/records/readRecords';
import {RECORD_DEFINITIONS} from '../../catalog/records/recordTypes';
import {deleteStage} from '../../catalog/stages/editStages';
import {purgeWorks} from '../../catalog/trash/purge';
import {trashWorks} from '../../catalog/trash/trash';
import {editWorks} from '../../catalog/works/editWorks';
import {findWorkDetails} from '../../catalog/works/workDetails';
import {createMemoryArchiver} from '../../dev/services/createMemoryArchiver';
import {addCertificate} from '../../test/addCertificate';
import {createStudioCatalog} from '../../test/createStudioCatalog';
import {
  addStage,
  addWork,
  createPlainImage,
  createTestCatalog,
} from '../../test/createTestCatalog';
import {
  createDevicePair,
  listAllRecords,
  runCycles,
} from '../../test/sync/createTestDevice';
import {MemorySyncStore} from '../../test/sync/MemorySyncStore';
import {savePreset} from '../presets/presets';
import {InsufficientSpaceError} from './errors';
import {exportLibrary} from './exportLibrary';
import {restoreLibrary} from './restoreLibrary';

let source;
let target;
let work;
let collection;
let secondVersion;
let archiveBytes;

async function exportBytes(catalog) {
  return catalog.files.readBytes(
    await exportLibrary(catalog, createMemoryArchiver(catalog.files)),
  );
}

beforeEach(async () => {
  source = await createStudioCatalog();
  // Without Studio, because restoring is free.
  target = await createTestCatalog();
  ({work} = await addWork(source, {
    title: 'Íris',
    inventoryNumber: 'A-1',
    tags: ['blue'],
  }));
  // A plain JPEG can equal its corrected image, which would then stand in for a damaged original.
  const pngBytes = await createPlainImage().png().toBuffer();
  secondVersion = await addStage(source, work.id, 'stage', pngBytes);
  collection = await createCollection(source, 'Flowers');
  await editWorks(source, {
    workIds: [work.id],
    addedCollectionIds: [collection.id],
  });
  await savePreset(source, {name: 'Oils', fields: {medium: 'Oil'}});
  await addCertificate(source, work);
  archiveBytes = await exportBytes(source);
});

function restoreBytes(
  catalog,
  bytes = archiveBytes,
  confirmRestore = async () => true,
) {
  const archiveUri = URL.createObjectURL(new Blob([bytes]));
  return restoreLibrary(catalog, createMemoryArchiver(catalog.files), {
    archiveUri,
    confirmRestore,
  });
}

/** Returns every record, and the hash of every stored or temporary file. */
async function readContents({database, files}) {
  const contents = {};
  for (const type of Object.keys(RECORD_DEFINITIONS)) {
    contents[type] = await selectRecords(database, type, 'TRUE ORDER BY id');
  }
  for (const directory of [...LIBRARY_DIRECTORIES, 'temporary']) {
    for (const {path} of await files.listFiles(directory)) {
      contents[path] = await files.hashFile(path);
    }
  }
  return contents;
}

function mapEntries(mapEntry) {
  return zipSync(
    Object.fromEntries(
      Object.entries(unzipSync(archiveBytes)).map(([name, bytes]) =>
        mapEntry(name, bytes),
      ),
    ),
  );
}

function replaceInManifest(pattern, replacement) {
  return mapEntries((name, bytes) => [
    name,
    name === 'library.json'
      ? strToU8(strFromU8(bytes).replace(pattern, replacement))
      : bytes,
  ]);
}

it('gives an empty install identical records and file hashes', async () => {
  await restoreBytes(target);

  expect(await readContents(target)).toEqual(await readContents(source));
});

it('accepts an archive that was unzipped and zipped again on a Mac', async () => {
  await restoreBytes(
    target,
    mapEntries((name, bytes) => [
      `Recto library/${name.normalize('NFD')}`,
      bytes,
    ]),
  );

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
  await restoreBytes(target);
  const expectedContents = await readContents(target);

  await restoreBytes(target);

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

  await restoreBytes(source);

  expect(await readContents(source)).toEqual(expectedContents);
});

it('updates a work that is newer in the archive', async () => {
  await restoreBytes(target);
  await editWorks(source, {workIds: [work.id], fields: {title: 'Newer'}});

  await restoreBytes(target, await exportBytes(source));

  expect((await findWorkDetails(target, work.id)).work.title).toBe('Newer');
});

it('brings back a work that was deleted for good, with its photos', async () => {
  await trashWorks(source, [work.id]);
  await purgeWorks(source, [work.id]);

  await restoreBytes(source);

  expect((await findWorkDetails(source, work.id)).stages).toHaveLength(2);
  expect(await source.files.hasFile(secondVersion.rawPath)).toBe(true);
});

it('adds a work to a collection again if the archive has the later edit', async () => {
  await restoreBytes(target);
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

  await restoreBytes(target);

  expect((await findWorkDetails(target, work.id)).work).toMatchObject({
    inventoryNumber: 'A-1',
    syncState: 'conflict',
  });
});

it('keeps collection names unique', async () => {
  await createCollection(target, 'Flowers');

  await restoreBytes(target);

  expect((await listCollections(target)).map(({name}) => name)).toEqual([
    'Flowers',
    'Flowers 2',
  ]);
});

it.each([
  [
    'a truncated file',
    () => archiveBytes.slice(0, archiveBytes.length / 2),
    'damaged',
  ],
  [
    'a changed image',
    () =>
      mapEntries((name, bytes) => [
        name,
        name.includes('Originals') ? bytes.slice(1) : bytes,
      ]),
    'damaged',
  ],
  [
    'a record with a path outside the library',
    () => replaceInManifest('"rawPath": "raw/', '"rawPath": "../'),
    'damaged',
  ],
  ['another ZIP', () => zipSync({'notes.txt': strToU8('text')}), 'foreign'],
  [
    'another app’s library.json',
    () => zipSync({'library.json': strToU8('{"books": []}')}),
    'foreign',
  ],
  [
    'a newer format',
    () => replaceInManifest('"formatVersion": 1', '"formatVersion": 2'),
    'newerVersion',
  ],
  [
    'an entry above the target directory',
    () => mapEntries((name, bytes) => [`../${name}`, bytes]),
    'unsafeEntry',
  ],
  [
    'an absolute entry',
    () => mapEntries((name, bytes) => [`/${name}`, bytes]),
    'unsafeEntry',
  ],
])(
  'rejects %s and changes nothing',
  async (_description, createBytes, fault) => {
    const expectedContents = await readContents(target);

    await expect(restoreBytes(target, createBytes())).rejects.toMatchObject({
      fault,
    });

    expect(await readContents(target)).toEqual(expectedContents);
  },
);

it('rejects an archive that does not fit', async () => {
  target.files.freeBytes = 1e6;

  await expect(restoreBytes(target)).rejects.toThrow(InsufficientSpaceError);
});

describe('with sync on', () => {
  let phone;
  let tablet;

  beforeEach(async () => {
    [phone, tablet] = await createDevicePair('direct', {
      store: new MemorySyncStore(),
    });
    await restoreBytes(phone);
    await runCycles(phone, tablet);
  });

  it('sends the restored records to another device', async () => {
    expect(await listAllRecords(tablet)).toEqual(await listAllRecords(phone));
  });

  it('brings back on every device a work that was deleted for good', async () => {
    await trashWorks(tablet, [work.id]);
    await purgeWorks(tablet, [work.id]);
    await runCycles(tablet, phone);

    await restoreBytes(phone);
    await runCycles(phone, tablet, phone, tablet);

    expect((await findWorkDetails(tablet, work.id)).stages).toHaveLength(2);
    expect(await tablet.files.listFiles('raw')).toHaveLength(2);
  });
});
