import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useShowSheet} from '../../../components/sheets/SheetHost';
import {spacing} from '../../../helpers/theme';
import type {CameraLens} from '../../../services/Camera';
import {messages} from '../messages';
import type {Eyedropper} from '../useEyedropper';
import {CaptureSettings} from './CaptureSettings';

interface ToolRowProps {
  lenses: CameraLens[];
  lens: CameraLens;
  onLensChange: (lens: CameraLens) => void;
  eyedropper: Eyedropper;
}

export function ToolRow({
  lenses,
  lens,
  onLensChange,
  eyedropper,
}: ToolRowProps): ReactElement {
  const {formatMessage} = useIntl();
  const showSheet = useShowSheet();

  function openSettings(): void {
    showSheet(() => (
      <CaptureSettings onResetWhiteBalance={eyedropper.resetWhiteBalance} />
    ));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="dropper"
        variant="surface"
        accessibilityLabel={formatMessage(messages.eyedropper)}
        isSelected={eyedropper.isActive}
        onPress={() => eyedropper.setActive(!eyedropper.isActive)}
      />
      {lenses.length > 1 && (
        <View style={styles.lenses}>
          <SegmentedControl
            isCompact
            accessibilityLabel={formatMessage(messages.lens)}
            options={lenses.map(({zoomFactor}, index) => ({
              value: index,
              label: formatMessage(messages.zoomFactor, {zoomFactor}),
            }))}
            value={lenses.findIndex(
              ({zoomFactor}) => zoomFactor === lens.zoomFactor,
            )}
            onChange={index => onLensChange(lenses[index])}
          />
        </View>
      )}
      <IconButton
        icon="gear"
        variant="surface"
        accessibilityLabel={formatMessage(messages.settings)}
        onPress={openSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  lenses: {flexShrink: 1},
});
