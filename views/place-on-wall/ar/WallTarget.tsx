import {Canvas, Points} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';
import {fixedColors} from '../../../helpers/theme';
import type {Matrix3} from '../../../imaging/geometry/matrix3';
import type {Point, Size} from '../../../imaging/types';
import {
  getWorkBounds,
  INITIAL_PLACEMENT,
  projectBounds,
} from '../../../wall/placement';
import {messages} from '../messages';

interface WallTargetProps {
  sizeMeters: Size;
  wallToView: SharedValue<Matrix3 | null>;
  /** A screen reader's activation has no point. */
  onTap: (viewPoint?: Point) => void;
}

/** Covers the AR view until the work is placed, and outlines the work on the wall that the camera points at. */
export function WallTarget({
  sizeMeters,
  wallToView,
  onTap,
}: WallTargetProps): ReactElement {
  const {formatMessage} = useIntl();
  const bounds = getWorkBounds(INITIAL_PLACEMENT, sizeMeters);
  const points = useDerivedValue(() => {
    const homography = wallToView.get();
    const corners = homography && projectBounds(homography, bounds);
    return corners ? [...corners, corners[0]] : [];
  });
  const outline = {
    points,
    mode: 'polygon',
    style: 'stroke',
    strokeCap: 'round',
  } as const;
  const tap = Gesture.Tap()
    .withTestId('wall-tap')
    .runOnJS(true)
    .onStart(({x, y}) => onTap({x, y}));

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={formatMessage(messages.placeAction)}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={() => onTap()}
        style={StyleSheet.absoluteFill}>
        <Canvas style={StyleSheet.absoluteFill}>
          <Points {...outline} color={fixedColors.overlay} strokeWidth={5} />
          <Points {...outline} color={fixedColors.white} strokeWidth={2.5} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}
