import type {Transaction} from '../database/runTransaction';
import {MAX_NAME_LENGTH} from '../nameSchemas';
import {getUniquenessKey} from '../normalizeText';
import {selectData} from '../records/readRecords';
import {saveRecord} from '../records/writeRecords';

/**
 * Of two collections with one name, gives the one with the greater ID a numeric suffix.
 * Every device computes the same name, so their renames do not conflict.
 */
export async function renameDuplicateCollections(
  transaction: Transaction,
): Promise<void> {
  const collections = await selectData(
    transaction,
    'collection',
    'purged = 0 ORDER BY id',
  );
  const nameKeys = collections.map(({name}) => getUniquenessKey(name));
  for (const [index, collection] of collections.entries()) {
    if (nameKeys.indexOf(nameKeys[index]) < index) {
      const name = addFreeSuffix(collection.name, nameKeys);
      nameKeys[index] = getUniquenessKey(name);
      // The earliest possible `updatedAt` lets a user's concurrent rename or deletion win.
      await saveRecord(
        {...transaction, now: collection.createdAt},
        'collection',
        {...collection, name},
      );
    }
  }
}

function addFreeSuffix(name: string, usedKeys: string[]): string {
  for (let sequenceNumber = 2; ; sequenceNumber++) {
    const suffix = ` ${sequenceNumber}`;
    const stem = name
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .replace(/[\ud800-\udbff]$/, '');
    if (!usedKeys.includes(getUniquenessKey(stem + suffix))) {
      return stem + suffix;
    }
  }
}
