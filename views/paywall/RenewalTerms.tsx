import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Linking, StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {useToasts} from '../../components/toasts/useToasts';
import {Touchable} from '../../components/Touchable';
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
    <View style={styles.terms}>
      <Text variant="caption" color="textSecondary" align="center">
        {formatMessage(messages.renewalTerms)}
      </Text>
      <View style={styles.links}>
        <LegalLink
          label={formatMessage(messages.terms)}
          onPress={() => Linking.openURL(billing.termsUrl).catch(showError)}
        />
        <LegalLink
          label={formatMessage(messages.privacy)}
          onPress={() => openScreen('PrivacyPolicy')}
        />
      </View>
    </View>
  );
}

interface LegalLinkProps {
  label: string;
  onPress: () => void;
}

function LegalLink({label, onPress}: LegalLinkProps): ReactElement {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The empty part of the links' touch targets serves as the bottom padding.
  terms: {marginTop: spacing.xs, marginBottom: -spacing.md},
  links: {flexDirection: 'row', justifyContent: 'center', gap: spacing.md},
  link: {justifyContent: 'flex-start', paddingTop: spacing.xs},
  linkLabel: {textDecorationLine: 'underline'},
});
