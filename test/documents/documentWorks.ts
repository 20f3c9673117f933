import {EMPTY_WORK_FIELDS} from '../../catalog/works/workFieldsSchema';
import type {DocumentWork} from '../../studio/documents/types';

const LANDSCAPE_IMAGE = {id: 'landscape', widthPx: 400, heightPx: 300};

function repeatText(text: string, length: number) {
  return text.repeat(Math.ceil(length / text.length)).slice(0, length);
}

function createPhotos(captions: string[]) {
  return captions.map(caption => ({
    image: LANDSCAPE_IMAGE,
    caption,
    capturedAt: '2026-03-02T12:00:00.000Z',
  }));
}

export const EMPTY_WORK: DocumentWork = {
  ...EMPTY_WORK_FIELDS,
  id: '7f3a9c1e-52b4-4d08-9e61-0a2b4c6d8e10',
  title: 'Untitled',
  image: LANDSCAPE_IMAGE,
  stages: [],
  additionalPhotos: [],
};

export const TYPICAL_WORK: DocumentWork = {
  ...EMPTY_WORK,
  title: 'Harbor at Dusk',
  artist: 'Sample Artist',
  medium: 'Oil on linen',
  year: 2026,
  height: 60,
  width: 80,
  unit: 'cm',
  edition: 'Unique work',
  inventoryNumber: 'INV-2026-0014',
  price: 2400,
  currency: 'EUR',
  inscriptions: 'Signed, titled and dated on the back.',
  notes: 'Reserved until June.',
  stages: createPhotos(['Underpainting', 'Blocking in', 'Varnished']),
};

/** Returns a work with `text` repeated to the maximum length of every field. */
export function createLongestWork(text: string): DocumentWork {
  return {
    ...TYPICAL_WORK,
    title: repeatText(text, 200),
    artist: repeatText(text, 120),
    medium: repeatText(text, 120),
    edition: repeatText(text, 40),
    inventoryNumber: repeatText(text, 40),
    inscriptions: repeatText(text, 500),
    notes: repeatText(text, 5000),
    height: 9999.9999,
    width: 9999.9999,
    depth: 9999.9999,
    stages: createPhotos(Array(5).fill(repeatText(text, 60))),
  };
}

/** Valid options for every kind of document. */
export const DOCUMENT_OPTIONS = {
  paper: 'a4',
  includesPrice: false,
  includesNotes: false,
  sheetName: 'L7163',
  startIndex: 0,
  copyCount: 1,
  includesCutLines: false,
  title: 'Selected Works',
  artistName: '',
  contact: '',
  statement: '',
  serial: 'COA-2026-C41D09E7',
  issuedAt: '2026-05-04T12:00:00.000',
} as const;
