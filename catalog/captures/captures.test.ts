import ExifReader from 'exifreader';
import {MemoryFileStorage} from '../../dev/services/MemoryFileStorage';
import {
  CorruptImageError,
  OversizedImageError,
  UnsupportedImageError,
} from '../../imaging/errors';
import {FULL_FRAME} from '../../imaging/types';
import {CACHE_DIRECTORY} from '../../services/FileStorage';
import {TaskCancelledError} from '../../services/task';
import {
  addPendingCapture,
  addWork,
  createPickedPhoto,
  createPlainImage,
  createTestCatalog,
} from '../../test/createTestCatalog';
import {createCatalog} from '../Catalog';
import {StorageFullError} from '../errors';
import {LIBRARY_DIRECTORIES, TEMPORARY_DIRECTORY} from '../files/paths';
import {countWorks, listWorks} from '../library/listWorks';
import {cleanUpCatalog, getStorageUsage} from '../maintenance';
import {getFilePaths} from '../records/recordTypes';
import {trashWorks} from '../trash/trash';
import {editWorks} from '../works/editWorks';
import {findWorkDetails} from '../works/workDetails';
import {importPhotos} from './importPhotos';
import {
  applyAdjustmentsToBatch,
  discardPendingCaptures,
  listPendingCaptures,
  updatePendingCorrection,
} from './pendingCaptures';
import {savePendingCapture, savePendingCaptures} from './savePendingCapture';

const NEW_WORK = {kind: 'newWork'};
const INSET_CORNERS = FULL_FRAME.map(({x, y}) => ({
  x: 0.25 + x / 2,
  y: 0.25 + y / 2,
}));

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

function createPickedPhotos(count: number) {
  return Promise.all(
    Array.from({length: count}, (_, index) =>
      createPickedPhoto(`${index}.jpg`),
    ),
  );
}

