import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, View} from 'react-native';
import {Screen} from '../../components/Screen';
import {ErrorState} from '../../components/states/ErrorState';
import {Skeleton} from '../../components/states/Skeleton';
import {spacing} from '../../helpers/theme';
import {createThemedStyles, useActiveTheme} from '../../helpers/useActiveTheme';
import {commonMessages} from '../../i18n/commonMessages';
import {describeError} from '../../i18n/describeError';
import {useNavigation} from '../../navigation/useNavigation';
import {EditorHeader, type HeaderLabels} from './EditorHeader';
import {messages} from './messages';

interface EditorPlaceholderProps extends HeaderLabels {
  /** `undefined` while loading. */
  error: unknown;
  onRetry: () => void;
  /** Defaults to closing the screen. */
  onCancel?: () => void;
}

export function EditorPlaceholder({
  error,
  onRetry,
  onCancel,
  ...labels
}: EditorPlaceholderProps): ReactElement {
  const intl = useIntl();
  const styles = useThemedStyles();
  const {colors} = useActiveTheme();
  const {closeScreen} = useNavigation();
  const header = (
    <EditorHeader {...labels} onCancel={onCancel ?? closeScreen} />
  );

  if (error === undefined) {
    return (
      <Screen
        layout="fixed"
        header={header}
        footer={<Skeleton heights={[68, 44]} />}>
        <View aria-hidden style={styles.picture}>
          <ActivityIndicator color={colors.textSecondary} />
        </View>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ErrorState
        title={intl.formatMessage(messages.loadFailedTitle)}
        description={describeError(
          intl,
          error,
          intl.formatMessage(commonMessages.loadFailedDescription),
        )}
        onRetry={onRetry}
      />
    </Screen>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  picture: {
    flex: 1,
    justifyContent: 'center',
    margin: spacing.screen,
    backgroundColor: colors.surface,
  },
}));
