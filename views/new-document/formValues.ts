import {object, type Schema, type StringSchema} from 'yup';
import type {Work} from '../../catalog/types';
import {createTextSchema, type FieldError} from '../../catalog/validation';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {MAX_TEXT_LENGTHS} from '../../catalog/works/workFieldsSchema';
import {
  countLabels,
  LABEL_SHEETS,
  type LabelSheetName,
} from '../../studio/documents/labelSheets';
import type {BookletOptions} from '../../studio/documents/templates/booklet';
import type {LabelOptions} from '../../studio/documents/templates/labels';
import type {WorkSheetOptions} from '../../studio/documents/templates/workSheet';
import type {DocumentKind} from '../../studio/documents/types';

/** The paper and the label sheet are settings, so they are not part of the form. */
export type DocumentFormValues = Omit<
  WorkSheetOptions & LabelOptions & BookletOptions,
  'paper' | 'sheetName'
>;

const MAX_CONTACT_LENGTH = 200;

function createRequiredTextSchema(maxLength: number): StringSchema<string> {
  return createTextSchema(maxLength).required({
    code: 'required',
  } satisfies FieldError);
}

/** Returns the rules for the text that the form of `kind` asks for. */
export function getTextSchema(
  kind: DocumentKind,
  firstWork: Work,
): Schema<Partial<DocumentFormValues>> {
  if (kind === 'booklet') {
    return object({
      title: createRequiredTextSchema(MAX_TEXT_LENGTHS.title),
      artistName: createTextSchema(MAX_TEXT_LENGTHS.artist),
      contact: createTextSchema(MAX_CONTACT_LENGTH),
      statement: createTextSchema(MAX_TEXT_LENGTHS.notes),
    });
  }
  return kind === 'certificate' && !firstWork.artist
    ? object({artistName: createRequiredTextSchema(MAX_TEXT_LENGTHS.artist)})
    : object();
}

/** A position that was chosen on a sheet with more labels returns to the first label. */
export function limitStartIndex(
  startIndex: number,
  sheetName: LabelSheetName,
): number {
  return startIndex < countLabels(LABEL_SHEETS[sheetName]) ? startIndex : 0;
}

/** Returns the works' only artist, `defaultArtist` if they name none, and an empty string if they name several. */
export function getCommonArtist(
  works: WorkDetails[],
  defaultArtist: string,
): string {
  const artists = [
    ...new Set(works.map(({work}) => work.artist).filter(Boolean)),
  ];
  return artists.length > 1 ? '' : (artists[0] ?? defaultArtist);
}
