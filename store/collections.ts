import {
  createCollection,
  deleteCollection,
  findCollection,
  listCollectionNames,
  listCollections,
  renameCollection,
  type CollectionRename,
  type CollectionSummary,
} from '../catalog/collections/collections';
import type {Collection} from '../catalog/types';
import {api, createQueryFn} from './api';

export const {
  useCreateCollectionMutation,
  useDeleteCollectionMutation,
  useFindCollectionQuery,
  useListCollectionNamesQuery,
  useListCollectionsQuery,
  useRenameCollectionMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listCollections: build.query<CollectionSummary[], void>({
      queryFn: createQueryFn(({catalog}) => listCollections(catalog)),
      providesTags: ['Collection', 'Work'],
    }),
    listCollectionNames: build.query<Collection[], void>({
      queryFn: createQueryFn(({catalog}) => listCollectionNames(catalog)),
      providesTags: ['Collection'],
    }),
    findCollection: build.query<Collection | null, string>({
      queryFn: createQueryFn(({catalog}, collectionId) =>
        findCollection(catalog, collectionId),
      ),
      providesTags: ['Collection'],
    }),
    createCollection: build.mutation<Collection, string>({
      queryFn: createQueryFn(({catalog}, name) =>
        createCollection(catalog, name),
      ),
      invalidatesTags: ['Collection'],
    }),
    renameCollection: build.mutation<Collection, CollectionRename>({
      queryFn: createQueryFn(({catalog}, rename) =>
        renameCollection(catalog, rename),
      ),
      invalidatesTags: ['Collection'],
    }),
    deleteCollection: build.mutation<void, string>({
      queryFn: createQueryFn(({catalog}, collectionId) =>
        deleteCollection(catalog, collectionId),
      ),
      invalidatesTags: ['Collection', 'Work'],
    }),
  }),
});
