import {useState, type ReactElement} from 'react';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {WorkPlaceholder} from '../../components/work-placeholder/WorkPlaceholder';
import type {RouteParams} from '../../navigation/routes';
import {
  useFindWorkDetailsQuery,
  useSuggestInventoryNumbersQuery,
} from '../../store/works';
import {WorkEditor} from './WorkEditor';

interface Snapshot {
  details: WorkDetails;
  suggestedNumber: string;
}

export function WorkForm({
  workId,
  isNew,
}: RouteParams['WorkForm']): ReactElement {
  const workQuery = useFindWorkDetailsQuery(workId);
  const numberQuery = useSuggestInventoryNumbersQuery(1);
  // The form edits the work as it was on opening, so that a sync cannot replace typed text.
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  const isFetching = workQuery.isFetching || numberQuery.isFetching;
  if (!snapshot && !isFetching && workQuery.data && numberQuery.data) {
    setSnapshot({
      details: workQuery.data,
      suggestedNumber: numberQuery.data[0],
    });
  }

  if (snapshot) {
    return <WorkEditor {...snapshot} isNew={isNew} />;
  }
  return (
    <WorkPlaceholder
      isError={workQuery.isError || numberQuery.isError}
      isPurged={workQuery.data === null}
      skeletonHeights={[56, 64, 64, 64, 64, 64]}
      onRetry={() => {
        workQuery.refetch();
        numberQuery.refetch();
      }}
    />
  );
}
