import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {spacing} from '../../helpers/theme';
import {messages} from './messages';

const BENEFITS = [
  messages.documentsBenefit,
  messages.labelsBenefit,
  messages.archiveBenefit,
];

export function Benefits(): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.list}>
      <Text role="heading" variant="display">
        {formatMessage(messages.title)}
      </Text>
      {BENEFITS.map(benefit => (
        <View key={benefit.id} style={styles.benefit}>
          <Icon name="check" size={20} />
          <Text style={styles.benefitText}>{formatMessage(benefit)}</Text>
        </View>
      ))}
      <Text variant="caption" color="textSecondary">
        {formatMessage(messages.alwaysFree)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  benefit: {flexDirection: 'row', gap: spacing.sm},
  benefitText: {flex: 1},
});
