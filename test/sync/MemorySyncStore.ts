import {randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {PushPlan} from '../../server/PushPlan';
import {assertWithinQuota} from '../../server/quota';
import type {
  FileStore,
  LibraryStore,
  RecordStore,
  SyncStore,
} from '../../server/SyncStore';
import type {StoredRecord} from '../../sync/protocol/conflictRule';
import {ProtocolError} from '../../sync/protocol/ProtocolError';
import {formatRecordKey, toPulledRecord} from '../../sync/protocol/records';
import type {Device} from '../../sync/protocol/types';

interface Library {
  recoveryKeyHash: string;
  lastRevision: number;
  usedBytes: number;
  /** Newest first. */
  commitIds: string[];
  devicesByTokenHash: Map<string, Device>;
  records: Map<string, StoredRecord>;
  files: Map<string, Buffer>;
}

/** Replaces PostgreSQL and the file volume. The routes and the conflict rule are the server's own. */
export class MemorySyncStore implements SyncStore {
  private librariesById = new Map<string, Library>();

  constructor(
    public quotaBytes = Infinity,
    private readonly createId: () => string = randomUUID,
  ) {}

  readonly libraries: LibraryStore = {
    createLibrary: async recoveryKeyHash => {
      const libraryId = this.createId();
      this.librariesById.set(libraryId, {
        recoveryKeyHash,
        lastRevision: 0,
        usedBytes: 0,
        commitIds: [this.createId()],
        devicesByTokenHash: new Map(),
        records: new Map(),
        files: new Map(),
      });
      return libraryId;
    },
    findLibraryId: async recoveryKeyHash =>
      [...this.librariesById].find(
        ([, library]) => library.recoveryKeyHash === recoveryKeyHash,
      )?.[0],
    setRecoveryKeyHash: async ({libraryId, deviceId}, recoveryKeyHash) => {
      const library = this.getLibrary(libraryId);
      library.recoveryKeyHash = recoveryKeyHash;
      for (const device of library.devicesByTokenHash.values()) {
        device.hasCurrentRecoveryKey = device.id === deviceId;
      }
    },
    getFreeBytes: async libraryId =>
      this.quotaBytes - this.getLibrary(libraryId).usedBytes,
    deleteLibrary: async libraryId => {
      this.librariesById.delete(libraryId);
    },
    addDevice: async (libraryId, name, tokenHash) => {
      const now = new Date().toISOString();
      const device = {
        id: this.createId(),
        name,
        createdAt: now,
        lastSeenAt: now,
        hasCurrentRecoveryKey: true,
      };
      this.getLibrary(libraryId).devicesByTokenHash.set(tokenHash, device);
      return device.id;
    },
    authenticateDevice: async tokenHash => {
      for (const [libraryId, library] of this.librariesById) {
        const device = library.devicesByTokenHash.get(tokenHash);
        if (device) {
          device.lastSeenAt = new Date().toISOString();
          return {libraryId, deviceId: device.id};
        }
      }
    },
    listDevices: async libraryId => [
      ...this.getLibrary(libraryId).devicesByTokenHash.values(),
    ],
    deleteDevice: async (libraryId, deviceId) => {
      const {devicesByTokenHash} = this.getLibrary(libraryId);
      const entry = [...devicesByTokenHash].find(
        ([, device]) => device.id === deviceId,
      );
      return entry !== undefined && devicesByTokenHash.delete(entry[0]);
    },
  };

  readonly records: RecordStore = {
    hasCommit: async (libraryId, commitId) =>
      this.getLibrary(libraryId).commitIds.includes(commitId),
    // Nothing here waits for I/O, so HTTP requests cannot interleave and no lock is needed.
    pushRecords: async ({libraryId, deviceId}, records) => {
      const library = this.getLibrary(libraryId);
      const plan = new PushPlan(
        {
          lastRevision: library.lastRevision,
          findRecords: async ids =>
            [...library.records.values()].filter(({id}) => ids.includes(id)),
          findFileHashes: async hashes =>
            hashes.filter(hash => library.files.has(hash)),
        },
        deviceId,
      );
      const results = await plan.addRecords(records);
      if (plan.writes.size > 0) {
        this.addUsedBytes(library, plan.addedBytes);
        plan.writes.forEach(({record}) =>
          library.records.set(formatRecordKey(record), record),
        );
        library.lastRevision = plan.lastRevision;
        library.commitIds.unshift(this.createId());
      }
      return {results, commitId: library.commitIds[0]};
    },
    pullRecords: async (libraryId, since, limit) => {
      const library = this.getLibrary(libraryId);
      const records = [...library.records.values()]
        .filter(record => record.revision > since)
        .sort((a, b) => a.revision - b.revision)
        .slice(0, limit)
        .map(toPulledRecord);
      const nextCursor = records.at(-1)?.revision ?? since;
      return {
        records,
        nextCursor,
        hasMore: nextCursor < library.lastRevision,
        commitId: library.commitIds[0],
      };
    },
  };

  readonly files: FileStore = {
    findSizeBytes: async (libraryId, sha256) =>
      this.getLibrary(libraryId).files.get(sha256)?.length,
    saveFile: async (libraryId, sha256, chunks) => {
      const parts: Uint8Array[] = [];
      for await (const chunk of chunks) {
        parts.push(chunk);
      }
      const contents = Buffer.concat(parts);
      const library = this.getLibrary(libraryId);
      this.addUsedBytes(
        library,
        library.files.has(sha256) ? 0 : contents.length,
      );
      library.files.set(sha256, contents);
    },
    openFile: (libraryId, sha256) =>
      Readable.from([this.getLibrary(libraryId).files.get(sha256)]),
  };

  async checkHealth(): Promise<void> {}

  /** Takes a backup, and returns the function that restores it. */
  createBackup(): () => void {
    const backup = copyLibraries(this.librariesById);
    return () => {
      this.librariesById = copyLibraries(backup);
    };
  }

  private addUsedBytes(library: Library, addedBytes: number): void {
    assertWithinQuota(addedBytes, this.quotaBytes - library.usedBytes);
    library.usedBytes += addedBytes;
  }

  private getLibrary(libraryId: string): Library {
    const library = this.librariesById.get(libraryId);
    if (!library) {
      throw new ProtocolError(
        'unauthorized',
        `Library ${libraryId} was deleted`,
      );
    }
    return library;
  }
}

function copyLibraries(libraries: Map<string, Library>): Map<string, Library> {
  return new Map(
    Array.from(libraries, ([libraryId, library]) => [
      libraryId,
      {
        ...library,
        commitIds: [...library.commitIds],
        devicesByTokenHash: new Map(library.devicesByTokenHash),
        records: new Map(library.records),
        files: new Map(library.files),
      },
    ]),
  );
}
