import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {spacing} from '../../../helpers/theme';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {clampValue} from '../../../imaging/detection/statistics';
import type {Matrix3} from '../../../imaging/geometry/matrix3';
import type {Size} from '../../../imaging/types';
import {
  getWorkBounds,
  projectBounds,
  type Placement,
} from '../../../wall/placement';
import {Pill} from './Pill';

interface SizeLabelProps {
  text: string;
  sizeMeters: Size;
  placement: SharedValue<Placement>;
  wallToView: DerivedValue<Matrix3 | null>;
  viewSize: Size;
}

/** Follows the work's lower edge, and stays inside the view while any of the work is in it. */
export function SizeLabel({
  text,
  sizeMeters,
  placement,
  wallToView,
  viewSize,
}: SizeLabelProps): ReactElement {
  const [labelSize, handleLayout] = useLayoutSize();

  const positionStyle = useAnimatedStyle(() => {
    const homography = wallToView.get();
    const bounds = getWorkBounds(placement.get(), sizeMeters);
    const corners = homography && projectBounds(homography, bounds);
    if (!labelSize || !corners) {
      return {opacity: 0};
    }
    const left = Math.min(...corners.map(corner => corner.x));
    const right = Math.max(...corners.map(corner => corner.x));
    const top = Math.min(...corners.map(corner => corner.y));
    const bottom = Math.max(...corners.map(corner => corner.y));
    const isWorkInView =
      right > 0 && left < viewSize.width && bottom > 0 && top < viewSize.height;
    const x = (left + right - labelSize.width) / 2;
    return {
      opacity: isWorkInView ? 1 : 0,
      transform: [
        {translateX: clampValue(x, 0, viewSize.width - labelSize.width)},
        {translateY: Math.min(bottom, viewSize.height - labelSize.height)},
      ],
    };
  });

  return (
    <Animated.View
      onLayout={handleLayout}
      style={[styles.label, positionStyle]}>
      <Pill text={text} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: '100%',
    padding: spacing.md,
  },
});
