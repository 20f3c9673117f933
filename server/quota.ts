import {ProtocolError} from '../sync/protocol/ProtocolError';

/** An allowance for a record's key, timestamps and index entries. */
const RECORD_OVERHEAD_BYTES = 256;

export function getRecordSizeBytes(dataJson: string): number {
  return RECORD_OVERHEAD_BYTES + Buffer.byteLength(dataJson);
}

/** A change that adds nothing always passes, so a library over its quota can still delete. */
export function assertWithinQuota(addedBytes: number, freeBytes: number): void {
  if (addedBytes > Math.max(freeBytes, 0)) {
    throw new ProtocolError(
      'quota_exceeded',
      `The request adds ${addedBytes} bytes, but the library's quota leaves ${freeBytes}`,
    );
  }
}
