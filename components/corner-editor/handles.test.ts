import {scaleQuad} from '../../imaging/geometry/quad';
import {FULL_FRAME} from '../../imaging/types';
import {createIsolatedRuntime} from '../../test/worklets/createIsolatedRuntime';
import {findHandle, moveHandle} from './handles';

const TOP_EDGE = {kind: 'edge', index: 0};
const TRAPEZOID = [
  {x: 0.25, y: 0},
  {x: 0.75, y: 0},
  {x: 1, y: 1},
  {x: 0, y: 1},
];

describe('findHandle', () => {
  it.each([
    [
      'the corner of a 48 pt target',
      {x: 324, y: 324},
      {kind: 'corner', index: 2},
    ],
    ['an edge, close to a corner', {x: 20, y: 0}, {kind: 'corner', index: 0}],
    ['an edge, away from its middle', {x: 80, y: 24}, TOP_EDGE],
    ['the middle of the quad', {x: 150, y: 150}, null],
  ])('resolves a touch on %s', (_description, touch, expected) => {
    const corners = scaleQuad(FULL_FRAME, {width: 300, height: 300});

    expect(findHandle(corners, touch)).toEqual(expected);
  });

  it('picks a short edge at its middle', () => {
    const corners = scaleQuad(FULL_FRAME, {width: 60, height: 60});

    expect(findHandle(corners, {x: 30, y: 0})).toEqual(TOP_EDGE);
  });

  it('picks the nearest corner where targets overlap', () => {
    const corners = scaleQuad(FULL_FRAME, {width: 20, height: 20});

    expect(findHandle(corners, {x: 4, y: 16})).toEqual({
      kind: 'corner',
      index: 3,
    });
  });
});

describe('moveHandle', () => {
  it('stops a corner at the border of the photo', () => {
    const corners = moveHandle(
      TRAPEZOID,
      {kind: 'corner', index: 0},
      {x: -2, y: 0.5},
    );

    expect(corners).toEqual([{x: 0, y: 0.5}, ...TRAPEZOID.slice(1)]);
  });

  it('slides both corners of an edge along the adjacent edges', () => {
    const corners = moveHandle(TRAPEZOID, TOP_EDGE, {x: 0.3, y: 0.5});

    expect(corners).toEqual([
      {x: 0.125, y: 0.5},
      {x: 0.875, y: 0.5},
      ...TRAPEZOID.slice(2),
    ]);
  });

  it('translates an edge that is collinear with its neighbors', () => {
    const collapsedQuad = TRAPEZOID.map(({x}) => ({x, y: 1}));

    const corners = moveHandle(collapsedQuad, TOP_EDGE, {x: 0, y: -1});

    expect(corners).toEqual(TRAPEZOID);
  });
});

it('finds and moves a handle in an isolated runtime, as on the UI thread', () => {
  const {runTaskSync} = createIsolatedRuntime();

  const handle = runTaskSync(findHandle, TRAPEZOID, {x: 0.5, y: 0});
  const corners = runTaskSync(moveHandle, TRAPEZOID, handle, {x: 0, y: 0.5});

  expect(corners[0]).toEqual({x: 0.125, y: 0.5});
});