describe('storing a photo', () => {
  it('removes the location', async () => {
    const exif = {IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}};
    const bytes = await createPlainImage().withExif(exif).jpeg().toBuffer();

    const {rawPath} = await addPendingCapture(catalog, {bytes});

    const storedBytes = Buffer.from(await catalog.files.readBytes(rawPath));
    expect(ExifReader.load(bytes)).toHaveProperty('GPSLatitude');
    expect(ExifReader.load(storedBytes)).not.toHaveProperty('GPSLatitude');
  });

  it('leaves no temporary copy', async () => {
    await addPendingCapture(catalog);

    expect(await catalog.files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
  });

  it("starts from the session's white balance and the phone's rotation", async () => {
    const whiteBalance = {whiteTemp: 3000, whiteTint: 10};

    const {correction} = await addPendingCapture(catalog, {
      whiteBalance,
      rotationDegrees: 90,
    });

    expect(correction).toMatchObject({...whiteBalance, rotationDegrees: 90});
  });

  it.each([
    ['detected corners if they are certain', false, FULL_FRAME],
    ["viewfinder's corners if detection is uncertain", true, INSET_CORNERS],
  ])('uses the %s', async (_name, hasUncertainCorners, expected) => {
    catalog.imageProcessor.analyzePhoto = async () => ({
      corners: FULL_FRAME,
      hasUncertainCorners,
    });
    const viewfinderOutline = {
      corners: INSET_CORNERS,
      frameSize: {width: 160, height: 120},
    };

    const {correction} = await addPendingCapture(catalog, {viewfinderOutline});

    expect(correction.corners).toEqual(expected);
  });

  it('keeps a photo whose analysis fails, with uncertain corners', async () => {
    jest
      .spyOn(catalog.imageProcessor, 'analyzePhoto')
      .mockRejectedValue(new Error('Injected failure'));

    await addPendingCapture(catalog);

    expect(await listPendingCaptures(catalog)).toMatchObject([
      {analysis: {hasUncertainCorners: true}},
    ]);
  });

  it('keeps nothing of a photo that cannot be decoded', async () => {
    jest
      .spyOn(catalog.imageProcessor, 'analyzePhoto')
      .mockRejectedValue(new CorruptImageError());

    await expect(addPendingCapture(catalog)).rejects.toThrow(CorruptImageError);

    expect(await listPendingCaptures(catalog)).toEqual([]);
    expect(await getStorageUsage(catalog)).toMatchObject({usedBytes: 0});
  });

  it('refuses a file over 200 MB without reading it', async () => {
    jest.spyOn(catalog.files, 'getSizeBytes').mockResolvedValue(200_000_001);
    const readBytes = jest.spyOn(catalog.files, 'readBytes');

    await expect(addPendingCapture(catalog)).rejects.toThrow(
      OversizedImageError,
    );

    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('a batch', () => {
  it('names a failed file and imports the others', async () => {
    const photos = await createPickedPhotos(3);
    photos[1] = await createPickedPhoto(
      'notes.jpg',
      Buffer.from('This file holds only text.'),
    );

    const {captures, failures} = await importPhotos(catalog, {
      photos,
      target: NEW_WORK,
    });

    expect(captures.map(capture => capture.fileName)).toEqual([
      '0.jpg',
      '2.jpg',
    ]);
    expect(failures).toEqual([
      {fileName: 'notes.jpg', error: expect.any(UnsupportedImageError)},
    ]);
  });

  it('keeps the photos stored before a cancellation', async () => {
    const controller = new AbortController();

    const result = importPhotos(catalog, {
      photos: await createPickedPhotos(3),
      target: NEW_WORK,
      signal: controller.signal,
      onProgress: ({completedCount}) =>
        completedCount === 2 && controller.abort(),
    });

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(await listPendingCaptures(catalog)).toHaveLength(2);
  });

  it('keeps its order when 40 photos finish in shuffled order', async () => {
    const expected = Array.from({length: 40}, (_, index) => index);
    for (const index of expected) {
      await addPendingCapture(catalog, {
        batchId: 'batch',
        batchIndex: (index * 17) % 40,
      });
    }

    const captures = await listPendingCaptures(catalog, 'batch');

    expect(captures.map(capture => capture.batchIndex)).toEqual(expected);
  });

  it('shows 40 imports newest first, each with its thumbnail, after a shared edit', async () => {
    const {captures} = await importPhotos(catalog, {
      photos: await createPickedPhotos(40),
      target: NEW_WORK,
    });
    const versions = await savePendingCaptures(catalog, {
      pendingCaptureIds: captures.map(capture => capture.id),
      defaults: {},
      onProgress: () => catalog.clock.advance(1),
    });
    catalog.clock.advance(1000);
    await editWorks(catalog, {
      workIds: versions.map(version => version.workId),
      fields: {medium: 'Oil'},
    });

    const {tiles} = await listWorks(catalog, {sort: 'updated'});

    expect(versions.map(version => version.rawPath)).toEqual(
      captures.map(capture => capture.rawPath),
    );
    expect(tiles.map(tile => tile.thumbnail.thumbPath)).toEqual(
      versions.map(version => version.thumbPath).reverse(),
    );
    expect(await catalog.files.listFiles('thumbnails')).toHaveLength(40);
  });

  it("takes one photo's color but not its geometry, and leaves other batches alone", async () => {
    const {id, correction} = await addPendingCapture(catalog, {
      batchId: 'batch',
    });
    await addPendingCapture(catalog, {batchId: 'batch', batchIndex: 1});
    await addPendingCapture(catalog);
    const edited = {
      ...correction,
      exposure: 1,
      corners: INSET_CORNERS,
      rotationDegrees: 90,
    };
    await updatePendingCorrection(catalog, {
      pendingCaptureId: id,
      correction: edited,
    });

    await applyAdjustmentsToBatch(catalog, id);

    const captures = await listPendingCaptures(catalog);
    expect(captures.map(capture => capture.correction)).toEqual([
      edited,
      {...correction, exposure: 1},
      correction,
    ]);
  });
});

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
