import {runWithSlowTasks} from '../runWithSlowTasks';
import type {ScreenshotSession} from '../ScreenshotSession';

async function startSubscription(session: ScreenshotSession): Promise<void> {
  await session.controls.getByText('Start the subscription').click();
}

async function waitForViewer(session: ScreenshotSession): Promise<void> {
  await session.waitForText(/^Page 1 of/);
}

export async function showWorkDocuments(
  session: ScreenshotSession,
): Promise<void> {
  await session.openSampleLibrary();
  await session.openSection('Studio');
  await session.saveScreenshot('studio', 'locked');
  await startSubscription(session);
  await session.pressControl(/^Passport/);
  await session.waitForText('Harbor at Dusk');
  await session.saveScreenshot('work-chooser', 'single');
  await session.pressControl(/^Harbor at Dusk/);
  await session.saveScreenshot('passport-options', 'top');
  await session.pressControl('More labels');
  await session.pressControl('More labels');
  await session.pressControl('Start at row 2, column 2');
  await session.screen
    .getByText(/^Using a partly used/)
    .scrollIntoViewIfNeeded();
  await session.saveScreenshot('passport-options', 'start-position');
  await session.pressControl('Create PDF');
  await waitForViewer(session);
  await session.saveScreenshot('document-viewer', 'passport');
  await session.pressControl('Back');

  await session.pressControl(/^Certificate/);
  await session.pressControl(/^Blue Fern/);
  await session.pressControl('Issue certificate');
  await waitForViewer(session);
  await session.pressControl('Delete');
  await session.saveScreenshot('document-viewer', 'delete-certificate');
  await session.pressControl('Cancel');
  await session.pressControl('Back');
  await session.pressControl(/^Certificate/);
  await session.pressControl(/^Blue Fern/);
  await session.saveScreenshot('certificate-options', 'already-certified');
  await session.pressControl('Close');
  await session.saveScreenshot('studio', 'subscribed');
  await session.pressControl(/^Saved documents/);
  await session.saveScreenshot('saved-documents', 'content');
  await session.pressControl(/^Actions for Certificate/);
  await session.saveScreenshot('saved-documents', 'actions');
  await session.pressBackButton();

  await session.saveLoadStates('document-viewer', () =>
    session.pressControl(/^Blue Fern/),
  );
}

async function showChooserPlaceholders(
  session: ScreenshotSession,
): Promise<void> {
  const searchField = session.screen.getByPlaceholder(/^Search/);
  await searchField.fill('bronze');
  await session.waitForText('No matches');
  await session.saveScreenshot('work-chooser', 'no-matches');
  await session.saveLoadStates('work-chooser', () =>
    searchField.fill('marble'),
  );
  await session.pressControl('Show all works');
}

export async function showBooklet(session: ScreenshotSession): Promise<void> {
  const {mouse} = session.page;
  await session.openSampleLibrary();
  await startSubscription(session);
  await session.openSection('Studio');
  await session.pressControl(/^Portfolio booklet/);
  await showChooserPlaceholders(session);
  await session.pressControl('Select all');
  await session.pressControl(/^Red Field/);
  await session.saveScreenshot('work-chooser', 'multiple');
  await session.pressControl(/^Continue/);
  await session.pressControl('Cover and text');
  await session.saveScreenshot('booklet-editor', 'text');
  await session.pressControl('Page order');
  await session.saveScreenshot('booklet-editor', 'order');

  const handle = session.getControl('Reorder Blue Fern');
  await handle.hover();
  const bounds = await handle.boundingBox();
  await mouse.down();
  await mouse.move(bounds!.x + 22, bounds!.y - 50, {steps: 8});
  await session.saveScreenshot('booklet-editor', 'dragging');
  await mouse.up();
  await session.saveScreenshot('booklet-editor', 'reordered');
  await handle.click();
  await session.saveScreenshot('booklet-editor', 'move-menu');
  await session.pressControl('Move down');
  await runWithSlowTasks(session.page, async () => {
    await session.pressControl('Create PDF');
    await session.waitForText(/^[3-9] of/);
    await session.saveScreenshot('booklet-editor', 'progress');
  });
  await waitForViewer(session);
  await session.saveScreenshot('document-viewer', 'booklet');
}

