import type {Stage} from '../../catalog/types';
import {
  deduplicateFileNames,
  sanitizeFileName,
} from '../../exporting/fileNames';
import {STAGE_KIND_NAMES} from '../documents/templates/documentText';
import {MANIFEST_NAME} from './manifest';
import type {WorkRecords} from './readLibrary';

export const CSV_NAME = 'works.csv';

const RESERVED_ROOT_NAMES = [MANIFEST_NAME, CSV_NAME, 'thumbnails'];
/** Leaves room in a file name for the stage's name. */
const MAX_TITLE_LENGTH = 40;

/** Returns one unique directory name per work. */
export function getDirectoryNames(works: WorkRecords[]): string[] {
  const names = works.map(({work: {data}}) =>
    sanitizeFileName(
      `${data.inventoryNumber ?? ''} ${shortenTitle(data.title)}`,
    ),
  );
  return deduplicateFileNames([...RESERVED_ROOT_NAMES, ...names]).slice(
    RESERVED_ROOT_NAMES.length,
  );
}

function shortenTitle(title: string): string {
  return [...title].slice(0, MAX_TITLE_LENGTH).join('');
}

function getStageName(stages: Stage[], stageId: string | null): string {
  const stage = stages.find(({id}) => id === stageId);
  if (!stage) {
    return STAGE_KIND_NAMES.stage;
  }
  const stageNumber =
    stages.filter(({kind}) => kind === stage.kind).indexOf(stage) + 1;
  return stage.label || `${STAGE_KIND_NAMES[stage.kind]} ${stageNumber}`;
}

/** Maps each storage path of a work to its name in the archive. */
export function getEntryNames(
  {work, stages, versions, certificates}: WorkRecords,
  directoryName: string,
): Map<string, string> {
  const title = shortenTitle(work.data.title);
  const stageData = stages.map(stage => stage.data);
  const baseNames = deduplicateFileNames(
    versions.map(({data}) =>
      sanitizeFileName(
        stages.length > 1
          ? `${title} - ${getStageName(stageData, data.stageId)}`
          : title,
      ),
    ),
  );

  const entryNames = new Map<string, string>();
  versions.forEach(({data: {rawPath, correctedPath, thumbPath}}, index) => {
    const baseName = `${directoryName}/${baseNames[index]}`;
    entryNames.set(correctedPath, `${baseName}.jpg`);
    entryNames.set(thumbPath, thumbPath);
    // Earlier corrections of a stage share its raw file.
    if (!entryNames.has(rawPath)) {
      entryNames.set(
        rawPath,
        `${directoryName}/Originals/${baseNames[index]}${rawPath.slice(rawPath.lastIndexOf('.'))}`,
      );
    }
  });
  for (const {data} of certificates) {
    entryNames.set(
      data.pdfPath,
      `${directoryName}/${sanitizeFileName(data.serial)}.pdf`,
    );
  }
  return entryNames;
}
