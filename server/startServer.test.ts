import fs from 'node:fs/promises';
import path from 'node:path';
import {createTestDatabase} from '../test/sync/createTestDatabase';
import {
  ProtocolClient,
  createRecord,
  createRecords,
  getTimestamp,
  hashContents,
} from '../test/sync/ProtocolClient';
import {readConfig} from './config';
import {collectGarbage} from './postgres/collectGarbage';
import {openDatabase} from './postgres/database';
import {FileVolume} from './postgres/FileVolume';
import {startServer} from './startServer';

const DAY_MS = 24 * 60 * 60 * 1000;

let testDatabase;
let config;
let database;
let servers = [];
let device;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  config = readConfig({...testDatabase.environment, LOG_LEVEL: 'silent'});
  database = openDatabase(config.databaseUrl, () => {});
  servers = await Promise.all([startServer(config), startServer(config)]);
});

beforeEach(async () => {
  device = await ProtocolClient.registerDevice(servers[0].url);
});

afterAll(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await database?.destroy();
  await testDatabase?.drop();
});

async function listVolumeFileNames() {
  const paths = await fs.readdir(config.fileStorageDirectory, {
    recursive: true,
  });
  return paths.map(filePath => path.basename(filePath));
}

describe('startup', () => {
  it('names an unreachable database in one line without the password', async () => {
    const emptySocketDirectory = encodeURIComponent(
      config.fileStorageDirectory,
    );

    const error = await startServer({
      ...config,
      databaseUrl: `postgres://recto:secret@${emptySocketDirectory}/recto`,
    }).catch(startupError => startupError);

    expect(error.message).toMatch(
      /^Cannot connect to PostgreSQL at DATABASE_URL: .+$/,
    );
    expect(error.message).not.toContain('secret');
  });

  it.each(['http', '-1', '70000'])('refuses PORT=%s', port => {
    expect(() => readConfig({...testDatabase.environment, PORT: port})).toThrow(
      'PORT must be an integer',
    );
  });
});

describe('two instances', () => {
  it('give a concurrent puller every record', async () => {
    const writers = await Promise.all(
      [...servers, ...servers].map(({url}) =>
        ProtocolClient.registerDevice(url, device.recoveryKey),
      ),
    );
    const pulledIds = new Set();
    let cursor = 0;

    const pushes = writers.map(async ({deviceId}, writerIndex) => {
      for (let batchIndex = 0; batchIndex < 10; batchIndex++) {
        await writers[writerIndex].pushRecords(
          createRecords(10, `${deviceId}-${batchIndex}`),
        );
      }
    });
    for (let pullIndex = 0; cursor < 400; pullIndex++) {
      const page = await writers[pullIndex % 2].pullPage(cursor, 25);
      page.records.forEach(({id}) => pulledIds.add(id));
      cursor = page.nextCursor;
    }
    await Promise.all(pushes);

    expect(pulledIds.size).toBe(400);
  });

  it('serve each other’s files', async () => {
    await device.uploadFile('shared');

    const response = await new ProtocolClient(
      servers[1].url,
      device.token,
    ).requestFile('GET', 'shared');

    expect(await response.text()).toBe('shared');
  });
});

describe('storage', () => {
  it('holds neither tokens nor recovery keys', async () => {
    const rows = await database
      .selectFrom(['libraries', 'devices'])
      .selectAll()
      .execute();

    const contents = JSON.stringify(rows);

    expect(contents).not.toContain(device.token);
    expect(contents.replaceAll('-', '')).not.toContain(
      device.recoveryKey.replaceAll('-', ''),
    );
  });

  it('removes the files of a deleted library', async () => {
    await device.uploadFile('deleted');

    await device.sendRequest('DELETE', '/sync/library');

    expect(await listVolumeFileNames()).not.toContain(hashContents('deleted'));
  });

  it('reports a file that the volume lost as missing', async () => {
    await device.uploadFile('lost');
    const {library_id: libraryId} = await database
      .selectFrom('devices')
      .select('library_id')
      .where('id', '=', device.deviceId)
      .executeTakeFirst();

    await new FileVolume(config.fileStorageDirectory).deleteLibrary(libraryId);

    expect((await device.requestFile('HEAD', 'lost')).status).toBe(404);
  });

  it('ends a page of large records early', async () => {
    for (const id of ['a', 'b', 'c']) {
      await device.pushRecords([
        createRecord({id, data: 'n'.repeat(4 * 1024 * 1024)}),
      ]);
    }

    const {nextCursor, hasMore} = await device.pullPage();

    expect({nextCursor, hasMore}).toEqual({nextCursor: 2, hasMore: true});
  });
});

describe('garbage collection', () => {
  function collectAfterDays(dayCount) {
    const volume = new FileVolume(config.fileStorageDirectory);
    return collectGarbage(
      database,
      volume,
      new Date(Date.now() + dayCount * DAY_MS),
    );
  }

  async function addOldReferencedFile(contents) {
    await device.uploadFile(contents);
    await device.pushRecord({fileHashes: [hashContents(contents)]});
    await database
      .updateTable('files')
      .set({released_at: new Date(0)})
      .execute();
  }

  it('keeps a referenced file', async () => {
    await addOldReferencedFile('referenced');

    await collectAfterDays(365);

    expect((await device.requestFile('HEAD', 'referenced')).status).toBe(200);
  });

  it.each([
    [29, true],
    [31, false],
  ])(
    '%d days after the last reference, keeps the file: %s',
    async (dayCount, isExpected) => {
      const contents = `released ${dayCount} days ago`;
      await addOldReferencedFile(contents);
      await device.pushRecord({
        updatedAt: getTimestamp(1),
        purged: true,
        data: null,
      });

      await collectAfterDays(dayCount);

      expect(
        (await listVolumeFileNames()).includes(hashContents(contents)),
      ).toBe(isExpected);
    },
  );

  it('deletes an upload that a crash left incomplete', async () => {
    await fs.writeFile(
      path.join(config.fileStorageDirectory, 'uploads/incomplete'),
      'pho',
    );

    await collectAfterDays(2);

    expect(await listVolumeFileNames()).not.toContain('incomplete');
  });
});
