import type {ArAvailability} from '../services/AugmentedReality';
import {
  exportPhotoView,
  exportSnapshot,
  type PhotoViewExport,
  type SnapshotExport,
} from '../wall/exportView';
import {importWallPhoto, type WallPhoto} from '../wall/importWallPhoto';
import {findWallArtwork, type WallArtwork} from '../wall/wallArtwork';
import {api, createQueryFn} from './api';

export const {
  useExportPhotoViewMutation,
  useExportSnapshotMutation,
  useFindWallArtworkQuery,
  useGetArAvailabilityQuery,
  useImportWallPhotoMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getArAvailability: build.query<ArAvailability, void>({
      queryFn: createQueryFn(({services}) =>
        services.augmentedReality.getAvailability(),
      ),
      keepUnusedDataFor: 0,
    }),
    findWallArtwork: build.query<WallArtwork | null, string>({
      queryFn: createQueryFn(({catalog}, workId) =>
        findWallArtwork(catalog, workId),
      ),
      providesTags: ['Work'],
      keepUnusedDataFor: 0,
    }),
    importWallPhoto: build.mutation<WallPhoto, string>({
      queryFn: createQueryFn(({catalog}, uri) => importWallPhoto(catalog, uri)),
    }),
    exportSnapshot: build.mutation<string[], SnapshotExport>({
      queryFn: createQueryFn(({catalog}, request) =>
        exportSnapshot(catalog, request),
      ),
    }),
    exportPhotoView: build.mutation<string[], PhotoViewExport>({
      queryFn: createQueryFn(({catalog, services}, request) =>
        exportPhotoView(catalog, services.workerRuntime, request),
      ),
    }),
  }),
});
