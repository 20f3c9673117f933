import type {Catalog} from '../catalog/Catalog';
import {consumePhotoFile} from '../catalog/files/consumePhotoFile';
import {writeTemporaryFile} from '../catalog/files/writeTemporaryFile';
import {readPhotoInfo} from '../imaging/files/readPhotoInfo';
import {removeLocation} from '../imaging/files/removeLocation';
import type {PhotoInfo} from '../imaging/ImageProcessor';

export interface WallPhoto extends PhotoInfo {
  path: string;
}

/** Keeps the picker's or camera's file at `uri`, without its location, until the next launch. It never enters the library. */
export async function importWallPhoto(
  catalog: Catalog,
  uri: string,
): Promise<WallPhoto> {
  const bytes = await consumePhotoFile(catalog, uri);
  const photo = readPhotoInfo(bytes);
  return {
    ...photo,
    path: await writeTemporaryFile(catalog, removeLocation(bytes)),
  };
}
