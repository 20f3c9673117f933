import type {Catalog} from '../../catalog/Catalog';
import {
  TILE_COLUMNS_SQL,
  type TileRow,
  type WorkTile,
  decodeTile,
} from '../../catalog/library/workTiles';
import {suggestInventoryNumbers} from '../../catalog/works/inventoryNumbers';
import {listDuplicateNumbers} from './duplicateNumbers';
import {type ReplacedEdit, listReplacedEdits} from './listReplacedEdits';

/** Everything that sync leaves for the user to decide. */
export interface SyncReview {
  /** Works that have a conflict copy, those in the trash included. */
  conflictedWorks: WorkTile[];
  duplicateGroups: WorkTile[][];
  /** Enough free inventory numbers to renumber all but one work of each group. */
  freeNumbers: string[];
  replacedEdits: ReplacedEdit[];
}

export async function getSyncReview(catalog: Catalog): Promise<SyncReview> {
  const rows = await catalog.database.selectRows<TileRow>(
    `SELECT ${TILE_COLUMNS_SQL} FROM works WHERE purged = 0 AND id IN (
       SELECT workId FROM image_versions WHERE id IN (SELECT id FROM sync_conflicts))
     ORDER BY sortTitle`,
  );
  const duplicateGroups = await listDuplicateNumbers(catalog);
  return {
    conflictedWorks: rows.map(decodeTile),
    duplicateGroups,
    freeNumbers: await suggestInventoryNumbers(
      catalog,
      duplicateGroups.flat().length - duplicateGroups.length,
    ),
    replacedEdits: await listReplacedEdits(catalog),
  };
}

export function countReviewItems({
  conflictedWorks,
  duplicateGroups,
  replacedEdits,
}: SyncReview): number {
  return conflictedWorks.length + duplicateGroups.length + replacedEdits.length;
}
