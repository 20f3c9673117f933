import type {TaskControl} from '../services/task';
import {exportLibrary} from '../studio/archive/exportLibrary';
import {
  restoreLibrary,
  type RestoreRequest,
} from '../studio/archive/restoreLibrary';
import {api, CATALOG_TAGS, createQueryFn} from './api';

export const {useExportLibraryMutation, useRestoreArchiveMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      exportLibrary: build.mutation<string, TaskControl>({
        queryFn: createQueryFn(({catalog, services}, control) =>
          exportLibrary(catalog, services.archiver, control),
        ),
      }),
      restoreArchive: build.mutation<boolean, RestoreRequest>({
        queryFn: createQueryFn(({catalog, services}, request) =>
          restoreLibrary(catalog, services.archiver, request),
        ),
        invalidatesTags: CATALOG_TAGS,
      }),
    }),
  });
