import type {Catalog} from '../Catalog';
import {runTransaction, type Transaction} from '../database/runTransaction';
import {detectFullStorage} from './detectFullStorage';

export interface NewFile {
  bytes: Uint8Array;
  getPath(sha256: string): string;
}

/** Gives `operation` a directory of its own, and deletes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  catalog: Catalog,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${catalog.temporaryDirectory}/${catalog.createId()}`;
  try {
    return await operation(directory);
  } finally {
    // A failure here must not hide the operation's outcome. The next launch deletes what is left.
    await Promise.allSettled([catalog.files.deleteDirectory(directory)]);
  }
}

/**
 * Stores `newFiles` and commits the rows that refer to them. `writeRows` receives their paths.
 * Files reach their paths inside the transaction, so a cleanup never sees one without its row.
 */
export function commitFiles<Result>(
  catalog: Catalog,
  newFiles: NewFile[],
  writeRows: (transaction: Transaction, paths: string[]) => Promise<Result>,
): Promise<Result> {
  const {files} = catalog;
  return runInTemporaryDirectory(catalog, async directory => {
    const paths: string[] = [];
    for (const [index, {bytes, getPath}] of newFiles.entries()) {
      const temporaryPath = `${directory}/${index}`;
      await detectFullStorage(files, bytes.length, () =>
        files.writeBytes(temporaryPath, bytes),
      );
      paths.push(getPath(await files.hashFile(temporaryPath)));
    }
    return runTransaction(catalog, async transaction => {
      const result = await writeRows(transaction, paths);
      for (const [index, path] of paths.entries()) {
        // A path determines its content, and replacing a file that rows refer to is not atomic.
        if (!(await files.hasFile(path))) {
          await files.moveFile(`${directory}/${index}`, path);
        }
      }
      return result;
    });
  });
}
