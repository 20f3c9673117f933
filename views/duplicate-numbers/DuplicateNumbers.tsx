import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {ErrorState} from '../../components/states/ErrorState';
import {Skeleton} from '../../components/states/Skeleton';
import type {RouteParams} from '../../navigation/routes';
import {useGetSyncReviewQuery} from '../../store/sync';
import {RenumberingList} from './RenumberingList';

export function DuplicateNumbers(
  params: RouteParams['DuplicateNumbers'],
): ReactElement {
  const {data: review, isError, refetch} = useGetSyncReviewQuery();
  if (review) {
    return <RenumberingList review={review} params={params} />;
  }
  return (
    <Screen>
      {isError ? (
        <ErrorState onRetry={refetch} />
      ) : (
        <Skeleton heights={[88, 146, 146]} />
      )}
    </Screen>
  );
}
