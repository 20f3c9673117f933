import type {Catalog} from '../../catalog/Catalog';
import {findWorkDetails} from '../../catalog/works/workDetails';
import {parseWorkCode} from './workCode';

export type ScanResult =
  | {status: 'foreign'}
  | {status: 'found' | 'trashed' | 'unknown'; workId: string; title: string};

/** Looks up the work of a scanned QR code by its ID, so a label still works after the work is renamed. */
export async function resolveScannedCode(
  catalog: Catalog,
  text: string,
): Promise<ScanResult> {
  const code = parseWorkCode(text);
  if (!code) {
    return {status: 'foreign'};
  }
  const details = await findWorkDetails(catalog, code.id);
  if (!details) {
    return {status: 'unknown', workId: code.id, title: code.title};
  }
  const {id, title, deleted} = details.work;
  return {status: deleted ? 'trashed' : 'found', workId: id, title};
}
