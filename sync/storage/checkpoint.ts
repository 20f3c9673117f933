import type {SqlExecutor} from '../../catalog/database/openDatabase';

/** `replacing` means that the server may already have a key that this device has not received. */
export type RecoveryKeyState = 'unsaved' | 'saved' | 'replacing';

/** How far this database has synchronized, and under which registration. */
export interface Checkpoint {
  /** Null until the first registration, and after the cloud copy is deleted. */
  deviceId: string | null;
  cursor: number;
  commitId: string | null;
  lastSyncedAt: string | null;
  recoveryKeyState: RecoveryKeyState;
}

export async function readCheckpoint(
  executor: SqlExecutor,
): Promise<Checkpoint> {
  const [checkpoint] = await executor.selectRows<Checkpoint>(
    'SELECT * FROM sync_checkpoint',
  );
  return checkpoint;
}

export function updateCheckpoint(
  executor: SqlExecutor,
  changes: Partial<Checkpoint>,
): Promise<void> {
  const assignments = Object.keys(changes).map(name => `${name} = ?`);
  return executor.runStatement(
    `UPDATE sync_checkpoint SET ${assignments.join()}`,
    Object.values(changes),
  );
}
