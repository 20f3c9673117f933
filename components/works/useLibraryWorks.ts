import {useMemo} from 'react';
import type {WorkQuery} from '../../catalog/library/listWorks';
import type {WorkTile} from '../../catalog/library/workTiles';
import {useCountWorksQuery, useListWorksInfiniteQuery} from '../../store/works';

export interface LibraryWorks {
  state: 'loading' | 'error' | 'empty' | 'content';
  /** The previous query's works stay here until the next query has a result. */
  tiles: WorkTile[];
  /** Loads after the first page, because counting reads the whole library. */
  totalCount: number | undefined;
  loadNextPage: () => void;
  reloadWorks: () => void;
}

export function useLibraryWorks(query: WorkQuery): LibraryWorks {
  const {data, currentData, isError, hasNextPage, fetchNextPage, refetch} =
    useListWorksInfiniteQuery(query);
  const {search, collectionId, status} = query;
  const {data: totalCount} = useCountWorksQuery(
    {search, collectionId, status},
    {skip: !currentData},
  );
  const tiles = useMemo(
    () => (isError ? [] : (data?.pages.flatMap(page => page.tiles) ?? [])),
    [data, isError],
  );

  function getState(): LibraryWorks['state'] {
    if (isError) {
      return 'error';
    }
    if (tiles.length > 0) {
      return 'content';
    }
    return currentData ? 'empty' : 'loading';
  }

  return {
    state: getState(),
    tiles,
    totalCount: isError ? undefined : totalCount,
    loadNextPage: () => hasNextPage && fetchNextPage(),
    reloadWorks: refetch,
  };
}
