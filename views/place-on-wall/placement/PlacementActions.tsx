import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {getColumnStyle} from '../../../components/forms/FieldRow';
import {hasLargeText} from '../../../helpers/hasLargeText';
import {spacing, TOUCH_TARGET_PT} from '../../../helpers/theme';
import type {WallArtwork} from '../../../wall/wallArtwork';
import {ControlPanel} from '../ControlPanel';
import {messages} from '../messages';
import {describeSize} from './describeSize';
import {Pill} from './Pill';
import {SizeNotice} from './SizeNotice';
import type {PlacementState} from './usePlacement';

interface PlacementActionsProps {
  artwork: WallArtwork;
  placementState: PlacementState;
  secondaryAction: {label: string; onPress: () => void};
  isScaleUncertain?: boolean;
  isSharing?: boolean;
  onShare: () => void;
}

const MIN_BUTTON_WIDTH_PT = 130;

/** The controls under a work that hangs on the wall. */
export function PlacementActions({
  artwork,
  placementState: {placement, setPlacement},
  secondaryAction,
  isScaleUncertain = false,
  isSharing,
  onShare,
}: PlacementActionsProps): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const hint = isScaleUncertain
    ? messages.uncertainScaleHint
    : messages.gestureHint;
  const buttonStyle = getColumnStyle(MIN_BUTTON_WIDTH_PT);
  const buttons = (
    <View style={styles.buttons}>
      <Button {...secondaryAction} variant="secondary" style={buttonStyle} />
      <Button
        label={formatMessage(messages.shareView)}
        icon="share"
        isBusy={isSharing}
        onPress={onShare}
        style={buttonStyle}
      />
    </View>
  );

  return (
    <ControlPanel buttons={buttons}>
      {hasLargeText() && (
        <Pill
          text={describeSize(intl, artwork, placement.scale, isScaleUncertain)}
        />
      )}
      <View style={styles.hint}>
        {placement.scale === 1 ? (
          <Pill text={formatMessage(hint)} />
        ) : (
          <Button
            label={formatMessage(messages.resetSize)}
            icon="undo"
            variant="secondary"
            size="small"
            onPress={() => setPlacement({...placement, scale: 1})}
          />
        )}
      </View>
      <SizeNotice artwork={artwork} />
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  // One height for the hint and the button, so that a pinch does not resize the photo above.
  hint: {
    minHeight: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
