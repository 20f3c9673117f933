import {getSliderValue} from './sliderScale';

const scale = {min: -2, max: 2, step: 0.1, neutralValue: 0};

it.each([
  ['rounds to the step', 0.58, 0.3],
  ['snaps to the neutral value', 0.514, 0],
  ['clamps to the minimum', -0.4, -2],
  ['clamps to the maximum', 1.4, 2],
])('%s', (_description, fraction, expected) => {
  expect(getSliderValue(scale, fraction)).toBe(expected);
});
