import {
  createColor,
  createPaintColor,
  createPaperColor,
  mixColors,
  scaleColor,
  type Color,
  type Texture,
} from './colors';
import {createNoise, hashIntegers, type Random} from './random';
import type {Work} from './works';

function rotateTexture(texture: Texture, radians: number): Texture {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return (x, y) => texture(x * cosine - y * sine, x * sine + y * cosine);
}

/** Works often lie nearly parallel to the grain or the pattern of a surface. */
function orientTexture(random: Random, texture: Texture): Texture {
  const maxRadians = random.pickItem([0.05, 0.8]);
  return rotateTexture(
    texture,
    random.pickItem([0, Math.PI / 2]) +
      random.getNumber(-maxRadians, maxRadians),
  );
}

export function createPlainSurface(random: Random, color: Color): Texture {
  const getNoise = createNoise(random, 2);
  const roughness = random.getNumber(0, 0.02);
  return (x, y) => scaleColor(color, 1 + roughness * getNoise(25 * x, 25 * y));
}

export function createWood(random: Random): Texture {
  const getNoise = createNoise(random, 3);
  const color = scaleColor(
    [1.25, 0.95, random.getNumber(0.55, 0.8)],
    random.getNumber(60, 180),
  );
  const grainContrast = random.getNumber(0.08, 0.3);
  const plankWidth = random.getNumber(0.25, 1.5);
  return orientTexture(random, (x, y) => {
    const position = y / plankWidth + 0.3;
    const plankIndex = Math.floor(position);
    const isJoint = (position - plankIndex) * plankWidth < 0.006;
    const tone = isJoint ? 0.5 : 0.9 + 0.2 * hashIntegers(plankIndex, 0, 0);
    return scaleColor(
      color,
      tone + grainContrast * getNoise(1.5 * x + 9 * plankIndex, 30 * y),
    );
  });
}

/** Speckled granite with the veins of marble. */
export function createStone(random: Random): Texture {
  const getNoise = createNoise(random, 3);
  const darkColor = createColor(random, 20, 130, 0.2);
  const lightColor = createColor(random, 120, 225, 0.12);
  const speckleFrequency = random.getNumber(8, 50);
  const speckleContrast = random.getNumber(0.4, 1.8);
  const veinContrast = random.getNumber(0, 0.4);
  return orientTexture(random, (x, y) => {
    const speckle = getNoise(speckleFrequency * x, speckleFrequency * y);
    const vein = Math.max(0, 1 - 20 * Math.abs(getNoise(2 * x, 3 * y)));
    return scaleColor(
      mixColors(darkColor, lightColor, 0.6 + speckleContrast * speckle),
      1 - veinContrast * vein,
    );
  });
}

/** Stripes, plaid or a floral print, with folds. */
export function createFabric(random: Random): Texture {
  const getNoise = createNoise(random, 2);
  const groundColor = random.pickItem([createPaperColor, createPaintColor])(
    random,
  );
  const printColor = createPaintColor(random);
  const frequency = random.getNumber(3, 14);
  const getStripe = (position: number) =>
    Math.sin(2 * Math.PI * frequency * position) > 0.2 ? 1 : 0;
  const getCoverage = random.pickItem<(x: number, y: number) => number>([
    x => getStripe(x),
    (x, y) => (getStripe(x) + getStripe(y)) / 2,
    (x, y) => 12 * getNoise(frequency * (x + y), frequency * (x - y)),
    (x, y) => 4 * Math.sin(9 * getNoise(frequency * x, frequency * y)),
  ]);
  return orientTexture(random, (x, y) => {
    const fold = getNoise(2 * x, 3 * y);
    const coverage = getCoverage(x + 0.02 * fold, y + 0.02 * fold);
    return scaleColor(
      mixColors(groundColor, printColor, coverage),
      0.88 + 0.15 * fold,
    );
  });
}

/** A room with a floor, and an easel whose ledge carries `work`. */
export function createEaselBackdrop(random: Random, work: Work): Texture {
  const wall = createPlainSurface(random, createColor(random, 130, 225, 0.08));
  const floor = createWood(random);
  const easel = createWood(random);
  const floorY = random.getNumber(0.1, 0.8);
  const doorX = random.getNumber(0.3, 0.9);
  const ledgeHalfWidth = work.width * random.getNumber(0.3, 0.65);
  const barWidth = random.getNumber(0.03, 0.06);
  return (x, y) => {
    const depth = y - work.height / 2;
    const isLedge =
      depth > 0 && depth < barWidth && Math.abs(x) < ledgeHalfWidth;
    const isLeg = Math.abs(Math.abs(x) - 0.2 - 0.15 * y) < barWidth / 2;
    if (isLedge || isLeg || Math.abs(x) < barWidth / 2) {
      return easel(x, y);
    }
    return y > floorY
      ? floor(x, y)
      : scaleColor(wall(x, y), x > doorX ? 0.7 : 1);
  };
}

/** A wall with a floor, a label and a part of `neighbor` beside `work`. */
export function createGalleryWall(
  random: Random,
  work: Work,
  neighbor: Work,
): Texture {
  const wall = createPlainSurface(
    random,
    createColor(random, 80, 225, random.pickItem([0.08, 0.4])),
  );
  const floor = createWood(random);
  const labelColor = createPaperColor(random);
  const floorY = work.height / 2 + random.getNumber(0.15, 0.9);
  const neighborX =
    -(work.width + neighbor.width) / 2 - random.getNumber(0.15, 0.7);
  return (x, y) => {
    if (
      Math.abs(x - neighborX) < neighbor.width / 2 &&
      Math.abs(y) < neighbor.height / 2
    ) {
      return neighbor.texture(x - neighborX, y);
    }
    if (
      Math.abs(x - work.width / 2 - 0.16) < 0.06 &&
      Math.abs(y - 0.1) < 0.04
    ) {
      return labelColor;
    }
    return y > floorY ? floor(x, y) : wall(x, y);
  };
}
