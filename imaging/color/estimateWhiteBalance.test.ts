import {estimateWhiteBalance} from './estimateWhiteBalance';
import {sampleColor} from './sampleColor';

it('returns the neutral setting for gray', () => {
  expect(estimateWhiteBalance({red: 150, green: 150, blue: 150})).toEqual({
    status: 'ok',
    whiteBalance: {whiteTemp: 6500, whiteTint: 0},
  });
});

it('answers a green cast with a positive tint', () => {
  const {whiteBalance} = estimateWhiteBalance({
    red: 150,
    green: 165,
    blue: 150,
  });

  expect(whiteBalance.whiteTint).toBeGreaterThan(30);
});

it.each([
  ['tooDark', {red: 20, green: 18, blue: 15}],
  ['clipped', {red: 255, green: 240, blue: 220}],
  ['notNeutral', {red: 200, green: 30, blue: 30}],
  ['notNeutral', {red: 0, green: 200, blue: 0}],
  ['notNeutral', {red: 40, green: 90, blue: 200}],
])('reports %s for %j', (status, sample) => {
  expect(estimateWhiteBalance(sample)).toEqual({status});
});

it('samples only pixels inside the image at a corner', () => {
  const data = Uint8ClampedArray.of(10, 20, 30, 255, 30, 40, 50, 255);

  const color = sampleColor({width: 2, height: 1, data}, {x: 1, y: 1});

  expect(color).toEqual({red: 20, green: 30, blue: 40});
});
