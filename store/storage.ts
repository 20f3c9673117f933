import {DEFAULT_WORK_QUERY} from '../catalog/library/listWorks';
import {
  cleanUpCatalog,
  getStorageUsage,
  isStorageLow,
  type StorageUsage,
} from '../catalog/maintenance';
import {EXPORTS_DIRECTORY} from '../exporting/exportFiles';
import {api, createQueryFn} from './api';
import type {AppStore} from './store';
import {worksApi} from './works';

const storageApi = api.injectEndpoints({
  endpoints: build => ({
    // Other apps change the free space, so neither query outlives its screen.
    getStorageUsage: build.query<StorageUsage, void>({
      queryFn: createQueryFn(({catalog}) => getStorageUsage(catalog)),
      providesTags: ['Work', 'Document'],
      keepUnusedDataFor: 0,
    }),
    isStorageLow: build.query<boolean, void>({
      queryFn: createQueryFn(({catalog}) => isStorageLow(catalog)),
      providesTags: ['PendingCapture'],
      keepUnusedDataFor: 0,
    }),
    cleanUpCatalog: build.mutation<void, void>({
      queryFn: createQueryFn(async ({catalog}) => {
        // Shared files outlive the share sheet, because the receiving app reads them later.
        await catalog.files.deleteDirectory(EXPORTS_DIRECTORY);
        await cleanUpCatalog(catalog);
      }),
      invalidatesTags: ['Work', 'Document'],
    }),
  }),
});

export const {useGetStorageUsageQuery, useIsStorageLowQuery} = storageApi;

/** Cleans up once per launch. That reads the whole library, so it waits for the Library's first page. */
export function startCatalogCleanup(store: AppStore): () => void {
  const selectFirstPage =
    worksApi.endpoints.listWorks.select(DEFAULT_WORK_QUERY);
  const unsubscribeFromStore = store.subscribe(() => {
    if (selectFirstPage(store.getState()).isSuccess) {
      unsubscribeFromStore();
      store.dispatch(storageApi.endpoints.cleanUpCatalog.initiate());
    }
  });
  return unsubscribeFromStore;
}
