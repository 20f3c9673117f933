import {projectPoint} from '../geometry/homography';
import type {Matrix3} from '../geometry/matrix3';
import {getPixelBounds, mapQuad} from '../geometry/quad';
import {FULL_FRAME, type Rectangle, type Size} from '../types';

export const TILE_EDGE_PX = 1024;

/** The reach of the bicubic filter. */
const FILTER_MARGIN_PX = 2;

export interface Tile {
  outputArea: Rectangle;
  /** The part of the photo that the tile shows, or null if the whole photo fits in a texture. */
  photoArea: Rectangle | null;
}

function getLongEdge(size: Size): number {
  'worklet';
  return Math.max(size.width, size.height);
}

function splitRectangle(area: Rectangle): Rectangle[] {
  'worklet';
  if (area.width > area.height) {
    const width = Math.ceil(area.width / 2);
    return [
      {...area, width},
      {...area, x: area.x + width, width: area.width - width},
    ];
  }
  const height = Math.ceil(area.height / 2);
  return [
    {...area, height},
    {...area, y: area.y + height, height: area.height - height},
  ];
}

function getPhotoArea(
  outputArea: Rectangle,
  outputToPhoto: Matrix3,
  photoSize: Size,
): Rectangle {
  'worklet';
  const corners = mapQuad(FULL_FRAME, ({x, y}) =>
    projectPoint(outputToPhoto, {
      x: outputArea.x + x * outputArea.width,
      y: outputArea.y + y * outputArea.height,
    }),
  );
  return getPixelBounds(corners, FILTER_MARGIN_PX, photoSize);
}

/**
 * Divides the output until both areas of each tile fit on the tile surface.
 * `oversizedPhoto` is the size of a photo that must be read in parts, or null.
 */
export function planTiles(
  outputSize: Size,
  outputToPhoto: Matrix3,
  oversizedPhoto: Size | null,
): Tile[] {
  'worklet';
  const tiles: Tile[] = [];
  const pendingAreas = [{x: 0, y: 0, ...outputSize}];
  for (let area = pendingAreas.pop(); area; area = pendingAreas.pop()) {
    const photoArea =
      oversizedPhoto && getPhotoArea(area, outputToPhoto, oversizedPhoto);
    const edgePx = Math.max(getLongEdge(area), getLongEdge(photoArea ?? area));
    if (edgePx > TILE_EDGE_PX && getLongEdge(area) > 1) {
      pendingAreas.push(...splitRectangle(area));
    } else {
      tiles.push({outputArea: area, photoArea});
    }
  }
  return tiles;
}
