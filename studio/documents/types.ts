import type {WorkFields} from '../../catalog/types';

export type DocumentKind =
  'passport' | 'labels' | 'specSheet' | 'certificate' | 'booklet';

export interface DocumentImage {
  /** Identifies the image to `PdfResources.loadJpeg`. */
  id: string;
  widthPx: number;
  heightPx: number;
}

export interface CaptionedImage {
  image: DocumentImage;
  caption: string;
  /** ISO 8601 time. */
  capturedAt: string;
}

/** Everything that a template can print about a work. */
export interface DocumentWork extends WorkFields {
  id: string;
  image: DocumentImage | null;
  /** Oldest first. */
  stages: CaptionedImage[];
  additionalPhotos: CaptionedImage[];
}
