import {FULL_FRAME} from '../../imaging/types';
import {getNextOutlineIndex} from './getNextOutlineIndex';

function createOutline(inset) {
  return FULL_FRAME.map(({x, y}) => ({
    x: Math.abs(x - inset),
    y: Math.abs(y - inset),
  }));
}

it.each([
  ['other corners to the frame', 0, 0],
  ['the frame to the mat', 0.1, 1],
  ['almost exactly the mat to the canvas', 0.201, 2],
  ['the canvas back to the frame', 0.3, 0],
])('steps from %s', (_description, inset, expectedIndex) => {
  const outlines = [0.1, 0.2, 0.3].map(createOutline);

  expect(getNextOutlineIndex(outlines, createOutline(inset))).toBe(
    expectedIndex,
  );
});
