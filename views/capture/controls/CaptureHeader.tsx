import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {NavigationButton} from '../../../components/NavigationButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {spacing} from '../../../helpers/theme';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {selectAllSettings, updateSettings} from '../../../store/settings';
import {messages} from '../messages';

export type CaptureMode = 'single' | 'batch';

const MODES: CaptureMode[] = ['single', 'batch'];

interface CaptureHeaderProps {
  /** Null where only a single photo makes sense. */
  mode: CaptureMode | null;
  onModeChange: (mode: CaptureMode) => void;
}

export function CaptureHeader({
  mode,
  onModeChange,
}: CaptureHeaderProps): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const {autoCapture} = useStoreSelector(selectAllSettings);
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        <NavigationButton />
      </View>
      {mode && (
        <SegmentedControl
          accessibilityLabel={formatMessage(messages.mode)}
          options={MODES.map(value => ({
            value,
            label: formatMessage(messages[value]),
          }))}
          value={mode}
          onChange={onModeChange}
        />
      )}
      <Chip
        role="switch"
        label={formatMessage(autoCapture ? messages.autoOn : messages.autoOff)}
        accessibilityLabel={formatMessage(messages.autoCapture)}
        isSelected={autoCapture}
        onPress={() => dispatch(updateSettings({autoCapture: !autoCapture}))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  // About as wide as the chip opposite, which centers the mode control.
  leading: {flexGrow: 1, maxWidth: 78},
});
