import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {Wordmark} from '../../components/Wordmark';
import {hasLargeText} from '../../helpers/hasLargeText';
import {MAX_BAR_FONT_SCALE, spacing} from '../../helpers/theme';
import {useScreenIdentity} from '../../navigation/ScreenContext';
import {useStoreDispatch} from '../../store/hooks';
import {updateSettings} from '../../store/settings';
import {messages} from './messages';
import {WelcomeIllustration} from './WelcomeIllustration';

export function Welcome(): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const {router} = useScreenIdentity();

  function openLibrary(): void {
    dispatch(updateSettings({onboarded: true}));
    router.showRoot('Library');
  }

  return (
    <Screen
      header={<Header leading={<Wordmark />} />}
      footer={
        <>
          <Button label={formatMessage(messages.start)} onPress={openLibrary} />
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatMessage(messages.privacy)}
          </Text>
        </>
      }>
      {!hasLargeText() && <WelcomeIllustration />}
      <View style={styles.texts}>
        <Text role="heading" variant="display">
          {formatMessage(messages.title)}
        </Text>
        <Text variant="bodyLarge" color="textSecondary">
          {formatMessage(messages.description)}
        </Text>
      </View>
      {/* With large text, the illustration would push the headline out of view. */}
      {hasLargeText() && <WelcomeIllustration />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  texts: {gap: spacing.md, maxWidth: 320, marginBottom: spacing.xl},
});
