import {
  ensurePendingPreview,
  type PreviewRequest,
} from '../catalog/captures/ensurePendingPreview';
import {
  getPendingCapture,
  type PendingCapture,
} from '../catalog/captures/pendingCaptures';
import type {Quad, RgbaImage} from '../imaging/types';
import {api, createQueryFn} from './api';

/** Sharp on a phone's display, and about 8 MB of pixels. */
const SCREEN_COPY_LONG_EDGE_PX = 1600;

export const {
  useDetectOutlinesMutation,
  useEnsurePendingPreviewMutation,
  useGetPendingCaptureQuery,
  useReadPhotoPixelsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    // It has no tag, because saving removes the capture while Correct still shows it.
    getPendingCapture: build.query<PendingCapture, string>({
      queryFn: createQueryFn(({catalog}, pendingCaptureId) =>
        getPendingCapture(catalog.database, pendingCaptureId),
      ),
      keepUnusedDataFor: 0,
    }),
    readPhotoPixels: build.query<RgbaImage, string>({
      queryFn: createQueryFn(({catalog}, path) =>
        catalog.imageProcessor.readPixels(path, SCREEN_COPY_LONG_EDGE_PX),
      ),
      keepUnusedDataFor: 0,
    }),
    detectOutlines: build.mutation<Quad[], string>({
      queryFn: createQueryFn(({catalog}, path) =>
        catalog.imageProcessor.detectOutlines(path),
      ),
    }),
    ensurePendingPreview: build.mutation<string, PreviewRequest>({
      queryFn: createQueryFn(({catalog}, request) =>
        ensurePendingPreview(catalog, request),
      ),
    }),
  }),
});
