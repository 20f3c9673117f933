import {type StoredRecord, decidePush} from '../sync/protocol/conflictRule';
import {
  formatRecordKey,
  toCanonicalJson,
  toPulledRecord,
  toSyncRecord,
} from '../sync/protocol/records';
import type {
  PulledRecord,
  PushResult,
  PushedRecord,
  SyncRecord,
} from '../sync/protocol/types';
import {getRecordSizeBytes} from './quota';
import {hashText} from './secrets';

/** A library that no other push changes until the plan is stored. */
interface LockedLibrary {
  lastRevision: number;
  /** Returns the records, of any type, that have one of `ids`. */
  findRecords(ids: string[]): Promise<StoredRecord[]>;
  /** Returns the members of `hashes` whose files are stored. */
  findFileHashes(hashes: string[]): Promise<string[]>;
}

export interface RecordWrite {
  record: StoredRecord;
  dataJson: string;
}

/** Computes the results and the writes of one push without storing anything. */
export class PushPlan {
  /** The final value of each changed record, by record key. */
  readonly writes = new Map<string, RecordWrite>();
  /** Files that lose a reference, which restarts their retention period. */
  readonly releasedHashes = new Set<string>();
  addedBytes = 0;
  lastRevision: number;

  private readonly storedRecords = new Map<string, StoredRecord>();

  constructor(
    private readonly library: LockedLibrary,
    private readonly deviceId: string,
  ) {
    this.lastRevision = library.lastRevision;
  }

  async addRecords(records: PushedRecord[]): Promise<PushResult[]> {
    await this.loadRecords(records.map(record => record.id));
    const hashes = records.flatMap(record => record.fileHashes);
    const storedHashes = new Set(
      hashes.length > 0 ? await this.library.findFileHashes(hashes) : [],
    );

    const results: PushResult[] = [];
    for (const record of records) {
      const missingHash = record.fileHashes.find(
        hash => !storedHashes.has(hash),
      );
      results.push(
        missingHash
          ? this.rejectRecord(record, missingHash)
          : await this.addRecord(record),
      );
    }
    return results;
  }

  private async addRecord(pushed: PushedRecord): Promise<PushResult> {
    const {type, id} = pushed;
    const stored = this.storedRecords.get(formatRecordKey(pushed));
    if (!stored) {
      const {revision} = this.writeRecord(pushed);
      return {type, id, status: 'applied', revision};
    }

    const {action, loser} = decidePush(pushed, this.deviceId, stored);
    const {revision} = action === 'write' ? this.writeRecord(pushed) : stored;
    const result: PushResult =
      action === 'supersede'
        ? {
            type,
            id,
            status: 'superseded',
            revision,
            current: toPulledRecord(stored),
          }
        : {type, id, status: 'applied', revision};
    // A conflict record only ever competes with its own tombstone, which loses no edit.
    if (loser && type !== 'conflict') {
      result.conflict = await this.addConflict(
        toSyncRecord(loser),
        action === 'write',
      );
    }
    return result;
  }

  private async addConflict(
    loser: SyncRecord,
    isOverwritten: boolean,
  ): Promise<PulledRecord> {
    const conflict: SyncRecord = {
      type: 'conflict',
      id: hashText(toCanonicalJson(loser)),
      updatedAt: loser.updatedAt,
      purged: false,
      fileHashes: loser.fileHashes,
      data: loser,
    };
    await this.loadRecords([conflict.id]);
    const existing = this.storedRecords.get(formatRecordKey(conflict));
    // After a rollback, the loser of a resolved conflict can be stored and overwritten again.
    if (existing?.purged && isOverwritten) {
      const updatedAt = new Date(
        Date.parse(existing.updatedAt) + 1,
      ).toISOString();
      return toPulledRecord(this.writeRecord({...conflict, updatedAt}));
    }
    return toPulledRecord(existing ?? this.writeRecord(conflict));
  }

  private rejectRecord(pushed: PushedRecord, missingHash: string): PushResult {
    return {
      type: pushed.type,
      id: pushed.id,
      status: 'rejected',
      revision: this.storedRecords.get(formatRecordKey(pushed))?.revision ?? 0,
      error: {
        code: 'missing_file',
        message: `File ${missingHash} is not stored`,
      },
    };
  }

  private writeRecord(value: SyncRecord): StoredRecord {
    const key = formatRecordKey(value);
    const previous = this.storedRecords.get(key);
    this.lastRevision += 1;
    const record: StoredRecord = Object.assign(toSyncRecord(value), {
      revision: this.lastRevision,
      deviceId: this.deviceId,
      earlierWrites: previous
        ? {...previous.earlierWrites, [previous.deviceId]: previous.updatedAt}
        : {},
    });
    const dataJson = JSON.stringify(record.data);
    this.storedRecords.set(key, record);
    this.writes.set(key, {record, dataJson});
    this.addedBytes += getRecordSizeBytes(dataJson);

    if (previous) {
      this.addedBytes -= getRecordSizeBytes(JSON.stringify(previous.data));
      previous.fileHashes
        .filter(hash => !record.fileHashes.includes(hash))
        .forEach(hash => this.releasedHashes.add(hash));
    }
    return record;
  }

  private async loadRecords(ids: string[]): Promise<void> {
    for (const record of await this.library.findRecords(ids)) {
      const key = formatRecordKey(record);
      if (!this.writes.has(key)) {
        this.storedRecords.set(key, record);
      }
    }
  }
}
