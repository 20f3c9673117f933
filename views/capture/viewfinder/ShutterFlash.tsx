import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {fixedColors, MOTION_DURATION_MS} from '../../../helpers/theme';

/** Darkens the picture for an instant when a photo is taken. */
export function ShutterFlash({
  isTakingPhoto,
}: {
  isTakingPhoto: boolean;
}): ReactElement {
  const opacity = useSharedValue(0);

  useEffect(() => {
    if (isTakingPhoto) {
      opacity.set(1);
      opacity.set(withTiming(0, {duration: MOTION_DURATION_MS}));
    }
  }, [isTakingPhoto, opacity]);

  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return <Animated.View style={[styles.flash, fadeStyle]} />;
}

const styles = StyleSheet.create({
  flash: {...StyleSheet.absoluteFill, backgroundColor: fixedColors.overlay},
});
