import {Easing, type WithTimingConfig} from 'react-native-reanimated';

/** Keeps an overlay moving during a detection, when no new analysis arrives. */
export const FRAME_TIMING: WithTimingConfig = {
  duration: 80,
  easing: Easing.linear,
};
