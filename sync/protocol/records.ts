import type {PulledRecord, RecordKey, SyncRecord} from './types';

export function formatRecordKey({type, id}: RecordKey): string {
  return `${type}/${id}`;
}

/** Drops revisions and any other property that is not part of the record's value. */
export function toSyncRecord(record: SyncRecord): SyncRecord {
  const {type, id, updatedAt, purged, fileHashes, data} = record;
  return {type, id, updatedAt, purged, fileHashes, data};
}

export function toPulledRecord(record: PulledRecord): PulledRecord {
  return {...toSyncRecord(record), revision: record.revision};
}

/** Serializes with sorted object keys, so that equal values give equal text. */
export function toCanonicalJson(value: unknown): string {
  return JSON.stringify(value, (_key, child: unknown) =>
    typeof child === 'object' && child !== null && !Array.isArray(child)
      ? Object.fromEntries(
          Object.entries(child).sort(([a], [b]) => (a < b ? -1 : 1)),
        )
      : child,
  );
}

export function hasSameContent(a: SyncRecord, b: SyncRecord): boolean {
  return (
    toCanonicalJson([a.purged, a.fileHashes, a.data]) ===
    toCanonicalJson([b.purged, b.fileHashes, b.data])
  );
}
