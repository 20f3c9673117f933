import type {Catalog} from '../catalog/Catalog';
import type {PushOutcome} from './cycle/pushChanges';
import type {SyncProgress} from './cycle/SyncSession';
import type {SyncProblem} from './errors';
import {type RecoveryKeyState, readCheckpoint} from './storage/checkpoint';
import {countInvalidRecords} from './storage/invalidRecords';
import {countUnsentRecords} from './storage/unsentRecords';

interface StoredStatus {
  lastSyncedAt: string | null;
  /** Null until the device is registered. */
  recoveryKeyState: RecoveryKeyState | null;
  pendingCount: number;
  /** Pulled records that this version of the app cannot read. */
  invalidCount: number;
}

export interface SyncStatus extends StoredStatus, PushOutcome {
  isRunning: boolean;
  progress: SyncProgress | null;
  /** Why the last cycle failed. */
  problem: SyncProblem | null;
  /** Originals that were only on the server when the last cycle ended. */
  remoteCount: number;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isRunning: false,
  progress: null,
  problem: null,
  lastSyncedAt: null,
  recoveryKeyState: null,
  pendingCount: 0,
  awaitingWifiCount: 0,
  rejectedCount: 0,
  invalidCount: 0,
  remoteCount: 0,
};

export async function readStoredStatus({
  database,
}: Catalog): Promise<StoredStatus> {
  const {deviceId, lastSyncedAt, recoveryKeyState} =
    await readCheckpoint(database);
  return {
    lastSyncedAt,
    recoveryKeyState: deviceId === null ? null : recoveryKeyState,
    pendingCount: await countUnsentRecords(database),
    invalidCount: await countInvalidRecords(database),
  };
}

/** Returns whether a record is pending that the last cycle did not already have to leave. */
export function hasSendableRecords({
  pendingCount,
  awaitingWifiCount,
  rejectedCount,
}: SyncStatus): boolean {
  return pendingCount > awaitingWifiCount + rejectedCount;
}
