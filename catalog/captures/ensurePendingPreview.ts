import {Mutex} from 'async-mutex';
import {fitLongEdge} from '../../imaging/geometry/fitSize';
import type {Correction} from '../../imaging/types';
import {TaskCancelledError} from '../../services/task';
import type {Catalog} from '../Catalog';
import {writeTemporaryFile} from '../files/writeTemporaryFile';
import {getCorrectedSize} from '../images/correctedSize';
import {getAdjustments} from '../images/corrections';
import {getCorrectionSource} from '../images/recorrect';

export interface PreviewRequest {
  pendingCaptureId: string;
  /** Removes the request from the queue. */
  signal?: AbortSignal;
}

const PREVIEW_LONG_EDGE_PX = 480;
const PREVIEW_JPEG_QUALITY = 85;

// Previews queue here and not in the image processor, so that Correct and Save wait for one preview at most.
const previewMutex = new Mutex();

function getCacheKey(correction: Correction): string {
  return [
    ...correction.corners.flatMap(({x, y}) => [x.toFixed(4), y.toFixed(4)]),
    correction.rotationDegrees,
    ...Object.values(getAdjustments(correction)),
  ].join('_');
}

/** Returns the path of a small rendering of a pending capture. The file is cached until the next launch. */
export async function ensurePendingPreview(
  catalog: Catalog,
  {pendingCaptureId, signal}: PreviewRequest,
): Promise<string> {
  const {files, imageProcessor, temporaryDirectory} = catalog;
  const source = await getCorrectionSource(catalog, {pendingCaptureId});
  const path = `${temporaryDirectory}/previews/${pendingCaptureId}_${getCacheKey(source.correction)}.jpg`;
  if (await files.hasFile(path)) {
    return path;
  }
  return previewMutex.runExclusive(async () => {
    if (signal?.aborted) {
      throw new TaskCancelledError();
    }
    const [bytes] = await imageProcessor.renderCorrected(
      source.rawPath,
      source.correction,
      [
        {
          size: fitLongEdge(getCorrectedSize(source), PREVIEW_LONG_EDGE_PX),
          encoding: {format: 'jpeg', quality: PREVIEW_JPEG_QUALITY},
        },
      ],
    );
    await files.moveFile(await writeTemporaryFile(catalog, bytes), path);
    return path;
  });
}
