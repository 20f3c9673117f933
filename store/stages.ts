import {
  chooseCurrentStage,
  deleteStage,
  updateStage,
  type StageUpdate,
} from '../catalog/stages/editStages';
import {api, createQueryFn} from './api';

export const {
  useChooseCurrentStageMutation,
  useDeleteStageMutation,
  useUpdateStageMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    updateStage: build.mutation<void, StageUpdate>({
      queryFn: createQueryFn(({catalog}, update) =>
        updateStage(catalog, update),
      ),
      invalidatesTags: ['Work'],
    }),
    deleteStage: build.mutation<void, string>({
      queryFn: createQueryFn(({catalog}, stageId) =>
        deleteStage(catalog, stageId),
      ),
      invalidatesTags: ['Work'],
    }),
    chooseCurrentStage: build.mutation<void, string>({
      queryFn: createQueryFn(({catalog}, stageId) =>
        chooseCurrentStage(catalog, stageId),
      ),
      invalidatesTags: ['Work'],
    }),
  }),
});
