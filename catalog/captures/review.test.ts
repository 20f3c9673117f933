import {FULL_FRAME} from '../../imaging/types';
import {TaskCancelledError} from '../../services/task';
import {
  addPendingCapture,
  createPlainImage,
  createTestCatalog,
} from '../../test/createTestCatalog';
import {ARTWORK_CORNERS, readMetadata} from '../../test/photos/createPhoto';
import {listCaptureFlags, needsCornerCheck} from './captureFlags';
import {ensurePendingPreview} from './ensurePendingPreview';
import {updatePendingCorrection} from './pendingCaptures';

let catalog;
let capture;

beforeEach(async () => {
  catalog = await createTestCatalog();
  capture = await addPendingCapture(catalog, {
    bytes: await createPlainImage().resize(800, 600).jpeg().toBuffer(),
  });
});

describe('ensurePendingPreview', () => {
  function requestPreview(signal?) {
    return ensurePendingPreview(catalog, {
      pendingCaptureId: capture.id,
      signal,
    });
  }

  it('renders at most 480 px on the long edge', async () => {
    const bytes = await catalog.files.readBytes(await requestPreview());

    expect(await readMetadata(bytes)).toMatchObject({width: 480, height: 360});
  });

  it('renders an unchanged capture once', async () => {
    const renderCorrected = jest.spyOn(
      catalog.imageProcessor,
      'renderCorrected',
    );

    await requestPreview();
    await requestPreview();

    expect(renderCorrected).toHaveBeenCalledTimes(1);
  });

  it.each([{exposure: 1}, {rotationDegrees: 180}, {corners: ARTWORK_CORNERS}])(
    'renders again after edit %#',
    async changes => {
      const firstPath = await requestPreview();

      await updatePendingCorrection(catalog, {
        pendingCaptureId: capture.id,
        correction: {...capture.correction, ...changes},
      });

      expect(await requestPreview()).not.toBe(firstPath);
    },
  );

  it('skips a request that is aborted while it waits', async () => {
    const abortController = new AbortController();

    const result = requestPreview(abortController.signal);
    abortController.abort();

    await expect(result).rejects.toThrow(TaskCancelledError);
  });
});

describe('flags', () => {
  it.each([
    [{}, []],
    [{hasUncertainCorners: true}, ['uncertainCorners']],
    [{isBlurred: true, hasGlare: true}, ['blur', 'glare']],
  ])('gives the analysis %j the flags %j', (findings, expectedFlags) => {
    const analysis = {...capture.analysis, ...findings};

    expect(listCaptureFlags({...capture, analysis})).toEqual(expectedFlags);
  });

  it('flags a photo that the output limit reduces', () => {
    const photo = {...capture.photo, width: 9000};

    expect(listCaptureFlags({...capture, photo})).toEqual(['reducedSize']);
  });

  it('stops asking for a check once the corners have moved', () => {
    const analysis = {corners: FULL_FRAME, hasUncertainCorners: true};

    expect(needsCornerCheck(analysis, ARTWORK_CORNERS)).toBe(false);
  });
});
