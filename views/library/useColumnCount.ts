import {PixelRatio} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

const TABLET_COLUMN_WIDTH_PT = 200;
const MIN_COLUMN_WIDTH_PT = 110;

/** Columns widen with the system's text size, so that a title's words stay whole. */
export function useColumnCount(): number {
  const scaledWidthPt = useSafeAreaFrame().width / PixelRatio.getFontScale();
  if (scaledWidthPt < 2 * MIN_COLUMN_WIDTH_PT) {
    return 1;
  }
  return Math.max(2, Math.floor(scaledWidthPt / TABLET_COLUMN_WIDTH_PT));
}
