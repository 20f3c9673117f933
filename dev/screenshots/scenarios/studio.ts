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
  await connection.selectOption('refusing');
  await session.pressControl('Restore');
  await session.saveScreenshot('paywall', 'restore-failed');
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
  const savedToast = session.screen.getByText('Preset saved');
  await session.openSampleLibrary();
  await session.controls.getByText('Start the subscription').click();
  await session.openSection('Studio');
  await session.pressControl(/^Presets/);
  await session.waitForText('No presets yet');
  await session.saveScreenshot('presets', 'empty');
  await session.pressControl('Back');

  await session.openSection('Library');
  await session.pressControl(/^Harbor at Dusk/);
  await session.pressControl('Edit');
  await session.pressControl('Apply preset');
  await session.saveScreenshot('apply-preset', 'empty');
  await session.pressControl('New preset');
  await session.waitForText('Preset name');
  await session.pressControl('Save');
  await session.saveScreenshot('preset-form', 'missing-name');
  await session.fillField('Preset name', 'Small oils');
  await session.fillField('Medium', 'Oil on linen');
  await session.fillField('Height', '30');
  await session.fillField('Width', '40');
  await session.saveScreenshot('preset-form', 'filled');
  await session.pressControl('Save');

  await session.pressControl('Apply preset');
  await savedToast.waitFor({state: 'hidden'});
  await session.pressControl('New preset');
  await session.fillField(
    'Preset name',
    'Winter monotypes '.repeat(5).slice(0, 80),
  );
  await session.fillField('Medium', 'Ink, wax and gesso, '.repeat(6));
  await session.pressControl('Save');
  await session.pressControl('Apply preset');
  await savedToast.waitFor({state: 'hidden'});
  await session.saveScreenshot('apply-preset', 'content');

  await session.page.reload();
  await session.openSection('Studio');
  await session.pressControl(/^Presets/);
  await session.waitForText('Small oils');
  await session.saveScreenshot('presets', 'content');
  await session.pressControl(/^Winter monotypes/);
  await session.pressControl('Delete preset');
  await session.saveScreenshot('preset-form', 'delete');
}

export async function showEmptyStudio(
  session: ScreenshotSession,
): Promise<void> {
  await session.openEmptyLibrary();
  await session.saveLoadStates('saved-documents', async () => {
    await session.openSection('Studio');
    await session.pressControl(/^Saved documents/);
  });
  await session.saveScreenshot('saved-documents', 'empty');
  await session.pressControl('Create a document');

  await session.pressControl(/^Portfolio booklet/);
  await session.pressControl('Subscribe');
  await session.waitForText('No works yet');
  await session.saveScreenshot('work-chooser', 'empty');
}
