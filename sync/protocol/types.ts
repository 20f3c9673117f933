export const RECORD_TYPES = [
  'work',
  'stage',
  'imageVersion',
  'collection',
  'workCollection',
  'preset',
  'certificate',
  'conflict',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** Carries the newest `commitId` that the device has seen. */
export const COMMIT_ID_HEADER = 'sync-commit-id';

export const FILE_CONTENT_TYPE = 'application/octet-stream';

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface SyncRecord extends RecordKey {
  /** As `Date.toISOString` writes it, so string order is time order. */
  updatedAt: string;
  /** Marks a tombstone. */
  purged: boolean;
  /** SHA-256 digests of the files that the record refers to. */
  fileHashes: string[];
  /** Any JSON value. The server does not interpret it. */
  data: unknown;
}

export interface PushedRecord extends SyncRecord {
  /** The revision that the edit started from, or 0. */
  baseRevision: number;
}

export interface PulledRecord extends SyncRecord {
  /** A sequence number within the library. */
  revision: number;
}

interface ErrorBody {
  code: string;
  message: string;
}

export interface PushResult extends RecordKey {
  status: 'applied' | 'superseded' | 'rejected';
  /** The revision that the server now stores, or 0 if it stores none. */
  revision: number;
  /** The stored record, if `status` is `superseded`. */
  current?: PulledRecord;
  /** The record that holds the losing side, if the push conflicted. */
  conflict?: PulledRecord;
  /** The cause, if `status` is `rejected`. */
  error?: ErrorBody;
}

export interface PushResponse {
  results: PushResult[];
  commitId: string;
}

export interface PullResponse {
  records: PulledRecord[];
  nextCursor: number;
  hasMore: boolean;
  commitId: string;
}

export interface RegisterRequest {
  deviceName: string;
  recoveryKey?: string;
}

export interface RegisterResponse {
  token: string;
  deviceId: string;
  /** Present only for a new library. */
  recoveryKey?: string;
}

export interface Device {
  id: string;
  name: string;
  createdAt: string;
  lastSeenAt: string;
  /** False once another device has replaced the key that this one holds. */
  hasCurrentRecoveryKey: boolean;
}
