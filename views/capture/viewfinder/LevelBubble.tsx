import {useEffect, useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {fixedColors, radii, shadows} from '../../../helpers/theme';
import {createThemedStyles} from '../../../helpers/useActiveTheme';
import {useServices} from '../../../helpers/useServices';
import {FRAME_TIMING} from '../frameTiming';
import {useGuidanceListener, useGuidanceValue} from '../useGuidance';

const TRAVEL_PT_PER_DEGREE = 5;
const MAX_TRAVEL_PT = 44;
/** A hand that hovers at the tolerance crosses it many times a second. */
const MIN_HAPTIC_INTERVAL_MS = 1000;

export function LevelBubble(): ReactNode {
  const {clock, haptics} = useServices();
  const styles = useThemedStyles();
  const isLevel = useGuidanceValue(state => state.level?.isLevel);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const hapticTimeMs = useRef(-Infinity);

  useGuidanceListener(({level}) => {
    if (level) {
      const scale = Math.min(
        TRAVEL_PT_PER_DEGREE,
        MAX_TRAVEL_PT / level.tiltDegrees,
      );
      offsetX.set(level.bubbleOffset.x * scale);
      offsetY.set(level.bubbleOffset.y * scale);
    }
  });

  useEffect(() => {
    if (
      isLevel &&
      clock.getTimeMs() - hapticTimeMs.current >= MIN_HAPTIC_INTERVAL_MS
    ) {
      hapticTimeMs.current = clock.getTimeMs();
      haptics.playEffect('selection');
    }
  }, [clock, haptics, isLevel]);

  const bubbleStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(offsetX.get(), FRAME_TIMING)},
      {translateY: withTiming(offsetY.get(), FRAME_TIMING)},
    ],
  }));

  return (
    isLevel !== undefined && (
      <View style={[styles.ring, isLevel && styles.levelRing]}>
        <Animated.View
          style={[styles.bubble, isLevel && styles.levelBubble, bubbleStyle]}
        />
      </View>
    )
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  ring: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: fixedColors.white,
    borderRadius: radii.pill,
    backgroundColor: `${colors.background}30`,
  },
  levelRing: {borderColor: colors.success},
  bubble: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.white,
    boxShadow: shadows.control,
  },
  levelBubble: {backgroundColor: colors.success},
}));
