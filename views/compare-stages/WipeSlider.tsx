import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon} from '../../components/Icon';
import {fitImageSize} from '../../components/stages/fitImageSize';
import {ArtworkImage} from '../../components/works/ArtworkImage';
import {radii, shadows, TOUCH_TARGET_PT} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import type {Size} from '../../imaging/types';
import {messages} from './messages';
import type {NamedStage} from './StageChooser';

interface WipeSliderProps {
  left: NamedStage;
  right: NamedStage;
  bounds: Size;
}

const INITIAL_FRACTION = 0.5;
const SCREEN_READER_STEP_FRACTION = 0.1;
const SCREEN_READER_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Shows `left` up to a draggable divider, and `right` beyond it. */
export function WipeSlider({
  left,
  right,
  bounds,
}: WipeSliderProps): ReactElement {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const size = fitImageSize(right.version, bounds);
  const {width} = size;
  const fraction = useSharedValue(INITIAL_FRACTION);
  // A drag runs on the UI thread, and only its end updates what a screen reader speaks.
  const [settledFraction, setSettledFraction] = useState(INITIAL_FRACTION);

  function moveDivider({x}: {x: number}): void {
    'worklet';
    fraction.set(clamp(x / width, 0, 1));
  }

  function stepDivider({nativeEvent}: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const step = direction * SCREEN_READER_STEP_FRACTION;
    const nextFraction = clamp(settledFraction + step, 0, 1);
    fraction.set(nextFraction);
    setSettledFraction(nextFraction);
  }

  const drag = Gesture.Pan()
    .withTestId('wipe')
    .minDistance(0)
    .onBegin(moveDivider)
    .onUpdate(moveDivider)
    .onFinalize(() => scheduleOnRN(setSettledFraction, fraction.get()));

  // The clip and its content move in opposite directions, which needs no layout pass per frame.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (fraction.get() - 1) * width}],
  }));
  const clippedContentStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (1 - fraction.get()) * width}],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{translateX: fraction.get() * width}],
  }));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={formatMessage(messages.divider)}
        aria-valuetext={formatMessage(messages.dividerValue, {
          leftShare: settledFraction,
          leftName: left.name,
          rightShare: 1 - settledFraction,
          rightName: right.name,
        })}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={stepDivider}
        style={size}>
        <ArtworkImage image={right.version} isFullSize />
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
          <Animated.View style={[styles.clippedContent, clippedContentStyle]}>
            <ArtworkImage image={left.version} bounds={size} isFullSize />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.line} />
          <View style={styles.handle}>
            <Icon name="back" size={14} color="background" />
            <Icon name="next" size={14} color="background" />
          </View>
          <View style={styles.line} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  clip: {overflow: 'hidden'},
  clippedContent: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -TOUCH_TARGET_PT / 2,
    width: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {flex: 1, width: 2, backgroundColor: colors.text},
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
}));
