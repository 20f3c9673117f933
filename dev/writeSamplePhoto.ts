import {mkdtemp} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {getHomography, projectPoint} from '../imaging/geometry/homography';
import {invertMatrix} from '../imaging/geometry/matrix3';
import {mapQuad} from '../imaging/geometry/quad';
import type {Quad} from '../imaging/types';

const ARTWORK_DIRECTORY = join(__dirname, 'sample-artworks');
const PHOTO_SIZE = {width: 720, height: 960};
const ARTWORK_BOUNDS = {width: 560, height: 700};
const CHANNEL_COUNT = 3;

/** Relative to the work's center, in fractions of its size. */
const SKEWED_CORNERS: Quad = [
  {x: -0.52, y: -0.51},
  {x: 0.46, y: -0.49},
  {x: 0.49, y: 0.44},
  {x: -0.48, y: 0.53},
];

export function getSampleArtworkPath(name: string): string {
  return join(ARTWORK_DIRECTORY, `${name}.jpg`);
}

export async function createTemporaryPath(fileName: string): Promise<string> {
  return join(await mkdtemp(join(tmpdir(), 'recto-')), fileName);
}

/** Writes a temporary JPEG of a sample artwork in perspective on a wall, and returns its path. */
export async function writeSamplePhoto(artworkName: string): Promise<string> {
  const {width, height} = PHOTO_SIZE;
  const pixels = await sharp(getSampleArtworkPath('surfaces/plaster-wall'))
    .resize(PHOTO_SIZE)
    .raw()
    .toBuffer();
  const {data: artworkPixels, info: artworkSize} = await sharp(
    getSampleArtworkPath(artworkName),
  )
    .resize({...ARTWORK_BOUNDS, fit: 'inside'})
    .raw()
    .toBuffer({resolveWithObject: true});
  const corners = mapQuad(SKEWED_CORNERS, ({x, y}) => ({
    x: width / 2 + x * artworkSize.width,
    y: height / 2 + y * artworkSize.height,
  }));
  const photoToArtwork = invertMatrix(getHomography(corners));

  for (let index = 0; index < width * height; index++) {
    const {x, y} = projectPoint(photoToArtwork, {
      x: index % width,
      y: Math.floor(index / width),
    });
    if (x >= 0 && x < 1 && y >= 0 && y < 1) {
      const offset =
        CHANNEL_COUNT *
        (Math.floor(y * artworkSize.height) * artworkSize.width +
          Math.floor(x * artworkSize.width));
      artworkPixels.copy(
        pixels,
        index * CHANNEL_COUNT,
        offset,
        offset + CHANNEL_COUNT,
      );
    }
  }

  const path = await createTemporaryPath(`${artworkName}.jpg`);
  await sharp(pixels, {raw: {...PHOTO_SIZE, channels: CHANNEL_COUNT}})
    .jpeg({quality: 92})
    .toFile(path);
  return path;
}
