import {getMeanEdgeLengths} from '../imaging/geometry/quad';
import {FULL_FRAME} from '../imaging/types';
import {estimateScaleError, getInitialPlacement} from './photoAccuracy';
import {getWallToPhoto, orientPaper, PAPER_SIZES} from './photoReference';
import {getWorkBounds, projectBounds} from './placement';

const PHOTO = {width: 1600, height: 1200, focalLength35mm: 26};
const FOCAL_LENGTH_PX = 1202;
const DISTANCE_METERS = 3;
const WORK_SIZE = {width: 0.8, height: 0.6};

/** Returns the pixel corners of a rectangle on a wall that a pinhole camera sees at `angleDegrees`. */
function photographRectangle(centerX, {width, height}, angleDegrees = 25) {
  const angle = (angleDegrees * Math.PI) / 180;
  return FULL_FRAME.map(corner => {
    const x = centerX + (corner.x - 0.5) * width;
    const y = (corner.y - 0.5) * height;
    const scale = FOCAL_LENGTH_PX / (DISTANCE_METERS + x * Math.sin(angle));
    return {
      x: PHOTO.width / 2 + x * Math.cos(angle) * scale,
      y: PHOTO.height / 2 + y * scale,
    };
  });
}

/** Rounds to whole pixels, as the corner editor's picture does, and normalizes. */
function markCorners(corners) {
  return corners.map(({x, y}) => ({
    x: Math.round(x) / PHOTO.width,
    y: Math.round(y) / PHOTO.height,
  }));
}

describe('getWallToPhoto on a wall at 25°', () => {
  it.each([
    ['a door', 1.8, {width: 32, height: 80, unit: 'in'}, [0.8128, 2.032]],
    ['a picture', 1, {width: 700, height: 500, unit: 'mm'}, [0.7, 0.5]],
    ['an A4 sheet', 0, PAPER_SIZES.a4, [0.21, 0.297]],
    ['a Letter sheet', 0, PAPER_SIZES.letter, [0.2159, 0.2794]],
  ])(
    'scales a work to within 2%% with %s at %d m from it',
    (_name, offsetMeters, size, [width, height]) => {
      const referenceX = -0.9;
      const corners = markCorners(
        photographRectangle(referenceX, {width, height}),
      );
      const bounds = getWorkBounds(
        {center: {x: offsetMeters, y: 0}, scale: 1},
        WORK_SIZE,
      );

      const drawn = getMeanEdgeLengths(
        projectBounds(getWallToPhoto({corners, size}, PHOTO), bounds),
      );

      const expected = getMeanEdgeLengths(
        photographRectangle(referenceX + offsetMeters, WORK_SIZE),
      );
      expect(Math.abs(drawn.width / expected.width - 1)).toBeLessThan(0.02);
      expect(Math.abs(drawn.height / expected.height - 1)).toBeLessThan(0.02);
    },
  );
});

describe('orientPaper', () => {
  it.each([
    ['portrait', 25, 21, 29.7],
    ['landscape', 25, 29.7, 21],
    ['landscape', 50, 29.7, 21],
  ])('recognizes a %s sheet at %d°', (_name, angleDegrees, width, height) => {
    const sizeMeters = {width: width / 100, height: height / 100};
    const corners = markCorners(
      photographRectangle(0, sizeMeters, angleDegrees),
    );

    expect(orientPaper(PAPER_SIZES.a4, corners, PHOTO)).toMatchObject({
      width,
      height,
    });
  });
});

describe('with inexact marking on a wall at 25°', () => {
  function markReference(width, height) {
    return {
      corners: markCorners(photographRectangle(-0.9, {width, height})),
      size: {width: width * 100, height: height * 100, unit: 'cm'},
    };
  }

  it.each([
    ['a door', 1.5, 1, [0.81, 2.03]],
    ['a picture', 1, 4, [0.7, 0.5]],
    ['an A4 sheet', 0, 2, [0.21, 0.297]],
    ['an A4 sheet', 1, 24, [0.21, 0.297]],
  ])(
    '%s at %d m gives a scale error of %d%%',
    (_name, offsetMeters, expectedPercent, sizeMeters) => {
      const bounds = getWorkBounds(
        {center: {x: offsetMeters, y: 0}, scale: 1},
        WORK_SIZE,
      );

      const error = estimateScaleError(
        markReference(...sizeMeters),
        PHOTO,
        bounds,
      );

      expect(Math.round(100 * error)).toBe(expectedPercent);
    },
  );

  it('the estimate matches the spread over every combination of ±2 px errors', () => {
    const {corners, size} = markReference(0.7, 0.5);
    const bounds = getWorkBounds({center: {x: 1, y: 0}, scale: 1}, WORK_SIZE);
    const trueWidth = getMeanEdgeLengths(
      photographRectangle(0.1, WORK_SIZE),
    ).width;
    const errors = [...Array(256).keys()].map(signBits => {
      const getErrorPx = bitIndex => ((signBits >> bitIndex) & 1 ? 2 : -2);
      const shiftedCorners = corners.map(({x, y}, index) => ({
        x: x + getErrorPx(index) / PHOTO.width,
        y: y + getErrorPx(index + 4) / PHOTO.height,
      }));
      const wallToPhoto = getWallToPhoto(
        {corners: shiftedCorners, size},
        PHOTO,
      );
      return (
        getMeanEdgeLengths(projectBounds(wallToPhoto, bounds)).width /
          trueWidth -
        1
      );
    });

    const estimate = estimateScaleError({corners, size}, PHOTO, bounds);

    expect(estimate).toBeCloseTo(
      Math.hypot(...errors) / Math.sqrt(errors.length),
    );
  });

  it.each([
    ['in the middle of the photo beside a door', [0.81, 2.03], 0.9],
    ['on an A4 sheet', [0.21, 0.297], 0],
  ])('the work starts %s', (_name, sizeMeters, expectedX) => {
    const {center} = getInitialPlacement(
      markReference(...sizeMeters),
      PHOTO,
      WORK_SIZE,
    );

    expect(center.x).toBeCloseTo(expectedX, 1);
  });
});
