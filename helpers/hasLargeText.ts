import {PixelRatio} from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True at the system's accessibility text sizes, where a layout gives up decoration to make room. */
export function hasLargeText(): boolean {
  return PixelRatio.getFontScale() >= LARGE_FONT_SCALE;
}
