import type {ScreenshotSession} from '../ScreenshotSession';

export async function showLibraryArchive(
  session: ScreenshotSession,
): Promise<void> {
  await session.openSampleLibrary();
  await session.controls.getByText('Start the subscription').click();
  await session.openSection('Studio');
  const downloadPromise = session.page.waitForEvent('download');
  await session.pressControl('Library ZIP');
  const archivePath = await (await downloadPromise).path();

  await session.openSection('Library');
  await session.pressControl('Select');
  await session.pressControl(/^Harbor at Dusk/);
  await session.pressControl('Delete');
  await session.pressControl('Delete');
  await session.openSection('Settings');
  await session.pressControl(/^Trash/);
  await session.pressControl('Empty');
  await session.pressControl('Delete for good');
  await session.pressControl('Back');

  await session.pressControl('Restore from a library ZIP');
  await session.saveScreenshot('restore-archive', 'start');
  await session.pickFiles('Choose a file', [__filename]);
  await session.waitForText('Nothing was restored');
  await session.saveScreenshot('restore-archive', 'damaged');
  await session.pickFiles('Choose another file', [archivePath]);
  await session.waitForText('Ready to restore');
  await session.saveScreenshot('restore-archive', 'summary');
  await session.pressControl('Restore');
  await session.waitForText('Your library is restored');
  await session.saveScreenshot('restore-archive', 'restored');
}
