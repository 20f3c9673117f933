import type {ScreenshotSession} from '../ScreenshotSession';

export async function showFirstLaunch(
  session: ScreenshotSession,
): Promise<void> {
  await session.page.emulateMedia({reducedMotion: 'reduce'});
  await session.openFirstLaunch();
  await session.saveScreenshot('welcome', 'last-frame');
  await session.saveLoadStates('library', () => session.pressControl('Start'));
  await session.waitForText('No works yet');
  await session.saveScreenshot('library', 'empty');
  await session.pressControl('Restore my library');
  await session.saveScreenshot('library', 'restore-sources');
  await session.pressBackButton();
  await session.saveLoadStates('collections', () =>
    session.openSection('Collections'),
  );
  await session.saveScreenshot('collections', 'empty');
}

export async function showStartupFailure(
  session: ScreenshotSession,
): Promise<void> {
  await session.openWithFailingDatabase();
  // This screen reads the color scheme once per startup attempt.
  await session.saveScreenshot('startup-failure', 'database', () =>
    session.openWithFailingDatabase(),
  );
}

export async function showLibrary(session: ScreenshotSession): Promise<void> {
  await session.openSampleLibrary();
  await session.saveScreenshot('library', 'content');
  await session.pressControl('Add a work');
  await session.saveScreenshot('library', 'add-menu');
  await session.pressBackButton();
  await session.pressControl('All collections');
  await session.saveScreenshot('library', 'collection-filter');
  await session.pressBackButton();
  await session.pressControl('Status');
  await session.saveScreenshot('library', 'status-filter');
  await session.pressBackButton();
  await session.fillField('Search title, medium, tag', 'sculpture');
  await session.waitForText('No matches');
  await session.saveScreenshot('library', 'no-matches');
  await session.pressControl('Clear search');
  await session.pressControl('Select');
  await session.pressControl(/^Harbor at Dusk/);
  await session.pressControl(/^Red Field/);
  await session.saveScreenshot('library', 'selecting');
  await session.pressControl('Collection');
  await session.saveScreenshot('library', 'add-to-collection');
  await session.pressBackButton();
  await session.pressControl('Delete');
  await session.saveScreenshot('library', 'confirm-delete');
  await session.pressControl('Delete');
  await session.saveScreenshot('library', 'undo-toast');
}

export async function showCollections(
  session: ScreenshotSession,
): Promise<void> {
  await session.openSampleLibrary();
  await session.pressControl('Open menu');
  await session.saveScreenshot('menu', 'open');
  await session.pressControl('Collections');
  await session.saveScreenshot('collections', 'content');
  await session.pressControl('New collection');
  await session.fillField('Name', 'coast');
  await session.pressControl('Create');
  await session.saveScreenshot('collections', 'duplicate-name');
  await session.pressControl('Cancel');
  await session.pressControl(/^Botanicals/);
  await session.saveScreenshot('collection', 'content');
}

export async function showNewCollection(
  session: ScreenshotSession,
): Promise<void> {
  const longestName = 'Drawings from the last summer at the lake house '
    .repeat(2)
    .slice(0, 80);
  await session.openSampleLibrary();
  await session.openSection('Collections');
  await session.pressControl('New collection');
  await session.fillField('Name', longestName);
  await session.pressControl('Create');
  await session.pressControl(/^Drawings/);
  await session.saveScreenshot('collection', 'empty');
  await session.pressControl('Add works');
  await session.pressControl(/^Red Field/);
  await session.saveScreenshot('add-to-collection', 'content');
  await session.pressControl('Add to collection');
  await session.pressControl('Back');
  await session.saveScreenshot('collections', 'longest-name');
  await session.pressControl(/^Actions for Drawings/);
  await session.saveScreenshot('collections', 'menu');
  await session.pressControl('Delete');
  await session.saveScreenshot('collections', 'confirm-delete');
}
