import type {Size} from '../../imaging/types';
import {
  createColor,
  createPaintColor,
  createPaperColor,
  mixColors,
  scaleColor,
  type Color,
  type Texture,
} from './colors';
import {createNoise, type Random} from './random';

/** The longer of `width` and `height` is 1. */
export interface Work extends Size {
  texture: Texture;
  cornerRadius: number;
  /** The openings of the frame and the mat, outer to inner. */
  innerSizes: Size[];
}

function createWork(random: Random, texture: Texture): Work {
  const shortEdge = random.getNumber(0.6, 0.95);
  const size = random.getBoolean(0.5)
    ? {width: 1, height: shortEdge}
    : {width: shortEdge, height: 1};
  return {...size, texture, cornerRadius: 0, innerSizes: []};
}

export function createPainting(random: Random): Work {
  const getNoise = createNoise(random, 3);
  const [skyColor, groundColor, figureColor] = [0, 1, 2].map(() =>
    createPaintColor(random),
  );
  const horizonY = random.getNumber(-0.3, 0.3);
  const hillHeight = random.getNumber(0, 0.3);
  return createWork(random, (x, y) => {
    const shape = getNoise(4 * x, 4 * y);
    const landscape = mixColors(
      skyColor,
      groundColor,
      60 * (y - horizonY + hillHeight * shape),
    );
    return scaleColor(
      mixColors(landscape, figureColor, 10 * (shape - 0.2)),
      1 + 0.25 * getNoise(14 * x, 22 * y),
    );
  });
}

/** Overlapping rectangles in flat colors, whose edges compete with the outline. */
export function createGeometricArt(random: Random): Work {
  const groundColor = random.pickItem([createPaperColor, createPaintColor])(
    random,
  );
  const rectangles = Array.from({length: random.pickItem([2, 5, 9])}, () => ({
    x: random.getNumber(-0.35, 0.35),
    y: random.getNumber(-0.35, 0.35),
    halfWidth: random.getNumber(0.02, 0.3),
    halfHeight: random.getNumber(0.02, 0.3),
    color: createPaintColor(random),
  }));
  return createWork(
    random,
    (x, y) =>
      rectangles.find(
        rectangle =>
          Math.abs(x - rectangle.x) < rectangle.halfWidth &&
          Math.abs(y - rectangle.y) < rectangle.halfHeight,
      )?.color ?? groundColor,
  );
}

/** Pencil contours or lines of text on paper. */
export function createSheet(random: Random, paperColor: Color): Work {
  const getNoise = createNoise(random, 2);
  const inkColor = createColor(random, 30, 130, 0.1);
  const getInkCoverage = random.pickItem<(x: number, y: number) => number>([
    (x, y) =>
      Math.hypot(x, y) < 0.3 ? 1 - 25 * Math.abs(getNoise(6 * x, 6 * y)) : 0,
    (x, y) =>
      Math.max(Math.abs(x), Math.abs(y)) < 0.27 && Math.sin(200 * y) > 0
        ? 0.5 + 2 * getNoise(90 * x, 90 * y)
        : 0,
  ]);
  return createWork(random, (x, y) =>
    mixColors(paperColor, inkColor, getInkCoverage(x, y)),
  );
}

/** Surrounds `work` with a border. `depth` is 0 at the border's outer edge and 1 at its inner edge. */
function addBorder(
  work: Work,
  borderWidth: number,
  getBorderColor: (x: number, y: number, depth: number) => Color,
): Work {
  const scale = 1 + 2 * borderWidth;
  return {
    width: (work.width + 2 * borderWidth) / scale,
    height: (work.height + 2 * borderWidth) / scale,
    cornerRadius: 0,
    innerSizes: [work, ...work.innerSizes].map(size => ({
      width: size.width / scale,
      height: size.height / scale,
    })),
    texture: (x, y) => {
      const distance = Math.max(
        Math.abs(x) * scale - work.width / 2,
        Math.abs(y) * scale - work.height / 2,
      );
      return distance < 0
        ? work.texture(x * scale, y * scale)
        : getBorderColor(x, y, 1 - distance / borderWidth);
    },
  };
}

export function addMargin(random: Random, work: Work, color: Color): Work {
  return addBorder(work, random.getNumber(0.06, 0.22), () => color);
}

/** A black, white, wooden or gilded frame with moldings and carving. */
export function addFrame(random: Random, work: Work): Work {
  const getNoise = createNoise(random, 2);
  const color = random.pickItem<Color>([
    [28, 27, 28],
    [230, 228, 222],
    [95, 60, 35],
    [185, 145, 100],
    [165, 125, 50],
  ]);
  const moldingRadians = random.getNumber(2, 16);
  const moldingContrast = random.getNumber(0, 0.35);
  const carvingContrast = random.pickItem([0.03, 0.03, 0.5]);
  return addBorder(work, random.getNumber(0.025, 0.13), (x, y, depth) =>
    scaleColor(
      color,
      0.9 +
        moldingContrast * Math.sin(moldingRadians * depth) +
        carvingContrast * getNoise(50 * x, 50 * y),
    ),
  );
}

/** A trading card: a picture above a text box, inside a border with round corners. */
export function createCard(random: Random): Work {
  const picture = createPainting(random).texture;
  const textBox = createSheet(random, createPaperColor(random)).texture;
  const face = {
    ...createWork(random, (x, y) =>
      y < 0.1 ? picture(x, y) : textBox(x, y - 0.2),
    ),
    width: 0.69,
    height: 1,
  };
  const borderColor = random.pickItem<Color>([
    [25, 25, 28],
    createPaperColor(random),
    createPaintColor(random),
  ]);
  return {
    ...addBorder(face, random.getNumber(0.025, 0.055), () => borderColor),
    cornerRadius: 0.035,
  };
}
