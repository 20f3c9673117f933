import type {PickedPhoto} from '../../services/PhotoPicker';
import {reportProgress, type TaskControl} from '../../services/task';
import type {Catalog} from '../Catalog';
import type {CaptureTarget, PendingCapture} from './pendingCaptures';
import {storePhoto} from './storePhoto';

export interface PhotoImport extends TaskControl {
  photos: PickedPhoto[];
  target: CaptureTarget;
}

interface ImportFailure {
  fileName: string;
  error: unknown;
}

export interface ImportResult {
  batchId: string;
  /** In picker order. */
  captures: PendingCapture[];
  failures: ImportFailure[];
}

/**
 * Stores the photos as one batch, one at a time to bound memory use. A failed file does not stop the others.
 * Cancelling throws `TaskCancelledError`, and the photos stored so far stay pending.
 */
export async function importPhotos(
  catalog: Catalog,
  {photos, target, ...control}: PhotoImport,
): Promise<ImportResult> {
  const batchId = catalog.createId();
  const captures: PendingCapture[] = [];
  const failures: ImportFailure[] = [];
  for (const [batchIndex, photo] of photos.entries()) {
    await reportProgress(control, batchIndex, photos.length);
    try {
      captures.push(
        await storePhoto(catalog, {
          ...photo,
          target,
          source: 'import',
          batchId,
          batchIndex,
        }),
      );
    } catch (error) {
      failures.push({fileName: photo.fileName, error});
    }
  }
  return {batchId, captures, failures};
}
