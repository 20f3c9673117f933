import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Linking, StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {useToasts} from '../../components/toasts/useToasts';
import {spacing} from '../../helpers/theme';
import {useServices} from '../../helpers/useServices';
import {useNavigation} from '../../navigation/useNavigation';
import {messages} from './messages';

export function RenewalTerms(): ReactElement {
  const {formatMessage} = useIntl();
  const {billing} = useServices();
  const {openScreen} = useNavigation();
  const {showError} = useToasts();
  return (
    <View>
      <Text variant="caption" color="textSecondary" align="center">
        {formatMessage(messages.renewalTerms)}
      </Text>
      <View style={styles.links}>
        <TextButton
          label={formatMessage(messages.terms)}
          onPress={() => Linking.openURL(billing.termsUrl).catch(showError)}
        />
        <TextButton
          label={formatMessage(messages.privacy)}
          onPress={() => openScreen('PrivacyPolicy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', justifyContent: 'center', gap: spacing.xl},
});
