import type {Catalog} from '../../catalog/Catalog';
import {
  ensureRenderedFiles,
  ensureThumbnail,
} from '../../catalog/images/ensureFiles';
import {getThumbnailOutput} from '../../catalog/images/renderOutputs';
import {getData} from '../../catalog/records/readRecords';
import type {ImageVersion} from '../../catalog/types';
import type {StageDetails, WorkDetails} from '../../catalog/works/workDetails';
import {NEUTRAL_CORRECTION, type Size} from '../../imaging/types';
import {STAGE_KIND_NAMES} from './templates/documentText';
import type {CaptionedImage, DocumentImage, DocumentWork} from './types';

const JPEG_QUALITY = 85;

function getDocumentImage({
  id,
  widthPx,
  heightPx,
}: ImageVersion): DocumentImage {
  return {id, widthPx, heightPx};
}

function getCaptionedImage(stage: StageDetails, index: number): CaptionedImage {
  const kindName = STAGE_KIND_NAMES[stage.kind];
  const defaultCaption =
    stage.kind === 'stage' ? `${kindName} ${index + 1}` : kindName;
  return {
    image: getDocumentImage(stage.version),
    caption: stage.label || defaultCaption,
    capturedAt: stage.capturedAt,
  };
}

export function getDocumentWork(details: WorkDetails): DocumentWork {
  const {work, currentVersion, stages, additionalPhotos} = details;
  return {
    ...work,
    image: currentVersion && getDocumentImage(currentVersion),
    stages: stages.map(getCaptionedImage),
    additionalPhotos: additionalPhotos.map(getCaptionedImage),
  };
}

/** Returns a version's corrected image as a JPEG of `size`. */
export async function loadVersionJpeg(
  catalog: Catalog,
  versionId: string,
  size: Size,
): Promise<Uint8Array> {
  const version = await getData(catalog.database, 'imageVersion', versionId);
  const thumbnail = getThumbnailOutput({
    width: version.widthPx,
    height: version.heightPx,
  });
  // The thumbnail saves decoding, and possibly downloading, a full-size photo.
  const path =
    size.width < thumbnail.size.width
      ? (await ensureThumbnail(catalog, version)).thumbPath
      : (await ensureRenderedFiles(catalog, version)).correctedPath;
  if (size.width === version.widthPx) {
    return catalog.files.readBytes(path);
  }
  const [jpeg] = await catalog.imageProcessor.renderCorrected(
    path,
    NEUTRAL_CORRECTION,
    [{size, encoding: {format: 'jpeg', quality: JPEG_QUALITY}}],
  );
  return jpeg;
}
