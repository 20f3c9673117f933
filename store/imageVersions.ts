import type {CorrectionSource} from '../catalog/images/correctedSize';
import {
  ensureRenderedFiles,
  ensureThumbnail,
} from '../catalog/images/ensureFiles';
import {
  applyDimensions,
  getCorrectionSource,
  recorrectVersion,
  type CorrectionSubject,
  type DimensionOptions,
  type Recorrection,
} from '../catalog/images/recorrect';
import {getData} from '../catalog/records/readRecords';
import type {ImageVersion} from '../catalog/types';
import {api, createQueryFn} from './api';

interface ImageRepair {
  versionId: string;
  variant: 'thumbnail' | 'corrected';
}

export const {
  useApplyDimensionsMutation,
  useGetCorrectionSourceQuery,
  useRecorrectVersionMutation,
  useRepairImageMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    // Correct reads its source once: saving removes a pending capture, and a refresh would then fail.
    getCorrectionSource: build.query<CorrectionSource, CorrectionSubject>({
      queryFn: createQueryFn(({catalog}, subject) =>
        getCorrectionSource(catalog, subject),
      ),
      keepUnusedDataFor: 0,
    }),
    recorrectVersion: build.mutation<ImageVersion, Recorrection>({
      queryFn: createQueryFn(({catalog}, recorrection) =>
        recorrectVersion(catalog, recorrection),
      ),
      invalidatesTags: ['Work'],
    }),
    applyDimensions: build.mutation<void, {workId: string} & DimensionOptions>({
      queryFn: createQueryFn(({catalog}, {workId, ...options}) =>
        applyDimensions(catalog, workId, options),
      ),
      invalidatesTags: ['Work'],
    }),
    repairImage: build.mutation<ImageVersion, ImageRepair>({
      queryFn: createQueryFn(async ({catalog}, {versionId, variant}) => {
        const version = await getData(
          catalog.database,
          'imageVersion',
          versionId,
        );
        return variant === 'thumbnail'
          ? ensureThumbnail(catalog, version)
          : ensureRenderedFiles(catalog, version);
      }),
      invalidatesTags: version => (version ? ['Work'] : []),
    }),
  }),
});
