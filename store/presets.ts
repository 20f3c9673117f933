import type {MetadataPreset} from '../catalog/types';
import {
  deletePreset,
  listPresets,
  savePreset,
  type PresetDraft,
} from '../studio/presets/presets';
import {api, createQueryFn} from './api';

export const {
  useDeletePresetMutation,
  useListPresetsQuery,
  useSavePresetMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listPresets: build.query<MetadataPreset[], void>({
      queryFn: createQueryFn(({catalog}) => listPresets(catalog)),
      providesTags: ['Preset'],
    }),
    savePreset: build.mutation<void, PresetDraft>({
      queryFn: createQueryFn(({catalog}, draft) => savePreset(catalog, draft)),
      invalidatesTags: ['Preset'],
    }),
    deletePreset: build.mutation<void, string>({
      queryFn: createQueryFn(({catalog}, presetId) =>
        deletePreset(catalog, presetId),
      ),
      invalidatesTags: ['Preset'],
    }),
  }),
});
