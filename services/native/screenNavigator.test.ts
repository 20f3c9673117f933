import {Platform} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {screenNavigator} from './screenNavigator';

jest.mock('react-native-navigation', () => ({
  OptionsModalPresentationStyle: {fullScreen: 'fullScreen'},
  Navigation: {
    mergeOptions: jest.fn(),
    push: jest.fn(),
    setDefaultOptions: jest.fn(),
    setRoot: jest.fn(),
    showModal: jest.fn(),
  },
}));

const SCREEN = {
  name: 'Blank',
  props: {},
  appearance: {backgroundColor: '#FFFFFF', isDark: false},
};

async function showMenuRoot() {
  await screenNavigator.showMenuRoot(SCREEN, SCREEN);
  const {center, left} = Navigation.setRoot.mock.lastCall[0].root.sideMenu;
  return {stackId: center.stack.id, menuId: left.component.id};
}

it('pushes from the menu onto the stack beside it', async () => {
  const {stackId, menuId} = await showMenuRoot();

  await screenNavigator.pushScreen(menuId, SCREEN);

  expect(Navigation.push).toHaveBeenLastCalledWith(stackId, expect.anything());
});

it("pushes from any other screen onto that screen's stack", async () => {
  await showMenuRoot();

  await screenNavigator.pushScreen('Component7', SCREEN);

  expect(Navigation.push).toHaveBeenLastCalledWith(
    'Component7',
    expect.anything(),
  );
});

it('gives the menu of a new root a new ID', async () => {
  const firstRoot = await showMenuRoot();

  const secondRoot = await showMenuRoot();

  expect(secondRoot.menuId).not.toBe(firstRoot.menuId);
});

it('on Android, closes the menu without animation under a modal', async () => {
  Platform.OS = 'android';
  const {stackId} = await showMenuRoot();

  await screenNavigator.showModal(SCREEN);

  expect(Navigation.mergeOptions).toHaveBeenLastCalledWith(stackId, {
    sideMenu: {left: {visible: false, animate: false}},
  });
});
