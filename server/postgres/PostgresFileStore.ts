import {createReadStream, createWriteStream} from 'node:fs';
import fs from 'node:fs/promises';
import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {assertWithinQuota} from '../quota';
import type {FileStore} from '../SyncStore';
import {type Database, runWithLibraryLock} from './database';
import type {FileVolume} from './FileVolume';

export class PostgresFileStore implements FileStore {
  constructor(
    private readonly database: Database,
    private readonly volume: FileVolume,
    private readonly quotaBytes: number,
  ) {}

  /** Also checks the volume, so that devices upload a file again if a restored volume lacks it. */
  async findSizeBytes(
    libraryId: string,
    sha256: string,
  ): Promise<number | undefined> {
    const hashes = await findFileHashes(this.database, libraryId, [sha256]);
    return hashes.length > 0
      ? this.volume.findSizeBytes(libraryId, sha256)
      : undefined;
  }

  async saveFile(
    libraryId: string,
    sha256: string,
    chunks: AsyncIterable<Uint8Array>,
  ): Promise<void> {
    const uploadPath = this.volume.createUploadPath();
    try {
      const output = createWriteStream(uploadPath, {flush: true});
      await pipeline(chunks, output);
      await this.commitUpload(
        libraryId,
        sha256,
        uploadPath,
        output.bytesWritten,
      );
    } finally {
      await fs.rm(uploadPath, {force: true});
    }
  }

  openFile(libraryId: string, sha256: string): Readable {
    return createReadStream(this.volume.getFilePath(libraryId, sha256));
  }

  private commitUpload(
    libraryId: string,
    sha256: string,
    uploadPath: string,
    sizeBytes: number,
  ): Promise<void> {
    return runWithLibraryLock(
      this.database,
      libraryId,
      async (transaction, library) => {
        const existingCount = await restartRetention(transaction, libraryId, [
          sha256,
        ]);
        if (existingCount === 0) {
          assertWithinQuota(sizeBytes, this.quotaBytes - library.used_bytes);
          await transaction
            .insertInto('files')
            .values({library_id: libraryId, sha256, size_bytes: sizeBytes})
            .execute();
          await transaction
            .updateTable('libraries')
            .set({used_bytes: library.used_bytes + sizeBytes})
            .where('id', '=', libraryId)
            .execute();
        }
        await this.volume.commitUpload(uploadPath, libraryId, sha256);
      },
    );
  }
}

/** Returns the members of `hashes` that the library stores. */
export async function findFileHashes(
  database: Database,
  libraryId: string,
  hashes: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('files')
    .select('sha256')
    .where('library_id', '=', libraryId)
    .where('sha256', 'in', hashes)
    .execute();
  return rows.map(row => row.sha256);
}

/** Returns how many of `hashes` the library stores. */
export async function restartRetention(
  database: Database,
  libraryId: string,
  hashes: string[],
): Promise<number> {
  const {numUpdatedRows} = await database
    .updateTable('files')
    .set({released_at: new Date()})
    .where('library_id', '=', libraryId)
    .where('sha256', 'in', hashes)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
