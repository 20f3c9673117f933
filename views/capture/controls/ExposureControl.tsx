import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Slider} from '../../../components/Slider';
import {Text} from '../../../components/Text';
import {restartCountdown} from '../../../guidance/guidanceState';
import {formatSign} from '../../../helpers/formatSign';
import {spacing} from '../../../helpers/theme';
import type {ExposureRange} from '../../../services/Camera';
import {messages} from '../messages';
import {useGuidanceStore} from '../useGuidance';

interface ExposureControlProps {
  range: ExposureRange;
  value: number;
  onChange: (value: number) => void;
}

export function ExposureControl({
  range,
  value,
  onChange,
}: ExposureControlProps): ReactElement {
  const {formatMessage} = useIntl();
  const guidanceStore = useGuidanceStore();
  const valueText = formatMessage(
    range.unit === 'ev' ? messages.exposureEv : messages.exposureIndex,
    {sign: formatSign(value), magnitude: Math.abs(value)},
  );

  function changeExposure(nextValue: number): void {
    guidanceStore.updateState(restartCountdown);
    onChange(nextValue);
  }

  return (
    <View style={styles.row}>
      <Icon name="sun" size={16} />
      <View style={styles.slider}>
        <Slider
          accessibilityLabel={formatMessage(messages.exposure)}
          scale={{
            min: range.minimum,
            max: range.maximum,
            step: range.step,
            neutralValue: 0,
          }}
          value={value}
          valueText={valueText}
          onChange={changeExposure}
        />
      </View>
      <Text
        aria-hidden
        variant="caption"
        color="textSecondary"
        align="right"
        style={styles.value}>
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  slider: {flex: 1},
  value: {minWidth: 52, fontVariant: ['tabular-nums']},
});
