import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../helpers/theme';
import {selectSessionWhiteBalance} from '../../../store/captureSession';
import {useStoreSelector} from '../../../store/hooks';
import {messages} from '../messages';
import {useGuidanceValue} from '../useGuidance';
import {Badge} from './Badge';
import {TiltReadout} from './TiltReadout';

export function StatusBadges({
  isFocusLocked,
}: {
  isFocusLocked: boolean;
}): ReactElement {
  const {formatMessage} = useIntl();
  const whiteBalance = useStoreSelector(selectSessionWhiteBalance);
  const hasGlare = useGuidanceValue(state => state.hasGlare);
  return (
    <View style={styles.badges}>
      <TiltReadout />
      {hasGlare && (
        <Badge
          icon="sun"
          color="warning"
          label={formatMessage(messages.glare)}
        />
      )}
      {isFocusLocked && (
        <Badge
          icon="lock"
          color="warning"
          label={formatMessage(messages.focusLocked)}
        />
      )}
      {whiteBalance && (
        <Badge
          icon="dropper"
          label={formatMessage(messages.temperature, {
            ...whiteBalance.correction,
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
});
