import type {StageKind} from '../../../catalog/types';
import type {DocumentKind} from '../types';

export const DOCUMENT_NAMES: Record<DocumentKind, string> = {
  passport: 'Artwork Passport',
  labels: 'QR Labels',
  specSheet: 'Specification Sheet',
  certificate: 'Certificate of Authenticity',
  booklet: 'Portfolio',
};

export const STAGE_KIND_NAMES: Record<StageKind, string> = {
  stage: 'Stage',
  back: 'Back',
  signature: 'Signature',
  detail: 'Detail',
};

/** The words that the documents print. */
export const DOCUMENT_TEXT = {
  medium: 'Medium',
  dimensions: 'Dimensions',
  edition: 'Edition',
  inventoryNumber: 'Inventory number',
  price: 'Price',
  inscriptions: 'Inscriptions',
  stages: 'Stages',
  additionalPhotos: 'Additional photos',
  notes: 'Notes',
  statement: 'Statement',
  signature: 'Signature',
  issueDate: 'Date of issue',
  certification:
    'I certify that the work described above is an original by the artist named. Copyright remains with the artist.',
};
