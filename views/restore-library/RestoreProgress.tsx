import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ListGroup} from '../../components/lists/ListGroup';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {describeActivity} from '../../components/sync/describeSyncStatus';
import {SyncActivityRow} from '../../components/sync/SyncActivityRow';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigation} from '../../navigation/useNavigation';
import {useStoreSelector} from '../../store/hooks';
import {useGetSyncReviewQuery} from '../../store/sync';
import {selectSyncStatus} from '../../store/syncStatus';
import {useCountWorksQuery} from '../../store/works';
import {messages} from './messages';
import {RestoredWorks} from './RestoredWorks';

export function RestoreProgress({
  localWorkIds,
}: {
  localWorkIds: string[];
}): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {closeScreen, openScreen} = useNavigation();
  const status = useStoreSelector(selectSyncStatus);
  const queryOptions = {
    skip: status.lastSyncedAt === null,
    refetchOnMountOrArgChange: true,
  };
  const {currentData: workCount} = useCountWorksQuery({}, queryOptions);
  const {currentData: review} = useGetSyncReviewQuery(undefined, queryOptions);

  const isRestored = workCount !== undefined;
  const activity = describeActivity(intl, status);
  const duplicateCount = review?.duplicateGroups.length ?? 0;

  return (
    <Screen
      footer={
        <Button
          variant={isRestored ? 'primary' : 'secondary'}
          label={formatMessage(
            isRestored ? commonMessages.done : messages.keepUsingApp,
          )}
          onPress={closeScreen}
        />
      }>
      {isRestored ? (
        <RestoredWorks workCount={workCount} />
      ) : (
        <EmptyState
          title={formatMessage(messages.restoringTitle)}
          description={formatMessage(messages.restoringDescription)}
        />
      )}
      {activity && (
        <ListGroup>
          <SyncActivityRow {...activity} />
        </ListGroup>
      )}
      {duplicateCount > 0 && (
        <Banner
          icon="warning"
          iconColor="warning"
          title={formatMessage(messages.duplicates, {count: duplicateCount})}
          description={formatMessage(messages.duplicatesDescription)}
          action={{
            label: formatMessage(messages.review),
            onPress: () => openScreen('DuplicateNumbers', {localWorkIds}),
          }}
        />
      )}
    </Screen>
  );
}
