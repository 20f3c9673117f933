import {editWorks} from '../catalog/works/editWorks';
import {findWorkDetails} from '../catalog/works/workDetails';
import {addWork} from '../test/createTestCatalog';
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

let server;
let phone;
let tablet;

beforeAll(async () => {
  server = await startMemoryServer();
});

beforeEach(async () => {
  server.fault = {kind: 'none'};
  [phone, tablet] = await createDevicePair(server.url);
  server.requests.length = 0;
});

afterAll(() => server.stop());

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
  expect(await listAllRecords(otherPhone)).toEqual(await listAllRecords(phone));
});

it('keeps only the token out of backups', () => {
  expect(Object.fromEntries(phone.secureStorage.secrets)).toMatchObject({
    syncCredentials: {isThisDeviceOnly: true},
    syncRecoveryKey: {isThisDeviceOnly: false},
  });
});

it.each([
  ['its keychain is lost', () => phone.secureStorage.secrets.clear()],
  ['the server address changes', () => (phone.settings.serverUrl += '/other')],
])(
  'asks to reconnect, and sends nothing, after %s',
  async (_name, changeDevice) => {
    changeDevice();

    await expect(runCycles(phone)).rejects.toThrow();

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
