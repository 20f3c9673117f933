import type {ScreenshotSession} from '../ScreenshotSession';

const PICTURE_PATHS = ['blue-fern', 'lemons'].map(
  name => `components/pictures/${name}.jpg`,
);
const LONGEST_TITLE = 'Evening over the old harbor '.repeat(8).slice(0, 200);
const LONGEST_ARTIST = 'Maximiliane Featherstonehaugh '.repeat(4);

/** Two works without details go to a submission, which asks for what they lack. */
export async function showCaptionForm(
  session: ScreenshotSession,
): Promise<void> {
  await session.openEmptyLibrary();
  await session.pickFiles('Import', PICTURE_PATHS);
  await session.pressControl('Review all');
  await session.pressControl('Save all');
  await session.pressControl('Save');
  await session.pressControl('Select');
  await session.pressControl('Select all');
  await session.pressControl('Export');
  await session.pressControl(/^For a submission/);
  await session.waitForText('2 works have no artist');
  await session.saveScreenshot('submission', 'missing-artist');

  await session.pressControl('Fill in');
  await session.fillField('Artist', LONGEST_ARTIST);
  await session.pressControl(/^Title and size of each work/);
  await session.waitForText('1 of 2');
  await session.saveScreenshot('caption-form', 'blank');
  await session.pressControl('Next');
  await session.waitForText('2 of 2');
  await session.fillField('Title', LONGEST_TITLE);
  await session.fillField('Height', 'sixty');
  await session.pressControl('Done');
  await session.saveScreenshot('caption-form', 'errors');
  await session.fillField('Height', '60');
  await session.pressControl('Done');

  await session.waitForText('2 works lack details');
  await session.saveScreenshot('submission', 'missing-details');
  await session.pressControl('Add to file names: Title');
  await session.getControl(/^Reorder Evening/).scrollIntoViewIfNeeded();
  await session.saveScreenshot('submission', 'longest-values');
}
