import {
  act,
  configure,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';

configure({asyncUtilTimeout: 20_000});

const CONTROL_ROLES = /^(button|radio|checkbox|switch|link)$/;

/** Returns queries for the screen in front. An open sheet hides the content behind it. */
export function getVisibleScreen() {
  return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

export function findText(text) {
  return waitFor(() => getVisibleScreen().getAllByText(text)[0]);
}

/** `state` takes the options of `getByRole`, such as `{checked: true}`. */
export function findControl(name, state = {}) {
  return waitFor(
    () => getVisibleScreen().getAllByRole(CONTROL_ROLES, {name, ...state})[0],
  );
}

export function findField(label) {
  return waitFor(() => getVisibleScreen().getByLabelText(label));
}

export function waitForTextRemoval(text) {
  return waitFor(() =>
    expect(getVisibleScreen().queryAllByText(text).length).toBe(0),
  );
}

/** Waits until the control is on screen and enabled. */
export async function pressControl(name) {
  const control = await findControl(name, {disabled: false});
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function fillField(label, text) {
  const field = await findField(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}

export async function openSection(name) {
  await pressControl('Open menu');
  await pressControl(name);
}

/** Presses Android's back button. */
export function pressBackButton() {
  return act(async () => {
    BackHandler.mockPressBack();
  });
}
