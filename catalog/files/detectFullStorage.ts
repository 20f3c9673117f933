import type {FileStorage} from '../../services/FileStorage';
import {CatalogError, StorageFullError} from '../errors';

/** File systems refuse writes before free space reaches zero, and SQLite needs room for its journal. */
const RESERVED_BYTES = 5e6;

/**
 * Runs `write`, and rejects with `StorageFullError` if it fails while storage is short of `requiredBytes`.
 * The platforms report a full disk only in message text, so free space identifies it.
 */
export async function detectFullStorage<Result>(
  files: FileStorage,
  requiredBytes: number,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (error instanceof CatalogError) {
      throw error;
    }
    const freeBytes = await files.getFreeBytes();
    throw freeBytes < requiredBytes + RESERVED_BYTES
      ? new StorageFullError(freeBytes, error)
      : error;
  }
}
