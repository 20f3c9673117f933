import type {Catalog} from '../catalog/Catalog';
import {ensureRawFile} from '../catalog/images/ensureFiles';
import type {ImageVersion} from '../catalog/types';
import type {WorkDetails} from '../catalog/works/workDetails';
import {fitLongEdge} from '../imaging/geometry/fitSize';
import type {RenderOutput} from '../imaging/ImageProcessor';
import type {Size} from '../imaging/types';
import {createCaptionXmp} from './createCaptionXmp';
import {MissingImageError} from './errors';

export type ExportedWork = Pick<WorkDetails, 'work' | 'currentVersion'>;

interface RenderOptions extends Pick<
  RenderOutput,
  'encoding' | 'squarePadding'
> {
  /** Null keeps the size of the corrected image. */
  longEdgePx: number | null;
}

export function getExportSize(
  version: ImageVersion,
  longEdgePx: number | null,
): Size {
  return fitLongEdge(
    {width: version.widthPx, height: version.heightPx},
    longEdgePx ?? Infinity,
  );
}

/** Renders from the raw file, so that an export does not inherit the corrected JPEG's compression. */
export async function renderWork(
  catalog: Catalog,
  {work, currentVersion}: ExportedWork,
  {longEdgePx, ...output}: RenderOptions,
): Promise<Uint8Array> {
  if (!currentVersion) {
    throw new MissingImageError(work.title);
  }
  await ensureRawFile(catalog, currentVersion);
  const size = getExportSize(currentVersion, longEdgePx);
  const [bytes] = await catalog.imageProcessor.renderCorrected(
    currentVersion.rawPath,
    currentVersion,
    [{...output, size, xmp: createCaptionXmp(work)}],
  );
  return bytes;
}
