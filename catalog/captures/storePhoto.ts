import {CorruptImageError} from '../../imaging/errors';
import {readPhotoInfo} from '../../imaging/files/readPhotoInfo';
import {removeLocation} from '../../imaging/files/removeLocation';
import {mapFrameQuadToStill} from '../../imaging/frames/frameMapping';
import {
  FULL_FRAME,
  NEUTRAL_ADJUSTMENTS,
  type Quad,
  type RotationDegrees,
  type Size,
  type WhiteBalance,
} from '../../imaging/types';
import type {PickedPhoto} from '../../services/PhotoPicker';
import type {Catalog} from '../Catalog';
import {runTransaction} from '../database/runTransaction';
import {commitFiles} from '../files/commitFiles';
import {consumePhotoFile} from '../files/consumePhotoFile';
import {getRawPath} from '../files/paths';
import {
  discardPendingCaptures,
  getPendingCapture,
  putPendingCapture,
  type PendingCapture,
} from './pendingCaptures';

export interface NewPhoto
  extends
    PickedPhoto,
    Pick<PendingCapture, 'target' | 'source' | 'batchId' | 'batchIndex'> {
  whiteBalance?: WhiteBalance | null;
  rotationDegrees?: RotationDegrees;
  /** Used when detection on the photo is uncertain. */
  viewfinderOutline?: {corners: Quad; frameSize: Size} | null;
}

async function createPendingCapture(
  catalog: Catalog,
  newPhoto: NewPhoto,
): Promise<PendingCapture> {
  const {uri, fileName, target, source, batchId, batchIndex} = newPhoto;
  const {
    whiteBalance,
    rotationDegrees = 0,
    viewfinderOutline: outline,
  } = newPhoto;
  const bytes = await consumePhotoFile(catalog, uri);
  const photo = readPhotoInfo(bytes);
  const corners = outline
    ? mapFrameQuadToStill(outline.corners, outline.frameSize, photo)
    : FULL_FRAME;
  const rawFile = {
    bytes: removeLocation(bytes),
    getPath: (sha256: string) => getRawPath(sha256, photo.format),
  };
  return commitFiles(catalog, [rawFile], async (transaction, [rawPath]) => {
    const capture: PendingCapture = {
      id: catalog.createId(),
      batchId,
      batchIndex,
      source,
      fileName,
      target,
      rawPath,
      photo,
      analysis: {
        corners,
        hasUncertainCorners: true,
        isBlurred: false,
        hasGlare: false,
      },
      correction: {
        ...NEUTRAL_ADJUSTMENTS,
        ...whiteBalance,
        corners,
        rotationDegrees,
      },
      createdAt: transaction.now,
    };
    await putPendingCapture(transaction, capture);
    return capture;
  });
}

async function analyzeCapture(
  catalog: Catalog,
  {id, rawPath, source}: PendingCapture,
  fallbackCorners: Quad | null,
): Promise<PendingCapture> {
  const analysis = await catalog.imageProcessor.analyzePhoto(rawPath, {
    isFromCamera: source === 'camera',
  });
  const corners =
    analysis.hasUncertainCorners && fallbackCorners
      ? fallbackCorners
      : analysis.corners;
  return runTransaction(catalog, async transaction => {
    const capture = await getPendingCapture(transaction, id);
    const analyzedCapture = {
      ...capture,
      analysis: {...analysis, corners},
      correction: {...capture.correction, corners},
    };
    await putPendingCapture(transaction, analyzedCapture);
    return analyzedCapture;
  });
}

/**
 * Stores a photo without its location, as a pending capture with detected corners.
 * The row is committed before the slow analysis, so that closing the app during it loses nothing.
 */
export async function storePhoto(
  catalog: Catalog,
  newPhoto: NewPhoto,
): Promise<PendingCapture> {
  const capture = await createPendingCapture(catalog, newPhoto);
  const fallbackCorners = newPhoto.viewfinderOutline
    ? capture.correction.corners
    : null;
  try {
    return await analyzeCapture(catalog, capture, fallbackCorners);
  } catch (error) {
    if (error instanceof CorruptImageError) {
      await discardPendingCaptures(catalog, [capture.id]);
      throw error;
    }
    // The photo is stored and its corners are marked uncertain, so the user places them.
    return capture;
  }
}
