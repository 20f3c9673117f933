import {addWork, createTestCatalog} from '../../test/createTestCatalog';
import {DuplicateCollectionNameError, RecordNotFoundError} from '../errors';
import {listWorkIds} from '../library/listWorks';
import {trashWorks} from '../trash/trash';
import {editWorks} from '../works/editWorks';
import {findWorkDetails} from '../works/workDetails';
import {
  createCollection,
  deleteCollection,
  filterCollections,
  listCollectionNames,
  listCollections,
  renameCollection,
} from './collections';

let catalog;
let collection;

beforeEach(async () => {
  catalog = await createTestCatalog();
  collection = await createCollection(catalog, 'Études');
});

async function addMember() {
  const details = await addWork(catalog);
  await editWorks(catalog, {
    workIds: [details.work.id],
    addedCollectionIds: [collection.id],
  });
  return details;
}

async function listNames(search = '') {
  const collections = filterCollections(await listCollections(catalog), search);
  return collections.map(({name}) => name);
}

it('lists an empty collection without covers', async () => {
  expect(await listCollections(catalog)).toEqual([
    {...collection, workCount: 0, covers: []},
  ]);
});

it('lists names alone, ordered without regard to case and accents', async () => {
  await createCollection(catalog, 'figures');
  await createCollection(catalog, 'Drawings');

  expect(await listCollectionNames(catalog)).toMatchObject([
    {name: 'Drawings'},
    {name: 'Études'},
    {name: 'figures'},
  ]);
});

it('takes the three most recently added works as covers', async () => {
  const versionIds = [];
  for (let index = 0; index < 4; index++) {
    versionIds.unshift((await addMember()).currentVersion.id);
  }

  const [{covers}] = await listCollections(catalog);

  expect(covers.map(cover => cover.versionId)).toEqual(versionIds.slice(0, 3));
});

it('counts only its own works outside the trash', async () => {
  await addWork(catalog);
  await addMember();
  await trashWorks(catalog, [(await addMember()).work.id]);

  const [{workCount}] = await listCollections(catalog);

  expect(workCount).toBe(1);
});

it('orders names without regard to case and accents', async () => {
  await createCollection(catalog, 'Flowers');
  await createCollection(catalog, 'drawings');

  expect(await listNames()).toEqual(['drawings', 'Études', 'Flowers']);
});

it('searches names', async () => {
  await createCollection(catalog, 'Flowers');

  expect(await listNames('ETUD')).toEqual(['Études']);
});

it.each([
  ['  ', {code: 'required'}],
  ['x'.repeat(81), {code: 'tooLong', max: 80}],
])('rejects the name "%s"', async (name, expected) => {
  await expect(createCollection(catalog, name)).rejects.toMatchObject({
    fieldErrors: {name: expected},
  });
});

it('rejects a name that differs from another only in case and spacing', async () => {
  await expect(createCollection(catalog, ' ÉTUDES ')).rejects.toThrow(
    DuplicateCollectionNameError,
  );
});

it('renames a collection to another spelling of its own name', async () => {
  await renameCollection(catalog, {
    collectionId: collection.id,
    name: 'ÉTUDES ',
  });

  expect(await listNames()).toEqual(['ÉTUDES']);
});

it('keeps the works of a deleted collection', async () => {
  const {work} = await addMember();

  await deleteCollection(catalog, collection.id);

  expect(await findWorkDetails(catalog, work.id)).toMatchObject({
    work: {deleted: false},
    collections: [],
  });
});

it('frees the name of a deleted collection', async () => {
  await deleteCollection(catalog, collection.id);

  await createCollection(catalog, 'Études');

  expect(await listNames()).toEqual(['Études']);
});

it('removes only the given works from a collection', async () => {
  const removed = await addMember();
  const remainingMember = await addMember();

  await editWorks(catalog, {
    workIds: [removed.work.id],
    removedCollectionIds: [collection.id],
  });

  expect(
    await listWorkIds(catalog, {sort: 'title', collectionId: collection.id}),
  ).toEqual([remainingMember.work.id]);
});

it('adds a work again after its removal', async () => {
  const workIds = [(await addMember()).work.id];
  await editWorks(catalog, {workIds, removedCollectionIds: [collection.id]});

  await editWorks(catalog, {workIds, addedCollectionIds: [collection.id]});

  expect(await findWorkDetails(catalog, workIds[0])).toMatchObject({
    collections: [collection],
  });
});

it('refuses to add a work to a deleted collection', async () => {
  await deleteCollection(catalog, collection.id);

  await expect(addMember()).rejects.toThrow(RecordNotFoundError);
});
