import {mapQuad} from '../geometry/quad';
import type {Point, Quad, Size} from '../types';

export interface Rect extends Point, Size {}

/** Returns the largest rectangle with the proportions of `content` that fits, centered, in `container`. */
export function getContainedRect(content: Size, container: Size): Rect {
  const scale = Math.min(
    container.width / content.width,
    container.height / content.height,
  );
  const width = content.width * scale;
  const height = content.height * scale;
  return {
    x: (container.width - width) / 2,
    y: (container.height - height) / 2,
    width,
    height,
  };
}

/** Converts corners normalized to the upright frame to points of a view that shows the whole frame. */
export function mapFrameQuadToView(
  corners: Quad,
  frameSize: Size,
  viewSize: Size,
): Quad {
  const picture = getContainedRect(frameSize, viewSize);
  return mapQuad(corners, ({x, y}) => ({
    x: picture.x + x * picture.width,
    y: picture.y + y * picture.height,
  }));
}

/** Returns the normalized frame position under a point of the view, or null beside the picture. */
export function mapViewPointToFrame(
  point: Point,
  frameSize: Size,
  viewSize: Size,
): Point | null {
  const picture = getContainedRect(frameSize, viewSize);
  const x = (point.x - picture.x) / picture.width;
  const y = (point.y - picture.y) / picture.height;
  return x >= 0 && x <= 1 && y >= 0 && y <= 1 ? {x, y} : null;
}

/**
 * Converts corners normalized to the upright frame to corners normalized to the upright still.
 * A still covers the whole sensor, and a frame with other proportions is a centered crop of it.
 */
export function mapFrameQuadToStill(
  corners: Quad,
  frameSize: Size,
  stillSize: Size,
): Quad {
  return mapQuad(
    mapFrameQuadToView(corners, frameSize, stillSize),
    ({x, y}) => ({
      x: x / stillSize.width,
      y: y / stillSize.height,
    }),
  );
}
