import type {Catalog} from '../catalog/Catalog';
import {listWorkDetails} from '../catalog/works/workDetails';
import type {ImageEncoding} from '../imaging/ImageProcessor';
import type {TaskControl} from '../services/task';
import {writeExportFiles} from './exportFiles';
import {deduplicateFileNames, sanitizeFileName} from './fileNames';
import {renderWork} from './renderWork';
import {type SelectedImage, selectImages} from './selectImages';

export type ExportFormat = ImageEncoding['format'];

export interface ExportSettings {
  format: ExportFormat;
  /** Null keeps the size of the corrected image. */
  longEdgePx: number | null;
}

export interface ImageExport extends TaskControl {
  workIds: string[];
  /** Selects one stage or additional photo instead of the current images. */
  stageId?: string;
  settings: ExportSettings;
}

const FORMATS: Record<
  ExportFormat,
  {extension: string; encoding: ImageEncoding}
> = {
  png: {extension: 'png', encoding: {format: 'png'}},
  jpeg: {extension: 'jpg', encoding: {format: 'jpeg', quality: 85}},
};

function getBaseName({work, stageName}: SelectedImage): string {
  const parts = [work.artist, work.title, work.year, stageName];
  return sanitizeFileName(parts.filter(Boolean).join(' - '));
}

/** Writes each image to a file that can be shared, and returns the paths. */
export async function exportImages(
  catalog: Catalog,
  {workIds, stageId, settings, ...control}: ImageExport,
): Promise<string[]> {
  const {format, longEdgePx} = settings;
  const {extension, encoding} = FORMATS[format];
  const images = selectImages(await listWorkDetails(catalog, workIds), stageId);
  const baseNames = deduplicateFileNames(images.map(getBaseName));
  const exportFiles = images.map((image, index) => ({
    fileName: `${baseNames[index]}.${extension}`,
    createBytes: () => renderWork(catalog, image, {longEdgePx, encoding}),
  }));
  return writeExportFiles(catalog, exportFiles, control);
}
