import {
  clampOffset,
  getSwipeTargetIndex,
  MAX_SCALE,
  NO_ZOOM,
  zoomAroundPoint,
} from './pagerGeometry';

const LAYOUT = {
  viewportSize: {width: 400, height: 600},
  imageSize: {width: 400, height: 300},
};

describe('zoomAroundPoint', () => {
  it('keeps the detail under the focal point in place', () => {
    const zoom = zoomAroundPoint(NO_ZOOM, 4, {x: 300, y: 250}, LAYOUT);

    // The detail is 100 pt right of and 50 pt above the image's center.
    expect(200 + zoom.x + 100 * zoom.scale).toBe(300);
    expect(300 + zoom.y - 50 * zoom.scale).toBe(250);
  });

  it.each([
    [0.4, 1],
    [50, MAX_SCALE],
  ])('limits a scale of %d to %d', (requestedScale, expectedScale) => {
    const zoom = zoomAroundPoint(NO_ZOOM, requestedScale, {x: 0, y: 0}, LAYOUT);

    expect(zoom.scale).toBe(expectedScale);
  });
});

describe('clampOffset', () => {
  it('stops the image when its edge reaches the edge of the viewport', () => {
    expect(clampOffset({scale: 3, x: 900, y: -900}, LAYOUT)).toEqual({
      scale: 3,
      x: 400,
      y: -150,
    });
  });

  it('centers the image on an axis where it fits', () => {
    expect(clampOffset({scale: 1.5, x: 50, y: 50}, LAYOUT).y).toBe(0);
  });
});

describe('getSwipeTargetIndex', () => {
  it.each([
    ['a short, slow drag', {startIndex: 1, position: 1.2, velocity: 0}, 1],
    ['a drag past half a page', {startIndex: 1, position: 1.6, velocity: 0}, 2],
    ['a short flick back', {startIndex: 1, position: 0.9, velocity: -4}, 0],
    ['a very fast flick', {startIndex: 0, position: 0.3, velocity: 40}, 1],
    ['a flick past the end', {startIndex: 2, position: 2.1, velocity: 9}, 2],
  ])('settles %s', (_name, swipe, expectedIndex) => {
    expect(getSwipeTargetIndex({...swipe, pageCount: 3})).toBe(expectedIndex);
  });
});
