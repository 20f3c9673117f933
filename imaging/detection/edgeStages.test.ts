import {
  BLACK_PAINT,
  createRectangle,
  drawShapes,
  PAPER,
  RED_PAINT,
  WALL,
  WALL_IN_SHADOW,
} from '../../test/detection/drawShapes';
import {runStages} from '../../test/detection/runStages';
import {getBackgroundLikelihood} from './backgroundModel';
import {getShadowLikelihood} from './colorPlanes';
import {getSampleIndex} from './createTraces';
import {LIVE_DETECTION_OPTIONS} from './detectionOptions';
import {findLines} from './findLines';
import {getSignedDistance} from './lineGeometry';
import {createPrefixSums, getRangeMean} from './prefixSums';
import {createSourceImage} from './sourceImage';
import {createWorkingImage} from './workingImage';

const CORNERS = createRectangle(40.3, 30, 120, 90);
const PAINTING = {corners: CORNERS, color: RED_PAINT};
const SHADOW = {
  corners: createRectangle(40, 90, 120, 100),
  color: WALL_IN_SHADOW,
};
const PIXEL_INDEXES = {
  wall: 10 * 160 + 80,
  painting: 60 * 160 + 80,
  shadow: 95 * 160 + 80,
};

describe('createWorkingImage', () => {
  function reduceImage(image) {
    const options = {...LIVE_DETECTION_OPTIONS, workingPixelCount: 160 * 120};
    return createWorkingImage(createSourceImage(image), options);
  }

  it('keeps the aspect ratio at the working pixel count', () => {
    const image = reduceImage(drawShapes({width: 240, height: 320}, WALL, []));

    expect(image).toMatchObject({width: 120, height: 160});
  });

  it('stretches the tones of a washed-out photo', () => {
    const photo = drawShapes(
      {width: 160, height: 120},
      [250, 250, 250],
      [{corners: CORNERS, color: [160, 160, 160]}],
    );

    const {luma} = reduceImage(photo);

    expect(luma[PIXEL_INDEXES.painting]).toBeLessThan(20);
    expect(luma[PIXEL_INDEXES.wall]).toBeCloseTo(255);
  });
});

describe('findEdges', () => {
  function findLeftEdgePoints({edges}) {
    return edges.points.filter(({x, y}) => y === 60 && x < 80);
  }

  it('locates an edge to a tenth of a pixel', () => {
    const points = findLeftEdgePoints(runStages([PAINTING]));

    expect(points).toMatchObject([{x: expect.closeTo(40.3, 1)}]);
  });

  it('finds an edge between two colors of equal luma', () => {
    const stages = runStages(
      [{corners: CORNERS, color: [139, 80, 100]}],
      [100, 100, 100],
    );

    expect(findLeftEdgePoints(stages)).toHaveLength(1);
  });

  it('finds no edge on a plain wall', () => {
    expect(runStages([]).edges.points).toEqual([]);
  });
});

describe('findLines', () => {
  it('finds one line through each side of a tilted quad', () => {
    const corners = [
      {x: 45, y: 20},
      {x: 130, y: 35},
      {x: 118, y: 100},
      {x: 30, y: 88},
    ];

    const {lines} = runStages([{corners, color: BLACK_PAINT}]);

    const cornerCounts = lines.map(
      line =>
        corners.filter(
          corner => Math.abs(getSignedDistance(line, corner)) < 0.3,
        ).length,
    );
    expect(cornerCounts).toEqual([2, 2, 2, 2]);
  });

  it('separates the two edges of a thin frame', () => {
    const {lines} = runStages([
      {corners: createRectangle(40, 30, 120, 90), color: BLACK_PAINT},
      {corners: createRectangle(42, 32, 118, 88), color: WALL},
    ]);

    expect(lines).toHaveLength(8);
  });

  it('keeps the longest lines when maxLineCount is reached', () => {
    const {edges, image} = runStages([PAINTING]);

    const lines = findLines(edges.points, image, 2);

    expect(lines.map(line => Math.round(Math.abs(line.normalY)))).toEqual([
      1, 1,
    ]);
  });
});

describe('getBackgroundLikelihood', () => {
  it.each([
    ['wall', 1],
    ['shadow', 1],
    ['painting', 0],
  ])('rates the %s as %d', (region, expected) => {
    const painting = {...PAINTING, corners: createRectangle(35, 25, 125, 90)};
    const {model, image} = runStages([SHADOW, painting]);

    const likelihood = getBackgroundLikelihood(
      model,
      image,
      PIXEL_INDEXES[region],
    );

    expect(likelihood).toBeCloseTo(expected, 1);
  });
});

describe('getShadowLikelihood', () => {
  it.each([
    ['shadow', 'wall', 1],
    ['painting', 'wall', 0],
    ['wall', 'shadow', 0],
  ])('rates the %s beside the %s as %d', (darkRegion, litRegion, expected) => {
    const {image} = runStages([SHADOW, PAINTING]);

    const likelihood = getShadowLikelihood(
      image,
      PIXEL_INDEXES[darkRegion],
      PIXEL_INDEXES[litRegion],
    );

    expect(likelihood).toBe(expected);
  });
});

describe('createTraces', () => {
  /** The mean of a measure between two x coordinates on the line through the top side. */
  function measureTopTrace({traces}, sumsName, startX, endX) {
    const trace = traces.find(
      ({normalY, distance}) => normalY > 0.9 && distance < 40,
    );
    const [start, end] = [startX, endX].map(x =>
      getSampleIndex(trace, {x, y: 30}),
    );
    return getRangeMean(trace[sumsName], start, end);
  }

  it('has support only where the edge runs', () => {
    const stages = runStages([PAINTING]);

    expect(measureTopTrace(stages, 'supportSums', 45, 115)).toBeCloseTo(1);
    expect(measureTopTrace(stages, 'supportSums', 125, 155)).toBe(0);
  });

  it('has a high contrast for pale paper on a smooth pale table', () => {
    const stages = runStages(
      [{corners: CORNERS, color: PAPER}],
      [241, 239, 234],
    );

    expect(measureTopTrace(stages, 'contrastSums', 45, 115)).toBeGreaterThan(
      0.8,
    );
  });
});

describe('getRangeMean', () => {
  it.each([
    [1, 3, 5],
    [-2, 2, 1.5],
    [2, 5, 2],
    [7, 9, 0],
  ])('averages the range from %d to %d as %d', (start, end, expected) => {
    expect(getRangeMean(createPrefixSums([2, 4, 6]), start, end)).toBe(
      expected,
    );
  });
});
