import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {ErrorState} from '../../components/states/ErrorState';
import {MissingImageError} from '../../exporting/errors';
import {fixedColors} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {describeError} from '../../i18n/describeError';
import {messages} from './messages';

interface LoadStatusProps {
  error: unknown;
  onRetry: () => void;
}

/** Stands in for content that is loading, or that failed to load with `error`. */
export function LoadStatus({error, onRetry}: LoadStatusProps): ReactElement {
  const intl = useIntl();
  if (!error) {
    return (
      <ActivityIndicator
        aria-label={intl.formatMessage(commonMessages.loading)}
        size="large"
        color={fixedColors.white}
        style={styles.indicator}
      />
    );
  }
  const fallbackMessage = intl.formatMessage(
    error instanceof MissingImageError
      ? messages.missingImage
      : commonMessages.loadFailedDescription,
  );
  return (
    <ErrorState
      description={describeError(intl, error, fallbackMessage)}
      onRetry={onRetry}
    />
  );
}

const styles = StyleSheet.create({indicator: {flexGrow: 1}});
