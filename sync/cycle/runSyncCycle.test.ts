import {millisecondsInDay} from 'date-fns/constants';
import {
  createCollection,
  deleteCollection,
  listCollections,
  renameCollection,
} from '../../catalog/collections/collections';
import {runTransaction} from '../../catalog/database/runTransaction';
import {recorrectVersion} from '../../catalog/images/recorrect';
import {purgeRecords, saveRecord} from '../../catalog/records/writeRecords';
import {deleteStage, updateStage} from '../../catalog/stages/editStages';
import {purgeWorks} from '../../catalog/trash/purge';
import {restoreWorks, trashWorks} from '../../catalog/trash/trash';
import {editWorks} from '../../catalog/works/editWorks';
import {findWorkDetails} from '../../catalog/works/workDetails';
import {addCertificate} from '../../test/addCertificate';
import {addStage, addWork} from '../../test/createTestCatalog';
import {
  createDevicePair,
  listAllRecords,
  runCycles,
} from '../../test/sync/createTestDevice';
import {MemorySyncStore} from '../../test/sync/MemorySyncStore';
import {renumberWorks} from '../review/duplicateNumbers';
import {getSyncReview} from '../review/getSyncReview';
import {resolveConflict} from '../review/resolveConflict';
import {markAllUnsent} from '../storage/unsentRecords';

let phone;
let tablet;
let workId;
let version;
let collectionId;

/** Both devices start with one synchronized record of every type, and a second stage. */
beforeEach(async () => {
  [phone, tablet] = await createDevicePair('direct', {
    store: new MemorySyncStore(),
  });
  const {work} = await addWork(phone, {title: 'Marsh'});
  workId = work.id;
  version = await addStage(phone, workId);
  collectionId = (await createCollection(phone, 'Coast')).id;
  await editWorks(phone, {
    workIds: [workId],
    addedCollectionIds: [collectionId],
  });
  await addCertificate(phone, work);
  await runTransaction(phone, transaction =>
    saveRecord(transaction, 'preset', {
      id: 'p1',
      name: 'Oils',
      fields: {medium: 'Oil'},
    }),
  );
  await runCycles(phone, tablet);
});

const editWork = (device, fields) =>
  editWorks(device, {workIds: [workId], fields});
const purgeType = type =>
  runTransaction(phone, transaction =>
    purgeRecords(transaction, type, 'TRUE', []),
  );

async function trashAndPurgeWork() {
  await trashWorks(phone, [workId]);
  await purgeWorks(phone, [workId]);
}

async function expectWorkWithPhotos(stageCount) {
  for (const device of [phone, tablet]) {
    const {work, stages} = await findWorkDetails(device, workId);
    expect(work).toMatchObject({deleted: false, syncState: 'synced'});
    expect(stages).toHaveLength(stageCount);
    expect(await device.files.listFiles('raw')).toHaveLength(stageCount);
  }
}

describe('changes', () => {
  it('delivers every record type and the certificate’s PDF', async () => {
    expect(await listAllRecords(tablet)).toEqual(await listAllRecords(phone));
    expect(await tablet.files.listFiles('certificates')).toHaveLength(1);
  });

  it.each([
    [
      'a stage',
      () => updateStage(phone, {stageId: version.stageId, label: 'Glazed'}),
    ],
    [
      'an image',
      () =>
        recorrectVersion(phone, {
          versionId: version.id,
          correction: {...version, exposure: 1},
        }),
    ],
    [
      'a link',
      () =>
        editWorks(phone, {
          workIds: [workId],
          removedCollectionIds: [collectionId],
        }),
    ],
  ])('delivers a change to only %s', async (_name, changeCatalog) => {
    const initialRecords = await listAllRecords(tablet);
    await changeCatalog();

    await runCycles(phone, tablet);

    expect(await listAllRecords(tablet)).not.toEqual(initialRecords);
    expect(await listAllRecords(tablet)).toEqual(await listAllRecords(phone));
  });
});

