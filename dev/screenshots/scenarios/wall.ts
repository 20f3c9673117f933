import type {Locator} from '@playwright/test';
import type {Point, Rectangle} from '../../../imaging/types';
import {INITIAL_REFERENCE_CORNERS} from '../../../wall/photoReference';
import {projectBounds} from '../../../wall/placement';
import {getWallToView} from '../../../wall/wallPose';
import {
  A4_SHEET_BOUNDS,
  DOOR_BOUNDS,
  PHOTO_CAMERA,
  PHOTO_SIZE,
  WALL_POSE,
} from '../../room/room';
import type {ScreenshotSession} from '../ScreenshotSession';

const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];

async function selectOption(
  session: ScreenshotSession,
  label: string,
  option: string,
): Promise<void> {
  await session.controls.getByLabel(label, {exact: true}).selectOption(option);
}

async function saveState(
  session: ScreenshotSession,
  stateName: string,
  expectedText: string,
): Promise<void> {
  await session.waitForText(expectedText);
  await session.saveScreenshot('place-on-wall', stateName);
}

async function tapWall(session: ScreenshotSession): Promise<void> {
  const wall = session.getControl(/^Hang the work/);
  const {x, y} = await getCenter(wall);
  await session.page.mouse.click(x, y - 50);
}

function getCenter(target: Locator): Promise<Point> {
  return target.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return {x: x + width / 2, y: y + height / 2};
  });
}

/** Works by coordinates, because the handles of a small reference overlap and cannot be hovered. */
async function dragControl(target: Locator, offset: Point): Promise<void> {
  const {mouse} = target.page();
  const {x, y} = await getCenter(target);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + offset.x, y + offset.y, {steps: 8});
  await mouse.up();
}

async function pinchWork({page, screen}: ScreenshotSession): Promise<void> {
  const {x, y} = await getCenter(screen.getByRole('slider'));
  const devTools = await page.context().newCDPSession(page);
  for (let offset = 50; offset <= 90; offset += 5) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: offset === 50 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {x: x - offset, y},
        {x: x + offset, y},
      ],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

/** Moves the handles from their initial positions onto `bounds` of the simulated wall. */
async function markReference(
  {screen}: ScreenshotSession,
  bounds: Rectangle,
): Promise<void> {
  const handles = CORNER_NAMES.map(name => screen.getByLabel(`${name} corner`));
  const [topLeft, , bottomRight] = await Promise.all(handles.map(getCenter));
  const [start, , end] = INITIAL_REFERENCE_CORNERS;
  const photoWidthPt = (bottomRight.x - topLeft.x) / (end.x - start.x);
  const photoHeightPt = (bottomRight.y - topLeft.y) / (end.y - start.y);
  const corners = projectBounds(
    getWallToView(WALL_POSE, PHOTO_CAMERA, PHOTO_SIZE),
    bounds,
  );
  for (const [index, {x, y}] of (corners ?? []).entries()) {
    const initialCorner = INITIAL_REFERENCE_CORNERS[index];
    await dragControl(handles[index], {
      x: (x / PHOTO_SIZE.width - initialCorner.x) * photoWidthPt,
      y: (y / PHOTO_SIZE.height - initialCorner.y) * photoHeightPt,
    });
  }
}

export async function showWallSearch(
  session: ScreenshotSession,
): Promise<void> {
  await session.openSampleWork();
  await selectOption(session, 'Wall plane', 'notFound');
  await session.saveLoadStates('place-on-wall', () =>
    session.pressControl('Place on Wall'),
  );
  await saveState(session, 'mapping', 'Mapping the room');
  await selectOption(session, 'AR tracking', 'tooDark');
  await saveState(session, 'too-dark', 'Too dark');
  await selectOption(session, 'AR tracking', 'lowDetail');
  await session.waitForText('Low detail');
  await saveState(session, 'low-detail-timeout', 'No wall found yet');
  await tapWall(session);
  await session.saveScreenshot('place-on-wall', 'tap-missed');
}

