import type {SqlValue} from '../../services/SqlConnection';
import type {Catalog} from '../Catalog';
import {getSearchWords} from '../normalizeText';
import type {WorkStatus} from '../types';
import {
  decodeTile,
  TILE_COLUMNS_SQL,
  type TileRow,
  type WorkTile,
} from './workTiles';

export type WorkSort = 'updated' | 'title' | 'year';

export interface WorkFilter {
  search?: string;
  collectionId?: string | null;
  status?: WorkStatus | null;
}

export interface WorkQuery extends WorkFilter {
  sort: WorkSort;
}

export const DEFAULT_WORK_QUERY: Required<WorkQuery> = {
  sort: 'updated',
  search: '',
  collectionId: null,
  status: null,
};

/** The sort value, creation time and ID of the previous page's last work. */
export type WorkCursor = [SqlValue, string, string];

export interface WorkPage {
  tiles: WorkTile[];
  nextCursor: WorkCursor | null;
}

interface PageRow extends TileRow {
  cursor: string;
}

const PAGE_SIZE = 60;

/** Each word adds a level to the SQL expression, whose depth SQLite limits. */
const MAX_SEARCH_WORD_COUNT = 100;

/** Each order has an index that also holds `status` and `searchText`, so filtering reads no table rows. */
const SORT_ORDERS: Record<
  WorkSort,
  {column: string; direction: 'ASC' | 'DESC'}
> = {
  updated: {column: 'updatedAt', direction: 'DESC'},
  title: {column: 'sortTitle', direction: 'ASC'},
  year: {column: 'sortYear', direction: 'DESC'},
};

function buildCondition({search = '', collectionId, status}: WorkFilter): {
  condition: string;
  parameters: SqlValue[];
} {
  const conditions = ['deleted = 0'];
  const parameters: SqlValue[] = [];
  if (status) {
    conditions.push('status = ?');
    parameters.push(status);
  }
  if (collectionId) {
    conditions.push(
      'id IN (SELECT workId FROM work_collections WHERE collectionId = ?)',
    );
    parameters.push(collectionId);
  }
  for (const word of getSearchWords(search).slice(0, MAX_SEARCH_WORD_COUNT)) {
    conditions.push('instr(searchText, ?)');
    parameters.push(word);
  }
  return {condition: conditions.join(' AND '), parameters};
}

function getKeyColumns(sort: WorkSort): string[] {
  return [SORT_ORDERS[sort].column, 'createdAt', 'id'];
}

function buildOrder(sort: WorkSort): string {
  return getKeyColumns(sort)
    .map(column => `${column} ${SORT_ORDERS[sort].direction}`)
    .join();
}

/** Returns the page that follows `cursor`, or the first page if it is null. */
export async function listWorks(
  catalog: Catalog,
  query: WorkQuery,
  cursor: WorkCursor | null = null,
): Promise<WorkPage> {
  const {condition, parameters} = buildCondition(query);
  const key = getKeyColumns(query.sort).join();
  const operator = SORT_ORDERS[query.sort].direction === 'ASC' ? '>' : '<';
  const cursorCondition = cursor ? `AND (${key}) ${operator} (?, ?, ?)` : '';
  const rows = await catalog.database.selectRows<PageRow>(
    `SELECT ${TILE_COLUMNS_SQL}, json_array(${key}) AS cursor FROM works
     WHERE ${condition} ${cursorCondition} ORDER BY ${buildOrder(query.sort)} LIMIT ${PAGE_SIZE + 1}`,
    [...parameters, ...(cursor ?? [])],
  );
  return {
    tiles: rows.slice(0, PAGE_SIZE).map(decodeTile),
    nextCursor:
      rows.length > PAGE_SIZE ? JSON.parse(rows[PAGE_SIZE - 1].cursor) : null,
  };
}

export async function countWorks(
  catalog: Catalog,
  filter: WorkFilter = {},
): Promise<number> {
  const {condition, parameters} = buildCondition(filter);
  const [{workCount}] = await catalog.database.selectRows<{workCount: number}>(
    `SELECT count(*) AS workCount FROM works WHERE ${condition}`,
    parameters,
  );
  return workCount;
}

/** Returns the ID of every matching work, in the order of the pages. */
export async function listWorkIds(
  catalog: Catalog,
  query: WorkQuery,
): Promise<string[]> {
  const {condition, parameters} = buildCondition(query);
  const rows = await catalog.database.selectRows<{id: string}>(
    `SELECT id FROM works WHERE ${condition} ORDER BY ${buildOrder(query.sort)}`,
    parameters,
  );
  return rows.map(row => row.id);
}
