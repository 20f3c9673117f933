import type {Work} from '../../catalog/types';

export type WorkCodeFields = Pick<Work, 'id' | 'inventoryNumber' | 'title'>;

const WORK_CODE_PATTERN = /^work:([\w-]+)\|inv:([^]*?)\|title:([^]*)$/;

/** Returns the text of a work's QR code. */
export function formatWorkCode(work: WorkCodeFields): string {
  return `work:${work.id}|inv:${work.inventoryNumber ?? ''}|title:${work.title}`;
}

/**
 * Returns null for a code that this app did not write. The format has no escaping,
 * so only `id` is reliable; the other fields describe a work that is not in the library.
 */
export function parseWorkCode(text: string): WorkCodeFields | null {
  const match = WORK_CODE_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, id, inventoryNumber, title] = match;
  return {id, inventoryNumber: inventoryNumber || null, title};
}
