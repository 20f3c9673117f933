import {
  addStage,
  addWork,
  createTestCatalog,
} from '../../test/createTestCatalog';
import {
  RawFileUnavailableError,
  RecordNotFoundError,
  StorageFullError,
} from '../errors';
import {getFileHash} from '../files/paths';
import {deleteStage} from '../stages/editStages';
import {editWorks} from '../works/editWorks';
import {findWorkDetails} from '../works/workDetails';
import {getDimensionFit} from './correctedSize';
import {getCorrection} from './corrections';
import {ensureRawFile, ensureRenderedFiles} from './ensureFiles';
import {
  applyDimensions,
  getCorrectionSource,
  recorrectVersion,
} from './recorrect';

// Every photo here is 80 px wide and 60 px high.
let catalog;
let work;
let version;

beforeEach(async () => {
  catalog = await createTestCatalog();
  ({work, currentVersion: version} = await addWork(catalog));
});

function getDetails() {
  return findWorkDetails(catalog, work.id);
}

function changeCorrection(previousVersion, change) {
  const correction = {...getCorrection(previousVersion), ...change};
  return recorrectVersion(catalog, {versionId: previousVersion.id, correction});
}

function enterDimensions(fields) {
  return editWorks(catalog, {workIds: [work.id], fields});
}

async function enterAndApplyDimensions(fields) {
  await enterDimensions(fields);
  await applyDimensions(catalog, work.id);
  return (await getDetails()).currentVersion;
}

describe('re-correcting', () => {
  it('adds a current version that shares the raw file', async () => {
    const {id} = await changeCorrection(version, {exposure: 1});

    expect(id).not.toBe(version.id);
    expect((await getDetails()).currentVersion).toMatchObject({
      id,
      rawPath: version.rawPath,
      exposure: 1,
    });
  });

  it('opens with the saved correction', async () => {
    const {id} = await changeCorrection(version, {whiteTemp: 3000});

    const {correction} = await getCorrectionSource(catalog, {versionId: id});

    expect(correction).toEqual({...getCorrection(version), whiteTemp: 3000});
  });

  it("replaces only an earlier stage's image, even after the clock is set back", async () => {
    const currentVersion = await addStage(catalog, work.id);
    catalog.clock.advance(-60_000);

    const newVersion = await changeCorrection(version, {exposure: 1});

    expect(await getDetails()).toMatchObject({
      currentVersion,
      stages: [{version: newVersion}, {version: currentVersion}],
    });
  });

  it('rejects crossed corners', async () => {
    const corners = [0, 2, 1, 3].map(index => version.corners[index]);

    await expect(changeCorrection(version, {corners})).rejects.toMatchObject({
      fieldErrors: {corners: {code: 'invalid'}},
    });
  });

  it('adds no version to a stage that was deleted during rendering', async () => {
    await addStage(catalog, work.id);
    catalog.imageProcessor.renderCorrected = async () => {
      await deleteStage(catalog, version.stageId);
      return [Uint8Array.of(1), Uint8Array.of(2)];
    };

    await expect(changeCorrection(version, {})).rejects.toThrow(
      RecordNotFoundError,
    );
  });
});

