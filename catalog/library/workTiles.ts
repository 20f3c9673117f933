import type {Thumbnail, Work} from '../types';
import {SYNC_STATE_SQL, THUMBNAIL_SQL} from '../works/workSql';

type TileFields = Pick<
  Work,
  | 'id'
  | 'title'
  | 'artist'
  | 'year'
  | 'status'
  | 'inventoryNumber'
  | 'syncState'
>;

export interface WorkTile extends TileFields {
  /** Null while sync has delivered the work but none of its images. */
  thumbnail: Thumbnail | null;
}

export interface TileRow extends TileFields {
  thumbnail: string | null;
}

export const TILE_COLUMNS_SQL = `id, title, artist, year, status, inventoryNumber,
  ${SYNC_STATE_SQL} AS syncState, ${THUMBNAIL_SQL} AS thumbnail`;

export function decodeTile(row: TileRow): WorkTile {
  return {
    id: row.id,
    title: row.title,
    artist: row.artist,
    year: row.year,
    status: row.status,
    inventoryNumber: row.inventoryNumber,
    syncState: row.syncState,
    thumbnail: row.thumbnail && JSON.parse(row.thumbnail),
  };
}
