import type {PulledRecord, PushedRecord} from '../../../sync/protocol/types';
import {ProtocolClient} from '../../../test/sync/ProtocolClient';
import {
  startMemoryServer,
  type MemoryServer,
} from '../../../test/sync/startMemoryServer';
import {routeSyncRequests} from '../../routeSyncRequests';
import type {ScreenshotSession} from '../ScreenshotSession';

async function setConnectionType(
  session: ScreenshotSession,
  type: string,
): Promise<void> {
  await session.controls.getByLabel('Network').selectOption(type);
}

/** Returns another device's edit of `record`. With `baseRevision` 0 it conflicts. */
function editRecord(
  record: PulledRecord,
  baseRevision: number,
  fields: object,
): PushedRecord {
  return {
    ...record,
    baseRevision,
    updatedAt: new Date().toISOString(),
    data: {...(record.data as object), ...fields},
  };
}

async function showFirstSync(
  session: ScreenshotSession,
  server: MemoryServer,
): Promise<void> {
  await session.openSection('Settings');
  await session.saveScreenshot('sync-settings', 'off');
  await session.pressControl(/^Server/);
  await session.fillField('Server address', 'my server');
  await session.pressControl('Save');
  await session.saveScreenshot('sync-server', 'invalid');
  await session.pressControl('Use the standard server');
  await session.pressControl('Save');

  await setConnectionType(session, 'none');
  await session.pressControl('Sync this library');
  await session.waitForText('You’re offline');
  await session.saveScreenshot('sync-settings', 'offline');
  await session.pressControl('Recovery key and devices');
  await session.saveScreenshot('recovery-key', 'pending');
  await session.pressControl('Back');

  server.fault = {kind: 'delay', delayMs: 500};
  await setConnectionType(session, 'wifi');
  await session.waitForText('Uploading');
  await session.saveScreenshot('sync-settings', 'uploading');
  server.fault = {kind: 'none'};
  await session.waitForText('Last synced today');
}

async function showConflicts(
  session: ScreenshotSession,
  tablet: ProtocolClient,
): Promise<void> {
  const records = await tablet.pullRecords();
  const works = records.filter(({type}) => type === 'work');
  const [collection] = records.filter(({type}) => type === 'collection');
  await tablet.pushRecords([
    editRecord(works[1], works[1].revision, {inventoryNumber: 'INV-2026-0031'}),
    editRecord(works[2], works[2].revision, {inventoryNumber: 'INV-2026-0031'}),
    editRecord(works[0], 0, {
      title: 'Evening Study',
      status: 'sold',
      price: 950,
      location: 'With the framer',
    }),
    editRecord(collection, 0, {name: 'Summer show'}),
  ]);
  await setConnectionType(session, 'cellular');
  await session.pressControl(/^Needs your review/);
  await session.saveScreenshot('sync-review', 'content');
  await session.pressControl(/used twice/);
  await session.saveScreenshot('duplicate-numbers', 'content');
  await session.pressControl('Back');
  await session.pressControl('Evening Study');
  await session.saveScreenshot('conflict-review', 'content');
  await session.pressBackButton();
  await session.pressControl('Back');

  await session.pressControl('Open menu');
  await session.saveScreenshot('menu', 'synced');
  await session.pressControl(/^Library/);
  await session.saveScreenshot('library', 'sync-markers');
  await session.pressControl(/^Evening Study/);
  await session.saveScreenshot('work-detail', 'conflict');
  await session.pressControl('Back');

  await session.openSection('Settings');
  await session.pressControl(/^Needs your review/);
  await session.pressControl(/used twice/);
  await session.pressControl('Renumber 1 work');
  await session.pressControl(/^Dismiss Collection/);
  await session.screen
    .getByText('1 work renumbered')
    .waitFor({state: 'hidden'});
  await session.pressControl('Evening Study');
  await session.pressControl('Keep current');
  await session.waitForText('Nothing to review');
  await session.saveScreenshot('sync-review', 'empty');
  await session.pressControl('Done');
  await session.pressControl('Open menu');
  await session.pressControl(/^Library/);
}

async function showReconnection(
  session: ScreenshotSession,
  server: MemoryServer,
  recoveryKey: string,
): Promise<void> {
  server.fault = {kind: 'refuse', statusCode: 401};
  await setConnectionType(session, 'wifi');
  await session.waitForText('no longer connected');
  await session.saveScreenshot('library', 'sync-disconnected');
  await session.openSection('Settings');
  await session.saveScreenshot('sync-settings', 'disconnected');
  await session.pressControl('Reconnect');
  await session.pressControl('Connect');
  await session.waitForText('No library on this server');
  await session.saveScreenshot('reconnect', 'unknown-key');
  server.fault = {kind: 'none'};
  await session.pressControl('Cancel');

  await session.pressControl('Restore my library');
  await session.saveScreenshot('restore-library', 'form');
  await session.pressControl('Scan QR code');
  await session.saveScreenshot('restore-library', 'scanner');
  await session.pressBackButton();
  await session.fillField('Recovery key', recoveryKey);
  server.fault = {kind: 'delay', delayMs: 3000};
  await session.pressControl('Restore');
  await session.waitForText('Restoring your library');
  await session.saveScreenshot('restore-library', 'progress');
  await session.waitForText('Your library is back');
  await session.saveScreenshot('restore-library', 'done');
}

export async function showSync(session: ScreenshotSession): Promise<void> {
  const server = await startMemoryServer();
  try {
    await routeSyncRequests(session.page, server.url);
    await session.openSampleLibrary();
    await showFirstSync(session, server);

    const recoveryKey = await session.page.evaluate<string>(
      'localStorage.syncRecoveryKey',
    );
    const tablet = await ProtocolClient.registerDevice(server.url, recoveryKey);
    await session.pressControl(/^Save your recovery key/);
    await session.waitForText('This device');
    await session.saveScreenshot('recovery-key', 'content');
    await session.pressControl('I’ve saved it');
    await session.saveScreenshot('recovery-key', 'saved');
    await session.pressControl('Remove Test phone');
    await session.saveScreenshot('recovery-key', 'remove-device');
    await session.pressControl('Cancel');
    await session.pressControl('Delete cloud copy');
    await session.saveScreenshot('recovery-key', 'delete');
    await session.pressControl('Cancel');
    await session.pressControl('Back');

    await showConflicts(session, tablet);
    await showReconnection(session, server, recoveryKey);
  } finally {
    await server.stop();
  }
}