export async function showWallPlacement(
  session: ScreenshotSession,
): Promise<void> {
  await session.openSampleWork();
  await session.pressControl('Place on Wall');
  await saveState(session, 'wall-found', 'Tap the wall');
  await tapWall(session);
  await saveState(session, 'placed', 'true size');
  await selectOption(session, 'AR tracking', 'movingTooFast');
  await saveState(session, 'moving-too-fast', 'Moving too fast');
  await selectOption(session, 'AR tracking', 'normal');
  await session.controls.getByLabel('Angle to wall').fill('40');
  await pinchWork(session);
  await saveState(session, 'resized', 'Reset size');
  await selectOption(session, 'AR tracking', 'interrupted');
  await saveState(session, 'interrupted', 'AR was interrupted');
}

export async function showWallSizeEstimates(
  session: ScreenshotSession,
): Promise<void> {
  await session.openSampleWork();
  await session.pressControl('Edit');
  await session.fillField('Height', '');
  await session.fillField('Width', '');
  await session.pressControl('Save');
  await session.pressControl('Place on Wall');
  await session.waitForText('Tap the wall');
  await tapWall(session);
  await saveState(session, 'no-dimensions', 'estimated');
  await session.pressControl('Add dimensions');
  await session.fillField('Height', '50');
  await session.fillField('Width', '100');
  await session.pressControl('Save');
  await session.pressControl(/^Keep the photo/);
  await session.waitForText('Tap the wall');
  await tapWall(session);
  await saveState(session, 'other-proportions', 'Sized by long side');
}

export async function showArUnavailable(
  session: ScreenshotSession,
): Promise<void> {
  await session.openSampleWork();
  await selectOption(session, 'Camera permission', 'blocked');
  for (const [availability, stateName] of [
    ['unsupported', 'unsupported'],
    ['needsInstall', 'needs-install'],
    ['checkFails', 'check-failed'],
    ['supported', 'camera-denied'],
  ]) {
    await selectOption(session, 'AR support', availability);
    await session.pressControl('Place on Wall');
    await saveState(session, stateName, 'Use a photo of the wall');
    await session.pressControl('Close');
  }
}

export async function showWallPhoto(session: ScreenshotSession): Promise<void> {
  const {page, screen, controls} = session;
  await session.openSampleWork();
  await selectOption(session, 'AR support', 'unsupported');
  await session.pressControl('Place on Wall');
  await session.pressControl('Use a photo of the wall');
  await saveState(session, 'photo-source', 'Choose photo');
  await session.pressControl('Take photo');
  await session.getControl('Take photo').click({trial: true});
  await saveState(session, 'photo-camera', 'Keep the whole door');
  await selectOption(session, 'Camera fault', 'startFailure');
  await saveState(session, 'photo-camera-failed', 'Close other apps');
  await session.pressControl('Back');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    controls.getByText('Download a wall photo').click(),
  ]);
  await session.pickFiles('Choose photo', [await download.path()]);
  await saveState(session, 'photo-unmarked', 'What did you mark?');
  await markReference(session, DOOR_BOUNDS);
  await session.pressControl('Other');
  await session.fillField('Height', 'tall');
  await session.pressControl('Done');
  await saveState(session, 'photo-size-errors', 'Enter a length.');
  await session.pressControl('Cancel');
  await session.pressControl('Door');
  await session.pressControl('Done');
  await saveState(session, 'photo-marked', '203 × 81 cm');
  await session.pressControl('Next');
  await session.waitForText('true size');
  await dragControl(screen.getByRole('slider'), {x: 0, y: -40});
  await saveState(session, 'photo-placed', 'true size');

  await session.pressControl('Back');
  await dragControl(screen.getByLabel('Top left corner'), {x: 110, y: 30});
  await saveState(session, 'photo-crossed', 'The corners cross');

  await session.pressControl('Back');
  await session.pickFiles('Choose photo', [await download.path()]);
  await markReference(session, A4_SHEET_BOUNDS);
  await session.pressControl('A4 paper');
  await saveState(session, 'photo-marked-sheet', '29.7 × 21 cm');
  await session.pressControl('Next');
  await saveState(session, 'photo-on-sheet', 'true size');
  await dragControl(screen.getByRole('slider'), {x: -150, y: 0});
  await saveState(session, 'photo-uncertain', 'mark a larger object');
}
