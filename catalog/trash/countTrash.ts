import type {Catalog} from '../Catalog';

export async function countTrash({database}: Catalog): Promise<number> {
  const [{workCount}] = await database.selectRows<{workCount: number}>(
    'SELECT count(*) AS workCount FROM works WHERE deleted = 1',
  );
  return workCount;
}
