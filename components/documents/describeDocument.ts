import type {IntlShape} from 'react-intl';
import type {SavedDocument} from '../../studio/documents/savedDocuments';
import type {DocumentKind} from '../../studio/documents/types';
import type {IconName} from '../iconPaths';
import {documentKindMessages, messages} from './messages';

export const DOCUMENT_ICONS: Record<DocumentKind, IconName> = {
  passport: 'qr',
  labels: 'grid',
  specSheet: 'document',
  certificate: 'seal',
  booklet: 'book',
};

/** Returns the kind of the document, with the serial for a certificate. */
export function formatDocumentName(
  {formatMessage}: IntlShape,
  {kind, serial}: SavedDocument,
): string {
  return serial === null
    ? formatMessage(documentKindMessages[kind])
    : formatMessage(messages.serial, {serial});
}

export function formatDocumentTitle(
  {formatMessage}: IntlShape,
  {kind, title, workCount}: SavedDocument,
): string {
  const otherCount = kind === 'booklet' ? 0 : workCount - 1;
  return formatMessage(messages.title, {title, otherCount});
}
