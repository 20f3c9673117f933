import type {ScreenshotSession} from '../ScreenshotSession';

const PICTURE_PATHS = [
  'components/pictures/blue-fern.jpg',
  'components/pictures/lemons.jpg',
];

async function scrollToText(
  session: ScreenshotSession,
  text: string,
): Promise<void> {
  await session.screen
    .getByText(text, {exact: true})
    .first()
    .evaluate(element => element.scrollIntoView({block: 'center'}));
}

export async function showWorkDetail(
  session: ScreenshotSession,
): Promise<void> {
  await session.openSampleLibrary();
  await session.saveLoadStates('work-detail', () =>
    session.pressControl(/^Harbor at Dusk/),
  );
  await session.waitForText('Stages');
  await session.saveScreenshot('work-detail', 'content');
  await scrollToText(session, 'Additional photos');
  await session.saveScreenshot('work-detail', 'facts');
  await session.pressControl('Add photo');
  await session.saveScreenshot('work-detail', 'photo-kinds');
  await session.pressBackButton();
  await session.pressControl('More actions');
  await session.saveScreenshot('work-detail', 'menu');
  await session.pressControl('Delete work');
  await session.saveScreenshot('work-detail', 'confirm-delete');
}

export async function showWorkForm(session: ScreenshotSession): Promise<void> {
  await session.openSampleWork();
  await session.saveLoadStates('work-form', () => session.pressControl('Edit'));
  await session.saveScreenshot('work-form', 'content');
  await session.fillField('Medium', 'oil');
  await session.saveScreenshot('work-form', 'suggestions');
  await session.pressControl('Use Oil on canvas');
  await session.fillField('Year', '3025');
  await session.fillField('Height', 'sixty');
  await scrollToText(session, 'Inscriptions');
  await session.saveScreenshot('work-form', 'optional-fields');
  await session.pressControl('Save');
  await session.saveScreenshot('work-form', 'errors');
  await session.fillField('Year', '2025');
  await session.fillField('Height', '80');
  await session.fillField('Width', '60');
  await session.pressControl('Save');
  await session.saveScreenshot('work-form', 'dimension-mismatch');
  await session.pressControl('Keep editing');
  await session.fillField('Height', '60');
  await session.fillField('Width', '80');
  await session.fillField(
    'Inventory number',
    `INV-${new Date().getFullYear()}-0011`,
  );
  await session.pressControl('Save');
  await session.waitForText('has this number');
  await session.saveScreenshot('work-form', 'duplicate-number');
  await session.pressControl('Cancel');
  await session.saveScreenshot('work-form', 'unsaved-changes');
}

export async function showLongestWorkValues(
  session: ScreenshotSession,
): Promise<void> {
  const sentence = 'The long evening light over the northern harbor wall. ';
  await session.openSampleWork('Red Field');
  await session.pressControl('Edit');
  await session.fillField('Title', sentence.repeat(4).slice(0, 200));
  await session.fillField('Artist', sentence.repeat(3).slice(0, 120));
  await session.fillField('Inventory number', 'W'.repeat(40));
  await session.fillField('Notes', sentence.repeat(6));
  await session.fillField('Add tag', `${sentence.slice(0, 40)}, red, large,`);
  await scrollToText(session, 'Tags');
  await session.saveScreenshot('work-form', 'longest-values');
  await session.pressControl('Save');
  await session.waitForText('Stages');
  await session.saveScreenshot('work-detail', 'longest-caption');
  await scrollToText(session, 'Notes');
  await session.saveScreenshot('work-detail', 'longest-facts');
}

