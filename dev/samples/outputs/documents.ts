import {createDocument} from '../../../studio/documents/createDocument';
import type {DocumentRequest} from '../../../studio/documents/DocumentRequest';
import {getDocument} from '../../../studio/documents/savedDocuments';
import {SAMPLE_ARTIST} from '../../sampleLibrary';
import {nodeFallbackFonts, nodeFontFiles} from '../../services/nodeFonts';
import type {SampleCatalog} from '../createSampleCatalog';
import type {SampleFiles} from '../writeSamples';

const STATEMENT = [
  'These works began outdoors, as quick studies of water, plants and weather, and were finished in the studio over the following months.',
  'I change medium when a subject asks for it: oil for slow light, watercolor and cyanotype for leaves, cut paper for shapes that need no description.',
].join('\n\n');

function createRequests(workIds: string[]): Record<string, DocumentRequest> {
  const firstWork = {workIds: workIds.slice(0, 1)};
  const paper = 'a4';
  const labels = {
    sheetName: 'L7163',
    startIndex: 2,
    includesCutLines: false,
  } as const;
  return {
    'passport.pdf': {
      ...firstWork,
      kind: 'passport',
      options: {
        ...labels,
        paper,
        copyCount: 6,
        includesPrice: false,
        includesNotes: false,
      },
    },
    'labels.pdf': {workIds, kind: 'labels', options: {...labels, copyCount: 1}},
    'spec-sheet.pdf': {
      ...firstWork,
      kind: 'specSheet',
      options: {paper, includesPrice: false, includesNotes: false},
    },
    'certificate.pdf': {
      ...firstWork,
      kind: 'certificate',
      options: {paper, artistName: SAMPLE_ARTIST},
    },
    'portfolio.pdf': {
      workIds,
      kind: 'booklet',
      options: {
        paper,
        title: 'Selected Works',
        artistName: SAMPLE_ARTIST,
        contact: 'studio@example.com',
        statement: STATEMENT,
        includesPrice: false,
      },
    },
  };
}

export async function createSampleFiles({
  catalog,
  workIds,
}: SampleCatalog): Promise<SampleFiles> {
  const services = {fontFiles: nodeFontFiles, fallbackFonts: nodeFallbackFonts};
  const sampleFiles: SampleFiles = {};
  for (const [fileName, request] of Object.entries(createRequests(workIds))) {
    const documentId = await createDocument({catalog, services}, request);
    sampleFiles[fileName] = (await getDocument(catalog, documentId)).path;
  }
  return sampleFiles;
}
