import type {Catalog} from '../Catalog';
import type {SqlExecutor} from '../database/openDatabase';
import type {Transaction} from '../database/runTransaction';
import type {InventoryNumberClash} from '../errors';
import {getUniquenessKey} from '../normalizeText';
import type {WorkData} from '../types';

const MIN_SEQUENCE_DIGITS = 4;

/** A longer typed sequence is not continued, because its successor may not be a safe integer. */
const MAX_SEQUENCE_DIGITS = 15;

/**
 * Returns `count` consecutive `INV-YYYY-NNNN` values after the highest sequence number used in `year`.
 * Works in the trash count, so a suggestion never clashes with a work that is restored.
 */
export async function getNextInventoryNumbers(
  executor: SqlExecutor,
  year: number,
  count: number,
): Promise<string[]> {
  const prefix = `INV-${year}-`;
  const keyPrefix = getUniquenessKey(prefix);
  // ":" follows "9" in code point order, so the range holds the keys that continue with a digit.
  const [{highestSequence}] = await executor.selectRows<{
    highestSequence: number;
  }>(
    `SELECT coalesce(max(CAST(sequence AS INTEGER)), 0) AS highestSequence
     FROM (SELECT substr(inventoryKey, ?) AS sequence FROM works WHERE inventoryKey BETWEEN ? AND ?)
     WHERE sequence NOT GLOB '*[^0-9]*' AND length(sequence) <= ${MAX_SEQUENCE_DIGITS}`,
    [keyPrefix.length + 1, `${keyPrefix}0`, `${keyPrefix}:`],
  );
  return Array.from(
    {length: count},
    (_, index) =>
      prefix +
      String(highestSequence + index + 1).padStart(MIN_SEQUENCE_DIGITS, '0'),
  );
}

export function suggestInventoryNumbers(
  {database, clock}: Catalog,
  count: number,
): Promise<string[]> {
  const year = new Date(clock.getTimeMs()).getFullYear();
  return getNextInventoryNumbers(database, year, count);
}

/** Returns null unless another work outside the trash has the inventory number of `work`. */
export async function findInventoryNumberClash(
  transaction: Transaction,
  {id, inventoryNumber}: WorkData,
): Promise<InventoryNumberClash | null> {
  if (inventoryNumber === null) {
    return null;
  }
  const [otherWork] = await transaction.selectRows<{title: string}>(
    'SELECT title FROM works WHERE inventoryKey = ? AND deleted = 0 AND id != ? LIMIT 1',
    [getUniquenessKey(inventoryNumber), id],
  );
  if (!otherWork) {
    return null;
  }
  const year = new Date(transaction.now).getFullYear();
  const [nextInventoryNumber] = await getNextInventoryNumbers(
    transaction,
    year,
    1,
  );
  return {
    inventoryNumber,
    otherWorkTitle: otherWork.title,
    nextInventoryNumber,
  };
}
