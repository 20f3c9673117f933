import {once} from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {createTestDatabase} from '../test/sync/createTestDatabase';
import {
  ProtocolClient,
  createRecords,
  hashContents,
} from '../test/sync/ProtocolClient';
import {spawnServer} from '../test/sync/spawnServer';

let database;
let server;
let device;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await spawnServer(database.environment);
});

beforeEach(async () => {
  device = await ProtocolClient.registerDevice(server.url);
});

afterAll(async () => {
  await server?.stop();
  await database?.drop();
});

async function restartServer() {
  server = await spawnServer(database.environment);
  device = new ProtocolClient(server.url, device.token);
}

/** Sends all but the last character of `contents`, and waits until the server has opened a file for it. */
async function startUpload(contents) {
  const uploadsDirectory = path.join(
    database.environment.FILE_STORAGE_DIRECTORY,
    'uploads',
  );
  const initialFileCount = (await fs.readdir(uploadsDirectory)).length;
  const upload = device.openUpload(hashContents(contents), contents.length);
  upload.write(contents.slice(0, -1));
  while ((await fs.readdir(uploadsDirectory)).length === initialFileCount) {
    await sleep(5);
  }
  return upload;
}

it('logs JSON lines without tokens or recovery keys', async () => {
  const secondDevice = await device.registerSecondDevice();
  await secondDevice.pullPage(12345);
  while (!server.getLog().includes('since=12345')) {
    await sleep(5);
  }

  const log = server.getLog();

  expect(JSON.parse(log.split('\n')[0])).toHaveProperty('level');
  expect(log).not.toContain(secondDevice.token);
  expect(log).not.toContain(device.recoveryKey);
});

it('keeps every acknowledged push, and no partial one, when it is killed', async () => {
  const batches = Array.from({length: 8}, (_, index) =>
    createRecords(200, `batch${index}`),
  );
  const pushes = batches.map(batch => device.pushRecords(batch));
  const outcomesPromise = Promise.allSettled(pushes);

  await Promise.race(pushes);
  await server.stop('SIGKILL');
  await restartServer();

  const acknowledgedIds = (await outcomesPromise).flatMap(
    outcome => outcome.value?.results.map(({id}) => id) ?? [],
  );
  const storedIds = new Set((await device.pullRecords()).map(({id}) => id));
  expect(acknowledgedIds.filter(id => !storedIds.has(id))).toEqual([]);
  expect(storedIds.size % 200).toBe(0);
});

it('keeps an acknowledged file, and no partial one, when it is killed', async () => {
  await device.uploadFile('complete');
  const uploadError = once(await startUpload('partial'), 'error');

  await server.stop('SIGKILL');
  await uploadError;
  await restartServer();

  expect(await (await device.requestFile('GET', 'complete')).text()).toBe(
    'complete',
  );
  expect((await device.requestFile('HEAD', 'partial')).status).toBe(404);
});

it('finishes an upload in progress before it exits on SIGTERM', async () => {
  const upload = await startUpload('photo');

  const exitCode = server.stop('SIGTERM');
  while (!server.getLog().includes('Shutting down')) {
    await sleep(5);
  }
  const [response] = await once(upload.end('o'), 'response');

  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
  await restartServer();
});

it('prints one line when DATABASE_URL is missing', async () => {
  const result = spawnServer({...database.environment, DATABASE_URL: ''});

  await expect(result).rejects.toThrow(/^DATABASE_URL must be set.*\n$/);
});
