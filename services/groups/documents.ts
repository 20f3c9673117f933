export interface DocumentsServices {}
