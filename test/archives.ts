import {LIBRARY_DIRECTORIES} from '../catalog/files/paths';
import {selectRecords} from '../catalog/records/readRecords';
import {RECORD_DEFINITIONS} from '../catalog/records/recordTypes';
import {createMemoryArchiver} from '../dev/services/createMemoryArchiver';
import {exportLibrary} from '../studio/archive/exportLibrary';
import {restoreLibrary} from '../studio/archive/restoreLibrary';

export async function exportBytes(catalog) {
  return catalog.files.readBytes(
    await exportLibrary(catalog, createMemoryArchiver(catalog.files)),
  );
}

export function restoreBytes(
  catalog,
  bytes,
  confirmRestore = async () => true,
) {
  const archiveUri = URL.createObjectURL(new Blob([bytes]));
  return restoreLibrary(catalog, createMemoryArchiver(catalog.files), {
    archiveUri,
    confirmRestore,
  });
}

/** Returns every record, and the hash of every stored or temporary file. */
export async function readContents({database, files}) {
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
