import {useMemo} from 'react';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {useListWorkDetailsQuery} from '../../store/works';
import {MAX_DOCUMENT_WORK_COUNT} from '../../studio/documents/DocumentRequest';

interface ChosenWorks {
  /** In the order of the IDs. The previous works stay until the new ones load, so the form keeps its text. */
  works: WorkDetails[];
  isCurrent: boolean;
  isError: boolean;
  reloadWorks: () => void;
}

export function useChosenWorks(workIds: string[]): ChosenWorks {
  // Sorted, so that reordering the works does not query again.
  const {data, currentData, isError, refetch} = useListWorkDetailsQuery(
    [...workIds].sort(),
    {
      skip: workIds.length > MAX_DOCUMENT_WORK_COUNT,
    },
  );
  const works = useMemo(
    () =>
      [...(data ?? [])].sort(
        (a, b) => workIds.indexOf(a.work.id) - workIds.indexOf(b.work.id),
      ),
    [data, workIds],
  );
  return {
    works,
    isCurrent: currentData !== undefined,
    isError,
    reloadWorks: refetch,
  };
}
