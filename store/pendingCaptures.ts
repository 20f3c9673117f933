import {
  importPhotos,
  type ImportResult,
  type PhotoImport,
} from '../catalog/captures/importPhotos';
import {
  applyAdjustmentsToBatch,
  discardPendingCaptures,
  listPendingCaptures,
  updatePendingCorrection,
  type PendingCapture,
  type PendingCorrection,
} from '../catalog/captures/pendingCaptures';
import {
  savePendingCapture,
  savePendingCaptures,
  type BatchSave,
  type CaptureSave,
} from '../catalog/captures/savePendingCapture';
import {storePhoto, type NewPhoto} from '../catalog/captures/storePhoto';
import type {ImageVersion} from '../catalog/types';
import {api, createQueryFn} from './api';

export const {
  useApplyAdjustmentsToBatchMutation,
  useDiscardPendingCapturesMutation,
  useImportPhotosMutation,
  useListPendingCapturesQuery,
  useSavePendingCaptureMutation,
  useSavePendingCapturesMutation,
  useStorePhotoMutation,
  useUpdatePendingCorrectionMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listPendingCaptures: build.query<PendingCapture[], {batchId?: string}>({
      queryFn: createQueryFn(({catalog}, {batchId}) =>
        listPendingCaptures(catalog, batchId),
      ),
      providesTags: ['PendingCapture'],
    }),
    storePhoto: build.mutation<PendingCapture, NewPhoto>({
      queryFn: createQueryFn(({catalog}, photo) => storePhoto(catalog, photo)),
      invalidatesTags: ['PendingCapture'],
    }),
    importPhotos: build.mutation<ImportResult, PhotoImport>({
      queryFn: createQueryFn(({catalog}, photoImport) =>
        importPhotos(catalog, photoImport),
      ),
      invalidatesTags: ['PendingCapture'],
    }),
    updatePendingCorrection: build.mutation<void, PendingCorrection>({
      queryFn: createQueryFn(({catalog}, update) =>
        updatePendingCorrection(catalog, update),
      ),
      invalidatesTags: ['PendingCapture'],
    }),
    applyAdjustmentsToBatch: build.mutation<void, string>({
      queryFn: createQueryFn(({catalog}, pendingCaptureId) =>
        applyAdjustmentsToBatch(catalog, pendingCaptureId),
      ),
      invalidatesTags: ['PendingCapture'],
    }),
    discardPendingCaptures: build.mutation<void, string[]>({
      queryFn: createQueryFn(({catalog}, pendingCaptureIds) =>
        discardPendingCaptures(catalog, pendingCaptureIds),
      ),
      invalidatesTags: ['PendingCapture'],
    }),
    savePendingCapture: build.mutation<ImageVersion, CaptureSave>({
      queryFn: createQueryFn(({catalog}, save) =>
        savePendingCapture(catalog, save),
      ),
      invalidatesTags: ['PendingCapture', 'Work'],
    }),
    savePendingCaptures: build.mutation<void, BatchSave>({
      queryFn: createQueryFn(({catalog}, save) =>
        savePendingCaptures(catalog, save),
      ),
      invalidatesTags: ['PendingCapture', 'Work'],
    }),
  }),
});
