import type {Point, Size} from '../../imaging/types';

/** `x` and `y` are the offset in points of the image's center from the viewport's center. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewportSize: Size;
  /** The size of the image at scale 1. */
  imageSize: Size;
}

interface Swipe {
  startIndex: number;
  pageCount: number;
  /** In pages, where the finger let go. */
  position: number;
  /** In pages per second. */
  velocity: number;
}

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};
export const MAX_SCALE = 8;

/** A released drag goes on for the distance that its velocity covers in this time. */
export const MOMENTUM_SECONDS = 0.15;

function clampMagnitude(value: number, maxMagnitude: number): number {
  'worklet';
  return Math.min(Math.max(value, -maxMagnitude), maxMagnitude);
}

/** Keeps the image from leaving a gap at the viewport's edge, and centers it on an axis where it fits. */
export function clampOffset(
  {scale, x, y}: Zoom,
  {viewportSize, imageSize}: ZoomLayout,
): Zoom {
  'worklet';
  const maxX = Math.max(0, (imageSize.width * scale - viewportSize.width) / 2);
  const maxY = Math.max(
    0,
    (imageSize.height * scale - viewportSize.height) / 2,
  );
  return {scale, x: clampMagnitude(x, maxX), y: clampMagnitude(y, maxY)};
}

/** Changes the scale so that the detail at `focalPoint`, in viewport coordinates, stays there. */
export function zoomAroundPoint(
  zoom: Zoom,
  requestedScale: number,
  focalPoint: Point,
  layout: ZoomLayout,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(requestedScale, 1), MAX_SCALE);
  const scaleChange = scale / zoom.scale;
  const focalX = focalPoint.x - layout.viewportSize.width / 2;
  const focalY = focalPoint.y - layout.viewportSize.height / 2;
  return clampOffset(
    {
      scale,
      x: focalX + (zoom.x - focalX) * scaleChange,
      y: focalY + (zoom.y - focalY) * scaleChange,
    },
    layout,
  );
}

/** Returns the page on which a swipe settles, at most one away from where it started. */
export function getSwipeTargetIndex({
  startIndex,
  pageCount,
  position,
  velocity,
}: Swipe): number {
  'worklet';
  const distance = position + velocity * MOMENTUM_SECONDS - startIndex;
  const index = startIndex + clampMagnitude(Math.round(distance), 1);
  return Math.min(Math.max(index, 0), pageCount - 1);
}
