import {useEffect, type ReactElement} from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from '../../../helpers/theme';
import {createThemedStyles} from '../../../helpers/useActiveTheme';
import type {FocusTarget} from '../useFocus';

const SIZE_PT = 68;
const TAP_VISIBLE_DURATION_MS = 1200;
const TIMING = {duration: MOTION_DURATION_MS};

/** Marks a tap briefly, and a lock for as long as it holds. */
export function FocusMarker({
  target: {point, status},
}: {
  target: FocusTarget;
}): ReactElement {
  const styles = useThemedStyles();
  const scale = useSharedValue(1);
  const opacity = useSharedValue(1);
  const isTemporary = status === 'metered';

  useEffect(() => {
    scale.set(1.4);
    scale.set(withTiming(1, TIMING));
    opacity.set(1);
    if (isTemporary) {
      // Reduce Motion would skip the delay, and the marker would never show.
      opacity.set(
        withDelay(
          TAP_VISIBLE_DURATION_MS,
          withTiming(0, TIMING),
          ReduceMotion.Never,
        ),
      );
    }
  }, [isTemporary, opacity, point, scale]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{scale: scale.get()}],
  }));

  return (
    <Animated.View
      style={[
        styles.marker,
        {left: point.x - SIZE_PT / 2, top: point.y - SIZE_PT / 2},
        animatedStyle,
      ]}
    />
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  marker: {
    position: 'absolute',
    width: SIZE_PT,
    height: SIZE_PT,
    borderWidth: 1.5,
    borderColor: colors.warning,
    borderRadius: 4,
  },
}));
