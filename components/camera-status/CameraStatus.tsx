import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, ScrollView, StyleSheet} from 'react-native';
import {hasLargeText} from '../../helpers/hasLargeText';
import {fixedColors, spacing} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import type {CameraState} from '../../services/Camera';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {messages} from './messages';

interface CameraStatusProps {
  status: Exclude<CameraState['status'], 'running'>;
  onRetry: () => void;
}

/** Covers the viewfinder while the camera delivers no picture. */
export function CameraStatus({
  status,
  onRetry,
}: CameraStatusProps): ReactElement {
  const {formatMessage} = useIntl();
  if (status === 'stopped') {
    return (
      <ActivityIndicator
        aria-label={formatMessage(messages.cameraStarting)}
        color={fixedColors.white}
        style={styles.cover}
      />
    );
  }
  const hasFailed = status === 'failed';
  return (
    <ScrollView
      role="alert"
      style={styles.cover}
      contentContainerStyle={styles.content}>
      {!hasLargeText() && (
        <Icon name="camera" size={32} color="textSecondary" />
      )}
      <Text role="heading" variant="title" align="center">
        {formatMessage(
          hasFailed ? messages.cameraFailedTitle : messages.interruptedTitle,
        )}
      </Text>
      <Text color="textSecondary" align="center" style={styles.description}>
        {formatMessage(
          hasFailed
            ? messages.cameraFailedDescription
            : messages.interruptedDescription,
        )}
      </Text>
      {hasFailed && (
        <Button
          label={formatMessage(commonMessages.retry)}
          size="small"
          onPress={onRetry}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: {...StyleSheet.absoluteFill, backgroundColor: fixedColors.overlay},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.screen,
  },
  description: {maxWidth: 300},
});
