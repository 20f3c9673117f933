import {writeFile} from 'node:fs/promises';
import sharp from 'sharp';
import {startDrag} from '../../startDrag';
import {
  createTemporaryPath,
  getSampleArtworkPath,
  writeSamplePhoto,
} from '../../writeSamplePhoto';
import {runWithSlowTasks} from '../runWithSlowTasks';
import type {ScreenshotSession} from '../ScreenshotSession';

const EMPTY_WALL_PATH = getSampleArtworkPath('surfaces/plaster-wall');

async function importFiles(
  session: ScreenshotSession,
  paths: string[],
): Promise<void> {
  await session.openEmptyLibrary();
  await session.pickFiles('Import', paths);
}

async function writeBlankPhoto(
  fileName: string,
  width: number,
  height: number,
): Promise<string> {
  const path = await createTemporaryPath(fileName);
  await sharp({create: {width, height, channels: 3, background: 'tan'}}).toFile(
    path,
  );
  return path;
}

export async function showCorners(session: ScreenshotSession): Promise<void> {
  const {mouse} = session.page;
  const corner = session.screen.getByLabel('Bottom right corner');
  await importFiles(
    session,
    await Promise.all(['harbor-dusk', 'lemons'].map(writeSamplePhoto)),
  );
  await corner.waitFor();
  await session.saveScreenshot('correct', 'corners');
  await startDrag(corner, {x: 1, y: 1});
  await session.saveScreenshot('correct', 'loupe');
  await mouse.up();
  await startDrag(corner, {x: -170, y: -130});
  await mouse.up();
  await session.saveScreenshot('correct', 'not-convex');
  await session.pressControl('Rotate');
  await session.pressControl('Detect');
  await session.waitForText(/^(Edges found|Outline 1)/);
  await session.saveScreenshot('correct', 'rotated-and-detected');
  await session.pressControl('Cancel');
  await session.saveScreenshot('correct', 'leaving');
  await session.pressControl('Discard this photo');
  await session.saveScreenshot('correct', 'confirm-discard');
  await session.pressControl('Cancel');
  await session.pressBackButton();
  await session.pressControl('Keep for later');
  await session.waitForText('2 unsaved photos');
  await session.saveScreenshot('library', 'unsaved-photos');
  await session.saveLoadStates('batch-review', () =>
    session.pressControl('Resume'),
  );
  await session.waitForText(/^2 photos/);
  await session.saveLoadStates('correct', () =>
    session.pressControl(/^Photo 2/),
  );
  await corner.waitFor();
}

export async function showLightAndColor(
  session: ScreenshotSession,
): Promise<void> {
  const {page, screen} = session;
  await importFiles(session, [await writeSamplePhoto('harbor-dusk')]);
  await session.pressControl('Light');
  await startDrag(screen.getByLabel('Exposure'), {x: 50, y: 0});
  await session.saveScreenshot('correct', 'light');
  await page.mouse.up();
  await startDrag(session.getControl('Corrected picture'), {x: 0, y: 0});
  await session.saveScreenshot('correct', 'comparing');
  await page.mouse.up();
  await session.pressControl('Reset');
  await session.pressControl('White point');
  await session.pressControl('Pick white');
  await session.saveScreenshot('correct', 'eyedropper');
  await session
    .getControl('Photo to pick white from')
    .click({position: {x: 10, y: 10}});
  await session.saveScreenshot('correct', 'white-point');
  await session.controls.getByLabel('Free storage').selectOption('none');
  await session.pressControl('Save');
  await session.waitForText(/storage is full/);
  await session.saveScreenshot('correct', 'save-failed');
}

export async function showImportProblems(
  session: ScreenshotSession,
): Promise<void> {
  const photoAccess = session.controls.getByLabel('Photo access');
  const textPath = await createTemporaryPath('price list.jpg');
  await writeFile(textPath, 'This file holds text.');
  await session.openEmptyLibrary();
  await photoAccess.selectOption('denied');
  await session.pressControl('Import');
  await session.saveScreenshot('import', 'access-denied');
  await session.pressBackButton();
  await photoAccess.selectOption('granted');
  await session.pickFiles('Import', [
    textPath,
    await writeBlankPhoto('scroll.jpg', 9000, 900),
    await writeBlankPhoto('flatbed scan.jpg', 8000, 7000),
  ]);
  await session.waitForText('2 files weren’t imported');
  await session.saveScreenshot('import', 'failures');
  await session.pressControl('Continue with 1 photo');
  await session.waitForText(/^Will be reduced/);
  await session.saveScreenshot('correct', 'uncertain-and-reduced');
}

export async function showBatchReview(
  session: ScreenshotSession,
): Promise<void> {
  const [firstPath, ...otherPaths] = await Promise.all(
    ['harbor-dusk', 'lemons', 'blue-fern', 'red-field', 'our-house'].map(
      writeSamplePhoto,
    ),
  );
  const blurredPath = await createTemporaryPath('blurred.jpg');
  await sharp(await writeSamplePhoto('arches'))
    .blur(5)
    .toFile(blurredPath);
  await importFiles(session, [
    firstPath,
    blurredPath,
    EMPTY_WALL_PATH,
    ...otherPaths,
  ]);
  await session.pressControl('Review all');
  await session.waitForText(/^7 photos/);
  await session.screen
    .getByRole('progressbar')
    .first()
    .waitFor({state: 'detached'});
  await session.saveScreenshot('batch-review', 'content');
  await session.pressControl('Options for photo 1');
  await session.saveScreenshot('batch-review', 'options');
  await session.pressBackButton();
  await session.pressControl('Save all');
  await session.saveScreenshot('batch-review', 'saving');
}

export async function showRecorrection(
  session: ScreenshotSession,
): Promise<void> {
  await importFiles(session, [await writeSamplePhoto('blue-fern')]);
  await session.pressControl('Save');
  await session.fillField('Title', 'Blue Fern');
  await session.pressControl('Save');
  await session.pressControl('Re-correct');
  await session.pressControl('Full frame');
  await session.saveScreenshot('correct', 'full-frame');
  await session.pressControl('Cancel');
  await session.saveScreenshot('correct', 'confirm-discard-edits');
}

export async function showPickerFailure(
  session: ScreenshotSession,
): Promise<void> {
  await session.openEmptyLibrary();
  await session.controls.getByLabel('Photo access').selectOption('failing');
  await session.pressControl('Import');
  await session.waitForText('Your photos didn’t open');
  await session.saveScreenshot('import', 'picker-failed');
}

export async function showImportProgress(
  session: ScreenshotSession,
): Promise<void> {
  await session.openEmptyLibrary();
  await runWithSlowTasks(session.page, async () => {
    await session.pickFiles('Import', Array(8).fill(EMPTY_WALL_PATH));
    await session.waitForText(/[2-7] of 8/);
    await session.saveScreenshot('import', 'progress');
  });
}
