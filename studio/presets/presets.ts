import type {Catalog} from '../../catalog/Catalog';
import {runTransaction} from '../../catalog/database/runTransaction';
import {sortByName} from '../../catalog/normalizeText';
import {selectData} from '../../catalog/records/readRecords';
import {parseRecordData} from '../../catalog/records/recordSchemas';
import {purgeRecords, saveRecord} from '../../catalog/records/writeRecords';
import type {MetadataPreset} from '../../catalog/types';
import {assertEntitled} from '../entitlement/entitlement';

/** Without an `id`, it is a new preset. */
export type PresetDraft = Omit<MetadataPreset, 'id'> & {id?: string};

export async function listPresets({
  database,
}: Catalog): Promise<MetadataPreset[]> {
  return sortByName(await selectData(database, 'preset'));
}

export async function savePreset(
  catalog: Catalog,
  {id = catalog.createId(), name, fields}: PresetDraft,
): Promise<void> {
  await assertEntitled(catalog);
  const preset = parseRecordData('preset', {id, name, fields});
  await runTransaction(catalog, transaction =>
    saveRecord(transaction, 'preset', preset),
  );
}

export async function deletePreset(
  catalog: Catalog,
  presetId: string,
): Promise<void> {
  await runTransaction(catalog, transaction =>
    purgeRecords(transaction, 'preset', 'id = ?', [presetId]),
  );
}
