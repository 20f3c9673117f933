import type {PulledRecord} from '../../../sync/protocol/types';
import {ProtocolClient} from '../../../test/sync/ProtocolClient';
import {
  startMemoryServer,
  type MemoryServer,
} from '../../../test/sync/startMemoryServer';
import {routeSyncRequests} from '../../routeSyncRequests';
import type {ScreenshotSession} from '../ScreenshotSession';

const TOMBSTONE = {purged: true, fileHashes: [], data: null};

/** Syncs the sample library, and runs `runSteps` on the Settings screen with a second device. */
async function runWithSyncedLibrary(
  session: ScreenshotSession,
  runSteps: (tablet: ProtocolClient, server: MemoryServer) => Promise<void>,
): Promise<void> {
  const server = await startMemoryServer();
  try {
    await routeSyncRequests(session.page, server.url);
    await session.openSampleLibrary();
    await session.openSection('Settings');
    await session.pressControl('Sync this library');
    await session.waitForText('Last synced today');
    const recoveryKey = await session.page.evaluate<string>(
      'localStorage.syncRecoveryKey',
    );
    const tablet = await ProtocolClient.registerDevice(server.url, recoveryKey);
    await runSteps(tablet, server);
  } finally {
    await server.stop();
  }
}

async function findRecords(
  tablet: ProtocolClient,
  fieldName: string,
  value: string,
): Promise<PulledRecord[]> {
  const records = await tablet.pullRecords();
  return records.filter(
    ({data}) => (data as Record<string, unknown> | null)?.[fieldName] === value,
  );
}

/** Pushes `changes` from `tablet`. Going offline and online again starts a sync in the preview. */
async function syncChanges(
  session: ScreenshotSession,
  tablet: ProtocolClient,
  records: PulledRecord[],
  changes: Partial<PulledRecord>,
): Promise<void> {
  await tablet.pushRecords(
    records.map(record => ({
      ...record,
      ...changes,
      baseRevision: record.revision,
      updatedAt: new Date().toISOString(),
    })),
  );
  const network = session.controls.getByLabel('Network');
  await network.selectOption('none');
  await network.selectOption('wifi');
}

async function openWork(
  session: ScreenshotSession,
  title: string,
): Promise<void> {
  await session.pressControl('Open menu');
  await session.pressControl(/^Library/);
  await session.pressControl(new RegExp(`^${title}`));
  await session.waitForText('Stages');
}

export function showPurgedStages(session: ScreenshotSession): Promise<void> {
  return runWithSyncedLibrary(session, async tablet => {
    const [work] = await findRecords(tablet, 'title', 'Harbor at Dusk');
    const children = await findRecords(tablet, 'workId', work.id);
    await openWork(session, 'Harbor at Dusk');
    await session.pressControl(/^Blocking in/);
    await session.pressControl('Compare');
    await syncChanges(session, tablet, children, TOMBSTONE);
    await session.waitForText('Nothing to compare yet');
    await session.saveScreenshot('compare-stages', 'empty');
    await session.pressBackButton();
    await session.waitForText('No photo to show');
    await session.saveScreenshot('photo-viewer', 'empty');
    await session.pressBackButton();
    await session.screen
      .getByText('hasn’t reached this phone')
      .evaluate(element => element.scrollIntoView({block: 'end'}));
    await session.saveScreenshot('work-detail', 'image-pending');
  });
}

export function showPurgedWork(session: ScreenshotSession): Promise<void> {
  return runWithSyncedLibrary(session, async tablet => {
    const works = await findRecords(tablet, 'title', 'Harbor at Dusk');
    await openWork(session, 'Harbor at Dusk');
    await session.pressControl('Export');
    await session.pressControl(/^For a submission/);
    await session.waitForText('File names');
    await syncChanges(session, tablet, works, TOMBSTONE);
    await session.waitForText('Nothing to export');
    await session.saveScreenshot('submission', 'empty');
    await session.pressBackButton();
    await session.waitForText('This work is gone');
    await session.saveScreenshot('work-detail', 'purged');
  });
}

export function showEmptyExport(session: ScreenshotSession): Promise<void> {
  return runWithSyncedLibrary(session, async tablet => {
    const works = await findRecords(tablet, 'title', 'Harbor at Dusk');
    await openWork(session, 'Harbor at Dusk');
    await session.pressControl('Export');
    await syncChanges(session, tablet, works, TOMBSTONE);
    await session.waitForText('Nothing to export');
    await session.saveScreenshot('export', 'empty');
  });
}

export function showTrashedWork(session: ScreenshotSession): Promise<void> {
  return runWithSyncedLibrary(session, async tablet => {
    const [work] = await findRecords(tablet, 'title', 'Harbor at Dusk');
    await openWork(session, 'Harbor at Dusk');
    await syncChanges(session, tablet, [work], {
      data: {
        ...(work.data as object),
        deleted: true,
        deletedAt: new Date().toISOString(),
      },
    });
    await session.waitForText('This work is in the trash');
    await session.saveScreenshot('work-detail', 'trashed');
  });
}

export function showDeviceListFailure(
  session: ScreenshotSession,
): Promise<void> {
  return runWithSyncedLibrary(session, async (_tablet, server) => {
    server.fault = {kind: 'refuse', statusCode: 500};
    await session.pressControl(/^Save your recovery key/);
    await session.screen
      .getByText('Devices didn’t load')
      .scrollIntoViewIfNeeded();
    await session.saveScreenshot('recovery-key', 'devices-failed');
  });
}
