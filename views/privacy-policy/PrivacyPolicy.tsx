import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {Text} from '../../components/Text';
import {spacing} from '../../helpers/theme';
import {messages} from './messages';

const SECTIONS = [
  'device',
  'sync',
  'purchases',
  'components',
  'deletion',
] as const;

export function PrivacyPolicy(): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <Screen>
      <ScreenTitle title={formatMessage(messages.title)} />
      <Text variant="bodyLarge">{formatMessage(messages.summary)}</Text>
      {SECTIONS.map(section => (
        <View key={section} style={styles.section}>
          <Text role="heading" variant="headline">
            {formatMessage(messages[`${section}Title`])}
          </Text>
          <Text color="textSecondary">{formatMessage(messages[section])}</Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.xs, marginTop: spacing.sm},
});
