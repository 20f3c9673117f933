/** Files under this directory can be shared with other apps, and the system may delete them. */
export const CACHE_DIRECTORY = 'cache';

export interface FileEntry {
  path: string;
  sizeBytes: number;
}

/**
 * The app's private files. Paths are relative to the storage root and use `/`.
 * A method that writes creates missing directories and replaces an existing file.
 */
export interface FileStorage {
  /** Returns a percent-encoded URI that is valid until the next launch. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  /** Returns the SHA-256 digest in lowercase hexadecimal, without loading the file into memory. */
  hashFile(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Not atomic: an interrupted call can leave a partial file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves a temporary file that a picker or the camera produced to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively, and does nothing if the directory is missing. */
  deleteDirectory(directory: string): Promise<void>;
  /** Lists recursively. A missing directory has no files. */
  listFiles(directory: string): Promise<FileEntry[]>;
  getFreeBytes(): Promise<number>;
}
