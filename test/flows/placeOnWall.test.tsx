import {act, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  adjustControl,
  expectValue,
  layOutView,
} from '../app/correctInteractions';
import {
  fillField,
  findControl,
  findText,
  pressControl,
} from '../app/interactions';
import {createTestPhone, launchApp} from '../app/launchApp';
import {addWork, createPickedPhoto} from '../createTestCatalog';

const WORK_LABEL = 'Iris on the wall';

let phone;
let room;

beforeEach(async () => {
  phone = await createTestPhone();
  room = phone.services.roomSimulator;
});

async function openPlaceOnWall(dimensions = {height: 60, width: 80}) {
  await addWork(phone.catalog, {title: 'Iris', ...dimensions});
  await launchApp(phone);
  await pressControl(/^Iris/);
  await pressControl('Place on Wall');
}

function fireGesture(testId, events) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), events),
  );
}

async function hangWork(dimensions) {
  await openPlaceOnWall(dimensions);
  await layOutView('ar-view');
  await fireGesture('wall-tap', [{x: 248, y: 200, state: State.ACTIVE}]);
}

function expectSharedFile(pathPattern) {
  return waitFor(() =>
    expect(phone.services.shareSheet.shareFiles).toHaveBeenCalledWith([
      expect.stringMatching(pathPattern),
    ]),
  );
}

describe('AR', () => {
  it('shares a view of the work at its true size', async () => {
    await hangWork();
    await expectValue(WORK_LABEL, '60 × 80 cm · true size');

    await pressControl('Share view');

    await expectSharedFile(/\/Iris on the wall\.jpg$/);
  });

  it('shows the dimensions that a pinch gives', async () => {
    await hangWork();

    await fireGesture('work-pinch', [{scale: 1}, {scale: 1}, {scale: 1.5}]);

    await expectValue(WORK_LABEL, '90 × 120 cm · 150%');
  });

  it('lets a screen reader resize the work', async () => {
    await hangWork();

    await adjustControl(WORK_LABEL, 'decrement');

    await expectValue(WORK_LABEL, '54 × 72 cm · 90%');
  });

  it('lets a screen reader place and move the work', async () => {
    await openPlaceOnWall();
    await layOutView('ar-view');

    await adjustControl(/^Hang the work/, 'activate');
    await adjustControl(WORK_LABEL, 'moveRight');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '52% from the left, 50% from the top',
    );
  });

  it('offers the form for a work without dimensions', async () => {
    await hangWork({});
    await findText('Shown 50 cm wide');

    await pressControl('Add dimensions');

    expect(await findText('Height')).toBeOnTheScreen();
  });

  it('offers a photo after 10 seconds without a wall', async () => {
    room.wallDetection.setValue('notFound');
    await openPlaceOnWall();
    await layOutView('ar-view');

    phone.services.clock.advance(10_000);

    expect(await findControl('Use a photo of the wall')).toBeOnTheScreen();
  });

  it('starts once AR services are installed', async () => {
    room.availability.setValue('needsInstall');
    await openPlaceOnWall();

    await pressControl('Open Google Play');

    expect(await findText('Mapping the room')).toBeOnTheScreen();
  });
});

describe('without AR', () => {
  beforeEach(async () => {
    room.availability.setValue('unsupported');
    await openPlaceOnWall();
  });

  it('returns to the work after the message', async () => {
    await pressControl('Back to the work');

    expect(await findControl('Place on Wall')).toBeOnTheScreen();
  });

  it('shares the work on a photo with a measured reference', async () => {
    phone.services.photoPicker.pickPhotos.mockResolvedValue({
      status: 'picked',
      photos: [await createPickedPhoto()],
    });

    await pressControl('Use a photo of the wall');
    await pressControl('Choose photo');
    await pressControl('Other');
    await fillField('Height', '100,5');
    await fillField('Width', '120');
    await pressControl('Done');
    await pressControl('Next');
    await layOutView('wall-photo');
    await expectValue(WORK_LABEL, '60 × 80 cm · true size');
    await pressControl('Share view');

    await expectSharedFile(/\/Iris on the wall\.jpg$/);
  });
});
