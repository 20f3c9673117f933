import {millisecondsInDay} from 'date-fns/constants';
import {addCertificate} from '../../test/addCertificate';
import {
  addPendingCapture,
  addWork,
  createTestCatalog,
} from '../../test/createTestCatalog';
import {countWorks} from '../library/listWorks';
import {cleanUpCatalog, getStorageUsage} from '../maintenance';
import {selectRecords} from '../records/readRecords';
import {findWorkDetails} from '../works/workDetails';
import {countTrash} from './countTrash';
import {purgeWorks} from './purge';
import {listTrash, restoreWorks, trashWorks} from './trash';

let catalog;
let workIds;
let rawPath;

beforeEach(async () => {
  catalog = await createTestCatalog();
  const {work, currentVersion} = await addWork(catalog, {
    inventoryNumber: 'INV-2024-0001',
  });
  workIds = [work.id];
  rawPath = currentVersion.rawPath;
  await trashWorks(catalog, workIds);
});

function setSyncEnabled(isEnabled: boolean) {
  catalog.remoteLibrary = {isSyncEnabled: async () => isEnabled};
}

it('hides a work in the trash from the library', async () => {
  expect(await countWorks(catalog)).toBe(0);
});

it('counts only the works in the trash', async () => {
  await addWork(catalog);

  expect(await countTrash(catalog)).toBe(1);
});

it('returns a restored work to the library', async () => {
  await restoreWorks(catalog, {workIds});

  expect(await countWorks(catalog)).toBe(1);
});

it.each([
  [-5, 30],
  [0.5, 30],
  [29.5, 1],
  [45, 0],
])('after %d days shows %d days left', async (elapsedDays, daysLeft) => {
  catalog.clock.advance(elapsedDays * millisecondsInDay);

  expect(await listTrash(catalog)).toMatchObject([{id: workIds[0], daysLeft}]);
});

it("offers the next free number when a restored work's number is taken", async () => {
  await addWork(catalog, {title: 'Iris', inventoryNumber: 'INV-2024-0001'});

  await expect(restoreWorks(catalog, {workIds})).rejects.toMatchObject({
    clash: {otherWorkTitle: 'Iris', nextInventoryNumber: 'INV-2024-0002'},
  });
});

it('restores a work under the next free number on request', async () => {
  await addWork(catalog, {inventoryNumber: 'INV-2024-0001'});

  await restoreWorks(catalog, {workIds, renumbersDuplicates: true});

  const {work} = await findWorkDetails(catalog, workIds[0]);
  expect(work).toMatchObject({
    deleted: false,
    inventoryNumber: 'INV-2024-0002',
  });
});

it('keeps a work until 30 days have passed', async () => {
  catalog.clock.advance(30 * millisecondsInDay - 1);

  await cleanUpCatalog(catalog);

  expect(await listTrash(catalog)).toHaveLength(1);
  expect(await catalog.files.hasFile(rawPath)).toBe(true);
});

it('removes a work and its files after 30 days', async () => {
  catalog.clock.advance(30 * millisecondsInDay);

  await cleanUpCatalog(catalog);

  expect(await findWorkDetails(catalog, workIds[0])).toBeNull();
  expect(await getStorageUsage(catalog)).toMatchObject({usedBytes: 0});
});

it('purges the certificate of a work whose images sync has not delivered', async () => {
  const {work} = await findWorkDetails(catalog, workIds[0]);
  const {pdfPath} = await addCertificate(catalog, work);
  await catalog.database.runStatement('DELETE FROM image_versions');

  await purgeWorks(catalog, workIds);

  expect(await catalog.files.hasFile(pdfPath)).toBe(false);
});

it('does not purge a work outside the trash', async () => {
  await restoreWorks(catalog, {workIds});

  await purgeWorks(catalog, workIds);

  expect(await countWorks(catalog)).toBe(1);
});

it.each([
  ['another work', bytes => addWork(catalog, {}, bytes)],
  ['a pending capture', bytes => addPendingCapture(catalog, {bytes})],
])('keeps a raw file that %s shares', async (_name, addReference) => {
  await addReference(await catalog.files.readBytes(rawPath));

  await purgeWorks(catalog, workIds);

  expect(await catalog.files.hasFile(rawPath)).toBe(true);
});

it('dates a tombstone at the move to the trash', async () => {
  const [{updatedAt}] = await selectRecords(catalog.database, 'work', 'TRUE');
  catalog.clock.advance(millisecondsInDay);

  await purgeWorks(catalog, workIds);

  expect(await selectRecords(catalog.database, 'work', 'TRUE')).toMatchObject([
    {data: null, updatedAt},
  ]);
});

it("leaves a purged work's files to sync while sync is on", async () => {
  setSyncEnabled(true);

  await purgeWorks(catalog, workIds);
  await cleanUpCatalog(catalog);

  expect(await catalog.files.hasFile(rawPath)).toBe(true);
});

it('removes the files left to sync once sync is off', async () => {
  setSyncEnabled(true);
  await purgeWorks(catalog, workIds);
  setSyncEnabled(false);

  await cleanUpCatalog(catalog);

  expect(await catalog.files.hasFile(rawPath)).toBe(false);
});
