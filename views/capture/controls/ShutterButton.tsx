import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {Touchable} from '../../../components/Touchable';
import {fixedColors, radii} from '../../../helpers/theme';
import {useActiveTheme} from '../../../helpers/useActiveTheme';
import {FRAME_TIMING} from '../frameTiming';
import {messages} from '../messages';
import {useGuidanceListener, useGuidanceValue} from '../useGuidance';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const DIAMETER_PT = 78;
const RING = {
  cx: DIAMETER_PT / 2,
  cy: DIAMETER_PT / 2,
  r: DIAMETER_PT / 2 - 2,
  strokeWidth: 4,
  fill: 'none',
};
const CIRCUMFERENCE_PT = 2 * Math.PI * RING.r;

interface ShutterButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  /** Whether the ring shows the progress of auto-capture. */
  isCountingDown: boolean;
  onPress: () => void;
}

export function ShutterButton({
  isBusy,
  isDisabled,
  isCountingDown,
  onPress,
}: ShutterButtonProps): ReactElement {
  const {formatMessage} = useIntl();
  const {colors} = useActiveTheme();
  const hasProgress = useGuidanceValue(
    state => isCountingDown && state.autoCaptureProgress > 0,
  );
  const progress = useSharedValue(0);
  useGuidanceListener(state => progress.set(state.autoCaptureProgress));
  const progressProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(
      CIRCUMFERENCE_PT * (1 - progress.get()),
      FRAME_TIMING,
    ),
  }));

  return (
    <Touchable
      aria-label={formatMessage(messages.shutter)}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}>
      <View style={styles.ring}>
        <Svg width={DIAMETER_PT} height={DIAMETER_PT}>
          <Circle
            {...RING}
            stroke={hasProgress ? colors.track : fixedColors.white}
          />
          <AnimatedCircle
            {...RING}
            stroke={colors.success}
            strokeOpacity={hasProgress ? 1 : 0}
            strokeDasharray={[CIRCUMFERENCE_PT, CIRCUMFERENCE_PT]}
            animatedProps={progressProps}
          />
        </Svg>
      </View>
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator color={colors.background} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {width: DIAMETER_PT, height: DIAMETER_PT, alignItems: 'center'},
  // A circle's stroke starts at its right. The progress starts at the top.
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
  disc: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.white,
  },
});
