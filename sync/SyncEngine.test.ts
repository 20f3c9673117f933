import {ensureRawFile} from '../catalog/images/ensureFiles';
import {findWorkDetails} from '../catalog/works/workDetails';
import {addWork} from '../test/createTestCatalog';
import {
  createDevicePair,
  createTestDevice,
  listAllRecords,
  runCycles,
} from '../test/sync/createTestDevice';
import {ProtocolClient, createRecord} from '../test/sync/ProtocolClient';
import {startMemoryServer} from '../test/sync/startMemoryServer';
import {deleteCloudCopy, findRecoveryKey} from './cloudLibrary';
import {RemoteFilesError} from './errors';
import {putInvalidRecord} from './storage/invalidRecords';

let server;
let phone;
let tablet;

beforeAll(async () => {
  server = await startMemoryServer();
});

beforeEach(async () => {
  server.fault = {kind: 'none'};
  server.store.quotaBytes = Infinity;
  [phone, tablet] = await createDevicePair(server.url);
  server.requests.length = 0;
});

afterAll(() => server.stop());

async function runFailingCycle(device, fault = {kind: 'none'}) {
  server.fault = fault;
  await expect(runCycles(device)).rejects.toThrow();
  server.fault = {kind: 'none'};
}

describe('failures', () => {
  it('makes no request while sync is off', async () => {
    phone.settings.isEnabled = false;
    await addWork(phone);

    await runCycles(phone);

    expect(server.requests).toEqual([]);
  });

  it.each([
    [{kind: 'dropRequest'}, 'unreachable'],
    [{kind: 'dropResponse'}, 'unreachable'],
    [{kind: 'refuse', statusCode: 401}, 'disconnected'],
    [{kind: 'refuse', statusCode: 429}, 'rateLimited'],
    [{kind: 'refuse', statusCode: 503}, 'serverFailure'],
    [{kind: 'refuse', statusCode: 200}, 'notASyncServer'],
  ])(
    'leaves records pending after %j and reports %s',
    async (fault, problem) => {
      await addWork(phone);

      await runFailingCycle(phone, fault);

      expect(phone.engine.status).toMatchObject({problem, pendingCount: 3});
    },
  );

  it('times out on a delayed response', async () => {
    const device = await createTestDevice(server.url, {timeoutMs: 10});

    await runFailingCycle(device, {kind: 'delay', delayMs: 200});

    expect(device.engine.status.problem).toBe('unreachable');
  });

  it('retries the first registration', async () => {
    const device = await createTestDevice(server.url);
    await runFailingCycle(device, {kind: 'dropResponse'});

    await runCycles(device);

    expect(device.engine.status).toMatchObject({
      problem: null,
      recoveryKeyState: 'unsaved',
    });
  });

  it('sends other records when one photo is damaged', async () => {
    const {currentVersion} = await addWork(phone);
    await addWork(phone);
    await phone.files.writeBytes(currentVersion.rawPath, new Uint8Array(1));

    await runCycles(phone);

    expect(phone.engine.status).toMatchObject({
      pendingCount: 1,
      rejectedCount: 1,
    });
  });

  it('restores originals although the quota is full', async () => {
    const {currentVersion} = await addWork(phone);
    await runCycles(phone);
    await addWork(tablet);
    server.store.quotaBytes = 0;

    await runFailingCycle(tablet);

    expect(tablet.engine.status.problem).toBe('quotaExceeded');
    expect(await tablet.files.hasFile(currentVersion.rawPath)).toBe(true);
  });

  it('sets an invalid record aside and applies the rest of the page', async () => {
    const client = await ProtocolClient.registerDevice(
      server.url,
      await findRecoveryKey(phone.engine),
    );
    await client.pushRecord({data: {title: 7}});
    const {work} = await addWork(phone);

    await runCycles(phone, tablet);

    expect(tablet.engine.status.invalidCount).toBe(1);
    expect(await findWorkDetails(tablet, work.id)).not.toBeNull();
  });

  it('counts an edit as rejected when an unreadable record supersedes it', async () => {
    const client = await ProtocolClient.registerDevice(
      server.url,
      await findRecoveryKey(phone.engine),
    );
    const {work} = await addWork(phone);
    await client.pushRecord({id: work.id, data: {title: 7}});

    await runCycles(phone);

    expect(phone.engine.status).toMatchObject({
      pendingCount: 1,
      rejectedCount: 1,
    });
  });

  it('splits a batch that the server refuses as a whole', async () => {
    await addWork(phone);
    await phone.database.runStatement(
      "UPDATE stages SET updatedAt = 'yesterday'",
    );

    await runCycles(phone);

    expect(phone.engine.status).toMatchObject({
      pendingCount: 1,
      rejectedCount: 1,
    });
  });

  it('applies at launch a record that an earlier version set aside', async () => {
    const data = {id: 'preset-1', name: 'Oils', fields: {}};
    await putInvalidRecord(phone.database, {
      ...createRecord({type: 'preset', id: data.id, data}),
      revision: 1,
    });
    phone.restartEngine();

    await runCycles(phone);

    expect(await listAllRecords(phone)).toMatchObject([{data}]);
  });

  it('deletes nothing and uploads again after the server loses its data', async () => {
    const restoreEmptyBackup = server.store.createBackup();
    const {currentVersion} = await addWork(phone);
    await runCycles(phone);
    const expectedRecords = await listAllRecords(phone);
    restoreEmptyBackup();

    await runCycles(phone, tablet);

    expect(await listAllRecords(phone)).toEqual(expectedRecords);
    expect(await listAllRecords(tablet)).toEqual(expectedRecords);
    expect(await tablet.files.hasFile(currentVersion.rawPath)).toBe(true);
  });
});

describe('photos', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with Wi-Fi only set to %s, leaves %d photos pending on cellular',
    async (uploadsOnWifiOnly, expectedCount) => {
      Object.assign(phone.settings, {uploadsOnWifiOnly});
      phone.setConnectionType('cellular');
      await addWork(phone);

      await runCycles(phone);

      expect(phone.engine.status).toMatchObject({
        pendingCount: expectedCount,
        awaitingWifiCount: expectedCount,
      });
    },
  );

  describe('while an original is remote', () => {
    let version;
    beforeEach(async () => {
      version = (await addWork(phone)).currentVersion;
      tablet.setConnectionType('cellular');
      await runCycles(phone, tablet);
    });

    it('has the thumbnail and counts the original', async () => {
      expect(await tablet.files.hasFile(version.thumbPath)).toBe(true);
      expect(tablet.engine.status.remoteCount).toBe(1);
    });

    it('downloads it on demand', async () => {
      await ensureRawFile(tablet, version);

      expect(await tablet.files.hasFile(version.rawPath)).toBe(true);
    });

    it('does not fill nearly full storage with it', async () => {
      tablet.setConnectionType('wifi');
      tablet.files.freeBytes = 100e6;

      await runFailingCycle(tablet);

      expect(tablet.engine.status).toMatchObject({
        problem: 'storageFull',
        remoteCount: 1,
      });
    });

    it('refuses to delete the cloud copy', async () => {
      await expect(deleteCloudCopy(tablet.engine)).rejects.toThrow(
        RemoteFilesError,
      );
    });
  });
});
