import {useCallback, useState} from 'react';

export interface Selection {
  /** In order of selection. `null` while the user is not selecting. */
  selectedIds: ReadonlySet<string> | null;
  /** Also starts selecting. */
  toggleWork: (workId: string) => void;
  /** Keeps the works that an earlier search or filter selected. */
  addWorks: (workIds: string[]) => void;
  /** Starts with no work selected. */
  startSelection: () => void;
  endSelection: () => void;
}

export function useSelection(
  initialIds: ReadonlySet<string> | null = null,
): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    initialIds,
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
    addWorks: workIds =>
      setSelectedIds(
        currentIds => currentIds && new Set([...currentIds, ...workIds]),
      ),
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}
