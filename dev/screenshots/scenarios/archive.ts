import {runWithSlowTasks} from '../runWithSlowTasks';
import type {ScreenshotSession} from '../ScreenshotSession';

/** Returns the path of the downloaded ZIP. */
async function showExport(session: ScreenshotSession): Promise<string> {
  const freeStorage = session.controls.getByLabel('Free storage');
  await session.controls.getByText('Start the subscription').click();
  await session.openSection('Studio');
  await session.getControl(/^Saved documents/).scrollIntoViewIfNeeded();
  const downloadPromise = session.page.waitForEvent('download');
  await runWithSlowTasks(session.page, async () => {
    await session.pressControl('Library ZIP');
    await session.waitForText(/^Packing [3-9]/);
    await session.saveScreenshot('studio', 'archive-progress');
  });
  const archivePath = await (await downloadPromise).path();

  await freeStorage.selectOption('none');
  await session.pressControl('Library ZIP');
  await session.saveScreenshot('studio', 'archive-no-space');
  await freeStorage.selectOption('32 GB');
  return archivePath;
}

async function purgeWork(session: ScreenshotSession): Promise<void> {
  await session.openSampleLibrary();
  await session.pressControl('Select');
  await session.pressControl(/^Harbor at Dusk/);
  await session.pressControl('Delete');
  await session.waitForText(/^Delete .*\?/);
  await session.pressControl('Delete');
  await session.openSection('Settings');
  await session.pressControl(/^Trash/);
  await session.pressControl('Empty');
  await session.pressControl('Delete for good');
  await session.waitForText(/trash is empty/i);
  await session.page.reload();
}

export async function showLibraryArchive(
  session: ScreenshotSession,
): Promise<void> {
  const databaseReads = session.controls.getByLabel('Database reads');
  await session.openSampleLibrary();
  const archivePath = await showExport(session);
  await purgeWork(session);

  await session.openSection('Settings');
  await session.pressControl('Restore from a library ZIP');
  await session.saveScreenshot('restore-archive', 'start');
  await session.pickFiles('Choose a file', [__filename]);
  await session.waitForText('Nothing was restored');
  await session.saveScreenshot('restore-archive', 'damaged');

  await databaseReads.selectOption('stalled');
  await session.pickFiles('Choose another file', [archivePath]);
  await session.saveScreenshot('restore-archive', 'checking');
  await databaseReads.selectOption('normal');
  await session.waitForText('Ready to restore');
  await session.saveScreenshot('restore-archive', 'summary');

  await databaseReads.selectOption('stalled');
  await session.pressControl('Restore');
  await session.saveScreenshot('restore-archive', 'restoring');
  await databaseReads.selectOption('normal');
  await session.waitForText('12 works are on this phone');
  await session.saveScreenshot('restore-archive', 'restored');

  await session.pressControl('Go to the Library');
  await session.openSection('Settings');
  await session.pressControl('Restore from a library ZIP');
  await session.pickFiles('Choose a file', [archivePath]);
  await session.waitForText('Nothing to add');
  await session.saveScreenshot('restore-archive', 'up-to-date');
}
