import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import {rgb} from 'culori';
import {
  CHART_SIZE,
  drawColorChart,
  getChartDeltaE,
  getDeltaE,
} from '../../test/photos/colors';
import {drawImage, encodeImage, readColor} from '../../test/photos/createPhoto';
import {
  PHOTO_PATH,
  renderPhoto,
  storePhoto,
} from '../../test/photos/renderPhoto';
import {estimateWhiteBalance} from '../color/estimateWhiteBalance';
import {sampleColor} from '../color/sampleColor';
import {NEUTRAL_CORRECTION} from '../types';
import {
  createPreviewEffect,
  getCorrectionUniforms,
  getOutputToPhoto,
} from './correctionShader';
import {createSkiaImage, readSkiaPixels} from './skiaPixels';

const PATCH_SIZE = {width: 8, height: 8};

function drawPatch(color) {
  return drawImage(PATCH_SIZE, () => color);
}

async function renderPatch(photo, adjustments) {
  return readColor(await renderPhoto(photo, PATCH_SIZE, adjustments), 4, 4);
}

function adjustColor(color, adjustments) {
  return renderPatch(drawPatch(color).png(), adjustments);
}

function convertToSrgb(color) {
  const {r, g, b} = rgb(color);
  return [r, g, b].map(value => Math.round(255 * value));
}

describe('neutral settings', () => {
  it('reproduce an sRGB photo exactly', async () => {
    expect(
      getChartDeltaE(await renderPhoto(drawColorChart().png(), CHART_SIZE)),
    ).toBe(0);
  });

  it.each([
    ['a PNG export', CHART_SIZE, {format: 'png'}],
    ['a JPEG export', CHART_SIZE, {format: 'jpeg', quality: 100}],
    ['a thumbnail', {width: 52, height: 4}, {format: 'png'}],
  ])(
    'keep a Display P3 photo within ΔE 1 in %s',
    async (_name, size, encoding) => {
      const photo = drawColorChart().withIccProfile('p3').png();

      expect(
        getChartDeltaE(await renderPhoto(photo, size, {}, encoding)),
      ).toBeLessThan(1);
    },
  );

  it.each(['srgb', 'p3'])(
    'keep a %s photo beyond the texture limit within ΔE 1',
    async profile => {
      const photo = drawColorChart()
        .resize(4160, 16, {fit: 'fill', kernel: 'nearest'})
        .withIccProfile(profile)
        .png();

      expect(getChartDeltaE(await renderPhoto(photo, CHART_SIZE))).toBeLessThan(
        1,
      );
    },
  );

  it('convert a camera JPEG that declares Adobe RGB only in EXIF', async () => {
    const photo = drawPatch([102, 153, 51])
      .withExif({IFD4: {InteroperabilityIndex: 'R03'}})
      .jpeg({quality: 100});

    const color = await renderPatch(photo);

    expect(
      getDeltaE(color, convertToSrgb('color(a98-rgb 0.4 0.6 0.2)')),
    ).toBeLessThan(1);
  });

  it('put transparent pixels on white', async () => {
    expect(await adjustColor([200, 0, 0, 0])).toEqual([255, 255, 255]);
  });

  it.each([
    ['grayscale JPEG', image => image.toColourspace('b-w').jpeg()],
    ['16-bit PNG', image => image.toColourspace('rgb16').png()],
  ])('keep the tone of a %s', async (_name, encode) => {
    expect(
      getDeltaE(
        await renderPatch(encode(drawPatch([90, 90, 90]))),
        [90, 90, 90],
      ),
    ).toBeLessThan(1);
  });
});

describe('adjustments', () => {
  it('doubles linear light at +1 EV', async () => {
    const color = await adjustColor(
      convertToSrgb('color(srgb-linear 0.1 0.2 0.3)'),
      {exposure: 1},
    );

    expect(
      getDeltaE(color, convertToSrgb('color(srgb-linear 0.2 0.4 0.6)')),
    ).toBeLessThan(1);
  });

  it('gives the gray of equal luminance at saturation −1', async () => {
    expect(await adjustColor([255, 0, 0], {saturation: -1})).toEqual([
      127, 127, 127,
    ]);
  });

  it.each([
    [1, 64, 40],
    [1, 192, 216],
    [-1, 64, 88],
    [1, 255, 255],
    [-1, 0, 0],
  ])('at contrast %d maps gray %d to %d', async (contrast, value, expected) => {
    expect(await adjustColor([value, value, value], {contrast})).toEqual([
      expected,
      expected,
      expected,
    ]);
  });

  it.each([
    ['a 3000 K lamp', 0.4369, 0.4041],
    ['7500 K daylight', 0.299, 0.3149],
    ['a cool white fluorescent tube', 0.3721, 0.3751],
  ])(
    'neutralizes a gray patch under %s to within ΔE 2 with the eyedropper',
    async (_name, x, y) => {
      const luminance = 0.3;
      const patch = {
        mode: 'xyz65',
        x: (luminance * x) / y,
        y: luminance,
        z: (luminance * (1 - x - y)) / y,
      };
      const photo = drawPatch(convertToSrgb(patch))
        .withIccProfile('p3')
        .jpeg({quality: 95});
      const imageProcessor = await storePhoto(await encodeImage(photo));
      const preview = await imageProcessor.readPixels(PHOTO_PATH, 8);

      const {whiteBalance} = estimateWhiteBalance(
        sampleColor(preview, {x: 0.5, y: 0.5}),
      );

      const gray = convertToSrgb('color(srgb-linear 0.3 0.3 0.3)');
      expect(
        getDeltaE(await renderPatch(photo, whiteBalance), gray),
      ).toBeLessThan(2);
    },
  );
});

describe('a surface without a color space, as on Android’s screen', () => {
  function drawShader(shader) {
    const surface = Skia.Surface.Make(PATCH_SIZE.width, PATCH_SIZE.height);
    const paint = Skia.Paint();
    paint.setShader(shader);
    surface.getCanvas().drawPaint(paint);
    return readColor(readSkiaPixels(surface.getCanvas(), PATCH_SIZE), 4, 4);
  }

  function createImageShader(image) {
    return image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.None,
    );
  }

  const RED = [220, 41, 39];
  const photo = drawPatch(RED).withIccProfile('p3').png();

  it('dulls a Display P3 photo that is drawn directly', async () => {
    const image = Skia.Image.MakeImageFromEncoded(
      Skia.Data.fromBytes(await encodeImage(photo)),
    );

    expect(
      getDeltaE(drawShader(createImageShader(image)), RED),
    ).toBeGreaterThan(2);
  });

  it('shows the exported color through the preview effect', async () => {
    const adjustments = {
      exposure: -0.5,
      contrast: 0.3,
      saturation: -0.4,
      whiteTemp: 4500,
      whiteTint: 20,
    };
    const imageProcessor = await storePhoto(await encodeImage(photo));
    const preview = createSkiaImage(
      await imageProcessor.readPixels(PHOTO_PATH, 8),
    );
    const uniforms = getCorrectionUniforms(
      getOutputToPhoto(NEUTRAL_CORRECTION, PATCH_SIZE, PATCH_SIZE),
      adjustments,
    );

    const color = drawShader(
      createPreviewEffect().makeShaderWithChildren(
        Object.values(uniforms).flat(),
        [createImageShader(preview)],
      ),
    );

    expect(
      getDeltaE(color, await renderPatch(photo, adjustments)),
    ).toBeLessThan(1);
  });
});
