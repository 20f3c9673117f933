import {useState} from 'react';
import type {WorkTile} from '../../catalog/library/workTiles';
import type {RouteParams} from '../../navigation/routes';
import type {SyncReview} from '../../sync/review/getSyncReview';

interface RenumberingPlan {
  groups: WorkTile[][];
  /** By work ID. The one work of each group that is missing here keeps its number. */
  newNumbers: Map<string, string>;
  keepNumber(workId: string): void;
}

export function useRenumberingPlan(
  {duplicateGroups, freeNumbers}: SyncReview,
  {workId, localWorkIds}: RouteParams['DuplicateNumbers'],
): RenumberingPlan {
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const groups = duplicateGroups.filter(
    group => workId === undefined || group.some(({id}) => id === workId),
  );
  const localIds = new Set(localWorkIds);

  const renumberedIds = groups.flatMap(group => {
    const ids = group.map(({id}) => id);
    const keptId =
      chosenIds.findLast(id => ids.includes(id)) ??
      ids.find(id => !localIds.has(id)) ??
      ids[0];
    return ids.filter(id => id !== keptId);
  });
  return {
    groups,
    newNumbers: new Map(
      renumberedIds.map((id, index) => [id, freeNumbers[index]]),
    ),
    keepNumber: id => setChosenIds([...chosenIds, id]),
  };
}
