import {strFromU8, unzipSync} from 'fflate';
import {createHash} from 'node:crypto';
import {parse} from 'papaparse';
import {trashWorks} from '../../catalog/trash/trash';
import {createMemoryArchiver} from '../../dev/services/createMemoryArchiver';
import {TaskCancelledError} from '../../services/task';
import {addCertificate} from '../../test/addCertificate';
import {createStudioCatalog} from '../../test/createStudioCatalog';
import {addStage, addWork} from '../../test/createTestCatalog';
import {saveEntitlement, StudioRequiredError} from '../entitlement/entitlement';
import {InsufficientSpaceError} from './errors';
import {exportLibrary} from './exportLibrary';

let catalog;
let archiver;

beforeEach(async () => {
  catalog = await createStudioCatalog();
  archiver = createMemoryArchiver(catalog.files);
});

async function exportEntries() {
  return unzipSync(
    await catalog.files.readBytes(await exportLibrary(catalog, archiver)),
  );
}

async function exportEntryNames() {
  return Object.keys(await exportEntries())
    .filter(name => !name.startsWith('thumbnails/'))
    .sort();
}

it('stores raw and corrected images under readable names', async () => {
  const {work} = await addWork(catalog, {
    title: 'Iris',
    inventoryNumber: 'A-1',
  });
  await addStage(catalog, work.id, 'back');

  expect(await exportEntryNames()).toEqual([
    'A-1 Iris/Iris - Back 1.jpg',
    'A-1 Iris/Iris - Stage 1.jpg',
    'A-1 Iris/Originals/Iris - Back 1.jpg',
    'A-1 Iris/Originals/Iris - Stage 1.jpg',
    'library.json',
    'works.csv',
  ]);
});

it.each([
  [['Iris', 'IRIS'], 'IRIS-2/IRIS.jpg'],
  [['../../etc: "x"'], 'etc x/etc x.jpg'],
  [['library.json'], 'library.json-2/library.json.jpg'],
])('gives the titles %j a safe, unique name', async (titles, expectedName) => {
  for (const title of titles) {
    await addWork(catalog, {title});
  }

  expect(await exportEntryNames()).toContain(expectedName);
});

it('leaves out the trash', async () => {
  const {work} = await addWork(catalog);
  await trashWorks(catalog, [work.id]);

  expect(await exportEntryNames()).toEqual(['library.json', 'works.csv']);
});

it('lists the checksum of each file', async () => {
  await addWork(catalog, {title: 'Iris'});

  const entries = await exportEntries();

  expect(JSON.parse(strFromU8(entries['library.json'])).files).toContainEqual({
    path: expect.stringMatching(/^corrected\//),
    entryName: 'Iris/Iris.jpg',
    sha256: createHash('sha256').update(entries['Iris/Iris.jpg']).digest('hex'),
  });
});

it.each([
  [{title: '=SUM(A1)'}, {Title: "'=SUM(A1)"}],
  [{inventoryNumber: '007'}, {'Inventory number': "'007"}],
  [{title: '1984'}, {Title: '1984'}],
  [{edition: '3/25'}, {Edition: "'3/25"}],
  [{notes: 'Łódź, "two"\nlines'}, {Notes: 'Łódź, "two"\nlines'}],
  [
    {title: 'Iris', height: 29.7},
    {Height: '29.7', Image: 'Iris/Iris.jpg'},
  ],
])('writes %j to the CSV as %j', async (fields, expectedCells) => {
  await addWork(catalog, fields);

  const entries = await exportEntries();

  expect(
    parse(strFromU8(entries['works.csv']), {header: true}).data[0],
  ).toMatchObject(expectedCells);
});

it.each([
  ['raw file', 'Iris/Originals/Iris.jpg', 'raw'],
  ['certificate', 'Iris/COA-2024-0A1B2C3D.pdf', 'certificates'],
])(
  'downloads a %s that only the sync server has',
  async (_name, expectedName, directory) => {
    await addCertificate(
      catalog,
      (await addWork(catalog, {title: 'Iris'})).work,
    );
    const [{path}] = await catalog.files.listFiles(directory);
    await catalog.files.moveFile(path, 'server/file');
    catalog.remoteLibrary = {
      isSyncEnabled: async () => true,
      downloadFile: targetPath =>
        catalog.files.moveFile('server/file', targetPath),
    };

    expect(await exportEntryNames()).toContain(expectedName);
  },
);

it('loads no image into memory', async () => {
  await addWork(catalog);
  archiver.createArchive = (_directory, path) =>
    catalog.files.writeBytes(path, new Uint8Array());
  const readSpy = jest.spyOn(catalog.files, 'readBytes');

  await exportLibrary(catalog, archiver);

  expect(readSpy).not.toHaveBeenCalled();
});

it('names the work whose original is unavailable', async () => {
  const {currentVersion} = await addWork(catalog, {title: 'Iris'});
  await catalog.files.deleteFile(currentVersion.rawPath);

  await expect(exportLibrary(catalog, archiver)).rejects.toMatchObject({
    workTitle: 'Iris',
  });
});

it('checks the free space first', async () => {
  await addWork(catalog);
  catalog.files.freeBytes = 1e6;

  await expect(exportLibrary(catalog, archiver)).rejects.toThrow(
    InsufficientSpaceError,
  );
});

it('leaves no files when it is cancelled', async () => {
  await addWork(catalog);
  await addWork(catalog);
  const controller = new AbortController();
  const onProgress = ({completedCount}) =>
    completedCount === 1 && controller.abort();

  const result = exportLibrary(catalog, archiver, {
    signal: controller.signal,
    onProgress,
  });

  await expect(result).rejects.toThrow(TaskCancelledError);
  expect(await catalog.files.listFiles('temporary')).toEqual([]);
});

it('requires Studio', async () => {
  await saveEntitlement(catalog, null);

  await expect(exportLibrary(catalog, archiver)).rejects.toThrow(
    StudioRequiredError,
  );
});