describe('deletions', () => {
  it.each([
    ['work', 0, trashAndPurgeWork],
    ['stage', 1, () => deleteStage(phone, version.stageId)],
    ['imageVersion', 1, () => deleteStage(phone, version.stageId)],
    ['collection', 0, () => deleteCollection(phone, collectionId)],
    ['workCollection', 0, () => purgeType('workCollection')],
    ['preset', 0, () => purgeType('preset')],
    ['certificate', 0, () => purgeType('certificate')],
  ])(
    'keeps a %s deleted when a stale device uploads everything again',
    async (type, expectedCount, deleteRecord) => {
      await deleteRecord();
      await runCycles(phone, phone);

      await markAllUnsent(tablet.database);
      await runCycles(tablet, tablet, phone);

      const records = await listAllRecords(tablet);
      expect(
        records.filter(record => record.type === type && record.data),
      ).toHaveLength(expectedCount);
      expect(await listAllRecords(phone)).toEqual(records);
    },
  );

  it('deletes a purged work’s files on both devices', async () => {
    await trashAndPurgeWork();

    await runCycles(phone, tablet);

    expect(await phone.files.listFiles('raw')).toEqual([]);
    expect(await tablet.files.listFiles('raw')).toEqual([]);
  });

  it.each([true, false])(
    'lets a restore win over a later purge made with isEnabled %s',
    async isEnabled => {
      await trashWorks(phone, [workId]);
      await runCycles(phone, tablet);
      await restoreWorks(tablet, {workIds: [workId]});
      phone.clock.advance(30 * millisecondsInDay);
      phone.settings.isEnabled = isEnabled;
      await purgeWorks(phone, [workId]);
      phone.settings.isEnabled = true;

      await runCycles(tablet, phone, tablet, phone);

      await expectWorkWithPhotos(2);
    },
  );

  it.each([
    ['the work', () => editWork(tablet, {title: 'Salt Marsh'})],
    [
      'a stage',
      () => updateStage(tablet, {stageId: version.stageId, label: 'Glazed'}),
    ],
  ])(
    'restores a purged work from a device with a pending change to %s',
    async (_name, changeCatalog) => {
      await changeCatalog();
      phone.clock.advance(millisecondsInDay);
      await trashAndPurgeWork();
      await runCycles(phone, phone);

      await runCycles(tablet, phone);

      await expectWorkWithPhotos(2);
    },
  );
});

describe('edits of one work with clocks a day apart', () => {
  let conflictId;
  beforeEach(async () => {
    tablet.clock.advance(millisecondsInDay);
    await editWork(tablet, {title: 'From the tablet'});
    await editWork(phone, {title: 'From the phone'});
    await runCycles(phone, tablet, phone);
    conflictId = (await findWorkDetails(phone, workId)).conflictCopies[0].id;
  });

  it('are both kept on both devices', async () => {
    const expectedDetails = {
      work: {title: 'From the tablet', syncState: 'conflict'},
      conflictCopies: [{conflictingWork: {title: 'From the phone'}}],
    };

    expect(await findWorkDetails(phone, workId)).toMatchObject(expectedDetails);
    expect(await findWorkDetails(tablet, workId)).toMatchObject(
      expectedDetails,
    );
  });

  it.each([
    ['keepCurrent', 'From the tablet'],
    ['useCopy', 'From the phone'],
  ])('are resolved on the other device by %s', async (choice, title) => {
    await resolveConflict(phone, {conflictId, choice});

    await runCycles(phone, tablet);

    expect(await findWorkDetails(tablet, workId)).toMatchObject({
      work: {title, syncState: 'synced'},
      conflictCopies: [],
    });
  });
});

describe('other conflicts', () => {
  it('lists the losing name of a collection', async () => {
    tablet.clock.advance(millisecondsInDay);
    await renameCollection(phone, {collectionId, name: 'Shore'});
    await renameCollection(tablet, {collectionId, name: 'Sea'});

    await runCycles(phone, tablet);

    expect((await getSyncReview(tablet)).replacedEdits).toMatchObject([
      {loser: {data: {name: 'Shore'}}, winner: {data: {name: 'Sea'}}},
    ]);
  });

  it('adds a suffix to the duplicate collection with the greater ID', async () => {
    const ids = [
      (await createCollection(phone, 'Studies')).id,
      (await createCollection(tablet, 'Studies')).id,
    ].sort();

    await runCycles(phone, tablet, phone);

    expect(await listCollections(phone)).toMatchObject([
      {name: 'Coast'},
      {id: ids[0], name: 'Studies'},
      {id: ids[1], name: 'Studies 2'},
    ]);
  });

  describe('one inventory number on two devices', () => {
    const inventoryNumber = 'INV-2024-0001';
    let secondWorkId;
    beforeEach(async () => {
      await editWork(phone, {inventoryNumber});
      secondWorkId = (await addWork(tablet, {inventoryNumber})).work.id;
      await runCycles(phone, tablet);
    });

    it('marks both works and renumbers neither', async () => {
      const expectedTile = {inventoryNumber, syncState: 'conflict'};

      expect((await getSyncReview(tablet)).duplicateGroups).toMatchObject([
        [expectedTile, expectedTile],
      ]);
    });

    it('renumbers only as many works as needed', async () => {
      await renumberWorks(tablet, [secondWorkId, workId]);

      const {work} = await findWorkDetails(tablet, workId);
      expect(work).toMatchObject({inventoryNumber, syncState: 'synced'});
    });
  });
});
