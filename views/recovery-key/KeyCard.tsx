import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import {Button} from '../../components/Button';
import {useSyncServerUrl} from '../../components/sync/useSyncSettings';
import {Text} from '../../components/Text';
import {useToasts} from '../../components/toasts/useToasts';
import {fixedColors, radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {useServices} from '../../helpers/useServices';
import {useMarkRecoveryKeySavedMutation} from '../../store/sync';
import {encodeRecoveryCode} from '../../sync/recoveryCode';
import {messages} from './messages';

interface KeyCardProps {
  recoveryKey: string;
  isSaved: boolean;
}

const QR_CODE_SIZE_PT = 148;

export function KeyCard({recoveryKey, isSaved}: KeyCardProps): ReactElement {
  const {formatMessage} = useIntl();
  const {shareText} = useServices();
  const {showError} = useToasts();
  const styles = useThemedStyles();
  const serverUrl = useSyncServerUrl();
  const [markSaved] = useMarkRecoveryKeySavedMutation();
  const groups = recoveryKey.split('-');

  function shareKey(): void {
    shareText(
      formatMessage(messages.sharedText, {recoveryKey, serverUrl}),
    ).catch(showError);
  }

  return (
    <>
      <View style={styles.card}>
        <View
          accessible
          role="img"
          aria-label={formatMessage(messages.qrCode)}
          style={styles.quietZone}>
          <QrCode
            value={encodeRecoveryCode({recoveryKey, serverUrl})}
            size={QR_CODE_SIZE_PT}
          />
        </View>
        <Text selectable variant="headline" align="center" style={styles.key}>
          {`${groups.slice(0, 3).join('-')}\n${groups.slice(3).join('-')}`}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label={formatMessage(messages.saveCopy)}
          variant={isSaved ? 'secondary' : 'primary'}
          icon="share"
          onPress={shareKey}
          style={styles.button}
        />
        {!isSaved && (
          <Button
            label={formatMessage(messages.confirmSaved)}
            variant="secondary"
            onPress={() => markSaved().unwrap().catch(showError)}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.screen,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
  // Scanners need dark modules on a light ground in both themes.
  quietZone: {
    padding: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: fixedColors.white,
  },
  key: {letterSpacing: 1.5},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, maxWidth: '100%'},
}));
