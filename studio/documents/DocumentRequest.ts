import type {PaperName} from './paper';
import type {BookletOptions} from './templates/booklet';
import type {LabelOptions} from './templates/labels';
import type {WorkSheetOptions} from './templates/workSheet';
import type {DocumentKind} from './types';

/** A PDF is built in memory, which limits its number of images. */
export const MAX_DOCUMENT_WORK_COUNT = 200;

export interface CertificateOptions {
  paper: PaperName;
  /** Used, and stored in the work, only if the work names no artist. */
  artistName: string;
}

interface KindRequest<Kind extends DocumentKind, Options> {
  kind: Kind;
  /** In page order. A certificate covers exactly one work. */
  workIds: string[];
  options: Options;
}

export type DocumentRequest =
  | KindRequest<'passport', WorkSheetOptions & LabelOptions>
  | KindRequest<'labels', LabelOptions>
  | KindRequest<'specSheet', WorkSheetOptions>
  | KindRequest<'certificate', CertificateOptions>
  | KindRequest<'booklet', BookletOptions>;