export async function showScanner(session: ScreenshotSession): Promise<void> {
  const cameraPermission = session.controls.getByLabel('Camera permission');
  const codeInput = session.controls.getByLabel('Code text');
  await session.openSampleLibrary();
  await session.pressControl(/^Harbor at Dusk/);
  await session.pressControl('Documents');
  await session.saveScreenshot('documents-sheet', 'locked');
  await session.pressControl(/^Certificate/);
  await session.pressControl('Subscribe');
  await waitForViewer(session);
  await session.saveScreenshot('document-viewer', 'certificate');
  await session.pressControl('Back');
  await session.getControl(/^Actions for Certificate/).scrollIntoViewIfNeeded();
  await session.saveScreenshot('work-detail', 'documents');
  await session.pressControl('Back');

  await session.pressControl('Select');
  await session.pressControl(/^Harbor at Dusk/);
  await session.pressControl(/^Red Field/);
  await session.pressControl('Documents');
  await session.saveScreenshot('documents-sheet', 'selection');
  await session.pressBackButton();
  await session.pressControl('Delete');
  await session.waitForText('Delete 2 works?');
  await session.pressControl('Delete');

  await session.waitForText('Undo');
  await session.screen.getByText('Undo').waitFor({state: 'hidden'});
  await cameraPermission.selectOption('blocked');
  await session.pressControl('Scan a label');
  await session.saveScreenshot('scan-label', 'permission-denied');
  await session.pressControl('Close');
  await cameraPermission.selectOption('granted');
  await session.pressControl('Scan a label');
  await session.saveScreenshot('scan-label', 'scanning');
  await codeInput.fill('https://example.com');
  await session.waitForText('Not a Recto label');
  await session.saveScreenshot('scan-label', 'foreign-code');
  await codeInput.fill('work:1234|inv:|title:Winter Orchard');
  await session.pressControl('Scan another');
  await session.waitForText('Not in this library');
  await session.saveScreenshot('scan-label', 'other-library');
  await session.controls.getByText('Show the last opened PDF').click();
  await session.pressControl('Scan another');
  await session.waitForText('This work is in the trash');
  await session.saveScreenshot('scan-label', 'trashed-work');
}

export async function showLongTitle(session: ScreenshotSession): Promise<void> {
  await session.openSampleLibrary();
  await startSubscription(session);
  await session.pressControl(/^Harbor at Dusk/);
  await session.pressControl('Edit');
  await session.fillField('Title', 'Закат над гаванью 黄昏 🌅 '.repeat(8));
  await session.fillField('Artist', '');
  await session.pressControl('Save');

  await session.pressControl('Documents');
  await session.saveScreenshot('documents-sheet', 'subscribed');
  await session.pressControl(/^QR labels/);
  await session.pressControl('US Letter');
  await session.pressControl(/^Avery 5160/);
  await session.getControl('Use 5163').scrollIntoViewIfNeeded();
  await session.saveScreenshot('label-options', 'dense-code');
  await session.pressControl('More labels');
  await session.saveScreenshot('label-options', 'copies');
  await session.pressControl('Change works');
  await session.saveScreenshot('work-chooser', 'long-title');
  await session.pressControl('Cancel');
  await session.pressControl('Close');

  await session.pressControl('Documents');
  await session.pressControl(/^Certificate/);
  await session.fillField('Artist’s name', '');
  await session.pressControl('Issue certificate');
  await session.saveScreenshot('certificate-options', 'missing-artist');
  await session.fillField('Artist’s name', 'فنان');
  await session.pressControl('Issue certificate');
  await waitForViewer(session);
  await session.saveScreenshot('document-viewer', 'long-title');
}

export async function showScannerFailure(
  session: ScreenshotSession,
): Promise<void> {
  await session.openSampleLibrary();
  await session.controls.getByLabel('Scanner').selectOption('failing');
  await session.pressControl('Scan a label');
  await session.waitForText('The camera didn’t start');
  await session.saveScreenshot('scan-label', 'camera-failed');
}
