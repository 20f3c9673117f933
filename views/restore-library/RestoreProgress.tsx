import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ListGroup} from '../../components/lists/ListGroup';
import {RestoreResult} from '../../components/restore/RestoreResult';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {describeActivity} from '../../components/sync/describeSyncStatus';
import {SyncActivityRow} from '../../components/sync/SyncActivityRow';
import {useNavigation} from '../../navigation/useNavigation';
import {useStoreSelector} from '../../store/hooks';
import {selectSyncStatus} from '../../store/syncStatus';
import {messages} from './messages';

export function RestoreProgress({
  localWorkIds,
}: {
  localWorkIds: string[];
}): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {closeScreen} = useNavigation();
  const status = useStoreSelector(selectSyncStatus);
  const activity = describeActivity(intl, status);
  const activityGroup = activity && (
    <ListGroup>
      <SyncActivityRow {...activity} />
    </ListGroup>
  );

  if (status.lastSyncedAt !== null) {
    return (
      <RestoreResult localWorkIds={localWorkIds}>{activityGroup}</RestoreResult>
    );
  }
  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          label={formatMessage(messages.keepUsingApp)}
          onPress={closeScreen}
        />
      }>
      <EmptyState
        title={formatMessage(messages.restoringTitle)}
        description={formatMessage(messages.restoringDescription)}
      />
      {activityGroup}
    </Screen>
  );
}
