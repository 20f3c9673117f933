import LottieView from 'lottie-react-native';
import {useMemo, type ReactElement} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageSourcePropType,
  type ImageStyle,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import blueFern from '../../components/pictures/blue-fern.jpg';
import cutShapes from '../../components/pictures/cut-shapes.jpg';
import lemons from '../../components/pictures/lemons.jpg';
import ourHouse from '../../components/pictures/our-house.jpg';
import {shadows, spacing} from '../../helpers/theme';
import {useActiveTheme} from '../../helpers/useActiveTheme';
import {
  ANIMATION_SIZE_PT,
  createWelcomeAnimation,
} from './createWelcomeAnimation';

/** The animation's canvas is wider than its last frame, and the side pictures reach into that margin. */
const CANVAS_OVERLAP_PT = 36;

export function WelcomeIllustration(): ReactElement {
  const {colors} = useActiveTheme();
  const isMotionReduced = useReducedMotion();
  const animation = useMemo(
    () => createWelcomeAnimation(colors.accent, isMotionReduced),
    [colors.accent, isMotionReduced],
  );
  return (
    <View aria-hidden style={styles.wall}>
      <View style={[styles.column, styles.leftColumn]}>
        <HangingPicture source={blueFern} size={styles.portrait} />
        <HangingPicture source={lemons} size={styles.landscape} />
      </View>
      <View style={[styles.animation, styles.front]}>
        <LottieView
          autoPlay
          loop={false}
          source={animation}
          style={styles.animation}
        />
      </View>
      <View style={[styles.column, styles.rightColumn]}>
        <HangingPicture source={cutShapes} size={styles.square} />
        <HangingPicture source={ourHouse} size={styles.landscape} />
      </View>
    </View>
  );
}

function HangingPicture({
  source,
  size,
}: {
  source: ImageSourcePropType;
  size: ImageStyle;
}): ReactElement {
  return (
    <View style={styles.shadow}>
      <Image source={source} resizeMode="stretch" style={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  wall: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginHorizontal: -spacing.screen,
  },
  animation: {width: ANIMATION_SIZE_PT, height: ANIMATION_SIZE_PT},
  front: {zIndex: 1, marginHorizontal: -CANVAS_OVERLAP_PT},
  column: {gap: spacing.xxl},
  leftColumn: {alignItems: 'flex-end', marginBottom: spacing.md},
  rightColumn: {alignItems: 'flex-start', marginTop: spacing.xl},
  shadow: {boxShadow: shadows.artwork},
  portrait: {width: 104, height: 141},
  landscape: {width: 114, height: 85},
  square: {width: 106, height: 106},
});
