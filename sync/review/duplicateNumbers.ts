import type {Catalog} from '../../catalog/Catalog';
import {runTransaction} from '../../catalog/database/runTransaction';
import {
  TILE_COLUMNS_SQL,
  type TileRow,
  type WorkTile,
  decodeTile,
} from '../../catalog/library/workTiles';
import {getData} from '../../catalog/records/readRecords';
import {saveRecord} from '../../catalog/records/writeRecords';
import {findInventoryNumberClash} from '../../catalog/works/inventoryNumbers';

/** Returns each group of works that share an inventory number, the oldest work first. */
export async function listDuplicateNumbers({
  database,
}: Catalog): Promise<WorkTile[][]> {
  const rows = await database.selectRows<TileRow & {inventoryKey: string}>(
    `SELECT ${TILE_COLUMNS_SQL}, inventoryKey FROM works
     WHERE deleted = 0 AND inventoryKey IN (
       SELECT inventoryKey FROM works WHERE deleted = 0 GROUP BY inventoryKey HAVING count(*) > 1)
     ORDER BY inventoryKey, createdAt, id`,
  );
  const groups = new Map<string, WorkTile[]>();
  for (const {inventoryKey, ...row} of rows) {
    groups.set(inventoryKey, [
      ...(groups.get(inventoryKey) ?? []),
      decodeTile(row),
    ]);
  }
  return [...groups.values()];
}

/** Gives the next free numbers, in the order of `workIds`, to those works whose number is still shared. */
export function renumberWorks(
  catalog: Catalog,
  workIds: string[],
): Promise<void> {
  return runTransaction(catalog, async transaction => {
    for (const workId of workIds) {
      const work = await getData(transaction, 'work', workId);
      const clash = await findInventoryNumberClash(transaction, work);
      if (clash) {
        await saveRecord(transaction, 'work', {
          ...work,
          inventoryNumber: clash.nextInventoryNumber,
        });
      }
    }
  });
}
