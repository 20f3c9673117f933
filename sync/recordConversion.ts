import {CORRECTED_PATH_PATTERN, getFileHash} from '../catalog/files/paths';
import type {StoredRecord} from '../catalog/records/readRecords';
import {parseRecordData} from '../catalog/records/recordSchemas';
import {
  RECORD_DEFINITIONS,
  type RecordType,
  getFilePaths,
} from '../catalog/records/recordTypes';
import {InvalidFieldsError} from '../catalog/validation';
import type {PushedRecord, SyncRecord} from './protocol/types';

/** The `data` of a tombstone that followed its work's tombstone. Other tombstones have null. */
const WORK_PURGE_DATA = 'workPurge';

/** A `StoredRecord` whose `type` narrows its `data`. */
export type CatalogRecord = {
  [Type in RecordType]: StoredRecord<Type>;
}[RecordType];

/** Corrected images are left out, because the receiving device renders them. */
export function getUploadPaths({type, data}: StoredRecord): string[] {
  const paths = data ? getFilePaths(type, data) : [];
  return paths.filter(path => !CORRECTED_PATH_PATTERN.test(path));
}

export function toPushedRecord(record: StoredRecord): PushedRecord {
  const {type, id, updatedAt, baseRevision, data, writeReason} = record;
  return {
    type,
    id,
    updatedAt,
    baseRevision,
    purged: data === null,
    fileHashes: getUploadPaths(record).map(getFileHash),
    data: writeReason === 'workPurge' ? WORK_PURGE_DATA : data,
  };
}

/** Returns null for an unknown type or invalid data, as a newer version of the app may write. */
export function parseRemoteRecord(
  remote: SyncRecord,
  revision: number,
): CatalogRecord | null {
  const {type, id, updatedAt} = remote;
  if (type === 'conflict' || !Object.keys(RECORD_DEFINITIONS).includes(type)) {
    return null;
  }
  const metadata = {
    type,
    id,
    updatedAt,
    baseRevision: revision,
    syncState: 'synced',
  } as const;
  if (remote.purged) {
    const writeReason =
      remote.data === WORK_PURGE_DATA ? 'workPurge' : undefined;
    return {...metadata, data: null, writeReason};
  }
  try {
    const data = parseRecordData(type, remote.data);
    return data.id === id ? ({...metadata, data} as CatalogRecord) : null;
  } catch (error) {
    if (error instanceof InvalidFieldsError) {
      return null;
    }
    throw error;
  }
}

/** Returns the losing side that a conflict record holds, or null if that is invalid. */
export function parseLosingRecord({data}: SyncRecord): CatalogRecord | null {
  return data ? parseRemoteRecord(data as SyncRecord, 0) : null;
}
