import type {ComponentType} from 'react';

export interface PdfViewProps {
  /** From `FileStorage.getUri`. */
  uri: string;
  /** Shows between and around the pages. */
  backgroundColor: string;
  /** Also called when the file has loaded. `pageNumber` counts from 1. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: (error: Error) => void;
}

export interface PdfViewer {
  /** Fills its parent with the pages, which scroll vertically. */
  View: ComponentType<PdfViewProps>;
}
