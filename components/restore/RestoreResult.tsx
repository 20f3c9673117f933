import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {useNavigation} from '../../navigation/useNavigation';
import {useGetSyncReviewQuery} from '../../store/sync';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {Screen} from '../Screen';
import {messages} from './messages';
import {RestoredWorks} from './RestoredWorks';

interface RestoreResultProps {
  /** The works from before the restore. They are the first to be offered a new inventory number. */
  localWorkIds?: string[];
  /** Reports work that is still running. */
  children?: ReactNode;
}

/** The screen that ends a restore, from the cloud or from a ZIP. */
export function RestoreResult({
  localWorkIds,
  children,
}: RestoreResultProps): ReactElement {
  const {formatMessage} = useIntl();
  const {openScreen, replaceScreen} = useNavigation();
  const {data: review} = useGetSyncReviewQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const duplicateCount = review?.duplicateGroups.length ?? 0;

  return (
    <Screen
      footer={
        <Button
          label={formatMessage(messages.openLibrary)}
          onPress={() => replaceScreen('Library')}
        />
      }>
      <RestoredWorks />
      {children}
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
