import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ListGroup} from '../../components/lists/ListGroup';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {useNavigation} from '../../navigation/useNavigation';
import {version} from '../../package.json';
import {messages} from './messages';

export function About(): ReactElement {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  return (
    <Screen>
      <ScreenTitle
        title={formatMessage(messages.title)}
        description={formatMessage(messages.description)}
      />
      <ListGroup>
        <ListRow title={formatMessage(messages.version)} value={version} />
        <ListRow
          title={formatMessage(messages.privacyPolicy)}
          onPress={() => openScreen('PrivacyPolicy')}
        />
        <ListRow
          title={formatMessage(messages.licenses)}
          onPress={() => openScreen('Licenses')}
        />
      </ListGroup>
    </Screen>
  );
}
