import {createPinholeCamera} from '../../test/photos/pinholeCamera';
import {FULL_FRAME} from '../types';
import {fitLongEdge} from './fitSize';
import {getOutputSize} from './getOutputSize';
import {getMeanEdgeLengths, isConvexQuad, scaleQuad} from './quad';

const PHONE_PHOTO = {width: 4032, height: 3024, focalLength35mm: 26};
const DEFAULTS = {
  corners: FULL_FRAME,
  rotationDegrees: 0,
  photo: PHONE_PHOTO,
  aspectRatio: null,
};

function getRatio({width, height}) {
  return width / height;
}

function createQuad(...coordinates) {
  return coordinates.map(([x, y]) => ({x, y}));
}

describe('getOutputSize', () => {
  describe.each([1, 3 / 4, 1 / 3])(
    'of a rectangle with ratio %d',
    aspectRatio => {
      it.each([
        [0, 0],
        [20, 0],
        [0, 20],
        [10, -15],
        [30, 0],
        [30, 30],
      ])(
        'is within 1%% at a pitch of %d° and a yaw of %d°',
        (pitchDegrees, yawDegrees) => {
          const view = createPinholeCamera({
            aspectRatio,
            pitchDegrees,
            yawDegrees,
          });

          const size = getOutputSize({...DEFAULTS, ...view});

          expect(Math.abs(getRatio(size) / aspectRatio - 1)).toBeLessThan(0.01);
        },
      );
    },
  );

  it.each([
    ['records no focal length', {...PHONE_PHOTO, focalLength35mm: null}],
    ['was cropped', {...PHONE_PHOTO, width: 3500}],
  ])('uses mean edge lengths for a photo that %s', (_name, photo) => {
    const {corners} = createPinholeCamera({
      aspectRatio: 1,
      pitchDegrees: 30,
      yawDegrees: 0,
    });

    const size = getOutputSize({...DEFAULTS, corners, photo});

    expect(getRatio(size)).toBeCloseTo(
      getRatio(getMeanEdgeLengths(scaleQuad(corners, photo))),
    );
  });

  it('uses mean edge lengths for corners that no rectangle projects to', () => {
    const corners = createQuad([0.5, 0.2], [0.9, 0.2], [0.55, 0.8], [0.1, 0.8]);

    const size = getOutputSize({...DEFAULTS, corners});

    expect(getRatio(size)).toBeCloseTo(
      getRatio(getMeanEdgeLengths(scaleQuad(corners, PHONE_PHOTO))),
    );
  });

  it('equals the size of the photo for the full frame', () => {
    expect(getOutputSize(DEFAULTS)).toEqual({
      width: 4032,
      height: 3024,
      isReduced: false,
    });
  });

  it('swaps width and height for a quarter turn', () => {
    const size = getOutputSize({...DEFAULTS, rotationDegrees: 90});

    expect(size).toMatchObject({width: 3024, height: 4032});
  });

  it('applies an entered ratio after the rotation', () => {
    const size = getOutputSize({
      ...DEFAULTS,
      rotationDegrees: 90,
      aspectRatio: 2,
    });

    expect(getRatio(size)).toBeCloseTo(2);
  });

  it('reports a reduction to 8192 px', () => {
    const photo = {width: 16384, height: 3000, focalLength35mm: null};

    expect(getOutputSize({...DEFAULTS, photo})).toEqual({
      width: 8192,
      height: 1500,
      isReduced: true,
    });
  });
});

describe('fitLongEdge', () => {
  it.each([
    [
      {width: 3000, height: 4000},
      {width: 1536, height: 2048},
    ],
    [
      {width: 800, height: 600},
      {width: 800, height: 600},
    ],
    [
      {width: 9000, height: 1},
      {width: 2048, height: 1},
    ],
  ])('fits %j into 2048 px as %j', (size, expected) => {
    expect(fitLongEdge(size, 2048)).toEqual(expected);
  });
});

describe('isConvexQuad', () => {
  const [topLeft, topRight, bottomRight, bottomLeft] = FULL_FRAME;

  it('accepts a clockwise convex quad', () => {
    expect(isConvexQuad(FULL_FRAME)).toBe(true);
  });

  it.each([
    ['concave', [topLeft, topRight, {x: 0.3, y: 0.3}, bottomLeft]],
    ['self-intersecting', [topLeft, topRight, bottomLeft, bottomRight]],
    ['counterclockwise', [topLeft, bottomLeft, bottomRight, topRight]],
    ['triangular', [topLeft, topRight, {x: 0.5, y: 0.5}, bottomLeft]],
    ['collapsed', [topLeft, topLeft, bottomRight, bottomLeft]],
  ])('rejects a %s quad', (_name, quad) => {
    expect(isConvexQuad(quad)).toBe(false);
  });
});
