import type {Size} from '../../imaging/types';
import {
  createColor,
  createPaperColor,
  scaleColor,
  type Texture,
} from './colors';
import {createRandom, type Random} from './random';
import {
  renderScene,
  type Scene,
  type SceneLayout,
  type Shadow,
} from './renderScene';
import {
  createEaselBackdrop,
  createFabric,
  createGalleryWall,
  createPlainSurface,
  createStone,
  createWood,
} from './surfaces';
import {
  addFrame,
  addMargin,
  createCard,
  createGeometricArt,
  createPainting,
  createSheet,
  type Work,
} from './works';

/** The shadow of a lamp above the work. */
function createShadow(
  random: Random,
  minLength: number,
  maxLength: number,
): Shadow {
  const length = random.getNumber(minLength, maxLength);
  const radians = random.getNumber(-1.1, 1.1);
  return {
    offsetX: length * Math.sin(radians),
    offsetY: length * Math.cos(radians),
    penumbraWidth: 0.004 + length * random.getNumber(0.15, 0.8),
    opacity: random.getNumber(0.2, 0.65),
  };
}

function createWallShadows(random: Random): Shadow[] {
  return Array.from({length: random.pickItem([1, 1, 2])}, () =>
    createShadow(random, 0.005, 0.08),
  );
}

function createPaperShadows(random: Random): Shadow[] {
  return [
    {...createShadow(random, 0, 0.005), opacity: random.getNumber(0, 0.35)},
  ];
}

function createWhiteWall(random: Random): Texture {
  return createPlainSurface(random, createColor(random, 195, 240, 0.06));
}

function createFlatWork(random: Random): Work {
  return random.pickItem([
    createCard,
    createPainting,
    () => createSheet(random, createPaperColor(random)),
    () => addMargin(random, createPainting(random), createPaperColor(random)),
  ])(random);
}

function createFramedWork(random: Random): Work {
  const painting = createPainting(random);
  return addFrame(
    random,
    random.getBoolean(0.5)
      ? addMargin(random, painting, createPaperColor(random))
      : painting,
  );
}

const LAYOUT_FACTORIES = {
  whiteWall: random => ({
    work: createPainting(random),
    surface: createWhiteWall(random),
    shadows: createWallShadows(random),
  }),
  wood: random => ({
    work: createFlatWork(random),
    surface: createWood(random),
    shadows: createPaperShadows(random),
  }),
  easel: random => {
    const work = createPainting(random);
    return {
      work,
      surface: createEaselBackdrop(random, work),
      shadows: createPaperShadows(random),
    };
  },
  frame: random => {
    const work = createFramedWork(random);
    return {
      work,
      surface: createGalleryWall(random, work, createFramedWork(random)),
      shadows: createWallShadows(random),
    };
  },
  geometricArt: random => ({
    work: createGeometricArt(random),
    surface: createPlainSurface(random, createColor(random, 110, 220, 0.1)),
    shadows: createWallShadows(random),
  }),
  palePaper: random => {
    const paperColor = createPaperColor(random);
    return {
      work: random.getBoolean(0.6)
        ? createSheet(random, paperColor)
        : addMargin(random, createPainting(random), paperColor),
      surface: createPlainSurface(
        random,
        scaleColor(paperColor, random.getNumber(0.9, 0.98)),
      ),
      shadows: createPaperShadows(random),
    };
  },
  stone: random => ({
    work: createCard(random),
    surface: createStone(random),
    shadows: createPaperShadows(random),
  }),
  fabric: random => ({
    work: createFlatWork(random),
    surface: createFabric(random),
    shadows: createPaperShadows(random),
  }),
  narrowShadow: random => ({
    work: random.pickItem([createPainting, createFramedWork])(random),
    surface: createWhiteWall(random),
    shadows: [
      {
        ...createShadow(random, 0.015, 0.05),
        opacity: random.getNumber(0.45, 0.8),
      },
    ],
  }),
} satisfies Record<string, (random: Random) => SceneLayout>;

export type SceneClass = keyof typeof LAYOUT_FACTORIES;

export const SCENE_CLASSES = Object.keys(LAYOUT_FACTORIES) as SceneClass[];

/** Renders a photo of a work whose corners are known. Equal arguments give equal pixels. */
export function generateScene(
  sceneClass: SceneClass,
  seed: number,
  size: Size,
): Scene {
  const random = createRandom(
    seed * SCENE_CLASSES.length + SCENE_CLASSES.indexOf(sceneClass),
  );
  return renderScene(random, LAYOUT_FACTORIES[sceneClass](random), size);
}
