import {
  cleanUpCatalog,
  getStorageUsage,
  isStorageLow,
  type StorageUsage,
} from '../catalog/maintenance';
import {api, createQueryFn} from './api';

export const {
  useCleanUpCatalogMutation,
  useGetStorageUsageQuery,
  useIsStorageLowQuery,
} = api.injectEndpoints({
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
      queryFn: createQueryFn(({catalog}) => cleanUpCatalog(catalog)),
      invalidatesTags: ['Work', 'Document'],
    }),
  }),
});
