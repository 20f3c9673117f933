import type {Catalog} from '../catalog/Catalog';
import {detectFullStorage} from '../catalog/files/detectFullStorage';
import {CACHE_DIRECTORY} from '../services/FileStorage';
import {reportProgress, type TaskControl} from '../services/task';

/** A receiving app may read a file long after the share sheet closes, so these stay until the next launch. */
export const EXPORTS_DIRECTORY = `${CACHE_DIRECTORY}/exports`;

export interface ExportFile {
  fileName: string;
  createBytes(): Promise<Uint8Array>;
}

/** Creates the files one at a time in a new directory and returns their paths. A failure leaves none. */
export async function writeExportFiles(
  {files, createId}: Catalog,
  exportFiles: ExportFile[],
  control: TaskControl,
): Promise<string[]> {
  const directory = `${EXPORTS_DIRECTORY}/${createId()}`;
  const paths: string[] = [];
  try {
    await reportProgress(control, 0, exportFiles.length);
    for (const {fileName, createBytes} of exportFiles) {
      const path = `${directory}/${fileName}`;
      const bytes = await createBytes();
      await detectFullStorage(files, bytes.length, () =>
        files.writeBytes(path, bytes),
      );
      paths.push(path);
      await reportProgress(control, paths.length, exportFiles.length);
    }
    return paths;
  } catch (error) {
    await files.deleteDirectory(directory);
    throw error;
  }
}
