import type {ReactElement} from 'react';
import {RawIntlProvider} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {NewerSchemaError} from '../../catalog/errors';
import {ErrorState} from '../../components/states/ErrorState';
import {Text} from '../../components/Text';
import {spacing, type ColorTheme} from '../../helpers/theme';
import {ThemeContext} from '../../helpers/useActiveTheme';
import {appIntl} from '../../i18n/intl';
import {messages} from './messages';

interface StartupFailureProps {
  componentId: string;
  error: unknown;
  theme: ColorTheme;
  onRetry: () => void;
}

/** Shown when the database cannot be opened. There is no store yet, so it has its own providers. */
export function StartupFailure({
  error,
  theme,
  onRetry,
}: StartupFailureProps): ReactElement {
  const isNewerSchema = error instanceof NewerSchemaError;
  return (
    <RawIntlProvider value={appIntl}>
      <ThemeContext value={theme}>
        <SafeAreaView style={styles.screen}>
          <ScrollView contentContainerStyle={styles.content}>
            <ErrorState
              title={appIntl.formatMessage(
                isNewerSchema ? messages.newerTitle : messages.title,
              )}
              description={appIntl.formatMessage(
                isNewerSchema
                  ? messages.newerDescription
                  : messages.description,
              )}
              onRetry={onRetry}
            />
            <Text
              selectable
              variant="caption"
              color="textSecondary"
              align="center">
              {String(error)}
            </Text>
          </ScrollView>
        </SafeAreaView>
      </ThemeContext>
    </RawIntlProvider>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, padding: spacing.screen},
});
