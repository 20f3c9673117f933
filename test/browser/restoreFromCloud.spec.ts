import {expect, test} from '@playwright/test';
import initializeSqlJs from 'sql.js';
import {RECORD_DEFINITIONS} from '../../catalog/records/recordTypes';
import {PreviewDriver} from '../../dev/PreviewDriver';
import {routeSyncRequests} from '../../dev/routeSyncRequests';
import {createTestDatabase} from '../sync/createTestDatabase';
import {spawnServer} from '../sync/spawnServer';

let database;
let server;

test.beforeAll(async () => {
  database = await createTestDatabase();
  server = await spawnServer(database.environment);
});

test.afterAll(async () => {
  await server?.stop();
  await database?.drop();
});

/** Runs in the page. Returns the SQLite file, and the SHA-256 digest of each raw file's bytes. */
async function readBrowserStorage() {
  const waitForResult = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  async function readEntries(databaseName, storeName) {
    const connection = await waitForResult(indexedDB.open(databaseName));
    const store = connection.transaction(storeName).objectStore(storeName);
    const [keys, values] = await Promise.all(
      [store.getAllKeys(), store.getAll()].map(waitForResult),
    );
    return new Map(keys.map((key, index) => [key, values[index]]));
  }

  const rawDigests = {};
  for (const [path, blob] of await readEntries('recto-files', 'files')) {
    if (path.startsWith('raw/')) {
      rawDigests[path] = new Uint8Array(
        await crypto.subtle.digest('SHA-256', await blob.arrayBuffer()),
      ).join();
    }
  }
  const sqliteBytes = (await readEntries('keyval-store', 'keyval')).get(
    'recto-database',
  );
  return {rawDigests, sqliteBytes};
}

async function readLibrary({page}) {
  const {rawDigests, sqliteBytes} = await page.evaluate(readBrowserStorage);
  const {Database} = await initializeSqlJs();
  const statements = Object.values(RECORD_DEFINITIONS).map(
    ({table}) => `SELECT * FROM ${table} ORDER BY id;`,
  );
  return {
    rawDigests,
    tables: new Database(sqliteBytes).exec(statements.join('')),
  };
}

test('a second browser profile restores the library from the real server with only the recovery key', async ({
  browser,
  page,
}) => {
  const oldPhone = new PreviewDriver(page);
  await routeSyncRequests(page, server.url);
  await page.goto('/?library=sample');
  await oldPhone.openSection('Settings');
  await oldPhone.pressControl('Sync this library');
  await oldPhone.waitForText('Last synced today');
  await oldPhone.pressControl(/^Save your recovery key/);
  const recoveryKey = await oldPhone.screen
    .getByText(/^\w{5}-\w{5}-/)
    .innerText();
  const expectedLibrary = await readLibrary(oldPhone);
  await page.close();

  const newPhone = new PreviewDriver(await browser.newPage());
  await routeSyncRequests(newPhone.page, server.url);
  await newPhone.page.goto('/');
  await newPhone.pressControl('Start');
  await newPhone.pressControl('Restore my library');
  await newPhone.pressControl(/cloud/i);
  await newPhone.fillField('Recovery key', recoveryKey);
  await newPhone.pressControl('Restore');
  await newPhone.waitForText('12 works are on this phone');

  expect(Object.keys(expectedLibrary.rawDigests)).toHaveLength(12);
  await expect.poll(() => readLibrary(newPhone)).toEqual(expectedLibrary);
  await newPhone.page.close();
});
