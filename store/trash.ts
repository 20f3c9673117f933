import {countTrash} from '../catalog/trash/countTrash';
import {purgeWorks} from '../catalog/trash/purge';
import {
  listTrash,
  restoreWorks,
  trashWorks,
  type TrashTile,
  type WorksRestoration,
} from '../catalog/trash/trash';
import {api, createQueryFn} from './api';

export const {
  useCountTrashQuery,
  useListTrashQuery,
  usePurgeWorksMutation,
  useRestoreWorksMutation,
  useTrashWorksMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listTrash: build.query<TrashTile[], void>({
      queryFn: createQueryFn(({catalog}) => listTrash(catalog)),
      providesTags: ['Work'],
    }),
    countTrash: build.query<number, void>({
      queryFn: createQueryFn(({catalog}) => countTrash(catalog)),
      providesTags: ['Work'],
    }),
    trashWorks: build.mutation<void, string[]>({
      queryFn: createQueryFn(({catalog}, workIds) =>
        trashWorks(catalog, workIds),
      ),
      invalidatesTags: ['Work'],
    }),
    restoreWorks: build.mutation<void, WorksRestoration>({
      queryFn: createQueryFn(({catalog}, restoration) =>
        restoreWorks(catalog, restoration),
      ),
      invalidatesTags: ['Work'],
    }),
    purgeWorks: build.mutation<void, string[]>({
      queryFn: createQueryFn(({catalog}, workIds) =>
        purgeWorks(catalog, workIds),
      ),
      invalidatesTags: ['Work', 'Document'],
    }),
  }),
});
