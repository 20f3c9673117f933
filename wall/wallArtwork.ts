import type {Catalog} from '../catalog/Catalog';
import {writeTemporaryFile} from '../catalog/files/writeTemporaryFile';
import {ensureRenderedFiles} from '../catalog/images/ensureFiles';
import type {ImageVersion, Work} from '../catalog/types';
import {findWorkDetails} from '../catalog/works/workDetails';
import {MissingImageError} from '../exporting/errors';
import {getExportSize} from '../exporting/renderWork';
import {NEUTRAL_CORRECTION} from '../imaging/types';
import {getTrueSize, type TrueSize} from './trueSize';

export interface WallArtwork extends TrueSize {
  work: Work;
  texturePath: string;
}

/** A corrected image can have 8192 px, which exceeds the texture limit of some GPUs. */
const MAX_TEXTURE_EDGE_PX = 2048;
const TEXTURE_JPEG_QUALITY = 95;

async function ensureTexture(
  catalog: Catalog,
  version: ImageVersion,
): Promise<string> {
  const {files, imageProcessor, temporaryDirectory} = catalog;
  const {correctedPath} = await ensureRenderedFiles(catalog, version);
  if (Math.max(version.widthPx, version.heightPx) <= MAX_TEXTURE_EDGE_PX) {
    return correctedPath;
  }
  const path = `${temporaryDirectory}/texture-${version.id}.jpg`;
  if (!(await files.hasFile(path))) {
    const [bytes] = await imageProcessor.renderCorrected(
      correctedPath,
      NEUTRAL_CORRECTION,
      [
        {
          size: getExportSize(version, MAX_TEXTURE_EDGE_PX),
          encoding: {format: 'jpeg', quality: TEXTURE_JPEG_QUALITY},
        },
      ],
    );
    await files.moveFile(await writeTemporaryFile(catalog, bytes), path);
  }
  return path;
}

/** Returns null for a work that no longer exists. */
export async function findWallArtwork(
  catalog: Catalog,
  workId: string,
): Promise<WallArtwork | null> {
  const details = await findWorkDetails(catalog, workId);
  if (!details) {
    return null;
  }
  const {work, currentVersion} = details;
  if (!currentVersion) {
    throw new MissingImageError(work.title);
  }
  const imageSize = {
    width: currentVersion.widthPx,
    height: currentVersion.heightPx,
  };
  return {
    ...getTrueSize(work, imageSize),
    work,
    texturePath: await ensureTexture(catalog, currentVersion),
  };
}
