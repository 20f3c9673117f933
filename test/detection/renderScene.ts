import {getHomography, projectPoint} from '../../imaging/geometry/homography';
import {invertMatrix} from '../../imaging/geometry/matrix3';
import {getDistance, mapQuad} from '../../imaging/geometry/quad';
import {
  FULL_FRAME,
  type Quad,
  type RgbaImage,
  type Size,
} from '../../imaging/types';
import {mixColors, scaleColor, type Texture} from './colors';
import {hashIntegers, type Random} from './random';
import type {Work} from './works';

/** Lengths are fractions of the work's long edge. */
export interface Shadow {
  offsetX: number;
  offsetY: number;
  penumbraWidth: number;
  opacity: number;
}

export interface SceneLayout {
  work: Work;
  surface: Texture;
  shadows: Shadow[];
}

export interface Scene {
  image: RgbaImage;
  /** Normalized outlines: the work's outer edge, then the openings of its frame and mat. */
  outlines: Quad[];
}

/** Projects the corners of `work` through a tilted and rolled pinhole camera. */
function projectWork(random: Random, work: Work, cameraDistance: number): Quad {
  const maxRadians = random.pickItem([0.1, 0.25, 0.55]);
  const pitch = random.getNumber(-maxRadians, maxRadians);
  const yaw = random.getNumber(-maxRadians, maxRadians);
  const roll = random.getNumber(-maxRadians, maxRadians) / 2;
  return mapQuad(FULL_FRAME, corner => {
    const planeX = (corner.x - 0.5) * work.width;
    const planeY = (corner.y - 0.5) * work.height;
    const x = planeX * Math.cos(yaw);
    const y =
      planeY * Math.cos(pitch) - planeX * Math.sin(yaw) * Math.sin(pitch);
    const depth =
      cameraDistance +
      planeY * Math.sin(pitch) +
      planeX * Math.sin(yaw) * Math.cos(pitch);
    return {
      x: (x * Math.cos(roll) - y * Math.sin(roll)) / depth,
      y: (x * Math.sin(roll) + y * Math.cos(roll)) / depth,
    };
  });
}

/** Returns the corners of `work` in pixels, all inside an image of `size`. */
function positionWork(random: Random, work: Work, size: Size): Quad {
  const fillFraction = random.getNumber(0.45, 0.93);
  const quad = projectWork(
    random,
    work,
    random.getNumber(0.9, 1.5) / fillFraction,
  );
  const extent = Math.max(
    ...quad.flatMap(({x, y}) => [
      Math.abs(x) / size.width,
      Math.abs(y) / size.height,
    ]),
  );
  const scale = fillFraction / (2 * extent);
  const maxShift = (1 - fillFraction) / 5;
  const centerX = size.width * (0.5 + random.getNumber(-maxShift, maxShift));
  const centerY = size.height * (0.5 + random.getNumber(-maxShift, maxShift));
  return mapQuad(quad, ({x, y}) => ({
    x: centerX + x * scale,
    y: centerY + y * scale,
  }));
}

/** The fraction of a spot of diameter `blurWidth` at (x, y) that `work` covers. */
function getCoverage(
  work: Work,
  x: number,
  y: number,
  blurWidth: number,
): number {
  const excessX = Math.abs(x) - work.width / 2 + work.cornerRadius;
  const excessY = Math.abs(y) - work.height / 2 + work.cornerRadius;
  const excess =
    excessX > 0 && excessY > 0
      ? Math.sqrt(excessX ** 2 + excessY ** 2)
      : Math.max(excessX, excessY);
  return Math.min(
    1,
    Math.max(0, 0.5 - (excess - work.cornerRadius) / blurWidth),
  );
}

function composeLayout(
  {work, surface, shadows}: SceneLayout,
  blurWidth: number,
): Texture {
  return (x, y) => {
    const coverage = getCoverage(work, x, y, blurWidth);
    if (coverage === 1) {
      return work.texture(x, y);
    }
    const light = shadows.reduce(
      (product, shadow) =>
        product *
        (1 -
          shadow.opacity *
            getCoverage(
              work,
              x - shadow.offsetX,
              y - shadow.offsetY,
              shadow.penumbraWidth,
            )),
      1,
    );
    const background = scaleColor(surface(x, y), light);
    return coverage === 0
      ? background
      : mixColors(background, work.texture(x, y), coverage);
  };
}

/** Rasterizes a function of pixel coordinates with uneven light and sensor noise. */
function renderImage(
  random: Random,
  {width, height}: Size,
  getColor: Texture,
): RgbaImage {
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  const exposure = random.getNumber(0.7, 1);
  const slopeX = random.getNumber(-0.2, 0.2);
  const slopeY = random.getNumber(-0.2, 0.2);
  const vignetting = random.getNumber(0, 0.5);
  const noiseLevels = random.getNumber(2, 9);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offsetX = x / width - 0.5;
      const offsetY = y / height - 0.5;
      const light =
        1 +
        slopeX * offsetX +
        slopeY * offsetY -
        vignetting * (offsetX * offsetX + offsetY * offsetY);
      const color = getColor(x + 0.5, y + 0.5);
      const noise = noiseLevels * (hashIntegers(x, y, 0) - 0.5);
      for (let channel = 0; channel < 3; channel++) {
        data[4 * (y * width + x) + channel] =
          exposure * light * color[channel] + noise;
      }
    }
  }
  return {data, width, height};
}

const EDGE_BLUR_PX = 1.5;

export function renderScene(
  random: Random,
  layout: SceneLayout,
  size: Size,
): Scene {
  const {work} = layout;
  const corners = positionWork(random, work, size);
  const workToImage = getHomography(corners);
  const imageToWork = invertMatrix(workToImage);
  const texture = composeLayout(
    layout,
    (EDGE_BLUR_PX * work.width) / getDistance(corners[0], corners[1]),
  );
  const image = renderImage(random, size, (x, y) => {
    const point = projectPoint(imageToWork, {x, y});
    return texture((point.x - 0.5) * work.width, (point.y - 0.5) * work.height);
  });
  const outlines = [work, ...work.innerSizes].map(outlineSize =>
    mapQuad(FULL_FRAME, corner => {
      const {x, y} = projectPoint(workToImage, {
        x: 0.5 + ((corner.x - 0.5) * outlineSize.width) / work.width,
        y: 0.5 + ((corner.y - 0.5) * outlineSize.height) / work.height,
      });
      return {x: x / size.width, y: y / size.height};
    }),
  );
  return {image, outlines};
}
