import type {Readable} from 'node:stream';
import type {
  Device,
  PullResponse,
  PushResponse,
  PushedRecord,
} from '../sync/protocol/types';

/** The device that a bearer token identifies. */
export interface Caller {
  libraryId: string;
  deviceId: string;
}

export interface LibraryStore {
  /** Returns the new library's ID. */
  createLibrary(recoveryKeyHash: string): Promise<string>;
  findLibraryId(recoveryKeyHash: string): Promise<string | undefined>;
  setRecoveryKeyHash(caller: Caller, recoveryKeyHash: string): Promise<void>;
  /** Returns the unused part of the library's quota. */
  getFreeBytes(libraryId: string): Promise<number>;
  /** Also deletes the library's devices, records and files. */
  deleteLibrary(libraryId: string): Promise<void>;
  /** Returns the new device's ID. */
  addDevice(
    libraryId: string,
    name: string,
    tokenHash: string,
  ): Promise<string>;
  /** Also updates the device's `lastSeenAt`. */
  authenticateDevice(tokenHash: string): Promise<Caller | undefined>;
  listDevices(libraryId: string): Promise<Device[]>;
  /** Returns whether the library had that device. */
  deleteDevice(libraryId: string, deviceId: string): Promise<boolean>;
}

export interface RecordStore {
  hasCommit(libraryId: string, commitId: string): Promise<boolean>;
  /** Atomic, and durable once it resolves. */
  pushRecords(caller: Caller, records: PushedRecord[]): Promise<PushResponse>;
  pullRecords(
    libraryId: string,
    since: number,
    limit: number,
  ): Promise<PullResponse>;
}

export interface FileStore {
  findSizeBytes(libraryId: string, sha256: string): Promise<number | undefined>;
  /** Stores nothing if `chunks` throws, and is durable once it resolves. */
  saveFile(
    libraryId: string,
    sha256: string,
    chunks: AsyncIterable<Uint8Array>,
  ): Promise<void>;
  openFile(libraryId: string, sha256: string): Readable;
}

export interface SyncStore {
  libraries: LibraryStore;
  records: RecordStore;
  files: FileStore;
  /** Rejects if the store cannot serve requests. */
  checkHealth(): Promise<void>;
}
