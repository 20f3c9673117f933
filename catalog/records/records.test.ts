import {addWork, createTestCatalog} from '../../test/createTestCatalog';
import {runTransaction} from '../database/runTransaction';
import {getCertificatePath} from '../files/paths';
import {InvalidFieldsError} from '../validation';
import {getData, selectData, selectRecords} from './readRecords';
import {parseRecordData} from './recordSchemas';
import {RECORD_DEFINITIONS} from './recordTypes';
import {purgeRecords, putRecord, saveRecord} from './writeRecords';

const FUTURE_TIME = '2030-01-01T00:00:00.000Z';

let catalog;
let examples;

beforeEach(async () => {
  catalog = await createTestCatalog();
  const {work, currentVersion} = await addWork(catalog, {tags: ['oil']});
  examples = {
    work: await getData(catalog.database, 'work', work.id),
    stage: await getData(catalog.database, 'stage', currentVersion.stageId),
    imageVersion: currentVersion,
    collection: {id: 'c', name: 'Prints', createdAt: FUTURE_TIME},
    workCollection: {id: 'w:c', workId: 'w', collectionId: 'c'},
    preset: {id: 'p', name: 'Oils', fields: {medium: 'Oil', year: null}},
    certificate: {
      id: '0a1b2c3d',
      workId: 'w',
      serial: 'COA-2030-0a1b2c3d',
      issuedAt: FUTURE_TIME,
      pdfPath: getCertificatePath('a'.repeat(64)),
      facts: {
        artist: '',
        title: 'Iris',
        year: 1889,
        medium: 'Oil',
        height: 71,
        width: 93,
        depth: null,
        unit: 'cm',
        edition: '',
        inscriptions: '',
        inventoryNumber: null,
        currentVersionId: 'v',
      },
    },
  };
});

function putSyncedRecord(type, data) {
  return putRecord(catalog.database, {
    type,
    id: data.id,
    data,
    updatedAt: FUTURE_TIME,
    syncState: 'synced',
    baseRevision: 7,
  });
}

function listCollectionRecords() {
  return selectRecords(catalog.database, 'collection', 'TRUE');
}

it.each(Object.keys(RECORD_DEFINITIONS))(
  'validates, stores and reads back a %s unchanged',
  async type => {
    const example = examples[type];

    await putSyncedRecord(
      type,
      parseRecordData(type, {...example, unknownField: 1}),
    );

    expect(await getData(catalog.database, type, example.id)).toEqual(example);
  },
);

it.each([
  ['work', {title: undefined}],
  ['work', {status: 'lost'}],
  ['work', {tags: [null]}],
  ['work', {createdAt: 'yesterday'}],
  ['work', {deleted: true, deletedAt: null}],
  ['imageVersion', {rawPath: '../SQLite/catalog.db'}],
  ['imageVersion', {correctedPath: 'corrected/../raw/a.jpg'}],
  ['imageVersion', {corners: [{x: 0, y: 0}]}],
  ['imageVersion', {widthPx: 60000}],
  ['imageVersion', {exposure: 9}],
  ['workCollection', {id: 'other:c'}],
  ['certificate', {pdfPath: '/certificate.pdf'}],
])('rejects a %s with %j', (type, change) => {
  expect(() => parseRecordData(type, {...examples[type], ...change})).toThrow(
    InvalidFieldsError,
  );
});

it.each([undefined, null, 'text', 5])('rejects %j as data', data => {
  expect(() => parseRecordData('work', data)).toThrow(InvalidFieldsError);
});

describe('a local change to a synced record', () => {
  beforeEach(() => putSyncedRecord('collection', examples.collection));

  it('is pending from the same base revision', async () => {
    await runTransaction(catalog, transaction =>
      saveRecord(transaction, 'collection', examples.collection),
    );

    expect(await listCollectionRecords()).toMatchObject([
      {syncState: 'pending', baseRevision: 7},
    ]);
  });

  it('advances updatedAt although the clock is behind it', async () => {
    await runTransaction(catalog, transaction =>
      saveRecord(transaction, 'collection', examples.collection),
    );

    expect(await listCollectionRecords()).toMatchObject([
      {updatedAt: '2030-01-01T00:00:00.001Z'},
    ]);
  });

  it('leaves a pending tombstone without content when it purges', async () => {
    await runTransaction(catalog, transaction =>
      purgeRecords(transaction, 'collection', 'id = ?', ['c']),
    );

    expect(await listCollectionRecords()).toMatchObject([
      {data: null, syncState: 'pending', baseRevision: 7},
    ]);
    expect(await selectData(catalog.database, 'collection')).toEqual([]);
  });
});
