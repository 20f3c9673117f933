import {
  countWorks,
  listWorkIds,
  listWorks,
  type WorkCursor,
  type WorkFilter,
  type WorkPage,
  type WorkQuery,
} from '../catalog/library/listWorks';
import {
  planDimensionChanges,
  type DimensionChange,
} from '../catalog/works/dimensionChanges';
import {editWorks, type WorksEdit} from '../catalog/works/editWorks';
import {suggestInventoryNumbers} from '../catalog/works/inventoryNumbers';
import {
  listSuggestions,
  type SuggestionField,
} from '../catalog/works/suggestions';
import {
  findWorkDetails,
  listWorkDetails,
  type WorkDetails,
} from '../catalog/works/workDetails';
import {api, createQueryFn} from './api';

export const worksApi = api.injectEndpoints({
  endpoints: build => ({
    listWorks: build.infiniteQuery<WorkPage, WorkQuery, WorkCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      queryFn: createQueryFn(({catalog}, {queryArg, pageParam}) =>
        listWorks(catalog, queryArg, pageParam),
      ),
      providesTags: ['Work'],
    }),
    countWorks: build.query<number, WorkFilter>({
      queryFn: createQueryFn(({catalog}, filter) =>
        countWorks(catalog, filter),
      ),
      providesTags: ['Work'],
    }),
    // As a query it would stay subscribed, and read every ID again after each edit.
    listWorkIds: build.mutation<string[], WorkQuery>({
      queryFn: createQueryFn(({catalog}, query) => listWorkIds(catalog, query)),
    }),
    findWorkDetails: build.query<WorkDetails | null, string>({
      queryFn: createQueryFn(({catalog}, workId) =>
        findWorkDetails(catalog, workId),
      ),
      providesTags: ['Work', 'Collection'],
    }),
    listWorkDetails: build.query<WorkDetails[], string[]>({
      queryFn: createQueryFn(({catalog}, workIds) =>
        listWorkDetails(catalog, workIds),
      ),
      providesTags: ['Work', 'Collection'],
    }),
    listSuggestions: build.query<string[], SuggestionField>({
      queryFn: createQueryFn(({catalog}, field) =>
        listSuggestions(catalog, field),
      ),
      providesTags: ['Work'],
    }),
    suggestInventoryNumbers: build.query<string[], number>({
      queryFn: createQueryFn(({catalog}, count) =>
        suggestInventoryNumbers(catalog, count),
      ),
      providesTags: ['Work'],
    }),
    planDimensionChanges: build.mutation<DimensionChange[], WorksEdit>({
      queryFn: createQueryFn(({catalog}, edit) =>
        planDimensionChanges(catalog, edit),
      ),
    }),
    editWorks: build.mutation<void, WorksEdit>({
      queryFn: createQueryFn(({catalog}, edit) => editWorks(catalog, edit)),
      invalidatesTags: ['Work'],
    }),
  }),
});

export const {
  useCountWorksQuery,
  useEditWorksMutation,
  useFindWorkDetailsQuery,
  useListSuggestionsQuery,
  useListWorkDetailsQuery,
  useListWorkIdsMutation,
  useListWorksInfiniteQuery,
  usePlanDimensionChangesMutation,
  useSuggestInventoryNumbersQuery,
} = worksApi;
