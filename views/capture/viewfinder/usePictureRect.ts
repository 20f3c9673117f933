import {
  getContainedRect,
  type Rect,
} from '../../../imaging/frames/frameMapping';
import type {Size} from '../../../imaging/types';
import {useGuidanceValue} from '../useGuidance';

/** Returns the part of the viewfinder that the camera's picture covers, or null before the first frame. */
export function usePictureRect(viewSize: Size | null): Rect | null {
  const aspectRatio = useGuidanceValue(
    ({analysis}) =>
      analysis && analysis.frameSize.width / analysis.frameSize.height,
  );
  return aspectRatio === null || viewSize === null
    ? null
    : getContainedRect({width: aspectRatio, height: 1}, viewSize);
}
