import {expect, test} from '@playwright/test';
import {PreviewDriver} from '../../dev/PreviewDriver';

test('dragging a work to the bottom edge scrolls the booklet and moves the work to its end', async ({
  page,
}) => {
  const driver = new PreviewDriver(page);
  await page.goto('/?library=sample');
  await driver.controls.getByText('Start the subscription').click();
  await driver.openSection('Studio');
  await driver.pressControl('Portfolio booklet');
  await driver.pressControl('Select all');
  await driver.pressControl(/^Continue/);
  const handle = driver.getControl('Reorder Harbor at Dusk');
  const lastHandle = driver.getControl(/^Reorder/).last();
  const footer = await driver.getControl('Create PDF').boundingBox();

  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(footer.x + footer.width, footer.y, {steps: 20});
  await expect
    .poll(
      async () =>
        (await handle.boundingBox()).y - (await lastHandle.boundingBox()).y,
    )
    .toBeGreaterThan(50);
  await page.mouse.up();

  await expect(lastHandle).toHaveAccessibleName('Reorder Harbor at Dusk');
});
