import sharp from 'sharp';
import {getHomography, projectPoint} from '../../imaging/geometry/homography';
import {invertMatrix} from '../../imaging/geometry/matrix3';
import type {Quad, RgbaImage, Size} from '../../imaging/types';

/** Red, green, blue and optionally alpha, from 0 to 255. */
type GetColor = (x: number, y: number) => number[];

const WALL_COLOR = [214, 210, 202];

/** Where `createArtworkPhoto` puts the work. */
export const ARTWORK_CORNERS: Quad = [
  {x: 0.2, y: 0.16},
  {x: 0.82, y: 0.2},
  {x: 0.8, y: 0.84},
  {x: 0.17, y: 0.8},
];

/** Returns a sharp pipeline over pixels that `getColor` computes from their indices. */
export function drawImage({width, height}: Size, getColor: GetColor) {
  const channels = getColor(0, 0).length;
  const data = new Uint8ClampedArray(width * height * channels);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      data.set(getColor(x, y), (y * width + x) * channels);
    }
  }
  return sharp(Buffer.from(data.buffer), {raw: {width, height, channels}});
}

export async function encodeImage(image: sharp.Sharp): Promise<Uint8Array> {
  return new Uint8Array(await image.toBuffer());
}

/** Draws a work in perspective on a pale wall. `getColor` receives positions on the work from 0 to 1. */
export function drawArtworkOnWall(size: Size, getColor: GetColor) {
  const photoToArtwork = invertMatrix(getHomography(ARTWORK_CORNERS));
  return drawImage(size, (column, row) => {
    const {x, y} = projectPoint(photoToArtwork, {
      x: (column + 0.5) / size.width,
      y: (row + 0.5) / size.height,
    });
    return x >= 0 && x < 1 && y >= 0 && y < 1 ? getColor(x, y) : WALL_COLOR;
  });
}

/** Returns a small JPEG of a work of one color at `ARTWORK_CORNERS`. */
export function createArtworkPhoto({
  width = 160,
  height = 120,
  color = [40, 70, 150],
} = {}): Promise<Uint8Array> {
  return encodeImage(
    drawArtworkOnWall({width, height}, () => color).jpeg({quality: 92}),
  );
}

/** Decodes with sharp, which shares no imaging code with the app. */
export async function decodeImage(bytes: Uint8Array): Promise<RgbaImage> {
  const {data, info} = await sharp(Buffer.from(bytes))
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {
    width: info.width,
    height: info.height,
    data: new Uint8ClampedArray(data),
  };
}

export function readMetadata(bytes: Uint8Array) {
  return sharp(Buffer.from(bytes)).metadata();
}

export function readColor(image: RgbaImage, x: number, y: number): number[] {
  const offset = (Math.floor(y) * image.width + Math.floor(x)) * 4;
  return [...image.data.subarray(offset, offset + 3)];
}
