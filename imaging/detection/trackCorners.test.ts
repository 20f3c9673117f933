import {
  BLACK_PAINT,
  createRectangle,
  drawShapes,
  PAPER,
  WALL,
} from '../../test/detection/drawShapes';
import {getMaxCornerDistance} from '../../test/detection/getCornerError';
import {createIsolatedRuntime} from '../../test/worklets/createIsolatedRuntime';
import {denormalizeQuad, normalizeQuad} from './pixelCoordinates';
import {createCornerTrack, trackCorners} from './trackCorners';

const SIZE = {width: 320, height: 240};

function createOutline(shiftPx, insetPx = 0) {
  const start = 50 + shiftPx + insetPx;
  return createRectangle(
    start,
    start,
    250 + shiftPx - insetPx,
    180 + shiftPx - insetPx,
  );
}

/** The green channel of a black frame whose inner edge is stronger than its outer edge. */
function createFrame(shiftPx) {
  const image = drawShapes(SIZE, WALL, [
    {corners: createOutline(shiftPx), color: BLACK_PAINT},
    {corners: createOutline(shiftPx, 4), color: PAPER},
  ]);
  return {...image, offset: 1, columnStride: 4, rowStride: 4 * SIZE.width};
}

const TRACK = createCornerTrack(
  createFrame(0),
  normalizeQuad(createOutline(0), SIZE),
);

it.each([0, 1.5, -4, 6])(
  'follows the outer edge when it moves by %d px',
  shiftPx => {
    const {corners} = trackCorners(createFrame(shiftPx), TRACK);

    expect(
      getMaxCornerDistance(
        denormalizeQuad(corners, SIZE),
        createOutline(shiftPx),
      ),
    ).toBeLessThan(1.5);
  },
);

it('does not drift over a still scene', () => {
  const frames = Array(20).fill(createFrame(0));

  const {corners} = frames.reduce(
    (track, frame) => trackCorners(frame, track),
    TRACK,
  );

  expect(
    getMaxCornerDistance(denormalizeQuad(corners, SIZE), createOutline(0)),
  ).toBeLessThan(0.1);
});

it('returns null when the work moves beyond the search radius', () => {
  expect(trackCorners(createFrame(30), TRACK)).toBeNull();
});

it('gives the same result in a worklet runtime', () => {
  const frame = createFrame(3);

  const track = createIsolatedRuntime().runTaskSync(trackCorners, frame, TRACK);

  expect(track).toEqual(trackCorners(frame, TRACK));
});
