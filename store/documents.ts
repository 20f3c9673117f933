import type {TaskControl} from '../services/task';
import {createDocument} from '../studio/documents/createDocument';
import {openDocument, shareDocument} from '../studio/documents/documentFiles';
import type {DocumentRequest} from '../studio/documents/DocumentRequest';
import {
  resolveScannedCode,
  type ScanResult,
} from '../studio/documents/resolveScannedCode';
import {
  deleteDocument,
  getDocument,
  listDocuments,
  type SavedDocument,
} from '../studio/documents/savedDocuments';
import {api, createQueryFn} from './api';

const documentsApi = api.injectEndpoints({
  endpoints: build => ({
    listDocuments: build.query<SavedDocument[], {workId?: string}>({
      queryFn: createQueryFn(({catalog}, {workId}) =>
        listDocuments(catalog, workId),
      ),
      providesTags: ['Document'],
    }),
    // A document never changes, so these two need no tags.
    getDocument: build.query<SavedDocument, string>({
      queryFn: createQueryFn(({catalog}, documentId) =>
        getDocument(catalog, documentId),
      ),
    }),
    getDocumentUri: build.query<string, string>({
      queryFn: createQueryFn(async ({catalog}, documentId) => {
        const {path} = await openDocument(catalog, documentId);
        return catalog.files.getUri(path);
      }),
      keepUnusedDataFor: 0,
    }),
    createDocument: build.mutation<
      string,
      {request: DocumentRequest; control: TaskControl}
    >({
      queryFn: createQueryFn((context, {request, control}) =>
        createDocument(context, request, control),
      ),
      // A certificate can add the artist's name to its work.
      invalidatesTags: ['Document', 'Work'],
    }),
    shareDocument: build.mutation<void, string>({
      queryFn: createQueryFn(({catalog, services}, documentId) =>
        shareDocument(catalog, services.shareSheet, documentId),
      ),
    }),
    deleteDocument: build.mutation<void, string>({
      queryFn: createQueryFn(({catalog}, documentId) =>
        deleteDocument(catalog, documentId),
      ),
      invalidatesTags: ['Document'],
    }),
    resolveScannedCode: build.mutation<ScanResult, string>({
      queryFn: createQueryFn(({catalog}, text) =>
        resolveScannedCode(catalog, text),
      ),
    }),
  }),
});

export const {
  useCreateDocumentMutation,
  useDeleteDocumentMutation,
  useGetDocumentQuery,
  useGetDocumentUriQuery,
  useListDocumentsQuery,
  useResolveScannedCodeMutation,
  useShareDocumentMutation,
} = documentsApi;
