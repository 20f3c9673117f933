import {exportImages, type ImageExport} from '../exporting/exportImages';
import {
  exportSubmission,
  type SubmissionExport,
} from '../exporting/submission/exportSubmission';
import {api, createQueryFn} from './api';

export const {useExportImagesMutation, useExportSubmissionMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      exportImages: build.mutation<string[], ImageExport>({
        queryFn: createQueryFn(({catalog}, request) =>
          exportImages(catalog, request),
        ),
      }),
      exportSubmission: build.mutation<string[], SubmissionExport>({
        queryFn: createQueryFn(({catalog}, request) =>
          exportSubmission(catalog, request),
        ),
      }),
    }),
  });
