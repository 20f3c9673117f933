import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {NO_ZOOM, type Zoom} from './pagerGeometry';

interface PagerPageProps {
  index: number;
  isCurrent: boolean;
  pagePitch: number;
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  children: ReactNode;
}

/** Centers its children, and follows the pager's gestures on the UI thread. */
export function PagerPage({
  index,
  isCurrent,
  pagePitch,
  position,
  zoom,
  children,
}: PagerPageProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const {scale, x, y} = isCurrent ? zoom.get() : NO_ZOOM;
    const pageOffset = (index - position.get()) * pagePitch;
    return {
      transform: [{translateX: pageOffset + x}, {translateY: y}, {scale}],
    };
  });
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.page, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: {alignItems: 'center', justifyContent: 'center'},
});
