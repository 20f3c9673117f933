import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useNavigation} from '../../navigation/useNavigation';
import {useStoreSelector} from '../../store/hooks';
import {selectSyncStatus} from '../../store/syncStatus';
import {Banner} from '../Banner';
import {messages} from './messages';
import {problemMessages} from './problemMessages';
import {useIsSyncEnabled} from './useSyncSettings';

/** Appears only while the library would not survive a lost phone unless the user acts. */
export function SyncLibraryBanner(): ReactElement | null {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const isEnabled = useIsSyncEnabled();
  const problem = useStoreSelector(state => selectSyncStatus(state).problem);
  const keyState = useStoreSelector(
    state => selectSyncStatus(state).recoveryKeyState,
  );

  if (isEnabled && problem === 'disconnected') {
    return (
      <Banner
        icon="warning"
        iconColor="warning"
        title={formatMessage(messages.paused)}
        description={formatMessage(problemMessages.disconnected)}
        action={{
          label: formatMessage(messages.reconnect),
          onPress: () => openScreen('ReconnectSync'),
        }}
      />
    );
  }
  if (isEnabled && keyState === 'unsaved') {
    return (
      <Banner
        icon="key"
        title={formatMessage(messages.saveKey)}
        description={formatMessage(messages.saveKeyDescription)}
        action={{
          label: formatMessage(messages.showKey),
          onPress: () => openScreen('RecoveryKey'),
        }}
      />
    );
  }
  return null;
}
