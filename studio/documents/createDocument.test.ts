import {cleanUpCatalog} from '../../catalog/maintenance';
import {getData, selectRecords} from '../../catalog/records/readRecords';
import {InvalidFieldsError} from '../../catalog/validation';
import {editWorks} from '../../catalog/works/editWorks';
import {findWorkDetails} from '../../catalog/works/workDetails';
import {nodeFontFiles} from '../../dev/services/nodeFonts';
import {MissingImageError} from '../../exporting/errors';
import {systemFallbackFonts} from '../../services/native/systemFallbackFonts';
import {TaskCancelledError} from '../../services/task';
import {createStudioCatalog} from '../../test/createStudioCatalog';
import {addStage, addWork} from '../../test/createTestCatalog';
import {DOCUMENT_OPTIONS} from '../../test/documents/documentWorks';
import {readPageTexts} from '../../test/documents/readPdf';
import {saveEntitlement, StudioRequiredError} from '../entitlement/entitlement';
import {createDocument} from './createDocument';
import {openDocument, shareDocument} from './documentFiles';
import {
  DocumentFileUnavailableError,
  MissingArtistError,
  WorkCountError,
} from './errors';
import {deleteDocument, getDocument, listDocuments} from './savedDocuments';

const services = {fontFiles: nodeFontFiles, fallbackFonts: systemFallbackFonts};

let catalog;
let work;

beforeEach(async () => {
  catalog = await createStudioCatalog();
  ({work} = await addWork(catalog, {title: 'Iris', artist: 'Sample Artist'}));
});

async function addDocument(
  kind,
  {workIds = [work.id], signal, ...options} = {},
) {
  const request = {kind, workIds, options: {...DOCUMENT_OPTIONS, ...options}};
  return getDocument(
    catalog,
    await createDocument({catalog, services}, request, {signal}),
  );
}

async function readDocumentText({path}) {
  return (await readPageTexts(await catalog.files.readBytes(path))).join(' ');
}

it.each(['passport', 'labels', 'specSheet', 'certificate', 'booklet'])(
  'saves a %s and lists it on its work',
  async kind => {
    await addDocument(kind);

    const [savedDocument] = await listDocuments(catalog, work.id);

    expect(savedDocument.kind).toBe(kind);
    expect(await readDocumentText(savedDocument)).toContain('Iris');
  },
);

it('does not list a document on a work that it omits', async () => {
  const other = await addWork(catalog);
  await addDocument('labels');

  expect(await listDocuments(catalog, other.work.id)).toEqual([]);
});

it('lists the newest document first', async () => {
  await addDocument('certificate');
  catalog.clock.advance(1000);
  await addDocument('labels');

  expect(await listDocuments(catalog)).toMatchObject([
    {kind: 'labels'},
    {kind: 'certificate'},
  ]);
});

it('names unnamed stages and additional photos in a passport', async () => {
  await addStage(catalog, work.id);
  await addStage(catalog, work.id, 'back');

  const text = await readDocumentText(await addDocument('passport'));

  expect(text).toMatch(/Stage 1.*Stage 2.*Back/);
});

it('rejects a booklet of more than 200 works', async () => {
  const result = addDocument('booklet', {workIds: Array(201).fill(work.id)});

  await expect(result).rejects.toThrow(WorkCountError);
});

it('requires Studio', async () => {
  await saveEntitlement(catalog, null);

  await expect(addDocument('labels')).rejects.toThrow(StudioRequiredError);
});

it.each(['passport', 'specSheet', 'certificate', 'booklet'])(
  'rejects a %s of a work whose image sync has not delivered',
  async kind => {
    await catalog.database.runStatement('DELETE FROM image_versions');

    await expect(addDocument(kind)).rejects.toThrow(MissingImageError);
  },
);

it('stores nothing when it is cancelled', async () => {
  const result = addDocument('certificate', {signal: AbortSignal.abort()});

  await expect(result).rejects.toThrow(TaskCancelledError);
  expect(await listDocuments(catalog)).toEqual([]);
});

it.each(['labels', 'certificate'])(
  'deletes the row and the file of %s',
  async kind => {
    const {id, path} = await addDocument(kind);

    await deleteDocument(catalog, id);

    expect(await listDocuments(catalog)).toEqual([]);
    expect(await catalog.files.hasFile(path)).toBe(false);
  },
);

it.each(['labels', 'certificate'])(
  'keeps the file of %s in the launch cleanup',
  async kind => {
    const {path} = await addDocument(kind);

    await cleanUpCatalog(catalog);

    expect(await catalog.files.hasFile(path)).toBe(true);
  },
);

it('shares a copy under a readable file name', async () => {
  const {id} = await addDocument('booklet', {title: 'Spring/Summer'});
  const shareFiles = jest.fn();

  await shareDocument(catalog, {shareFiles}, id);

  const [{path}] = await catalog.files.listFiles('cache');
  expect(path).toMatch(/\/Portfolio - Spring[^/]Summer\.pdf$/);
  expect(shareFiles).toHaveBeenCalledWith([path]);
});

describe('certificate', () => {
  it('builds the serial from the year and its own ID', async () => {
    const {id, serial} = await addDocument('certificate');

    expect(serial).toBe(`COA-2024-${id.slice(0, 8).toUpperCase()}`);
  });

  it('keeps its serial and facts after the work is edited and certified again', async () => {
    const {id, serial} = await addDocument('certificate');

    await editWorks(catalog, {workIds: [work.id], fields: {title: 'Iris II'}});
    await addDocument('certificate');

    expect(await getData(catalog.database, 'certificate', id)).toMatchObject({
      serial,
      facts: {title: 'Iris'},
    });
  });

  it('requires the name of an artist', async () => {
    await editWorks(catalog, {workIds: [work.id], fields: {artist: ''}});

    await expect(addDocument('certificate', {artistName: ' '})).rejects.toThrow(
      MissingArtistError,
    );
  });

  it('rejects a name that is too long for a work', async () => {
    await editWorks(catalog, {workIds: [work.id], fields: {artist: ''}});

    const result = addDocument('certificate', {artistName: 'x'.repeat(121)});

    await expect(result).rejects.toThrow(InvalidFieldsError);
  });

  it('stores the entered name in a work that has no artist', async () => {
    await editWorks(catalog, {workIds: [work.id], fields: {artist: ''}});

    await addDocument('certificate', {artistName: 'Other Artist'});

    expect((await findWorkDetails(catalog, work.id)).work.artist).toBe(
      'Other Artist',
    );
  });

  it('leaves a tombstone for sync when it is deleted', async () => {
    const {id} = await addDocument('certificate');

    await deleteDocument(catalog, id);

    expect(
      await selectRecords(catalog.database, 'certificate', 'id = ?', [id]),
    ).toMatchObject([{data: null}]);
  });

  it('is downloaded when only the sync server has its file', async () => {
    const {id, path} = await addDocument('certificate');
    await catalog.files.moveFile(path, 'server/file');
    const remoteLibrary = {
      isSyncEnabled: async () => true,
      downloadFile: targetPath =>
        catalog.files.copyFile('server/file', targetPath),
    };

    const savedDocument = await openDocument({...catalog, remoteLibrary}, id);

    expect(await readDocumentText(savedDocument)).toContain('Iris');
  });

  it('reports a missing file while sync is off', async () => {
    const {id, path} = await addDocument('certificate');
    await catalog.files.deleteFile(path);

    await expect(openDocument(catalog, id)).rejects.toThrow(
      DocumentFileUnavailableError,
    );
  });
});
