import type {DocumentLayout} from '../layout/elements';
import type {DocumentKind, DocumentWork} from '../types';
import {DOCUMENT_NAMES} from './documentText';

export function getDocumentInfo(
  kind: DocumentKind,
  works: DocumentWork[],
): Omit<DocumentLayout, 'sections'> {
  const name = DOCUMENT_NAMES[kind];
  const artists = new Set(works.map(work => work.artist).filter(Boolean));
  return {
    title: works.length === 1 ? `${name}: ${works[0].title}` : name,
    author: [...artists].join('; '),
    workCount: works.length,
  };
}
