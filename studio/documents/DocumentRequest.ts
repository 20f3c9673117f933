import type {PaperName} from './paper';
import type {BookletOptions} from './templates/booklet';
import type {LabelOptions} from './templates/labels';
import type {WorkSheetOptions} from './templates/workSheet';

/** A PDF is built in memory, which limits its number of images. */
export const MAX_DOCUMENT_WORK_COUNT = 200;

export interface CertificateOptions {
  paper: PaperName;
  /** Used, and stored in the work, only if the work names no artist. */
  artistName: string;
}

/** `workIds` is in page order. A certificate covers exactly one work. */
export type DocumentRequest = {workIds: string[]} & (
  | {kind: 'passport'; options: WorkSheetOptions & LabelOptions}
  | {kind: 'labels'; options: LabelOptions}
  | {kind: 'specSheet'; options: WorkSheetOptions}
  | {kind: 'certificate'; options: CertificateOptions}
  | {kind: 'booklet'; options: BookletOptions}
);
