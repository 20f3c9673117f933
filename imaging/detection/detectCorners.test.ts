import {join} from 'node:path';
import sharp from 'sharp';
import {
  BLACK_PAINT,
  createRectangle,
  drawShapes,
  PAPER,
  RED_PAINT,
  WALL,
} from '../../test/detection/drawShapes';
import {generateScene, SCENE_CLASSES} from '../../test/detection/generateScene';
import {
  getCornerError,
  MAX_CORNER_ERROR,
} from '../../test/detection/getCornerError';
import {createIsolatedRuntime} from '../../test/worklets/createIsolatedRuntime';
import {
  detectCorners,
  detectNestedOutlines,
  LOW_CONFIDENCE_THRESHOLD,
} from './detectCorners';
import {LIVE_DETECTION_OPTIONS} from './detectionOptions';
import {normalizeQuad} from './pixelCoordinates';

const SIZE = {width: 320, height: 240};
const SEEDS = [1, 2, 3, 4, 5];
const PAINTING = {corners: createRectangle(80, 60, 240, 180), color: RED_PAINT};
const FRAMED_PHOTO = drawShapes(SIZE, WALL, [
  {corners: createRectangle(48, 28, 272, 212), color: BLACK_PAINT},
  {corners: createRectangle(58, 38, 262, 202), color: PAPER},
  PAINTING,
]);

function generateScenes(sceneClass) {
  return SEEDS.map(seed => generateScene(sceneClass, seed, SIZE));
}

function countPasses(scenes, options?) {
  const errors = scenes.map(({image, outlines}) =>
    getCornerError(detectCorners(image, options)?.corners, outlines[0], SIZE),
  );
  return errors.filter(error => error <= MAX_CORNER_ERROR).length;
}

async function readSampleImage(fileName) {
  const {data, info} = await sharp(
    join(__dirname, '../../dev/sample-artworks', fileName),
  )
    .resize(480, 480, {fit: 'inside'})
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {...info, data: new Uint8ClampedArray(data)};
}

describe('detectCorners', () => {
  it.each(SCENE_CLASSES)(
    'finds the work in at least 4 of 5 %s scenes',
    sceneClass => {
      expect(countPasses(generateScenes(sceneClass))).toBeGreaterThanOrEqual(4);
    },
  );

  it('finds the work in washed-out photos', () => {
    const scenes = generateScenes('wood').map(({image, outlines}) => ({
      image: {...image, data: image.data.map(value => 160 + 0.35 * value)},
      outlines,
    }));

    expect(countPasses(scenes)).toBe(SEEDS.length);
  });

  it('finds the work with the live options', () => {
    expect(countPasses(generateScenes('wood'), LIVE_DETECTION_OPTIONS)).toBe(
      SEEDS.length,
    );
  });

  it('finds a side where pale stripes of the work meet the wall', () => {
    const stripes = Array.from({length: 12}, (_, index) => {
      const x = 100 + 10 * index;
      return {corners: createRectangle(x, 60, x + 6, 100), color: PAPER};
    });

    const {corners} = detectCorners(
      drawShapes(SIZE, WALL, [PAINTING, ...stripes]),
      LIVE_DETECTION_OPTIONS,
    );

    const expected = normalizeQuad(PAINTING.corners, SIZE);
    expect(getCornerError(corners, expected, SIZE)).toBeLessThan(
      MAX_CORNER_ERROR,
    );
  });

  it('is confident of a painting on a plain wall', () => {
    const {confidence} = detectCorners(drawShapes(SIZE, WALL, [PAINTING]));

    expect(confidence).toBeGreaterThan(LOW_CONFIDENCE_THRESHOLD);
  });

  it('has low confidence when half of a side is invisible', () => {
    const cover = {
      corners: [
        {x: 115, y: 58},
        {x: 205, y: 58},
        {x: 160, y: 120},
      ],
      color: WALL,
    };

    const {confidence} = detectCorners(
      drawShapes(SIZE, WALL, [PAINTING, cover]),
    );

    expect(confidence).toBeLessThan(LOW_CONFIDENCE_THRESHOLD);
  });

  it.each([
    'harbor-dusk.jpg',
    'lemons.jpg',
    'our-house.jpg',
    'cut-shapes.jpg',
    'tide-lines.jpg',
  ])('leaves the already cropped %s whole', async fileName => {
    expect(detectCorners(await readSampleImage(fileName))).toBeNull();
  });

  it('finds a print under the white lid of a scanner', () => {
    expect(detectCorners(drawShapes(SIZE, PAPER, [PAINTING]))).not.toBeNull();
  });

  it('returns null for an empty table', async () => {
    expect(
      detectCorners(await readSampleImage('surfaces/oak-table.jpg')),
    ).toBeNull();
  });

  it('returns null for a work that is cut off', () => {
    const image = drawShapes(SIZE, WALL, [
      {...PAINTING, corners: createRectangle(80, -20, 240, 180)},
    ]);

    expect(detectCorners(image)).toBeNull();
  });

  it.each([
    [1, 1],
    [2, 3],
    [1280, 1],
    [3, 1280],
  ])('returns null for an image of %d × %d pixels', (width, height) => {
    expect(detectCorners(drawShapes({width, height}, WALL, []))).toBeNull();
  });
});

describe('detectNestedOutlines', () => {
  it('returns the frame, the mat and the canvas', () => {
    const outlines = detectNestedOutlines(FRAMED_PHOTO);

    const leftEdges = outlines.map(({corners}) => corners[0].x);
    expect(leftEdges).toEqual(
      [48, 58, 80].map(x => expect.closeTo(x / SIZE.width, 2)),
    );
  });

  it('starts with the result of detectCorners', () => {
    expect(detectNestedOutlines(FRAMED_PHOTO)[0]).toEqual(
      detectCorners(FRAMED_PHOTO),
    );
  });

  it('returns no outline for an empty wall', () => {
    expect(detectNestedOutlines(drawShapes(SIZE, WALL, []))).toEqual([]);
  });
});

it.each([
  ['detectCorners', detectCorners],
  ['detectNestedOutlines', detectNestedOutlines],
])('%s gives the same result in a worklet runtime', (_, detect) => {
  const result = createIsolatedRuntime().runTaskSync(detect, FRAMED_PHOTO);

  expect(result).toEqual(detect(FRAMED_PHOTO));
});
