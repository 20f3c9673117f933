import {Skia, type SkSurface} from '@shopify/react-native-skia';
import {TILE_EDGE_PX} from './planTiles';

declare global {
  /** A worklet receives copies of module variables, so only a global outlives its call. */
  var imagingTileSurface: SkSurface | null | undefined;
}

/**
 * Returns the 4 MB GPU surface that all rendering on the current runtime shares.
 * It is Display P3 because Skia ignores a photo's color profile on any other offscreen surface.
 */
export function getTileSurface(): SkSurface {
  'worklet';
  const surface =
    globalThis.imagingTileSurface ??
    Skia.Surface.MakeOffscreen(TILE_EDGE_PX, TILE_EDGE_PX, {
      colorSpace: 'display-p3',
    });
  if (!surface) {
    throw new Error(`Cannot create a GPU surface of ${TILE_EDGE_PX} px`);
  }
  globalThis.imagingTileSurface = surface;
  return surface;
}
