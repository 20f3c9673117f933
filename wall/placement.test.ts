import {createIsolatedRuntime} from '../test/worklets/createIsolatedRuntime';
import {dragPlacement, INITIAL_PLACEMENT, snapScale} from './placement';

const VIEW_SIZE = {width: 400, height: 800};
/** 100 pt per meter, with the wall's origin in the middle of the view. */
const WALL_TO_VIEW = [
  [100, 0, 200],
  [0, 100, 400],
  [0, 0, 1],
];

const {runTaskSync} = createIsolatedRuntime();

it.each([
  [0.95, 1],
  [1.05, 1],
  [0.9, 0.9],
  [1.1, 1.1],
  [0.01, 0.25],
  [9, 4],
])('snapScale turns %d into %d', (scale, expectedScale) => {
  expect(runTaskSync(snapScale, scale)).toBe(expectedScale);
});

describe('dragPlacement', () => {
  it.each([
    ['follows the finger', 0, 50, 0.5],
    ['stops at the edge of the view', 0, 900, 2],
    ['does not jump when it starts outside the view', 3, -10, 2.9],
  ])('%s', (_name, startX, offsetPt, expectedX) => {
    const placement = {center: {x: startX, y: 0}, scale: 1};

    const {center} = runTaskSync(
      dragPlacement,
      placement,
      {x: offsetPt, y: 0},
      WALL_TO_VIEW,
      VIEW_SIZE,
    );

    expect(center.x).toBeCloseTo(expectedX);
  });

  it.each([99, 150])(
    'refuses a drag of %d pt when the vanishing line is 100 pt away',
    offsetPt => {
      const steepView = [
        [300, 0, 200],
        [400, 100, 400],
        [1, 0, 1],
      ];

      const placement = dragPlacement(
        INITIAL_PLACEMENT,
        {x: offsetPt, y: 0},
        steepView,
        VIEW_SIZE,
      );

      expect(placement).toEqual(INITIAL_PLACEMENT);
    },
  );
});
