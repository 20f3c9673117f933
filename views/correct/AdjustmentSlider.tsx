import {useState, type ReactElement} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Slider} from '../../components/Slider';
import {Text} from '../../components/Text';
import {formatSign} from '../../helpers/formatSign';
import {spacing} from '../../helpers/theme';
import {
  ADJUSTMENT_RANGES,
  NEUTRAL_ADJUSTMENTS,
  type ColorAdjustments,
} from '../../imaging/types';
import {messages} from './messages';

interface AdjustmentSliderProps {
  name: keyof ColorAdjustments;
  value: number;
  /** Called for each value during a drag. */
  onPreview: (value: number) => void;
  /** Called once, when the drag ends. */
  onCommit: (value: number) => void;
}

interface SliderOptions {
  step: number;
  valueMessage: MessageDescriptor;
  /** Multiplies the value for display. */
  displayFactor?: number;
  trackColors?: string[];
}

const PERCENT_OPTIONS = {
  step: 0.01,
  valueMessage: messages.signedValue,
  displayFactor: 100,
};

const SLIDER_OPTIONS: Record<keyof ColorAdjustments, SliderOptions> = {
  exposure: {step: 0.05, valueMessage: messages.exposureValue},
  contrast: PERCENT_OPTIONS,
  saturation: PERCENT_OPTIONS,
  whiteTemp: {
    step: 50,
    valueMessage: messages.temperatureValue,
    trackColors: ['#6F9DFF', '#E4E4E2', '#FFB040'],
  },
  whiteTint: {
    step: 1,
    valueMessage: messages.signedValue,
    trackColors: ['#55C070', '#E4E4E2', '#E060D0'],
  },
};

export function AdjustmentSlider({
  name,
  value,
  onPreview,
  onCommit,
}: AdjustmentSliderProps): ReactElement {
  const {formatMessage} = useIntl();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const {
    step,
    valueMessage,
    displayFactor = 1,
    trackColors,
  } = SLIDER_OPTIONS[name];
  const shownValue = draggedValue ?? value;
  const label = formatMessage(messages[name]);
  const valueText = formatMessage(valueMessage, {
    sign: formatSign(shownValue),
    magnitude: Math.abs(shownValue) * displayFactor,
  });

  function previewValue(nextValue: number): void {
    setDraggedValue(nextValue);
    onPreview(nextValue);
  }

  function commitValue(nextValue: number): void {
    setDraggedValue(null);
    onCommit(nextValue);
  }

  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <Text variant="label">{label}</Text>
        <Text variant="label" color="textSecondary" style={styles.value}>
          {valueText}
        </Text>
      </View>
      <Slider
        accessibilityLabel={label}
        scale={{
          ...ADJUSTMENT_RANGES[name],
          step,
          neutralValue: NEUTRAL_ADJUSTMENTS[name],
        }}
        value={shownValue}
        valueText={valueText}
        trackColors={trackColors}
        onChange={previewValue}
        onChangeEnd={commitValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The labels overlap the empty top of the slider's touch target.
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
  },
  value: {fontVariant: ['tabular-nums']},
});
