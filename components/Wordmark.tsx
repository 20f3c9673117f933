import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../helpers/theme';
import {commonMessages} from '../i18n/commonMessages';
import {Icon} from './Icon';
import {Text} from './Text';

export function Wordmark(): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.row}>
      <Icon name="corners" />
      <Text variant="title">{formatMessage(commonMessages.appName)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
