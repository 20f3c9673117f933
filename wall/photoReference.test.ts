import {getMeanEdgeLengths} from '../imaging/geometry/quad';
import {FULL_FRAME} from '../imaging/types';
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
