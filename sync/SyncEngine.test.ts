import {ensureRawFile} from '../catalog/images/ensureFiles';
import {editWorks} from '../catalog/works/editWorks';
import {findWorkDetails} from '../catalog/works/workDetails';
import {addWork} from '../test/createTestCatalog';
import {ProtocolClient, createRecord} from '../test/sync/ProtocolClient';
import {
  createDevicePair,
  createTestDevice,
  joinLibrary,
  listAllRecords,
  runCycles,
} from '../test/sync/createTestDevice';
import {startMemoryServer} from '../test/sync/startMemoryServer';
import {
  connectLibrary,
  deleteCloudCopy,
  findRecoveryKey,
  listDevices,
  revokeDevice,
} from './cloudLibrary';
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

describe('registration', () => {
  async function revokeTablet() {
    const [, {id}] = await listDevices(phone.engine);
    await revokeDevice(phone.engine, id);
  }

  it('restores a library from the recovery key alone', async () => {
    const {rawPath} = (await addWork(phone, {title: 'Marsh'})).currentVersion;
    await runCycles(phone);
    const newPhone = await createTestDevice(server.url);

    await joinLibrary(newPhone, phone);
    await runCycles(newPhone);

    expect(await listAllRecords(newPhone)).toEqual(await listAllRecords(phone));
    expect(await newPhone.files.hashFile(rawPath)).toBe(
      await phone.files.hashFile(rawPath),
    );
  });

  it('merges the works of a device that had its own library', async () => {
    const otherPhone = await createTestDevice(server.url);
    await addWork(phone);
    await addWork(otherPhone);
    await runCycles(phone, otherPhone);

    await joinLibrary(otherPhone, phone);
    await runCycles(otherPhone, phone);

    expect(await listAllRecords(phone)).toHaveLength(6);
    expect(await listAllRecords(otherPhone)).toEqual(
      await listAllRecords(phone),
    );
  });

  it('keeps only the token out of backups', () => {
    expect(Object.fromEntries(phone.secureStorage.secrets)).toMatchObject({
      syncCredentials: {isThisDeviceOnly: true},
      syncRecoveryKey: {isThisDeviceOnly: false},
    });
  });

  it.each([
    ['its keychain is lost', () => phone.secureStorage.secrets.clear()],
    [
      'the server address changes',
      () => (phone.settings.serverUrl += '/other'),
    ],
  ])(
    'asks to reconnect, and sends nothing, after %s',
    async (_name, changeDevice) => {
      changeDevice();

      await runFailingCycle(phone);

      expect(phone.engine.status.problem).toBe('disconnected');
      expect(server.requests).toEqual([]);
    },
  );

  it('does not let a revoked device rejoin with its key', async () => {
    await revokeTablet();

    await expect(joinLibrary(tablet, tablet)).rejects.toMatchObject({
      statusCode: 401,
    });
  });

  it('replaces the key in the next cycle when a revocation’s response is lost', async () => {
    const [, {id}] = await listDevices(phone.engine);
    server.fault = {kind: 'dropResponse'};
    await expect(revokeDevice(phone.engine, id)).rejects.toThrow();
    server.fault = {kind: 'none'};

    await runCycles(phone);

    expect(await findRecoveryKey(phone.engine)).not.toBe(
      await findRecoveryKey(tablet.engine),
    );
  });

  it('sends a revoked device’s edit after it reconnects', async () => {
    const {work} = await addWork(tablet);
    await runCycles(tablet);
    await revokeTablet();
    await editWorks(tablet, {workIds: [work.id], fields: {title: 'Marsh'}});

    await joinLibrary(tablet, phone);
    await runCycles(tablet, phone);

    expect((await findWorkDetails(phone, work.id)).work.title).toBe('Marsh');
  });

  it('keeps every work and turns sync off when the cloud copy is deleted', async () => {
    await addWork(phone);
    await runCycles(phone);

    await deleteCloudCopy(phone.engine);

    expect(phone.settings.isEnabled).toBe(false);
    expect(await listAllRecords(phone)).toHaveLength(3);
    await expect(runCycles(tablet)).rejects.toMatchObject({statusCode: 401});
  });

  it('uploads everything to a new cloud copy', async () => {
    await addWork(phone);
    await runCycles(phone);

    await connectLibrary(phone.engine, {serverUrl: server.url});
    await joinLibrary(tablet, phone);
    await runCycles(phone, tablet);

    expect(await listAllRecords(tablet)).toHaveLength(3);
  });
});
