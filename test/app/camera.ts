import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {listPendingCaptures} from '../../catalog/captures/pendingCaptures';
import {findField, getVisibleScreen, pressControl} from './interactions';
import {createTestPhone, launchApp} from './launchApp';

const FRAME_INTERVAL_MS = 250;
const VIEWFINDER_SIZE = {width: 300, height: 400};

/** A phone whose clock moves only while the test holds it in front of the scene. */
export async function createCameraPhone(settings = {}) {
  const phone = await createTestPhone(settings);
  const {cameraSimulator, clock} = phone.services;
  let timeMs = Date.now();
  clock.getTimeMs = () => timeMs;
  clock.advance = durationMs => (timeMs += durationMs);
  const emitSamples = () =>
    act(async () => cameraSimulator.emitSamples(timeMs));

  return {
    ...phone,
    listCaptures: () => listPendingCaptures(phone.catalog),
    updateScene: changes => act(() => cameraSimulator.updateScene(changes)),

    /** Delivers frames whose first and last are `durationMs` apart. */
    async holdFor(durationMs, frameIntervalMs = FRAME_INTERVAL_MS) {
      const endTimeMs = timeMs + durationMs;
      await emitSamples();
      while (timeMs < endTimeMs) {
        timeMs = Math.min(endTimeMs, timeMs + frameIntervalMs);
        await emitSamples();
      }
    },
  };
}

/** Launches the app, opens Capture on `scene`, and waits for the camera to run. */
export async function openCamera({settings = {}, scene = {}} = {}) {
  const phone = await createCameraPhone(settings);
  await phone.updateScene(scene);
  await launchApp(phone);
  await pressControl('Capture');
  fireEvent(await findField('Viewfinder'), 'layout', {
    nativeEvent: {layout: VIEWFINDER_SIZE},
  });
  return phone;
}

export function touchViewfinder(
  gesture: 'tap' | 'hold',
  point = {x: 150, y: 200},
) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`viewfinder-${gesture}`), [
      {...point, state: State.ACTIVE},
    ]),
  );
}

export function waitForCaptures(phone, expectedCount) {
  return waitFor(async () => {
    const captures = await phone.listCaptures();
    expect(captures.length).toBe(expectedCount);
    return captures;
  });
}

export function hasText(text) {
  return getVisibleScreen().queryByText(text) !== null;
}