export async function showNewWork(session: ScreenshotSession): Promise<void> {
  await session.openEmptyLibrary();
  await session.pickFiles('Import', [PICTURE_PATHS[0]]);
  await session.waitForText('Correct');
  await session.pressControl('Save');
  await session.waitForText('Inventory number');
  await session.saveScreenshot('work-form', 'new-work');
  await scrollToText(session, 'More details');
  await session.saveScreenshot('work-form', 'collapsed');
  await session.pressControl('Save');
  await session.waitForText('Stages');
  await session.saveScreenshot('work-detail', 'untitled');
  await session.pressControl('Add photo');
  await session.pickFiles('Import', [PICTURE_PATHS[1]]);
  await session.pressControl('Save');
  await session.getControl(/^Back,/).scrollIntoViewIfNeeded();
  await session.saveScreenshot('work-detail', 'additional-photo');
  await session.pressControl(/^Back,/);
  await session.saveScreenshot('photo-viewer', 'additional-photo');
  await session.pressControl('Close');
  await session.pressControl('Edit');
  await session.fillField('Height', '10');
  await session.fillField('Width', '40');
  await session.controls.getByLabel('Free storage').selectOption('none');
  await session.pressControl('Save');
  await session.pressControl(/^Apply the dimensions/);
  await session.waitForText('storage is full');
  await session.saveScreenshot('work-form', 'storage-full');
}

export async function showNewWorks(session: ScreenshotSession): Promise<void> {
  await session.openEmptyLibrary();
  await session.pickFiles('Import', PICTURE_PATHS);
  await session.pressControl('Save');
  await session.waitForText('2 of 2');
  await session.pressControl('Save');
  await session.waitForText('Inventory numbers');
  await session.saveScreenshot('shared-fields', 'new-works');
}

export async function showSharedFields(
  session: ScreenshotSession,
): Promise<void> {
  await session.openSampleLibrary();
  await session.pressControl('Select');
  await session.pressControl('Select all');
  await session.pressControl('Edit');
  await session.saveScreenshot('shared-fields', 'blank');
  await session.fillField('Height', '30');
  await session.fillField('Width', '40');
  await session.pressControl('Save');
  await session.saveScreenshot('shared-fields', 'dimension-mismatch');
}

export async function showStages(session: ScreenshotSession): Promise<void> {
  await session.openSampleWork();
  await session.pressControl(/^Blocking in/);
  await session.saveScreenshot('photo-viewer', 'stage');
  await session.screen.getByRole('img', {name: /Blocking in/}).dblclick();
  await session.saveScreenshot('photo-viewer', 'zoomed');
  await session.pressControl('Previous photo');
  await session.pressControl('More actions');
  await session.saveScreenshot('photo-viewer', 'menu');
  await session.pressControl('Change date');
  await session.saveScreenshot('photo-viewer', 'change-date');
  await session.pressBackButton();
  await session.pressControl('More actions');
  await session.pressControl('Delete');
  await session.saveScreenshot('photo-viewer', 'confirm-delete');
  await session.pressControl('Cancel');
  await session.pressControl('Compare');
  await session.saveScreenshot('compare-stages', 'content');
  await session.pressControl(/^Left side/);
  await session.saveScreenshot('compare-stages', 'choose-stage');
  await session.pressBackButton();
  await session.pressControl('Close');
  await session.pressControl('Main image');
  await session.saveScreenshot('photo-viewer', 'main-image');
  await session.pressControl('Close');
  await session.saveScreenshot('work-detail', 'chosen-stage');
}

export async function showExtremeProportions(
  session: ScreenshotSession,
): Promise<void> {
  await session.openSampleLibrary();
  for (const {title, height, width, stateName} of [
    {title: /^Red Field/, height: '200', width: '20', stateName: 'tall-image'},
    {
      title: /^Harbor at Dusk/,
      height: '20',
      width: '300',
      stateName: 'wide-image',
    },
  ]) {
    await session.pressControl(title);
    await session.pressControl('Edit');
    await session.fillField('Height', height);
    await session.fillField('Width', width);
    await session.pressControl('Save');
    await session.pressControl(/^Apply the dimensions/);
    await session.waitForText('Stages');
    await session.saveScreenshot('work-detail', stateName);
    await session.pressControl('Back');
  }
  await session.pressControl('Select');
  await session.saveScreenshot('library', 'extreme-proportions');
}
