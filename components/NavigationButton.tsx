import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../i18n/commonMessages';
import {useNavigation} from '../navigation/useNavigation';
import {IconButton} from './IconButton';

export function NavigationButton(): ReactElement {
  const {formatMessage} = useIntl();
  const {presentation, openMenu, closeScreen} = useNavigation();

  if (presentation === 'section') {
    return (
      <IconButton
        icon="menu"
        edge="start"
        accessibilityLabel={formatMessage(commonMessages.openMenu)}
        onPress={openMenu}
      />
    );
  }
  const kind = presentation === 'push' ? 'back' : 'close';
  return (
    <IconButton
      icon={kind}
      edge="start"
      accessibilityLabel={formatMessage(commonMessages[kind])}
      onPress={closeScreen}
    />
  );
}
