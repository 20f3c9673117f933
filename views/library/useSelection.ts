import {useCallback, useState} from 'react';

interface Selection {
  /** In order of selection. `null` while the user is not selecting. */
  selectedIds: ReadonlySet<string> | null;
  /** Also starts selecting. */
  toggleWork: (workId: string) => void;
  selectWorks: (workIds: string[]) => void;
  endSelection: () => void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );

  const toggleWork = useCallback((workId: string) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (nextIds.has(workId)) {
        nextIds.delete(workId);
      } else {
        nextIds.add(workId);
      }
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    toggleWork,
    selectWorks: workIds => setSelectedIds(new Set(workIds)),
    endSelection: () => setSelectedIds(null),
  };
}
