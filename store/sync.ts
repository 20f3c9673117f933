import {listRemotePaths} from '../catalog/files/listRemotePaths';
import {listWorkIds} from '../catalog/library/listWorks';
import {
  connectLibrary,
  deleteCloudCopy,
  findRecoveryKey,
  listDevices,
  markRecoveryKeySaved,
  revokeDevice,
  type LibraryAddress,
  type LibraryDevice,
} from '../sync/cloudLibrary';
import {renumberWorks} from '../sync/review/duplicateNumbers';
import {getSyncReview, type SyncReview} from '../sync/review/getSyncReview';
import {
  resolveConflict,
  type ConflictResolution,
} from '../sync/review/resolveConflict';
import type {SyncSettings} from '../sync/SyncEngine';
import {api, createQueryFn} from './api';

const syncApi = api.injectEndpoints({
  endpoints: build => ({
    updateSyncSettings: build.mutation<void, Partial<SyncSettings>>({
      queryFn: createQueryFn(async ({syncEngine}, changes) =>
        syncEngine.host.updateSettings(changes),
      ),
    }),
    retrySync: build.mutation<void, void>({
      queryFn: createQueryFn(async ({syncScheduler}) =>
        syncScheduler.retryNow(),
      ),
    }),
    // As a query it would be cached, and the count changes with every download.
    countRemoteOriginals: build.mutation<number, void>({
      queryFn: createQueryFn(
        async ({catalog}) =>
          (await listRemotePaths(catalog, 'originals')).length,
      ),
    }),
    /** Returns the IDs of the works that the device had before. */
    connectLibrary: build.mutation<string[], LibraryAddress>({
      queryFn: createQueryFn(
        async ({catalog, syncEngine, syncScheduler}, address) => {
          const localWorkIds = await listWorkIds(catalog, {sort: 'updated'});
          await connectLibrary(syncEngine, address);
          syncScheduler.retryNow();
          return localWorkIds;
        },
      ),
      invalidatesTags: ['Sync'],
    }),
    findRecoveryKey: build.query<string | null, void>({
      queryFn: createQueryFn(({syncEngine}) => findRecoveryKey(syncEngine)),
      providesTags: ['Sync'],
      keepUnusedDataFor: 0,
    }),
    markRecoveryKeySaved: build.mutation<void, void>({
      queryFn: createQueryFn(({syncEngine}) =>
        markRecoveryKeySaved(syncEngine),
      ),
    }),
    listDevices: build.query<LibraryDevice[], void>({
      queryFn: createQueryFn(({syncEngine}) => listDevices(syncEngine)),
      providesTags: ['Sync'],
      keepUnusedDataFor: 0,
    }),
    revokeDevice: build.mutation<void, string>({
      queryFn: createQueryFn(({syncEngine, syncScheduler}, deviceId) =>
        revokeDevice(syncEngine, deviceId).finally(() =>
          syncScheduler.requestCycle(),
        ),
      ),
      invalidatesTags: ['Sync'],
    }),
    deleteCloudCopy: build.mutation<void, void>({
      queryFn: createQueryFn(({syncEngine, syncScheduler}) =>
        deleteCloudCopy(syncEngine).finally(() => syncScheduler.requestCycle()),
      ),
      invalidatesTags: ['Work'],
    }),
    getSyncReview: build.query<SyncReview, void>({
      queryFn: createQueryFn(({catalog}) => getSyncReview(catalog)),
      providesTags: ['Work', 'Collection', 'Preset'],
    }),
    resolveConflict: build.mutation<void, ConflictResolution>({
      queryFn: createQueryFn(({catalog}, resolution) =>
        resolveConflict(catalog, resolution),
      ),
      invalidatesTags: ['Work'],
    }),
    renumberWorks: build.mutation<void, string[]>({
      queryFn: createQueryFn(({catalog}, workIds) =>
        renumberWorks(catalog, workIds),
      ),
      invalidatesTags: ['Work'],
    }),
  }),
});

export const {
  useConnectLibraryMutation,
  useCountRemoteOriginalsMutation,
  useDeleteCloudCopyMutation,
  useFindRecoveryKeyQuery,
  useGetSyncReviewQuery,
  useListDevicesQuery,
  useMarkRecoveryKeySavedMutation,
  useRenumberWorksMutation,
  useResolveConflictMutation,
  useRetrySyncMutation,
  useRevokeDeviceMutation,
  useUpdateSyncSettingsMutation,
} = syncApi;
