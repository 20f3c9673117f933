import type {ScreenshotSession} from '../ScreenshotSession';

export async function showPaywall(session: ScreenshotSession): Promise<void> {
  const connection = session.controls.getByLabel('Store connection');
  await session.openEmptyLibrary();
  await session.openSection('Settings');
  await connection.selectOption('refusing');
  await session.pressControl(/^Studio/);
  await session.saveScreenshot('paywall', 'plans-failed');
  await connection.selectOption('slow');
  await session.pressControl('Try again');
  await session.saveScreenshot('paywall', 'loading');
  await session.waitForText('Yearly');
  await session.saveScreenshot('paywall', 'plans');
  await connection.selectOption('online');
  await session.pressControl('Restore');
  await session.saveScreenshot('paywall', 'nothing-to-restore');
  for (const result of ['pending', 'cancelled', 'error']) {
    await session.controls.getByLabel('Purchase result').selectOption(result);
    await session.pressControl('Subscribe');
    await session.saveScreenshot('paywall', result);
  }
  await connection.selectOption('slow');
  await session.pressControl('Subscribe');
  await session.saveScreenshot('paywall', 'purchasing');
}

export async function showPresets(session: ScreenshotSession): Promise<void> {
  await session.openEmptyLibrary();
  await session.controls.getByText('Start the subscription').click();
  await session.openSection('Studio');
  await session.pressControl(/^Presets/);
  await session.saveScreenshot('presets', 'empty');
  await session.pressControl('New preset');
  await session.fillField('Preset name', 'Small oils');
  await session.fillField('Medium', 'Oil on linen');
  await session.fillField('Height', '30');
  await session.fillField('Width', '40');
  await session.saveScreenshot('preset-form', 'filled');
  await session.pressControl('Save');
  await session.saveScreenshot('presets', 'content');
}