describe('dimensions entered later', () => {
  it.each([
    [{height: 30, width: 40}, 'exact'],
    [{height: null, width: 40}, 'exact'],
    [{height: 30, width: 41.9}, 'close'],
    [{height: 30, width: 42.1}, 'mismatch'],
    [{height: 41, width: 30}, 'swapped'],
  ])('classifies %j as %s', (dimensions, expected) => {
    expect(getDimensionFit(version, dimensions)).toBe(expected);
  });

  it('renders every stage to the dimensions, but no additional photo', async () => {
    await addStage(catalog, work.id);
    const backVersion = await addStage(catalog, work.id, 'back');

    await enterAndApplyDimensions({height: 10, width: 30});

    const stage = {version: {widthPx: 120, heightPx: 40}};
    expect(await getDetails()).toMatchObject({
      stages: [stage, stage],
      additionalPhotos: [{version: backVersion}],
    });
  });

  it('adds no version if the image already fits', async () => {
    expect(await enterAndApplyDimensions({height: 30, width: 40})).toEqual(
      version,
    );
  });

  it("returns to the photo's proportions when the dimensions are cleared", async () => {
    await enterAndApplyDimensions({height: 10, width: 30});

    expect(
      await enterAndApplyDimensions({height: null, width: null}),
    ).toMatchObject({widthPx: 80, heightPx: 60});
  });

  it.each([
    ['stage', {widthPx: 120, heightPx: 40}],
    ['signature', {widthPx: 80, heightPx: 60}],
  ])('renders a new %s of a 10 × 30 work at %j', async (kind, expected) => {
    await enterAndApplyDimensions({height: 10, width: 30});

    expect(await addStage(catalog, work.id, kind)).toMatchObject(expected);
  });

  it("keeps the photo's proportions on re-correcting if the user kept them", async () => {
    await enterDimensions({height: 10, width: 30});

    expect(await changeCorrection(version, {exposure: 1})).toMatchObject({
      widthPx: 80,
      heightPx: 60,
    });
  });

  it('rotates an image with applied dimensions without stretching it', async () => {
    const appliedVersion = await enterAndApplyDimensions({
      height: 10,
      width: 30,
    });

    expect(
      await changeCorrection(appliedVersion, {rotationDegrees: 90}),
    ).toMatchObject({widthPx: 40, heightPx: 120});
  });
});

describe('missing files', () => {
  function enableSync(downloadFile) {
    catalog.remoteLibrary = {isSyncEnabled: async () => true, downloadFile};
  }

  it.each(['correctedPath', 'thumbPath'])(
    'renders the file at %s again',
    async pathName => {
      const expected = await catalog.files.hashFile(version[pathName]);
      await catalog.files.deleteFile(version[pathName]);

      await ensureRenderedFiles(catalog, version);

      expect(await catalog.files.hashFile(version[pathName])).toBe(expected);
    },
  );

  it('stores a thumbnail that renders differently under its own digest', async () => {
    await catalog.files.deleteFile(version.thumbPath);
    catalog.imageProcessor.renderCorrected = async () => [Uint8Array.of(1)];

    await ensureRenderedFiles(catalog, version);

    const {thumbPath} = (await getDetails()).currentVersion;
    expect(await catalog.files.hashFile(thumbPath)).toBe(
      getFileHash(thumbPath),
    );
  });

  it('downloads a raw file that is only on the server before rendering', async () => {
    await catalog.files.moveFile(version.rawPath, 'server/file');
    enableSync(path => catalog.files.moveFile('server/file', path));

    await changeCorrection(version, {exposure: 1});

    expect(await catalog.files.hasFile(version.rawPath)).toBe(true);
  });

  it('downloads a missing thumbnail without its raw file', async () => {
    await catalog.files.deleteFile(version.rawPath);
    await catalog.files.deleteFile(version.thumbPath);
    const downloadFile = jest.fn();
    enableSync(downloadFile);

    await ensureRenderedFiles(catalog, version);

    expect(downloadFile.mock.calls).toEqual([[version.thumbPath]]);
  });

  it('reports a missing raw file while sync is off', async () => {
    await catalog.files.deleteFile(version.rawPath);

    await expect(ensureRawFile(catalog, version)).rejects.toThrow(
      RawFileUnavailableError,
    );
  });

  it('reports full storage as the cause of a failed download', async () => {
    await catalog.files.deleteFile(version.rawPath);
    enableSync(() => Promise.reject(new StorageFullError(0, undefined)));

    await expect(ensureRawFile(catalog, version)).rejects.toThrow(
      StorageFullError,
    );
  });

  it('reports a raw file whose download fails', async () => {
    await catalog.files.deleteFile(version.rawPath);
    enableSync(() => Promise.reject(new Error('Injected network failure')));

    await expect(ensureRawFile(catalog, version)).rejects.toThrow(
      RawFileUnavailableError,
    );
  });
});
