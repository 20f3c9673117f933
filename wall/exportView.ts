import {Skia} from '@shopify/react-native-skia';
import type {Catalog} from '../catalog/Catalog';
import {consumePhotoFile} from '../catalog/files/consumePhotoFile';
import {writeExportFiles} from '../exporting/exportFiles';
import {sanitizeFileName} from '../exporting/fileNames';
import {detectFormat} from '../imaging/files/detectFormat';
import {createOutputTags} from '../imaging/files/outputTags';
import type {Matrix3} from '../imaging/geometry/matrix3';
import {disposeAfter} from '../imaging/rendering/disposeAfter';
import {encodePixels} from '../imaging/rendering/encodePixels';
import {createSkiaImage, readSkiaPixels} from '../imaging/rendering/skiaPixels';
import type {Rectangle, RgbaImage} from '../imaging/types';
import type {TaskControl} from '../services/task';
import type {WorkerRuntime} from '../services/WorkerRuntime';
import {drawImage, drawWork} from './drawWork';
import {getWallToPhoto, type PhotoReference} from './photoReference';

export interface SnapshotExport {
  baseName: string;
  /** The AR view's temporary file. */
  uri: string;
}

export interface PhotoViewExport extends TaskControl {
  baseName: string;
  photoPath: string;
  reference: PhotoReference;
  texturePath: string;
  /** In wall coordinates. */
  workBounds: Rectangle;
}

const LONG_EDGE_PX = 2048;
const JPEG_QUALITY = 92;

function renderView(
  photo: RgbaImage,
  texture: RgbaImage,
  workBounds: Rectangle,
  wallToPhoto: Matrix3,
): Uint8Array {
  'worklet';
  const {width, height} = photo;
  const surface = Skia.Surface.Make(width, height);
  const pixels =
    surface &&
    disposeAfter(surface, () => {
      const canvas = surface.getCanvas();
      disposeAfter(createSkiaImage(photo), image =>
        drawImage(canvas, image, {x: 0, y: 0, width, height}),
      );
      disposeAfter(createSkiaImage(texture), image =>
        drawWork(canvas, image, workBounds, wallToPhoto),
      );
      return readSkiaPixels(canvas, photo);
    });
  if (!pixels) {
    throw new Error(`Cannot render a wall view of ${width} × ${height} px`);
  }
  return encodePixels(pixels, {format: 'jpeg', quality: JPEG_QUALITY});
}

/** Writes a JPEG of the work on the photographed wall. It is made from pixels, so it has none of the photo's metadata. */
export function exportPhotoView(
  catalog: Catalog,
  workerRuntime: WorkerRuntime,
  {
    baseName,
    photoPath,
    reference,
    texturePath,
    workBounds,
    ...control
  }: PhotoViewExport,
): Promise<string[]> {
  const {imageProcessor} = catalog;

  async function createBytes(): Promise<Uint8Array> {
    const photo = await imageProcessor.readPixels(photoPath, LONG_EDGE_PX);
    const texture = await imageProcessor.readPixels(texturePath, LONG_EDGE_PX);
    const wallToPhoto = getWallToPhoto(reference, photo);
    const bytes = await workerRuntime.runTask(
      renderView,
      photo,
      texture,
      workBounds,
      wallToPhoto,
    );
    return createOutputTags('jpeg').insertInto(bytes);
  }

  const fileName = `${sanitizeFileName(baseName)}.jpg`;
  return writeExportFiles(catalog, [{fileName, createBytes}], control);
}

/** Gives a snapshot of the AR view a name for sharing. */
export async function exportSnapshot(
  catalog: Catalog,
  {baseName, uri}: SnapshotExport,
): Promise<string[]> {
  const bytes = await consumePhotoFile(catalog, uri);
  const extension = detectFormat(bytes) === 'png' ? 'png' : 'jpg';
  const fileName = `${sanitizeFileName(baseName)}.${extension}`;
  return writeExportFiles(
    catalog,
    [{fileName, createBytes: async () => bytes}],
    {},
  );
}
