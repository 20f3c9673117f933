import type {Catalog} from '../../catalog/Catalog';
import {listWorkDetails} from '../../catalog/works/workDetails';
import type {TaskControl} from '../../services/task';
import {SizeCapExceededError} from '../errors';
import {writeExportFiles} from '../exportFiles';
import {renderWork} from '../renderWork';
import {encodeImageList} from './encodeImageList';
import {planSubmission, type SubmissionEntry} from './planSubmission';
import {BYTES_PER_MB, type SubmissionSettings} from './submissionSettings';

const IMAGE_LIST_FILE_NAME = 'image-list.csv';
const MAX_JPEG_QUALITY = 100;
/** Below this, a jury would see compression blocks. A smaller image serves the artist better. */
const MIN_JPEG_QUALITY = 30;

export interface SubmissionExport extends TaskControl {
  /** In the order in which the works are numbered. */
  workIds: string[];
  settings: SubmissionSettings;
}

async function renderEntry(
  catalog: Catalog,
  entry: SubmissionEntry,
  {longEdgePx, sizeCapMb, padding}: SubmissionSettings,
): Promise<Uint8Array> {
  const maxBytes = Math.round(sizeCapMb * BYTES_PER_MB);
  const bytes = await renderWork(catalog, entry, {
    longEdgePx,
    squarePadding: padding === 'none' ? undefined : padding,
    encoding: {
      format: 'jpeg',
      quality: MAX_JPEG_QUALITY,
      sizeLimit: {maxBytes, minQuality: MIN_JPEG_QUALITY},
    },
  });
  if (bytes.length > maxBytes) {
    throw new SizeCapExceededError(entry.work.title, bytes.length);
  }
  return bytes;
}

/** Writes one JPEG per work and then the image list, and returns their paths. */
export async function exportSubmission(
  catalog: Catalog,
  {workIds, settings, ...control}: SubmissionExport,
): Promise<string[]> {
  const entries = planSubmission(
    await listWorkDetails(catalog, workIds),
    settings,
  );
  const images = entries.map(entry => ({
    fileName: entry.fileName,
    createBytes: () => renderEntry(catalog, entry, settings),
  }));
  const imageList = {
    fileName: IMAGE_LIST_FILE_NAME,
    createBytes: async () => encodeImageList(entries, settings.isAnonymous),
  };
  return writeExportFiles(catalog, [...images, imageList], control);
}
