import {format} from 'date-fns/format';
import type {Catalog} from '../../catalog/Catalog';
import {RawFileUnavailableError} from '../../catalog/errors';
import {runInTemporaryDirectory} from '../../catalog/files/commitFiles';
import {detectFullStorage} from '../../catalog/files/detectFullStorage';
import {
  ensureRawFile,
  ensureRenderedFiles,
} from '../../catalog/images/ensureFiles';
import {getStorageUsage} from '../../catalog/maintenance';
import {EXPORTS_DIRECTORY} from '../../exporting/exportFiles';
import type {Archiver} from '../../services/Archiver';
import {reportProgress, type TaskControl} from '../../services/task';
import {openDocument} from '../documents/documentFiles';
import {assertEntitled} from '../entitlement/entitlement';
import {assertFreeSpace} from './assertFreeSpace';
import {CSV_NAME, getDirectoryNames, getEntryNames} from './entryNames';
import {MissingOriginalError} from './errors';
import {encodeManifest, MANIFEST_NAME, type Manifest} from './manifest';
import {
  readLibrary,
  type LibraryRecords,
  type WorkRecords,
} from './readLibrary';
import {encodeWorksCsv, type WorkCsvRow} from './worksCsv';

const ARCHIVE_DIRECTORY = `${EXPORTS_DIRECTORY}/library`;

/** Downloads and renders the files that this device lacks. A new thumbnail changes its version's path. */
async function completeFiles(
  catalog: Catalog,
  records: WorkRecords,
): Promise<WorkRecords> {
  const versions: WorkRecords['versions'] = [];
  for (const version of records.versions) {
    await ensureRawFile(catalog, version.data).catch(error => {
      throw error instanceof RawFileUnavailableError
        ? new MissingOriginalError(records.work.data.title, error)
        : error;
    });
    versions.push({
      ...version,
      data: await ensureRenderedFiles(catalog, version.data),
    });
  }
  for (const certificate of records.certificates) {
    await openDocument(catalog, certificate.data.id);
  }
  return {...records, versions};
}

function createCsvRow(
  {work, versions, links}: WorkRecords,
  {collections}: LibraryRecords,
  entryNames: Map<string, string>,
): WorkCsvRow {
  const currentVersion = versions.find(
    ({data}) => data.id === work.data.currentVersionId,
  );
  const collectionIds = links.map(({data}) => data.collectionId);
  return {
    ...work.data,
    collectionNames: collections
      .filter(({data}) => collectionIds.includes(data.id))
      .map(({data}) => data.name),
    imageEntryName:
      (currentVersion && entryNames.get(currentVersion.data.correctedPath)) ??
      null,
  };
}

/** Lays the archive's contents out in `directory`, because the ZIP library cannot rename entries. */
async function stageLibrary(
  catalog: Catalog,
  library: LibraryRecords,
  directory: string,
  control: TaskControl,
): Promise<void> {
  const {files, clock} = catalog;
  const directoryNames = getDirectoryNames(library.works);
  const csvRows: WorkCsvRow[] = [];
  const manifest: Manifest = {
    exportedAt: new Date(clock.getTimeMs()).toISOString(),
    records: [...library.collections, ...library.presets],
    files: [],
  };
  for (const [index, storedRecords] of library.works.entries()) {
    await reportProgress(control, index, library.works.length);
    const records = await completeFiles(catalog, storedRecords);
    const entryNames = getEntryNames(records, directoryNames[index]);
    for (const [path, entryName] of entryNames) {
      await files.copyFile(path, `${directory}/${entryName}`);
      manifest.files.push({
        path,
        entryName,
        sha256: await files.hashFile(path),
      });
    }
    manifest.records.push(...Object.values(records).flat());
    csvRows.push(createCsvRow(records, library, entryNames));
  }
  await files.writeBytes(
    `${directory}/${MANIFEST_NAME}`,
    encodeManifest(manifest),
  );
  await files.writeBytes(`${directory}/${CSV_NAME}`, encodeWorksCsv(csvRows));
  await reportProgress(control, library.works.length, library.works.length);
}

/** Writes the library to a ZIP that can be shared, and returns its path. Images go from disk to disk. */
export async function exportLibrary(
  catalog: Catalog,
  archiver: Archiver,
  control: TaskControl = {},
): Promise<string> {
  const {database, files, clock} = catalog;
  await assertEntitled(catalog);
  await files.deleteDirectory(ARCHIVE_DIRECTORY);
  // The staged copies and the ZIP exist at the same time.
  await assertFreeSpace(files, 2 * (await getStorageUsage(catalog)).usedBytes);

  const library = await database.runTransaction(readLibrary);
  const archivePath = `${ARCHIVE_DIRECTORY}/Recto library ${format(clock.getTimeMs(), 'yyyy-MM-dd')}.zip`;
  await runInTemporaryDirectory(catalog, directory =>
    detectFullStorage(files, 0, async () => {
      await stageLibrary(catalog, library, `${directory}/contents`, control);
      await archiver.createArchive(
        `${directory}/contents`,
        `${directory}/library.zip`,
        control.signal,
      );
      await files.moveFile(`${directory}/library.zip`, archivePath);
    }),
  );
  return archivePath;
}
