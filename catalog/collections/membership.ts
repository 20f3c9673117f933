import {JSON_LIST} from '../database/columns';
import type {Transaction} from '../database/runTransaction';
import {getData, selectData} from '../records/readRecords';
import {getWorkCollectionId} from '../records/recordTypes';
import {purgeRecords, saveRecord} from '../records/writeRecords';

const LINK_CONDITION = `collectionId = ? AND workId IN ${JSON_LIST}`;

export async function addToCollection(
  transaction: Transaction,
  collectionId: string,
  workIds: string[],
): Promise<void> {
  // The table has no foreign key to reject a deleted collection.
  await getData(transaction, 'collection', collectionId);
  const links = await selectData(
    transaction,
    'workCollection',
    LINK_CONDITION,
    [collectionId, JSON.stringify(workIds)],
  );
  const linkedWorkIds = new Set(links.map(link => link.workId));
  for (const workId of workIds.filter(id => !linkedWorkIds.has(id))) {
    await saveRecord(transaction, 'workCollection', {
      id: getWorkCollectionId(workId, collectionId),
      workId,
      collectionId,
    });
  }
}

export async function removeFromCollection(
  transaction: Transaction,
  collectionId: string,
  workIds: string[],
): Promise<void> {
  await purgeRecords(transaction, 'workCollection', LINK_CONDITION, [
    collectionId,
    JSON.stringify(workIds),
  ]);
}
