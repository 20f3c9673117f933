import type {ScreenshotSession} from '../ScreenshotSession';

export async function showExport(session: ScreenshotSession): Promise<void> {
  await session.openSampleLibrary();
  await session.pressControl('Select');
  await session.pressControl(/^Harbor at Dusk/);
  await session.saveLoadStates('export', () => session.pressControl('Export'));
  await session.waitForText('PNG for your archive');
  await session.saveScreenshot('export', 'one-work');
  await session.pressBackButton();
  await session.pressControl(/^Red Field/);
  await session.pressControl(/^Eucalyptus Study/);
  await session.pressControl('Export');
  await session.pressControl(/^JPEG for sharing/);
  await session.pressControl('2048 px');
  await session.saveScreenshot('export', 'several-works');

  await session.pressControl(/^For a submission/);
  await session.waitForText('File names');
  await session.saveScreenshot('submission', 'rules');
  await session.pressControl('Black');
  await session.saveScreenshot('submission', 'padded');
  await session.pressControl(/^Anonymous/);
  await session.screen.getByText('03.jpg').scrollIntoViewIfNeeded();
  await session.saveScreenshot('submission', 'order');
  await session.fillField('Long edge (px)', '20');
  await session.fillField('File names', '{surname}');
  await session.pressControl('Share files');
  await session.saveScreenshot('submission', 'invalid-rules');
  await session.fillField('Long edge (px)', '1920');
  await session.fillField('File names', '{number} {title}');
  await session.fillField('Size limit (MB)', '0.01');
  await session.pressControl('Share files');
  await session.waitForText(/needs at least/);
  await session.saveScreenshot('submission', 'size-cap-exceeded');
}
