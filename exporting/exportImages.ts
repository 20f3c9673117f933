import type {Catalog} from '../catalog/Catalog';
import type {Work} from '../catalog/types';
import {listWorkDetails} from '../catalog/works/workDetails';
import type {ImageEncoding} from '../imaging/ImageProcessor';
import type {TaskControl} from '../services/task';
import {writeExportFiles} from './exportFiles';
import {deduplicateFileNames, sanitizeFileName} from './fileNames';
import {renderWork} from './renderWork';

export type ExportFormat = ImageEncoding['format'];

export interface ExportSettings {
  format: ExportFormat;
  /** Null keeps the size of the corrected image. */
  longEdgePx: number | null;
}

export interface ImageExport extends TaskControl {
  workIds: string[];
  settings: ExportSettings;
}

const FORMATS: Record<
  ExportFormat,
  {extension: string; encoding: ImageEncoding}
> = {
  png: {extension: 'png', encoding: {format: 'png'}},
  jpeg: {extension: 'jpg', encoding: {format: 'jpeg', quality: 85}},
};

function getBaseName({artist, title, year}: Work): string {
  return sanitizeFileName([artist, title, year].filter(Boolean).join(' - '));
}

/** Writes each work's current image to a file that can be shared, and returns the paths. */
export async function exportImages(
  catalog: Catalog,
  {workIds, settings, ...control}: ImageExport,
): Promise<string[]> {
  const {format, longEdgePx} = settings;
  const {extension, encoding} = FORMATS[format];
  const works = await listWorkDetails(catalog, workIds);
  const baseNames = deduplicateFileNames(
    works.map(({work}) => getBaseName(work)),
  );
  const exportFiles = works.map((details, index) => ({
    fileName: `${baseNames[index]}.${extension}`,
    createBytes: () => renderWork(catalog, details, {longEdgePx, encoding}),
  }));
  return writeExportFiles(catalog, exportFiles, control);
}
