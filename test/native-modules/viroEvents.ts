import {act, screen} from '@testing-library/react-native';

const WALL_ANCHOR = {
  anchorId: 'wall',
  type: 'plane',
  alignment: 'Vertical',
  position: [0, 0, -2],
  rotation: [90, 0, 0],
  scale: [1, 1, 1],
  center: [0, 0, 0],
  width: 0.4,
  height: 0.3,
};

export function getNativeProps(viewName) {
  return screen.UNSAFE_getByType(viewName).props;
}

/** Delivers an event as Viro's native AR scene does. */
export function emitSceneEvent(eventName, nativeEvent) {
  return act(async () =>
    getNativeProps('VRTARScene')[`${eventName}Viro`]({nativeEvent}),
  );
}

export function emitAnchorEvent(eventName, overrides = {}) {
  return emitSceneEvent(eventName, {anchor: {...WALL_ANCHOR, ...overrides}});
}
