import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {fixedColors, radii, shadows, TOUCH_TARGET_PT} from '../helpers/theme';
import {useActiveTheme} from '../helpers/useActiveTheme';
import {useServices} from '../helpers/useServices';
import {
  getSliderFraction,
  getSliderValue,
  type SliderScale,
} from './sliderScale';
import {SliderTrack} from './SliderTrack';

interface SliderProps {
  accessibilityLabel: string;
  scale: SliderScale;
  value: number;
  /** The value with its unit, as a screen reader speaks it. */
  valueText: string;
  onChange: (value: number) => void;
  /** Called once per drag or screen reader step, after the last `onChange`. */
  onChangeEnd?: (value: number) => void;
  trackColors?: string[];
}

const THUMB_SIZE_PT = 22;
const SCREEN_READER_STEP_COUNT = 40;
const SCREEN_READER_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export function Slider({
  accessibilityLabel,
  scale,
  value,
  valueText,
  onChange,
  onChangeEnd,
  trackColors,
}: SliderProps): ReactElement {
  const {colors} = useActiveTheme();
  const {haptics} = useServices();
  const travelPt = useSharedValue(0);
  const thumbValue = useSharedValue(value);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) {
      thumbValue.set(value);
    }
  }, [isDragging, thumbValue, value]);

  function reportChange(nextValue: number): void {
    if (nextValue === scale.neutralValue) {
      haptics.playEffect('selection');
    }
    onChange(nextValue);
  }

  function reportChangeEnd(nextValue: number): void {
    onChangeEnd?.(nextValue);
  }

  function moveThumb({x}: {x: number}): void {
    'worklet';
    const nextValue = getSliderValue(
      scale,
      (x - THUMB_SIZE_PT / 2) / travelPt.get(),
    );
    isDragging.set(true);
    if (nextValue !== thumbValue.get()) {
      thumbValue.set(nextValue);
      scheduleOnRN(reportChange, nextValue);
    }
  }

  function releaseThumb(): void {
    'worklet';
    isDragging.set(false);
    scheduleOnRN(reportChangeEnd, thumbValue.get());
  }

  function stepValue({nativeEvent}: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepSize = Math.max(
      scale.step,
      (scale.max - scale.min) / SCREEN_READER_STEP_COUNT,
    );
    const nextValue = getSliderValue(
      scale,
      getSliderFraction(scale, value + direction * stepSize),
    );
    reportChange(nextValue);
    reportChangeEnd(nextValue);
  }

  const dragGesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(moveThumb)
    .onUpdate(moveThumb)
    .onFinalize(releaseThumb);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: getSliderFraction(scale, thumbValue.get()) * travelPt.get()},
    ],
  }));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuetext={valueText}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={stepValue}
        onLayout={({nativeEvent}) =>
          travelPt.set(nativeEvent.layout.width - THUMB_SIZE_PT)
        }
        style={styles.target}>
        <SliderTrack colors={trackColors ?? [colors.track, colors.track]} />
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {height: TOUCH_TARGET_PT, justifyContent: 'center'},
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE_PT,
    height: THUMB_SIZE_PT,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.white,
    boxShadow: shadows.control,
  },
});
