import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {useStoreSelector} from '../../store/hooks';
import {selectSyncStatus} from '../../store/syncStatus';
import {DeleteCloudCopyRow} from './DeleteCloudCopyRow';
import {DeviceList} from './DeviceList';
import {KeySection} from './KeySection';
import {messages} from './messages';

export function RecoveryKey(): ReactElement {
  const {formatMessage} = useIntl();
  const keyState = useStoreSelector(
    state => selectSyncStatus(state).recoveryKeyState,
  );
  return (
    <Screen>
      <ScreenTitle
        title={formatMessage(messages.title)}
        description={formatMessage(messages.description)}
      />
      <KeySection keyState={keyState} />
      {keyState !== null && (
        <>
          <DeviceList />
          <DeleteCloudCopyRow />
        </>
      )}
    </Screen>
  );
}
