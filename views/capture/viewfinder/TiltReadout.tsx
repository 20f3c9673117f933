import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useToasts} from '../../../components/toasts/useToasts';
import {Touchable} from '../../../components/Touchable';
import {toggleEaselReference} from '../../../guidance/guidanceState';
import {spacing} from '../../../helpers/theme';
import {messages} from '../messages';
import {useGuidanceStore, useGuidanceValue} from '../useGuidance';
import {Badge} from './Badge';

export function TiltReadout(): ReactNode {
  const {formatMessage} = useIntl();
  const {showToast} = useToasts();
  const guidanceStore = useGuidanceStore();
  const tilt = useGuidanceValue(({level}) =>
    level?.isLevel ? 'level' : level?.tiltDegrees,
  );
  const isEasel = useGuidanceValue(({level}) => level?.surface === 'easel');
  if (tilt === undefined) {
    return null;
  }

  function toggleEasel(): void {
    guidanceStore.updateState(toggleEaselReference);
    if (!isEasel) {
      showToast({tone: 'info', message: formatMessage(messages.easelSet)});
    }
  }

  const angle =
    tilt === 'level'
      ? formatMessage(messages.level)
      : formatMessage(messages.tilt, {degrees: tilt});
  const readout = isEasel
    ? formatMessage(messages.easelReadout, {readout: angle})
    : angle;
  return (
    <Touchable
      aria-label={formatMessage(messages.tiltLabel, {readout})}
      accessibilityHint={formatMessage(
        isEasel ? messages.clearEaselHint : messages.setEaselHint,
      )}
      onPress={toggleEasel}
      style={styles.target}>
      <Badge label={readout} color={tilt === 'level' ? 'success' : 'text'} />
    </Touchable>
  );
}

// The touch target is taller than the row of badges.
const styles = StyleSheet.create({target: {marginVertical: -spacing.sm}});
