import {Skia} from '@shopify/react-native-skia';
import {MemoryFileStorage} from '../dev/services/MemoryFileStorage';
import {
  ARTWORK_CORNERS,
  createArtworkPhoto,
  drawArtworkOnWall,
  drawImage,
  encodeImage,
} from '../test/photos/createPhoto';
import {PHOTO_PATH, storePhoto} from '../test/photos/renderPhoto';
import {createImageProcessor} from './createImageProcessor';
import {CorruptImageError} from './errors';
import {getDistance} from './geometry/quad';
import {FULL_FRAME} from './types';

const PHOTO_SIZE = {width: 240, height: 180};
const BLUE = [40, 70, 150];

function getStripeColor(x, y) {
  return Math.floor(3 * x) % 2 === Math.floor(2 * y) % 2
    ? BLUE
    : [200, 120, 40];
}

function getSoftColor(x, y) {
  return [110 + 70 * Math.sin(9 * x), 90 + 60 * Math.sin(7 * y + 3 * x), 120];
}

async function analyzeImage(image, options) {
  const imageProcessor = await storePhoto(
    await encodeImage(image.jpeg({quality: 92})),
  );
  return imageProcessor.analyzePhoto(PHOTO_PATH, options);
}

afterEach(() => jest.restoreAllMocks());

describe('analyzePhoto', () => {
  it('finds the corners of a work', async () => {
    const {corners} = await analyzeImage(
      drawArtworkOnWall(PHOTO_SIZE, () => BLUE),
    );

    const errors = corners.map((corner, index) =>
      getDistance(corner, ARTWORK_CORNERS[index]),
    );
    expect(Math.max(...errors)).toBeLessThan(0.01);
  });

  it('flags nothing in a good photo', async () => {
    const imageProcessor = await storePhoto(await createArtworkPhoto());

    expect(await imageProcessor.analyzePhoto(PHOTO_PATH)).toMatchObject({
      hasUncertainCorners: false,
      isBlurred: false,
      hasGlare: false,
    });
  });

  it('returns the full frame, as uncertain, where it finds no work', async () => {
    const analysis = await analyzeImage(drawImage(PHOTO_SIZE, () => BLUE));

    expect(analysis).toMatchObject({
      corners: FULL_FRAME,
      hasUncertainCorners: true,
    });
  });

  it('flags a photo that is out of focus', async () => {
    const analysis = await analyzeImage(
      drawArtworkOnWall(PHOTO_SIZE, getStripeColor).blur(2.5),
    );

    expect(analysis.isBlurred).toBe(true);
  });

  it.each([12, 36])(
    'flags a camera photo with a heavy blur of %d px',
    async sigma => {
      const analysis = await analyzeImage(
        drawArtworkOnWall(PHOTO_SIZE, getStripeColor).blur(sigma),
        {isFromCamera: true},
      );

      expect(analysis.isBlurred).toBe(true);
    },
  );

  it('does not flag a camera photo of a bare, unevenly lit wall', async () => {
    const analysis = await analyzeImage(
      drawImage(PHOTO_SIZE, x => Array(3).fill(160 + x / 4)),
      {isFromCamera: true},
    );

    expect(analysis.isBlurred).toBe(false);
  });

  it('flags camera shake in one direction', async () => {
    const horizontalBlur = {
      width: 9,
      height: 3,
      kernel: Array(27).fill(0).fill(1, 9, 18),
    };

    const analysis = await analyzeImage(
      drawArtworkOnWall(PHOTO_SIZE, getStripeColor).convolve(horizontalBlur),
    );

    expect(analysis.isBlurred).toBe(true);
  });

  it('does not flag a sharp photo of a soft painting', async () => {
    const analysis = await analyzeImage(
      drawArtworkOnWall(PHOTO_SIZE, getSoftColor),
    );

    expect(analysis.isBlurred).toBe(false);
  });

  it('does not flag a soft painting that is already cropped', async () => {
    const analysis = await analyzeImage(
      drawImage(PHOTO_SIZE, (x, y) => getSoftColor(x / 240, y / 180)),
    );

    expect(analysis.isBlurred).toBe(false);
  });

  it.each([
    [0.01, false],
    [0.04, true],
  ])(
    'with a reflection on %d of the work sets hasGlare to %s',
    async (fraction, expected) => {
      const radius = Math.sqrt(fraction / Math.PI);
      const getColor = (x, y) =>
        Math.hypot(x - 0.5, y - 0.5) < radius ? [255, 255, 255] : BLUE;

      const analysis = await analyzeImage(
        drawArtworkOnWall(PHOTO_SIZE, getColor),
      );

      expect(analysis.hasGlare).toBe(expected);
    },
  );

  it('rejects a truncated photo', async () => {
    const imageProcessor = await storePhoto(
      (await createArtworkPhoto()).slice(0, -200),
    );

    await expect(imageProcessor.analyzePhoto(PHOTO_PATH)).rejects.toThrow(
      CorruptImageError,
    );
  });

  it('rejects a complete file that the decoder cannot read', async () => {
    const bytes = await createArtworkPhoto();
    const huffmanTableOffset = Buffer.from(bytes).indexOf('ffc4', 0, 'hex');
    const imageProcessor = await storePhoto(
      bytes.fill(200, huffmanTableOffset + 4, huffmanTableOffset + 20),
    );

    await expect(imageProcessor.analyzePhoto(PHOTO_PATH)).rejects.toThrow(
      CorruptImageError,
    );
  });
});

it('lists the outlines of a framed work from the outside in', async () => {
  const getColor = (x, y) => {
    const inset = Math.min(x, y, 1 - x, 1 - y);
    const borderColor = inset < 0.08 ? [50, 35, 25] : [240, 238, 230];
    return inset < 0.22 ? borderColor : BLUE;
  };
  const imageProcessor = await storePhoto(
    await encodeImage(
      drawArtworkOnWall({width: 400, height: 300}, getColor).png(),
    ),
  );

  const outlines = await imageProcessor.detectOutlines(PHOTO_PATH);

  expect(outlines.map(([topLeft]) => topLeft.x)).toEqual(
    [0.2, 0.25, 0.335].map(x => expect.closeTo(x, 1.7)),
  );
});

it('rejects instead of returning a blank image when the GPU drops a draw', async () => {
  const imageProcessor = await storePhoto(await createArtworkPhoto());
  const canvasPrototype = Object.getPrototypeOf(
    Skia.Surface.Make(1, 1).getCanvas(),
  );
  jest.spyOn(canvasPrototype, 'drawRect').mockImplementation(() => {});

  const result = imageProcessor.readPixels(PHOTO_PATH, 64);

  await expect(result).rejects.toThrow('The GPU did not render');
});

it('reads the next photo only when the previous one is done', async () => {
  const files = new MemoryFileStorage();
  await files.writeBytes(PHOTO_PATH, await createArtworkPhoto());
  const readBytes = jest.spyOn(files, 'readBytes');
  const workerRuntime = {runTask: async () => readBytes.mock.calls.length};
  const {analyzePhoto} = createImageProcessor({files, workerRuntime});

  const readCounts = await Promise.all([
    analyzePhoto(PHOTO_PATH),
    analyzePhoto(PHOTO_PATH),
  ]);

  expect(readCounts).toEqual([1, 2]);
});
