import {UnsupportedImageError} from '../../imaging/errors';
import {FULL_FRAME} from '../../imaging/types';
import {TaskCancelledError} from '../../services/task';
import {
  addPendingCapture,
  createPickedPhoto,
  createTestCatalog,
} from '../../test/createTestCatalog';
import {listWorks} from '../library/listWorks';
import {editWorks} from '../works/editWorks';
import {importPhotos} from './importPhotos';
import {
  applyAdjustmentsToBatch,
  listPendingCaptures,
  updatePendingCorrection,
} from './pendingCaptures';
import {savePendingCaptures} from './savePendingCapture';

const NEW_WORK = {kind: 'newWork'};

const INSET_CORNERS = FULL_FRAME.map(({x, y}) => ({
  x: 0.25 + x / 2,
  y: 0.25 + y / 2,
}));

let catalog;

beforeEach(async () => {
  catalog = await createTestCatalog();
});

function createPickedPhotos(count: number) {
  return Promise.all(
    Array.from({length: count}, (_, index) =>
      createPickedPhoto(`${index}.jpg`),
    ),
  );
}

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
    const versions = [];

    await savePendingCaptures(catalog, {
      onSaved: version => versions.push(version),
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
