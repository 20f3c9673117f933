import {randomUUID} from 'node:crypto';
import type {Device} from '../../sync/protocol/types';
import type {Caller, LibraryStore} from '../SyncStore';
import {type Database, runWithLibraryLock} from './database';
import type {FileVolume} from './FileVolume';

/** Keeps most requests from writing to the devices table. */
const LAST_SEEN_RESOLUTION_MS = 60_000;

export class PostgresLibraryStore implements LibraryStore {
  constructor(
    private readonly database: Database,
    private readonly volume: FileVolume,
    private readonly quotaBytes: number,
  ) {}

  async createLibrary(recoveryKeyHash: string): Promise<string> {
    const id = randomUUID();
    const commitId = randomUUID();
    await this.database.transaction().execute(async transaction => {
      await transaction
        .insertInto('libraries')
        .values({
          id,
          recovery_key_hash: recoveryKeyHash,
          last_commit_id: commitId,
        })
        .execute();
      await transaction
        .insertInto('commits')
        .values({library_id: id, id: commitId})
        .execute();
    });
    return id;
  }

  async findLibraryId(recoveryKeyHash: string): Promise<string | undefined> {
    const library = await this.database
      .selectFrom('libraries')
      .select('id')
      .where('recovery_key_hash', '=', recoveryKeyHash)
      .executeTakeFirst();
    return library?.id;
  }

  setRecoveryKeyHash(
    {libraryId, deviceId}: Caller,
    recoveryKeyHash: string,
  ): Promise<void> {
    return runWithLibraryLock(this.database, libraryId, async transaction => {
      await transaction
        .updateTable('libraries')
        .set({recovery_key_hash: recoveryKeyHash})
        .where('id', '=', libraryId)
        .execute();
      await transaction
        .updateTable('devices')
        .set(compare => ({
          has_current_recovery_key: compare(
            'id',
            '=',
            deviceId,
          ).$castTo<boolean>(),
        }))
        .where('library_id', '=', libraryId)
        .execute();
    });
  }

  async getFreeBytes(libraryId: string): Promise<number> {
    const library = await this.database
      .selectFrom('libraries')
      .select('used_bytes')
      .where('id', '=', libraryId)
      .executeTakeFirstOrThrow();
    return this.quotaBytes - library.used_bytes;
  }

  async deleteLibrary(libraryId: string): Promise<void> {
    await this.database
      .deleteFrom('libraries')
      .where('id', '=', libraryId)
      .execute();
    await this.volume.deleteLibrary(libraryId);
  }

  async addDevice(
    libraryId: string,
    name: string,
    tokenHash: string,
  ): Promise<string> {
    const id = randomUUID();
    await this.database
      .insertInto('devices')
      .values({id, library_id: libraryId, name, token_hash: tokenHash})
      .execute();
    return id;
  }

  async authenticateDevice(tokenHash: string): Promise<Caller | undefined> {
    const device = await this.database
      .selectFrom('devices')
      .select(['id', 'library_id', 'last_seen_at'])
      .where('token_hash', '=', tokenHash)
      .executeTakeFirst();
    if (!device) {
      return undefined;
    }
    if (Date.now() - device.last_seen_at.getTime() > LAST_SEEN_RESOLUTION_MS) {
      await this.database
        .updateTable('devices')
        .set({last_seen_at: new Date()})
        .where('id', '=', device.id)
        .execute();
    }
    return {libraryId: device.library_id, deviceId: device.id};
  }

  async listDevices(libraryId: string): Promise<Device[]> {
    const rows = await this.database
      .selectFrom('devices')
      .selectAll()
      .where('library_id', '=', libraryId)
      .orderBy('created_at')
      .execute();
    return rows.map(row => ({
      id: row.id,
      name: row.name,
      createdAt: row.created_at.toISOString(),
      lastSeenAt: row.last_seen_at.toISOString(),
      hasCurrentRecoveryKey: row.has_current_recovery_key,
    }));
  }

  async deleteDevice(libraryId: string, deviceId: string): Promise<boolean> {
    const {numDeletedRows} = await this.database
      .deleteFrom('devices')
      .where('library_id', '=', libraryId)
      .where('id', '=', deviceId)
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
  }
}
