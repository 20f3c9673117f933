import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {addPendingCapture, createPickedPhoto} from '../createTestCatalog';
import {findField, getVisibleScreen, pressControl} from './interactions';
import {launchApp} from './launchApp';

/** In a view of this size, a 4:3 photo spans from (48, 50) to (448, 350) in the corner editor. */
const VIEW_SIZE = {width: 496, height: 400};

/** `files` maps each file name to its bytes, or to `undefined` for a plain photo. */
export async function importFiles(phone, files) {
  const photos = await Promise.all(
    Object.entries(files).map(([fileName, bytes]) =>
      createPickedPhoto(fileName, bytes),
    ),
  );
  phone.services.photoPicker.pickPhotos.mockResolvedValue({
    status: 'picked',
    photos,
  });
  await launchApp(phone);
  await pressControl('Import');
}

/** Opens Correct for one pending capture, or the review grid for several. Plain photos start at the full frame. */
export async function resumeCaptures(phone, count, overrides = {}) {
  for (let batchIndex = 0; batchIndex < count; batchIndex++) {
    await addPendingCapture(phone.catalog, {
      batchId: 'batch',
      batchIndex,
      ...overrides,
    });
  }
  await launchApp(phone);
  await pressControl('Resume');
}

export async function layOutView(testId) {
  const view = await waitFor(() => getVisibleScreen().getByTestId(testId));
  await act(async () =>
    fireEvent(view, 'layout', {nativeEvent: {layout: VIEW_SIZE}}),
  );
}

export function fireGesture(testId, events) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), events),
  );
}

export async function dragHandle(start, offset) {
  await layOutView('corner-editor');
  await fireGesture(
    'corner-drag',
    [0, 0, 0.5, 1].map(fraction => ({
      x: start.x + offset.x * fraction,
      y: start.y + offset.y * fraction,
      translationX: offset.x * fraction,
      translationY: offset.y * fraction,
    })),
  );
}

export async function pickWhite() {
  await pressControl('White point');
  await layOutView('preview-frame');
  await pressControl('Pick white');
  await fireGesture('eyedropper-tap', [{x: 100, y: 100}]);
}

/** Performs a screen reader's action on a slider or a corner. */
export async function adjustControl(label, actionName) {
  const control = await findField(label);
  await act(async () =>
    fireEvent(control, 'accessibilityAction', {nativeEvent: {actionName}}),
  );
}

/** Raises the exposure by 0.1 EV. */
export async function raiseExposure() {
  await pressControl('Light');
  await adjustControl('Exposure', 'increment');
}

export function expectValue(label, text) {
  return waitFor(() =>
    expect(getVisibleScreen().getByLabelText(label)).toHaveAccessibilityValue({
      text,
    }),
  );
}

/** Delays all image processing until the returned function is called. */
export function pauseWorker({services: {workerRuntime}}) {
  const {runTask} = workerRuntime;
  let resumeTasks;
  const resumption = new Promise(resolve => (resumeTasks = resolve));
  workerRuntime.runTask = (...task) => resumption.then(() => runTask(...task));
  return () => {
    workerRuntime.runTask = runTask;
    resumeTasks();
  };
}
