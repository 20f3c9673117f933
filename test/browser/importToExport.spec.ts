import {expect, test} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {PreviewDriver} from '../../dev/PreviewDriver';
import {startDrag} from '../../dev/startDrag';
import {
  decodeImage,
  drawArtworkOnWall,
  readColor,
  readMetadata,
} from '../photos/createPhoto';

const BLUE = [40, 70, 150];
const RED = [170, 50, 40];

/** A blue work with a red square near its top left corner and another near its bottom right. */
function getArtworkColor(x, y) {
  const isOnSquare = [0.1, 0.9].some(
    center => Math.max(Math.abs(x - center), Math.abs(y - center)) < 0.06,
  );
  return isOnSquare ? RED : BLUE;
}

test('exports an imported photo with the corner that the user dragged, after a reload', async ({
  page,
}, testInfo) => {
  const driver = new PreviewDriver(page);
  const photoPath = testInfo.outputPath('photo.png');
  await drawArtworkOnWall({width: 320, height: 240}, getArtworkColor).toFile(
    photoPath,
  );
  await page.goto('/');
  await driver.pressControl('Start');

  await driver.pickFiles('Import', [photoPath]);
  // This moves the corner past the first red square.
  await startDrag(driver.screen.getByLabel('Top left corner'), {x: 40, y: 30});
  await page.mouse.up();
  await expect(driver.getControl('Undo')).toBeEnabled();
  await driver.pressControl('Save');
  await driver.fillField('Title', 'Blue Field');
  await driver.pressControl('Save');
  await driver.getControl('Re-correct').waitFor();

  await page.reload();
  await driver.pressControl(/^Blue Field/);
  await driver.pressControl('Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    driver.pressControl('Share'),
  ]);

  const bytes = await readFile(await download.path());
  const image = await decodeImage(bytes);
  const readColorAt = (x, y) =>
    readColor(image, x * image.width, y * image.height);
  expect(download.suggestedFilename()).toContain('Blue Field');
  expect((await readMetadata(bytes)).format).toBe('png');
  expect(readColorAt(0.1, 0.1)).toEqual(BLUE);
  expect(readColorAt(0.9, 0.9)).toEqual(RED);
  expect(readColorAt(0.98, 0.02)).toEqual(BLUE);
  expect(readColorAt(0.02, 0.98)).toEqual(BLUE);
});
