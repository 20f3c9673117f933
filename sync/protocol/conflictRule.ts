import {hasSameContent} from './records';
import type {PulledRecord, PushedRecord, SyncRecord} from './types';

export interface StoredRecord extends PulledRecord {
  /** The device that wrote this revision. */
  deviceId: string;
  /**
   * The `updatedAt` of each earlier writer's last write, by device ID. It identifies
   * a retry that arrives after another device has edited the record.
   */
  earlierWrites: Record<string, string>;
}

export interface PushDecision {
  /** `acknowledge` means that the server already stores the pushed record. */
  action: 'write' | 'acknowledge' | 'supersede';
  /** The side to keep as a conflict record. */
  loser?: SyncRecord;
}

/** A work's tombstone has the `updatedAt` of its move to the trash, so a tombstone wins every tie. */
export function decidePush(
  pushed: PushedRecord,
  deviceId: string,
  stored: StoredRecord,
): PushDecision {
  const isSameContent = hasSameContent(pushed, stored);
  const isSameTime = pushed.updatedAt === stored.updatedAt;
  const isLater = pushed.updatedAt > stored.updatedAt;
  if (isSameContent && isSameTime) {
    return {action: 'acknowledge'};
  }

  const isConflict =
    pushed.baseRevision !== stored.revision &&
    deviceId !== stored.deviceId &&
    !isSameContent;
  if (!isConflict) {
    const isCurrent = isLater || (isSameTime && !stored.purged);
    return {action: isCurrent ? 'write' : 'supersede'};
  }

  const isRetry = pushed.updatedAt <= (stored.earlierWrites[deviceId] ?? '');
  if (isRetry) {
    return {action: 'supersede'};
  }
  const winsTie =
    pushed.purged === stored.purged
      ? deviceId > stored.deviceId
      : pushed.purged;
  return isLater || (isSameTime && winsTie)
    ? {action: 'write', loser: stored}
    : {action: 'supersede', loser: pushed};
}
