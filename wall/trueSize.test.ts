import {formatEnteredDimensions} from '../catalog/captions';
import {getDisplayedDimensions, getTrueSize, scaleSize} from './trueSize';

const IMAGE_SIZE = {width: 4000, height: 3000};

function createDimensions(height, width, unit = 'cm') {
  return {height, width, depth: null, unit};
}

describe('getTrueSize', () => {
  it.each([
    ['centimeters', [60, 80, 'cm'], 0.6, 0.8, 'entered'],
    ['millimeters', [600, 800, 'mm'], 0.6, 0.8, 'entered'],
    ['inches', [18, 24, 'in'], 0.4572, 0.6096, 'entered'],
    ['only a width', [null, 100], 0.75, 1, 'entered'],
    ['only a height', [30, null], 0.3, 0.4, 'entered'],
    ['no dimensions', [null, null, 'in'], 0.375, 0.5, 'default'],
    ['swapped dimensions', [80, 60], 0.6, 0.8, 'longEdge'],
    ['other proportions than the image', [50, 100], 0.75, 1, 'longEdge'],
  ])('sizes a 4:3 image with %s', (_name, entered, height, width, source) => {
    const trueSize = getTrueSize(createDimensions(...entered), IMAGE_SIZE);

    expect(trueSize).toEqual({
      sizeMeters: {
        height: expect.closeTo(height, 6),
        width: expect.closeTo(width, 6),
      },
      source,
    });
  });
});

describe('getDisplayedDimensions', () => {
  it.each([
    [[60, 80, 'cm'], 1.234, '74 × 98.7 cm'],
    [[600, 800, 'mm'], 1.234, '740 × 987 mm'],
    [[18, 24, 'in'], 1.234, '22 ¼ × 29 ⅝ in'],
    [[null, 40.25, 'cm'], 1, '30.2 × 40.25 cm'],
    [[null, 8.0625, 'in'], 1, '6 × 8 1/16 in'],
  ])('shows %j at scale %d as %s', (entered, scale, expectedText) => {
    const dimensions = createDimensions(...entered);
    const {sizeMeters} = getTrueSize(dimensions, IMAGE_SIZE);

    const displayed = getDisplayedDimensions(
      scaleSize(sizeMeters, scale),
      dimensions,
    );

    expect(formatEnteredDimensions(displayed)).toBe(expectedText);
  });
});
