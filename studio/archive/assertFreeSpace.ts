import type {FileStorage} from '../../services/FileStorage';
import {InsufficientSpaceError} from './errors';

/** For the metadata files and the growth of the database. */
const RESERVE_BYTES = 50e6;

/** Throws `InsufficientSpaceError`. */
export async function assertFreeSpace(
  files: FileStorage,
  requiredBytes: number,
): Promise<void> {
  const missingBytes =
    requiredBytes + RESERVE_BYTES - (await files.getFreeBytes());
  if (missingBytes > 0) {
    throw new InsufficientSpaceError(missingBytes);
  }
}
