import type {ScreenshotSession} from '../ScreenshotSession';

export async function showSettings(session: ScreenshotSession): Promise<void> {
  await session.openSampleLibrary();
  await session.pressControl('Select');
  for (const title of [/^Harbor at Dusk/, /^Red Field/, /^Eucalyptus Study/]) {
    await session.pressControl(title);
  }
  await session.pressControl('Delete');
  await session.pressControl('Delete');
  await session.getControl('Undo').waitFor();
  await session.getControl('Undo').waitFor({state: 'hidden'});
  await session.openSection('Settings');
  await session.saveScreenshot('settings', 'content');
  await session.pressControl(/^Artist/);
  await session.saveScreenshot('settings', 'default-artist');
  await session.pressControl('Cancel');
  await session.pressControl(/^About/);
  await session.saveScreenshot('about', 'content');
  await session.pressControl('Privacy policy');
  await session.saveScreenshot('privacy-policy', 'content');
  await session.pressControl('Back');
  await session.pressControl('Open-source licenses');
  await session.saveScreenshot('licenses', 'content');
  await session.pressControl(/pdf-lib/);
  await session.saveScreenshot('licenses', 'notice');
  await session.pressBackButton();
  await session.pressControl('Back');
  await session.pressControl('Back');
  await session.saveLoadStates('trash', () => session.pressControl(/^Trash/));
  await session.pressControl('Restore Eucalyptus Study');
  await session.saveScreenshot('trash', 'content');
  await session.pressControl('Empty');
  await session.saveScreenshot('trash', 'confirm-purge');
  await session.pressControl('Delete for good');
  await session.saveScreenshot('trash', 'empty');
}
