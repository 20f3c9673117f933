import type {ScreenshotSession} from '../ScreenshotSession';

async function setControls(
  session: ScreenshotSession,
  values: Record<string, number | string>,
): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    const control = session.controls.getByLabel(label, {exact: true});
    await (typeof value === 'number'
      ? control.fill(String(value))
      : control.selectOption(value));
  }
}

/** Turns auto-capture on, and holds the page's clock at 70% of the countdown for a screenshot. */
async function showCountdown(session: ScreenshotSession): Promise<void> {
  const {clock} = session.page;
  const startTimeMs = Date.now();
  await clock.setFixedTime(startTimeMs);
  await session.pressControl('Auto-capture');
  await session.saveScreenshot('capture', 'locked');
  await clock.setFixedTime(startTimeMs + 700);
  await session.saveScreenshot('capture', 'countdown');
  await clock.setSystemTime(Date.now());
}

export async function showGuidance(session: ScreenshotSession): Promise<void> {
  await session.openEmptyLibrary();
  await setControls(session, {Tilt: 3.2, Glare: 0.4});
  await session.pressControl('Capture');
  await session.pressControl('Capture settings');
  await session.saveScreenshot('capture', 'settings');
  await session.pressControl('Histogram');
  await session.pressBackButton();
  await session.waitForText('Reduce reflections');
  await session.saveScreenshot('capture', 'glare');

  await setControls(session, {Tilt: 0, Glare: 0, 'Color cast': 0.6});
  const viewfinder = session.getControl('Viewfinder');
  await viewfinder.click({delay: 1500});
  await session.waitForText('AE/AF locked');
  await session.pressControl('Set white balance');
  await session.saveScreenshot('capture', 'eyedropper');
  const width = await viewfinder.evaluate(element => element.clientWidth);
  await viewfinder.click({position: {x: width / 2, y: 6}});
  await session.waitForText(/\d K$/);
  await session.pressControl('Batch');
  await showCountdown(session);
  await session.waitForText('Ready for the next work');
  await setControls(session, {Artwork: 'blue-fern.jpg', Surface: 'table'});
  await session.getControl('Review 2 photos').waitFor();
  await session.saveScreenshot('capture', 'batch');

  await session.pressControl('Auto-capture');
  await session.pressControl('Capture settings');
  await session.pressControl('Grid');
  await session.pressBackButton();
  await setControls(session, {Distance: 2.6});
  await session.waitForText('Move closer');
  await session.saveScreenshot('capture', 'small-work');
}

export async function showCameraProblems(
  session: ScreenshotSession,
): Promise<void> {
  await session.openEmptyLibrary();
  for (const status of ['requestable', 'blocked', 'unavailable']) {
    await setControls(session, {'Camera permission': status});
    await session.pressControl('Capture');
    await session.waitForText('Import instead');
    await session.saveScreenshot('capture', status);
    await session.pressControl('Close');
  }

  await setControls(session, {
    'Camera permission': 'granted',
    'Free storage': '150 MB',
  });
  await session.pressControl('Capture');
  await session.waitForText('Storage is almost full');
  await session.saveScreenshot('capture', 'low-storage');
  await session.pressControl('Dismiss message');
  for (const [fault, stateName] of [
    ['interruption', 'interrupted'],
    ['startFailure', 'start-failed'],
    ['noMotionSensors', 'no-motion-sensors'],
  ]) {
    await setControls(session, {'Camera fault': fault});
    await session.saveScreenshot('capture', stateName);
  }

  await setControls(session, {'Camera fault': 'captureFailure'});
  await session.pressControl('Take photo');
  await session.waitForText('The photo wasn’t saved');
  await session.saveScreenshot('capture', 'failed');
  await setControls(session, {'Camera fault': 'none', Shake: 1});
  await session.pressControl('Take photo');
  await session.waitForText('This photo looks blurred');
  await session.saveScreenshot('capture', 'blurred');
}
