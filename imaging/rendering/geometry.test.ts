import sharp from 'sharp';
import {
  decodeImage,
  drawImage,
  encodeImage,
  readColor,
} from '../../test/photos/createPhoto';
import {createPinholeCamera} from '../../test/photos/pinholeCamera';
import {renderPhoto} from '../../test/photos/renderPhoto';
import {getHomography, projectPoint} from '../geometry/homography';
import {invertMatrix} from '../geometry/matrix3';

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];

function getMaxDifference(first, second) {
  return first.data.reduce(
    (max, value, index) => Math.max(max, Math.abs(value - second.data[index])),
    0,
  );
}

function drawGradient() {
  return drawImage({width: 24, height: 16}, (x, y) => [x * 10, y * 15, 90]);
}

describe('perspective correction', () => {
  const SQUARE_EDGE_PX = 30;
  const size = {width: 6 * SQUARE_EDGE_PX, height: 4 * SQUARE_EDGE_PX};

  function isWhiteSquare(x, y) {
    return (
      (Math.floor(x / SQUARE_EDGE_PX) + Math.floor(y / SQUARE_EDGE_PX)) % 2 ===
      0
    );
  }

  function getDistanceToGridLine(position) {
    return Math.abs(
      position - Math.round(position / SQUARE_EDGE_PX) * SQUARE_EDGE_PX,
    );
  }

  /** Returns how far from a grid line the furthest pixel of the wrong color lies. */
  function getMaxErrorPx(image) {
    let maxErrorPx = 0;
    for (let y = 0.5; y < image.height; y++) {
      for (let x = 0.5; x < image.width; x++) {
        const isWhite = readColor(image, x, y)[0] > 127;
        if (isWhite !== isWhiteSquare(x, y)) {
          const errorPx = Math.min(
            getDistanceToGridLine(x),
            getDistanceToGridLine(y),
          );
          maxErrorPx = Math.max(maxErrorPx, errorPx);
        }
      }
    }
    return maxErrorPx;
  }

  it.each([
    [0, 0],
    [30, 0],
    [0, 30],
    [20, -20],
  ])(
    'rectifies a checkerboard at a pitch of %d° and a yaw of %d° to within 1 px',
    async (pitchDegrees, yawDegrees) => {
      const {photo, corners} = createPinholeCamera({
        aspectRatio: 1.5,
        pitchDegrees,
        yawDegrees,
        width: 480,
        height: 360,
      });
      const photoToBoard = invertMatrix(getHomography(corners));
      const checkerboard = drawImage(photo, (column, row) => {
        const {x, y} = projectPoint(photoToBoard, {
          x: (column + 0.5) / photo.width,
          y: (row + 0.5) / photo.height,
        });
        return isWhiteSquare(x * size.width, y * size.height) ? WHITE : BLACK;
      });

      const image = await renderPhoto(checkerboard.png(), size, {corners});

      expect(getMaxErrorPx(image)).toBeLessThan(1);
    },
  );
});

describe('orientation', () => {
  it.each([90, 180, 270])('rotates clockwise by %d°', async rotationDegrees => {
    const expected = await decodeImage(
      await encodeImage(drawGradient().rotate(rotationDegrees).png()),
    );

    const image = await renderPhoto(drawGradient().png(), expected, {
      rotationDegrees,
    });

    expect(getMaxDifference(image, expected)).toBe(0);
  });

  describe.each(['jpeg', 'png', 'webp'])('of a %s', format => {
    it.each([1, 2, 3, 4, 5, 6, 7, 8])(
      'applies EXIF orientation %d',
      async orientation => {
        const photo = drawGradient()
          .withMetadata({orientation})
          .toFormat(format);
        const expected = await decodeImage(
          await encodeImage(
            sharp(await photo.toBuffer())
              .autoOrient()
              .png(),
          ),
        );

        const image = await renderPhoto(photo, expected);

        expect(getMaxDifference(image, expected)).toBeLessThanOrEqual(2);
      },
    );
  });
});

describe('sampling', () => {
  it.each([23, 37])(
    'reduces fine stripes to an even gray at %d px',
    async edgePx => {
      const stripes = drawImage({width: 256, height: 256}, x =>
        x % 2 ? WHITE : BLACK,
      );

      const image = await renderPhoto(stripes.png(), {
        width: edgePx,
        height: edgePx,
      });

      const row = Array.from(
        {length: edgePx - 2},
        (_value, index) => readColor(image, index + 1, 5)[0],
      );
      expect(Math.max(...row) - Math.min(...row)).toBeLessThan(40);
    },
  );

  it.each([
    ['is wider than a tile', {width: 2500, height: 4}],
    ['is taller than a tile', {width: 4, height: 2500}],
    ['is wider than a texture', {width: 5000, height: 4}],
    ['is taller than a texture', {width: 4, height: 5000}],
  ])('leaves no seam in a photo that %s', async (_name, size) => {
    const photo = drawImage(size, (x, y) =>
      Array(3).fill((x * 7 + y * 13) % 251),
    ).png();

    const image = await renderPhoto(photo, size);

    expect(
      getMaxDifference(image, await decodeImage(await encodeImage(photo))),
    ).toBeLessThanOrEqual(1);
  });
});
