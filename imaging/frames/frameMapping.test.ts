import {FULL_FRAME} from '../types';
import {
  mapFrameQuadToStill,
  mapFrameQuadToView,
  mapViewPointToFrame,
} from './frameMapping';

const createSize = ([width, height]) => ({width, height});

function expectBounds(quad, [left, top, right, bottom]) {
  expect(quad).toEqual(
    [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ].map(([x, y]) => ({x: expect.closeTo(x), y: expect.closeTo(y)})),
  );
}

describe.each([
  {frame: [480, 640], view: [300, 400], bounds: [0, 0, 300, 400]},
  {frame: [480, 640], view: [300, 600], bounds: [0, 100, 300, 500]},
  {frame: [640, 480], view: [400, 400], bounds: [0, 50, 400, 350]},
  {frame: [720, 1280], view: [300, 400], bounds: [37.5, 0, 262.5, 400]},
])('a frame of $frame in a view of $view', ({frame, view, bounds}) => {
  it('draws the outline on the visible picture', () => {
    expectBounds(
      mapFrameQuadToView(FULL_FRAME, createSize(frame), createSize(view)),
      bounds,
    );
  });

  it('maps a tap to the frame', () => {
    const [left, top, right, bottom] = bounds;
    const tap = {x: left + (right - left) / 4, y: top + (bottom - top) / 5};

    const point = mapViewPointToFrame(tap, createSize(frame), createSize(view));

    expect(point).toEqual({x: expect.closeTo(0.25), y: expect.closeTo(0.2)});
  });
});

it('ignores a tap beside the picture', () => {
  expect(
    mapViewPointToFrame(
      {x: 150, y: 50},
      createSize([480, 640]),
      createSize([300, 600]),
    ),
  ).toBeNull();
});

it.each([
  {frame: [480, 640], still: [3024, 4032], bounds: [0, 0, 1, 1]},
  {frame: [720, 1280], still: [3024, 4032], bounds: [0.125, 0, 0.875, 1]},
  {frame: [1280, 720], still: [4032, 3024], bounds: [0, 0.125, 1, 0.875]},
])(
  'maps a frame of $frame into a still of $still',
  ({frame, still, bounds}) => {
    expectBounds(
      mapFrameQuadToStill(FULL_FRAME, createSize(frame), createSize(still)),
      bounds,
    );
  },
);
