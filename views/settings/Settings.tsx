import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ListGroup} from '../../components/lists/ListGroup';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {SyncSettingsSection} from '../../components/sync/SyncSettingsSection';
import {useNavigation} from '../../navigation/useNavigation';
import {DefaultsSection} from './DefaultsSection';
import {LibrarySection} from './LibrarySection';
import {messages} from './messages';
import {SubscriptionRow} from './SubscriptionRow';

export function Settings(): ReactElement {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  return (
    <Screen>
      <ScreenTitle title={formatMessage(messages.title)} />
      <SyncSettingsSection />
      <DefaultsSection />
      <LibrarySection />
      <ListGroup>
        <SubscriptionRow />
        <ListRow
          title={formatMessage(messages.about)}
          onPress={() => openScreen('About')}
        />
      </ListGroup>
    </Screen>
  );
}
