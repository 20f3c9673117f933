import {
  BLACK_PAINT,
  createRectangle,
  drawShapes,
  PAPER,
  RED_PAINT,
  WALL,
  WALL_IN_SHADOW,
} from '../../test/detection/drawShapes';
import {getMaxCornerDistance} from '../../test/detection/getCornerError';
import {runStages} from '../../test/detection/runStages';
import {findCorners} from './findCorners';
import {findNestedQuads} from './findNestedQuads';
import {followBends} from './followBends';
import {getConfidence} from './getConfidence';
import {refineQuad} from './refineQuad';
import {createSourceImage} from './sourceImage';

const CORNERS = createRectangle(30, 20, 130, 100);
const PAINTING = {corners: CORNERS, color: RED_PAINT};

describe('findCorners', () => {
  it('finds four corners where both edges arrive and stop', () => {
    const {traces, image} = runStages([PAINTING]);

    const corners = findCorners(traces, image);

    expect(corners.map(({gap, overshoot}) => gap + overshoot < 0.2)).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  it('measures a gap at a covered corner', () => {
    const cover = {corners: createRectangle(20, 10, 40, 30), color: WALL};
    const {traces, image} = runStages([PAINTING, cover]);

    const corner = findCorners(traces, image).find(
      ({x, y}) => x < 32 && y < 22,
    );

    expect(corner.gap).toBe(2);
  });
});

describe('findCandidates', () => {
  it('lists a quad once, clockwise from its top side', () => {
    const {candidates} = runStages([PAINTING]);

    expect(candidates).toHaveLength(1);
    const corners = candidates[0].sides.map(side => side.start);
    expect(getMaxCornerDistance(corners, CORNERS)).toBeLessThan(0.5);
  });

  it('lists no quad when a side is out of view', () => {
    const {candidates} = runStages([
      {...PAINTING, corners: createRectangle(30, 20, 200, 100)},
    ]);

    expect(candidates).toEqual([]);
  });
});

describe('rankCandidates', () => {
  const picture = {...PAINTING, corners: createRectangle(38, 28, 122, 92)};

  it.each([
    [
      'a painting to its shadow',
      [
        {corners: createRectangle(30, 30, 130, 107), color: WALL_IN_SHADOW},
        PAINTING,
      ],
    ],
    [
      'a gray frame to its picture',
      [{corners: CORNERS, color: WALL_IN_SHADOW}, picture],
    ],
    [
      'a pale margin to its picture',
      [{corners: CORNERS, color: PAPER}, picture],
    ],
    [
      'a painting to its label',
      [
        PAINTING,
        {corners: createRectangle(138, 50, 156, 68), color: BLACK_PAINT},
      ],
    ],
  ])('prefers %s', (_, shapes) => {
    const {quads} = runStages(shapes);

    expect(quads.length).toBeGreaterThan(1);
    expect(getMaxCornerDistance(quads[0].corners, CORNERS)).toBeLessThan(1);
  });
});

describe('getConfidence', () => {
  function getBestConfidence(shapes) {
    const {quads, image} = runStages(shapes);
    return getConfidence(quads[0], image, false);
  }

  it.each([
    [
      'half of a side is covered',
      [
        PAINTING,
        {
          corners: [
            {x: 50, y: 19},
            {x: 110, y: 19},
            {x: 80, y: 60},
          ],
          color: WALL,
        },
      ],
    ],
    [
      'the work is off center',
      [{...PAINTING, corners: createRectangle(5, 5, 105, 85)}],
    ],
  ])('is lower when %s', (_, shapes) => {
    expect(getBestConfidence(shapes)).toBeLessThan(
      getBestConfidence([PAINTING]),
    );
  });
});

describe('followBends', () => {
  const [topLeft, topRight, bottomRight, bottomLeft] = CORNERS;
  const creaseTop = {x: 80, y: 25};
  const creaseBottom = {x: 80, y: 100};

  it.each([
    [
      'a creased sheet',
      [
        [topLeft, creaseTop, creaseBottom, bottomLeft],
        [creaseTop, topRight, bottomRight, creaseBottom],
        [creaseTop, bottomRight, bottomLeft],
      ],
    ],
    [
      'a dog-eared sheet',
      [[{x: 42, y: 20}, topRight, bottomRight, bottomLeft, {x: 30, y: 32}]],
    ],
  ])('returns the corners of %s', (_, polygons) => {
    const shapes = polygons.map(corners => ({corners, color: PAPER}));
    const {quads, traces} = runStages(shapes, BLACK_PAINT);

    const corners = followBends(quads[0].sides, traces);

    expect(getMaxCornerDistance(corners, CORNERS)).toBeLessThan(1);
  });
});

describe('refineQuad', () => {
  const expected = createRectangle(60.4, 50.7, 420.2, 310.5);
  const painting = {corners: expected, color: RED_PAINT};

  function refineOnWall(shapes, quad) {
    const image = drawShapes({width: 480, height: 360}, WALL, shapes);
    return refineQuad(createSourceImage(image), quad);
  }

  it('moves inexact sides onto the edges', () => {
    const corners = refineOnWall([painting], createRectangle(62, 49, 422, 309));

    expect(getMaxCornerDistance(corners, expected)).toBeLessThan(1);
  });

  it('moves a side past a narrow shadow', () => {
    const withShadow = createRectangle(60.4, 50.7, 420.2, 316);

    const corners = refineOnWall(
      [{corners: withShadow, color: WALL_IN_SHADOW}, painting],
      withShadow,
    );

    expect(getMaxCornerDistance(corners, expected)).toBeLessThan(1);
  });

  it('keeps a narrow frame that has the color of a shadow', () => {
    const frame = createRectangle(55, 45, 426, 316);

    const corners = refineOnWall(
      [{corners: frame, color: WALL_IN_SHADOW}, painting],
      frame,
    );

    expect(getMaxCornerDistance(corners, frame)).toBeLessThan(1);
  });

  it('keeps sides that have no edge', () => {
    expect(
      getMaxCornerDistance(refineOnWall([], expected), expected),
    ).toBeCloseTo(0);
  });
});

describe('findNestedQuads', () => {
  it('finds the mat and then the canvas', () => {
    const mat = createRectangle(36, 26, 124, 94);
    const canvas = createRectangle(48, 38, 112, 82);
    const {traces, image} = runStages([
      {corners: CORNERS, color: BLACK_PAINT},
      {corners: mat, color: PAPER},
      {corners: canvas, color: RED_PAINT},
    ]);

    const quads = findNestedQuads(traces, CORNERS, image);

    expect(quads).toHaveLength(2);
    expect(getMaxCornerDistance(quads[0], mat)).toBeLessThan(1);
    expect(getMaxCornerDistance(quads[1], canvas)).toBeLessThan(1);
  });

  it('ignores a painted rectangle with uneven margins', () => {
    const {traces, image} = runStages([
      PAINTING,
      {corners: createRectangle(35, 25, 100, 80), color: PAPER},
    ]);

    expect(findNestedQuads(traces, CORNERS, image)).toEqual([]);
  });
});
