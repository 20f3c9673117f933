import type {DocumentsServices} from '../../groups/documents';

export const documentsServices: DocumentsServices = {};
