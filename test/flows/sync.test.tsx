import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {editWorks} from '../../catalog/works/editWorks';
import {findWorkDetails} from '../../catalog/works/workDetails';
import {
  findRecoveryKey,
  listDevices,
  revokeDevice,
} from '../../sync/cloudLibrary';
import {encodeRecoveryCode} from '../../sync/recoveryCode';
import {
  fillField,
  findControl,
  findText,
  openSection,
  pressControl,
  waitForTextRemoval,
} from '../app/interactions';
import {createTestPhone, launchApp} from '../app/launchApp';
import {addWork} from '../createTestCatalog';
import {createTestDevice, runCycles} from '../sync/createTestDevice';
import {startMemoryServer} from '../sync/startMemoryServer';

let server;
let phone;

beforeAll(async () => {
  server = await startMemoryServer();
});

beforeEach(async () => {
  server.fault = {kind: 'none'};
  phone = await createTestPhone({syncServerUrl: server.url});
});

afterAll(() => server.stop());

function setConnectionType(type) {
  return act(async () =>
    phone.services.networkStatus.connectionType.setValue(type),
  );
}

async function toggleSync() {
  await openSection('Settings');
  await pressControl('Sync this library');
}

it('shows an offline edit as pending, and as synced after reconnecting (acceptance check 12)', async () => {
  await addWork(phone.catalog, {title: 'Marsh'});
  await setConnectionType('none');
  await launchApp(phone);
  await toggleSync();
  await openSection(/^Library/);
  await pressControl(/^Marsh/);
  await pressControl('Edit');
  await fillField('Title', 'Salt Marsh');
  await pressControl('Save');
  await findText(/^Salt Marsh/);
  expect(await findText('Pending')).toBeOnTheScreen();

  await setConnectionType('wifi');

  expect(await findText('Synced')).toBeOnTheScreen();
});

it('makes no request while sync is off', async () => {
  server.requests.length = 0;
  await addWork(phone.catalog);
  await launchApp(phone);

  await setConnectionType('cellular');
  await openSection('Settings');

  expect(
    await findControl('Sync this library', {checked: false}),
  ).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

it('explains a server failure, and syncs on Retry', async () => {
  server.fault = {kind: 'refuse', statusCode: 503};
  await launchApp(phone);
  await toggleSync();
  await findText('The sync server is having trouble.');
  server.fault = {kind: 'none'};

  await pressControl('Retry');

  expect(await findText(/^Last synced today/)).toBeOnTheScreen();
});

describe('without a server address', () => {
  beforeEach(async () => {
    phone = await createTestPhone();
    await launchApp(phone);
    await toggleSync();
  });

  it('turns sync on with the address that the user enters', async () => {
    await fillField('Server address', ` ${server.url}/ `);

    await pressControl('Turn on');

    expect(await findText('Save your recovery key')).toBeOnTheScreen();
  });

  it('refuses an address without TLS', async () => {
    await setConnectionType('none');
    await fillField('Server address', 'http://sync.test');

    await pressControl('Turn on');

    expect(await findText(/must start with https/)).toBeOnTheScreen();
  });
});

describe('with a library on another device', () => {
  let tablet;
  let workId;

  beforeEach(async () => {
    tablet = await createTestDevice(server.url);
    workId = (await addWork(tablet, {title: 'Marsh', inventoryNumber: 'A-1'}))
      .work.id;
    await runCycles(tablet);
  });

  async function submitRecoveryKey(text) {
    await launchApp(phone);
    await openSection('Settings');
    await pressControl('Restore my library');
    await fillField('Recovery key', text);
    await pressControl('Restore');
  }

  async function restoreLibrary() {
    await submitRecoveryKey(
      `Recto recovery key: ${await findRecoveryKey(tablet.engine)}`,
    );
    await findText('Your library is back');
    await waitFor(async () =>
      expect(await phone.services.files.listFiles('raw')).not.toEqual([]),
    );
  }

  it('says when no library has the recovery key', async () => {
    await submitRecoveryKey('a'.repeat(30));

    expect(
      await findText(/^No library on this server has that key/),
    ).toBeOnTheScreen();
  });

  it('restores from a scanned code, which also names the server', async () => {
    const code = encodeRecoveryCode({
      recoveryKey: await findRecoveryKey(tablet.engine),
      serverUrl: server.url,
    });
    await launchApp(await createTestPhone());
    await openSection('Settings');
    await pressControl('Restore my library');
    await pressControl('Scan QR code');

    const scanner = await screen.findByTestId('qr-scanner');
    await act(async () => fireEvent(scanner, 'scan', code));
    await pressControl('Restore');

    expect(await findText('1 work is on this phone.')).toBeOnTheScreen();
  });

  it('restores from a pasted note, which also names the server', async () => {
    const recoveryKey = await findRecoveryKey(tablet.engine);
    phone = await createTestPhone();

    await submitRecoveryKey(
      `Recto recovery key: ${recoveryKey} (server: ${server.url})`,
    );

    expect(await findText('1 work is on this phone.')).toBeOnTheScreen();
  });

  it('renumbers the local work after a restore brings the same inventory number', async () => {
    const {work} = await addWork(phone.catalog, {inventoryNumber: 'A-1'});
    await restoreLibrary();

    await pressControl('Review');
    await pressControl('Renumber 1 work');

    await findText('1 work renumbered');
    expect(
      (await findWorkDetails(phone.catalog, work.id)).work.inventoryNumber,
    ).toMatch(/^INV-/);
  });

  it('lets the user take the conflict copy in Work Detail', async () => {
    await restoreLibrary();
    await setConnectionType('none');
    await editWorks(tablet, {workIds: [workId], fields: {title: 'Salt Marsh'}});
    await editWorks(phone.catalog, {workIds: [workId], fields: {title: 'Fen'}});
    await runCycles(tablet);
    await setConnectionType('wifi');
    await launchApp(phone);

    await pressControl(/^Fen/);
    await pressControl('Review');
    await pressControl('Use this copy');

    await findText('Synced');
    expect(await findText(/^Salt Marsh/)).toBeOnTheScreen();
  });

  it('removes a device and asks to save the new key', async () => {
    await restoreLibrary();
    await pressControl('Close');
    await pressControl('Recovery key and devices');

    await pressControl('Remove Test phone');
    await pressControl('Remove');

    expect(await findControl('I’ve saved it')).toBeOnTheScreen();
    await waitForTextRemoval('Test phone');
  });

  it('reconnects with the new key after this phone was removed', async () => {
    await restoreLibrary();
    const [, {id}] = await listDevices(tablet.engine);
    await revokeDevice(tablet.engine, id);
    await launchApp(phone);

    await pressControl('Reconnect');
    await fillField('Recovery key', await findRecoveryKey(tablet.engine));
    await pressControl('Connect');
    await openSection('Settings');

    expect(await findText(/^Last synced today/)).toBeOnTheScreen();
  });
});
