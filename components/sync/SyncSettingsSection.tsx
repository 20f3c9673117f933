import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useServices} from '../../helpers/useServices';
import {useNavigation} from '../../navigation/useNavigation';
import {useStoreSelector} from '../../store/hooks';
import {selectAllSettings} from '../../store/settings';
import {
  useGetSyncReviewQuery,
  useUpdateSyncSettingsMutation,
} from '../../store/sync';
import {selectSyncStatus} from '../../store/syncStatus';
import {countReviewItems} from '../../sync/review/getSyncReview';
import {ListGroup} from '../lists/ListGroup';
import {ListRow} from '../lists/ListRow';
import {ToggleRow} from '../lists/ToggleRow';
import {describeActivity, describeLastSync} from './describeSyncStatus';
import {messages} from './messages';
import {SyncActivityRow} from './SyncActivityRow';
import {useSyncServerUrl} from './useSyncSettings';
import {useToggleSync} from './useToggleSync';

export function SyncSettingsSection(): ReactElement {
  const intl = useIntl();
  const {formatMessage, formatNumber} = intl;
  const {clock} = useServices();
  const {openScreen} = useNavigation();
  const {syncEnabled, uploadsOnWifiOnly} = useStoreSelector(selectAllSettings);
  const status = useStoreSelector(selectSyncStatus);
  const serverUrl = useSyncServerUrl();
  const toggleSync = useToggleSync();
  const [updateSyncSettings] = useUpdateSyncSettingsMutation();
  const {data: review} = useGetSyncReviewQuery();

  const activity = syncEnabled ? describeActivity(intl, status) : null;
  const reviewCount = review ? countReviewItems(review) : 0;
  const isKeyUnsaved = status.recoveryKeyState === 'unsaved';

  return (
    <ListGroup title={formatMessage(messages.sectionTitle)}>
      <ToggleRow
        title={formatMessage(messages.toggle)}
        description={
          syncEnabled
            ? describeLastSync(intl, status, clock.getTimeMs())
            : formatMessage(messages.offDescription)
        }
        isOn={syncEnabled}
        onChange={toggleSync}
      />
      {activity && <SyncActivityRow {...activity} />}
      {reviewCount > 0 && (
        <ListRow
          title={formatMessage(messages.needsReview)}
          titleColor="warning"
          value={formatNumber(reviewCount)}
          onPress={() => openScreen('SyncReview')}
        />
      )}
      {syncEnabled && status.invalidCount > 0 && (
        <ListRow
          title={formatMessage(messages.invalidRecords, {
            count: status.invalidCount,
          })}
          titleColor="warning"
          description={formatMessage(messages.invalidRecordsDescription)}
        />
      )}
      {syncEnabled && (
        <ListRow
          title={formatMessage(
            isKeyUnsaved ? messages.saveKey : messages.keyAndDevices,
          )}
          titleColor={isKeyUnsaved ? 'accent' : undefined}
          description={
            isKeyUnsaved
              ? formatMessage(messages.saveKeyDescription)
              : undefined
          }
          onPress={() => openScreen('RecoveryKey')}
        />
      )}
      {syncEnabled && (
        <ToggleRow
          title={formatMessage(messages.wifiOnly)}
          isOn={uploadsOnWifiOnly}
          onChange={isOn => updateSyncSettings({uploadsOnWifiOnly: isOn})}
        />
      )}
      <ListRow
        title={formatMessage(messages.restore)}
        onPress={() => openScreen('RestoreLibrary')}
      />
      <ListRow
        title={formatMessage(messages.server)}
        value={serverUrl.split('/')[2] ?? formatMessage(messages.noServer)}
        onPress={() => openScreen('SyncServer', {enablesSync: false})}
      />
    </ListGroup>
  );
}
