import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

/** The storage directory: `libraries/<libraryId>/<sha256>`, and `uploads/` for incomplete files. */
export class FileVolume {
  private readonly librariesDirectory: string;
  private readonly uploadsDirectory: string;

  constructor(rootDirectory: string) {
    this.librariesDirectory = path.join(rootDirectory, 'libraries');
    this.uploadsDirectory = path.join(rootDirectory, 'uploads');
  }

  async createDirectories(): Promise<void> {
    for (const directory of [this.librariesDirectory, this.uploadsDirectory]) {
      await fs.mkdir(directory, {recursive: true, mode: 0o700});
      await fs.access(directory, fs.constants.W_OK);
    }
  }

  getFilePath(libraryId: string, sha256: string): string {
    return path.join(this.librariesDirectory, libraryId, sha256);
  }

  createUploadPath(): string {
    return path.join(this.uploadsDirectory, randomUUID());
  }

  async findSizeBytes(
    libraryId: string,
    sha256: string,
  ): Promise<number | undefined> {
    const stats = await fs
      .stat(this.getFilePath(libraryId, sha256))
      .catch(ignoreMissingPath);
    return stats?.size;
  }

  async commitUpload(
    uploadPath: string,
    libraryId: string,
    sha256: string,
  ): Promise<void> {
    const filePath = this.getFilePath(libraryId, sha256);
    const directory = path.dirname(filePath);
    if (await fs.mkdir(directory, {recursive: true})) {
      await flushDirectory(this.librariesDirectory);
    }
    await fs.rename(uploadPath, filePath);
    await flushDirectory(directory);
  }

  async deleteFile(libraryId: string, sha256: string): Promise<void> {
    await fs.rm(this.getFilePath(libraryId, sha256), {force: true});
  }

  async deleteLibrary(libraryId: string): Promise<void> {
    await fs.rm(path.join(this.librariesDirectory, libraryId), {
      recursive: true,
      force: true,
    });
  }

  listHashes(libraryId: string, modifiedBefore: Date): Promise<string[]> {
    return listEntries(
      path.join(this.librariesDirectory, libraryId),
      modifiedBefore,
    );
  }

  async deleteUploads(modifiedBefore: Date): Promise<void> {
    for (const name of await listEntries(
      this.uploadsDirectory,
      modifiedBefore,
    )) {
      await fs.rm(path.join(this.uploadsDirectory, name), {force: true});
    }
  }
}

/** A new directory entry survives a power failure only once its directory is flushed. */
async function flushDirectory(directory: string): Promise<void> {
  const handle = await fs.open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function listEntries(
  directory: string,
  modifiedBefore: Date,
): Promise<string[]> {
  const names: string[] = [];
  for (const name of (await fs.readdir(directory).catch(ignoreMissingPath)) ??
    []) {
    const stats = await fs
      .stat(path.join(directory, name))
      .catch(ignoreMissingPath);
    if (stats && stats.mtime < modifiedBefore) {
      names.push(name);
    }
  }
  return names;
}

function ignoreMissingPath(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}
