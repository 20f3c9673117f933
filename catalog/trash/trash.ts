import {millisecondsInDay} from 'date-fns/constants';
import type {Catalog} from '../Catalog';
import {JSON_LIST} from '../database/columns';
import {runTransaction} from '../database/runTransaction';
import {DuplicateInventoryNumberError} from '../errors';
import {
  decodeTile,
  TILE_COLUMNS_SQL,
  type TileRow,
  type WorkTile,
} from '../library/workTiles';
import {selectData} from '../records/readRecords';
import {saveRecord} from '../records/writeRecords';
import {findInventoryNumberClash} from '../works/inventoryNumbers';

const TRASH_RETENTION_DAYS = 30;

export interface TrashTile extends WorkTile {
  /** Rounded up. At 0 the next launch purges the work. */
  daysLeft: number;
}

export interface WorksRestoration {
  workIds: string[];
  /** Gives the next free inventory number to each work whose own is now taken. */
  renumbersDuplicates?: boolean;
}

export function trashWorks(catalog: Catalog, workIds: string[]): Promise<void> {
  return runTransaction(catalog, async transaction => {
    const works = await selectData(transaction, 'work', `id IN ${JSON_LIST}`, [
      JSON.stringify(workIds),
    ]);
    for (const work of works.filter(({deleted}) => !deleted)) {
      await saveRecord(transaction, 'work', {
        ...work,
        deleted: true,
        deletedAt: transaction.now,
      });
    }
  });
}

/** Restores all the works or none. Throws `DuplicateInventoryNumberError` unless `renumbersDuplicates` is set. */
export function restoreWorks(
  catalog: Catalog,
  {workIds, renumbersDuplicates}: WorksRestoration,
): Promise<void> {
  return runTransaction(catalog, async transaction => {
    const works = await selectData(
      transaction,
      'work',
      `id IN ${JSON_LIST} ORDER BY createdAt`,
      [JSON.stringify(workIds)],
    );
    for (const work of works.filter(({deleted}) => deleted)) {
      const clash = await findInventoryNumberClash(transaction, work);
      if (clash && !renumbersDuplicates) {
        throw new DuplicateInventoryNumberError(clash);
      }
      await saveRecord(transaction, 'work', {
        ...work,
        inventoryNumber: clash?.nextInventoryNumber ?? work.inventoryNumber,
        deleted: false,
        deletedAt: null,
      });
    }
  });
}

/** Returns the works in the trash, the most recently deleted first. */
export async function listTrash({
  database,
  clock,
}: Catalog): Promise<TrashTile[]> {
  const rows = await database.selectRows<TileRow & {deletedAt: string}>(
    `SELECT ${TILE_COLUMNS_SQL}, deletedAt FROM works WHERE deleted = 1 ORDER BY deletedAt DESC, createdAt DESC`,
  );
  return rows.map(row => {
    const elapsedMs = Math.max(
      0,
      clock.getTimeMs() - Date.parse(row.deletedAt),
    );
    const elapsedDays = Math.floor(elapsedMs / millisecondsInDay);
    return {
      ...decodeTile(row),
      daysLeft: Math.max(0, TRASH_RETENTION_DAYS - elapsedDays),
    };
  });
}
