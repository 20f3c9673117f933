import {useState} from 'react';
import {
  DEFAULT_WORK_QUERY,
  type WorkQuery,
} from '../../catalog/library/listWorks';
import {useDebouncedValue} from '../../helpers/useDebouncedValue';

export interface LibraryQuery {
  /** What the controls show. */
  enteredQuery: Required<WorkQuery>;
  /** `enteredQuery` with its search trimmed and debounced. */
  query: Required<WorkQuery>;
  hasFilter: boolean;
  hasSearch: boolean;
  changeQuery: (changes: Partial<WorkQuery>) => void;
  /** Clears the search too, and keeps the sort order. */
  clearFilters: () => void;
}

export function useLibraryQuery(
  fixedCollectionId: string | null,
): LibraryQuery {
  const initialQuery = {...DEFAULT_WORK_QUERY, collectionId: fixedCollectionId};
  const [enteredQuery, setEnteredQuery] = useState(initialQuery);
  const search = useDebouncedValue(enteredQuery.search.trim());
  const {collectionId, sort, status} = enteredQuery;
  return {
    enteredQuery,
    query: {...enteredQuery, search},
    hasFilter: status !== null || collectionId !== fixedCollectionId,
    hasSearch: search !== '',
    changeQuery: changes =>
      setEnteredQuery(current => ({...current, ...changes})),
    clearFilters: () => setEnteredQuery({...initialQuery, sort}),
  };
}
