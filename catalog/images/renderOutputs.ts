import {fitLongEdge} from '../../imaging/geometry/fitSize';
import type {RenderOutput} from '../../imaging/ImageProcessor';
import type {Size} from '../../imaging/types';

const CORRECTED_JPEG_QUALITY = 92;
const THUMBNAIL_JPEG_QUALITY = 80;

/** Fills a Library column with a 3:4 work on a 3× screen. */
const THUMBNAIL_LONG_EDGE_PX = 720;

export function getCorrectedOutput({width, height}: Size): RenderOutput {
  return {
    size: {width, height},
    encoding: {format: 'jpeg', quality: CORRECTED_JPEG_QUALITY},
  };
}

export function getThumbnailOutput(correctedSize: Size): RenderOutput {
  return {
    size: fitLongEdge(correctedSize, THUMBNAIL_LONG_EDGE_PX),
    encoding: {format: 'jpeg', quality: THUMBNAIL_JPEG_QUALITY},
  };
}
