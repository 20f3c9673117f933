import {MemoryFileStorage} from '../../dev/services/MemoryFileStorage';
import {CACHE_DIRECTORY} from '../../services/FileStorage';
import {
  addPendingCapture,
  addWork,
  createPlainImage,
  createTestCatalog,
} from '../../test/createTestCatalog';
import {createCatalog} from '../Catalog';
import {StorageFullError} from '../errors';
import {LIBRARY_DIRECTORIES, TEMPORARY_DIRECTORY} from '../files/paths';
import {countWorks} from '../library/listWorks';
import {cleanUpCatalog, getStorageUsage} from '../maintenance';
import {getFilePaths} from '../records/recordTypes';
import {trashWorks} from '../trash/trash';
import {findWorkDetails} from '../works/workDetails';
import {discardPendingCaptures, listPendingCaptures} from './pendingCaptures';
import {savePendingCapture} from './savePendingCapture';

let catalog;

beforeEach(async () => {
  catalog = await createTestCatalog();
});

function saveCapture({id}, defaults = {}) {
  return savePendingCapture(catalog, {pendingCaptureId: id, defaults});
}

async function restartCatalog(overrides = {}) {
  catalog = createCatalog({...catalog, ...overrides});
  await cleanUpCatalog(catalog);
}

describe('a pending capture', () => {
  it('survives termination during analysis', async () => {
    await new Promise(resolve => {
      catalog.imageProcessor.analyzePhoto = () => new Promise(() => resolve());
      addPendingCapture(catalog);
    });

    await restartCatalog();

    const [capture] = await listPendingCaptures(catalog);
    expect(await saveCapture(capture)).toMatchObject({
      rawPath: capture.rawPath,
    });
  });

  it('survives the clearing of caches', async () => {
    const capture = await addPendingCapture(catalog);
    await catalog.files.deleteDirectory(CACHE_DIRECTORY);
    await catalog.files.deleteDirectory(TEMPORARY_DIRECTORY);

    await restartCatalog();

    expect(await saveCapture(capture)).toMatchObject({
      rawPath: capture.rawPath,
    });
  });

  it('frees its storage when discarded', async () => {
    const {id} = await addPendingCapture(catalog);

    await discardPendingCaptures(catalog, [id]);

    expect(await getStorageUsage(catalog)).toMatchObject({usedBytes: 0});
  });
});

describe('saving', () => {
  it('creates an untitled draft with the default artist and unit', async () => {
    const defaults = {artist: 'Hilma af Klint', unit: 'in'};

    const {workId} = await saveCapture(
      await addPendingCapture(catalog),
      defaults,
    );

    const {work} = await findWorkDetails(catalog, workId);
    expect(work).toMatchObject({
      ...defaults,
      title: expect.stringMatching(/^Untitled /),
      status: 'draft',
    });
  });

  it.each([
    ['its own date', '2019:05:04 10:00:00', '2019-05-04T10:00:00.000Z'],
    [
      'the import time if its own date is in the future',
      '2099:01:01 00:00:00',
      '2024-06-15T12:00:01.000Z',
    ],
  ])(
    'gives an imported stage %s',
    async (_name, DateTimeOriginal, capturedAt) => {
      const exif = {IFD2: {DateTimeOriginal, OffsetTimeOriginal: '+00:00'}};
      const bytes = await createPlainImage().withExif(exif).jpeg().toBuffer();

      const {stages} = await addWork(catalog, {}, bytes);

      expect(stages).toMatchObject([{capturedAt}]);
    },
  );

  it('creates one work when Save is pressed twice', async () => {
    const capture = await addPendingCapture(catalog);

    await Promise.allSettled([saveCapture(capture), saveCapture(capture)]);

    expect(await countWorks(catalog)).toBe(1);
  });

  it('creates a new work if the target work was deleted', async () => {
    const {work} = await addWork(catalog);
    const capture = await addPendingCapture(catalog, {
      target: {kind: 'stage', workId: work.id},
    });
    await trashWorks(catalog, [work.id]);

    await saveCapture(capture);

    expect(await countWorks(catalog)).toBe(1);
  });

  it('reports a full disk and keeps the capture', async () => {
    const capture = await addPendingCapture(catalog);
    catalog.files.freeBytes = 10;

    await expect(saveCapture(capture)).rejects.toThrow(StorageFullError);

    expect(await listPendingCaptures(catalog)).toEqual([capture]);
  });

  it('stores paths that stay valid when the storage root moves', async () => {
    const {work} = await addWork(catalog);
    const files = new MemoryFileStorage();
    for (const directory of LIBRARY_DIRECTORIES) {
      for (const {path} of await catalog.files.listFiles(directory)) {
        await files.writeBytes(path, await catalog.files.readBytes(path));
      }
    }

    await restartCatalog({files});

    const {currentVersion} = await findWorkDetails(catalog, work.id);
    const paths = getFilePaths('imageVersion', currentVersion);
    expect(await Promise.all(paths.map(path => files.hasFile(path)))).toEqual([
      true,
      true,
      true,
    ]);
  });
});
