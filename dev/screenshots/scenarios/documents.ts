import type {ScreenshotSession} from '../ScreenshotSession';

async function startDocument(
  session: ScreenshotSession,
  name: RegExp,
): Promise<void> {
  await session.openSampleLibrary();
  await session.openSection('Studio');
  await session.saveScreenshot('studio', 'locked');
  await session.pressControl(name);
}

async function waitForViewer(session: ScreenshotSession): Promise<void> {
  await session.waitForText(/^Page 1 of/);
}

export async function showWorkDocuments(
  session: ScreenshotSession,
): Promise<void> {
  await startDocument(session, /^Passport/);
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
}

export async function showBooklet(session: ScreenshotSession): Promise<void> {
  const {mouse} = session.page;
  await startDocument(session, /^Portfolio booklet/);
  await session.pressControl('Select all');
  await session.pressControl(/^Red Field/);
  await session.saveScreenshot('work-chooser', 'multiple');
  await session.pressControl(/^Continue/);
  await session.saveScreenshot('booklet-editor', 'cover');

  await session
    .getControl(/^Reorder/)
    .nth(5)
    .scrollIntoViewIfNeeded();
  const handle = session.getControl('Reorder Blue Fern');
  await handle.hover();
  const bounds = await handle.boundingBox();
  await mouse.down();
  await mouse.move(bounds!.x + 22, bounds!.y - 70, {steps: 8});
  await session.saveScreenshot('booklet-editor', 'dragging');
  await mouse.up();
  await session.saveScreenshot('booklet-editor', 'reordered');
  await session.pressControl('Create PDF');
  await session.saveScreenshot('booklet-editor', 'progress');
}

export async function showEmptyStudio(
  session: ScreenshotSession,
): Promise<void> {
  await session.openEmptyLibrary();
  await session.openSection('Studio');
  await session.pressControl(/^Saved documents/);
  await session.saveScreenshot('saved-documents', 'empty');
  await session.pressControl('Create a document');
  await session.pressControl(/^Spec sheet/);
  await session.saveScreenshot('work-chooser', 'empty');
}
