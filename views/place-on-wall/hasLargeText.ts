import {PixelRatio} from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.4;

export function hasLargeText(): boolean {
  return PixelRatio.getFontScale() > MAX_REGULAR_FONT_SCALE;
}
