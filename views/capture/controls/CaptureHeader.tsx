import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Chip} from '../../../components/Chip';
import {NavigationButton} from '../../../components/NavigationButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {MaxFontScaleContext} from '../../../components/Text';
import {spacing} from '../../../helpers/theme';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {selectAllSettings, updateSettings} from '../../../store/settings';
import {messages} from '../messages';

export type CaptureMode = 'single' | 'batch';

const MODES: CaptureMode[] = ['single', 'batch'];
/** Fits the three controls at the default text size. */
const UNSCALED_HEADER_WIDTH_PT = 320;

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
  const maxFontScale = Math.max(
    1,
    useSafeAreaFrame().width / UNSCALED_HEADER_WIDTH_PT,
  );
  return (
    <MaxFontScaleContext value={maxFontScale}>
      <View style={styles.header}>
        <View style={styles.leading}>
          <NavigationButton />
        </View>
        {mode && (
          <SegmentedControl
            isCompact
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
          label={formatMessage(
            autoCapture ? messages.autoOn : messages.autoOff,
          )}
          accessibilityLabel={formatMessage(messages.autoCapture)}
          isSelected={autoCapture}
          onPress={() => dispatch(updateSettings({autoCapture: !autoCapture}))}
        />
      </View>
    </MaxFontScaleContext>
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
