import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {getColumnStyle} from '../../../components/forms/FieldRow';
import {spacing, TOUCH_TARGET_PT} from '../../../helpers/theme';
import type {WallArtwork} from '../../../wall/wallArtwork';
import {messages} from '../messages';
import {Pill} from './Pill';
import {SizeNotice} from './SizeNotice';
import type {PlacementState} from './usePlacement';

interface PlacementActionsProps {
  artwork: WallArtwork;
  placementState: PlacementState;
  secondaryAction: {label: string; onPress: () => void};
  isSharing?: boolean;
  onShare: () => void;
}

const MIN_BUTTON_WIDTH_PT = 130;

/** The controls under a work that hangs on the wall. */
export function PlacementActions({
  artwork,
  placementState: {placement, setPlacement},
  secondaryAction,
  isSharing,
  onShare,
}: PlacementActionsProps): ReactElement {
  const {formatMessage} = useIntl();
  const buttonStyle = getColumnStyle(MIN_BUTTON_WIDTH_PT);
  return (
    <>
      <View style={styles.hint}>
        {placement.scale === 1 ? (
          <Pill text={formatMessage(messages.gestureHint)} />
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
    </>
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
