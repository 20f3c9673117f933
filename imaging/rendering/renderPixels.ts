import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkRuntimeEffect,
  type SkShader,
  type SkSurface,
  TileMode,
} from '@shopify/react-native-skia';
import {getStoredPoint} from '../geometry/exifOrientation';
import {
  createTranslationMatrix,
  type Matrix3,
  multiplyMatrices,
} from '../geometry/matrix3';
import {
  getMeanEdgeLengths,
  mapQuad,
  rotateQuad,
  scaleQuad,
} from '../geometry/quad';
import type {
  ColorAdjustments,
  Correction,
  Rectangle,
  RgbaImage,
  Size,
} from '../types';
import {
  createCorrectionEffect,
  getCorrectionUniforms,
  getOutputToPhoto,
} from './correctionShader';
import type {DecodedPhoto} from './decodePhoto';
import {disposeAfter} from './disposeAfter';
import {getTileSurface} from './getTileSurface';
import {planTiles, type Tile} from './planTiles';
import {copyPixels, createRgbaImage} from './rgbaImage';
import {readSkiaPixels} from './skiaPixels';

/** One bicubic sample is sharpest up to this many photo pixels per output pixel, and aliases beyond. */
const MAX_SINGLE_SAMPLE_REDUCTION = 1.2;
const MAX_SAMPLES_PER_AXIS = 32;
const ALPHA_OFFSET = 3;
const CATMULL_ROM = {b: 0, c: 0.5};

interface RenderPass {
  image: SkImage;
  outputToPhoto: Matrix3;
  adjustments: ColorAdjustments;
  sampleGrid: Size;
  effect: SkRuntimeEffect;
}

function getSampleCount(reduction: number): number {
  'worklet';
  return reduction > MAX_SINGLE_SAMPLE_REDUCTION
    ? Math.min(Math.ceil(reduction), MAX_SAMPLES_PER_AXIS)
    : 1;
}

/** Takes enough samples that every photo pixel contributes to the output. */
function getSampleGrid(
  correction: Correction,
  photoSize: Size,
  outputSize: Size,
): Size {
  'worklet';
  const corners = rotateQuad(correction.corners, correction.rotationDegrees);
  const edgeLengths = getMeanEdgeLengths(scaleQuad(corners, photoSize));
  return {
    width: getSampleCount(edgeLengths.width / outputSize.width),
    height: getSampleCount(edgeLengths.height / outputSize.height),
  };
}

function createImageShader({image, sampleGrid}: RenderPass): SkShader {
  'worklet';
  const {Clamp} = TileMode;
  return sampleGrid.width * sampleGrid.height === 1
    ? image.makeShaderCubic(Clamp, Clamp, CATMULL_ROM.b, CATMULL_ROM.c)
    : image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None);
}

function createCorrectionShader(pass: RenderPass): SkShader {
  'worklet';
  const {outputToPhoto, colorMatrix, contrast} = getCorrectionUniforms(
    pass.outputToPhoto,
    pass.adjustments,
  );
  return disposeAfter(createImageShader(pass), imageShader =>
    pass.effect.makeShaderWithChildren(
      [...outputToPhoto, ...colorMatrix, contrast],
      [imageShader],
    ),
  );
}

function drawOnTileSurface(
  drawContent: (canvas: SkCanvas, paint: SkPaint) => void,
): SkSurface {
  'worklet';
  const surface = getTileSurface();
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  disposeAfter(Skia.Paint(), paint => {
    paint.setBlendMode(BlendMode.Src);
    paint.setAntiAlias(false);
    drawContent(canvas, paint);
  });
  surface.flush();
  return surface;
}

/** Returns null if the GPU dropped the draw. Skia reports no error then, but the tile stays transparent. */
function runPass(pass: RenderPass, {width, height}: Size): RgbaImage | null {
  'worklet';
  const surface = drawOnTileSurface((canvas, paint) => {
    disposeAfter(createCorrectionShader(pass), shader =>
      paint.setShader(shader),
    );
    canvas.drawRect({x: 0, y: 0, width, height}, paint);
  });
  const pixels = readSkiaPixels(surface.getCanvas(), {width, height});
  return pixels?.data[ALPHA_OFFSET] ? pixels : null;
}

/** Skia does not expose the GPU's texture limit, but drops a draw whose image exceeds it. */
function fitsInTexture(pass: RenderPass): boolean {
  'worklet';
  return runPass(pass, {width: 1, height: 1}) !== null;
}

/**
 * Unlike an image shader, `drawImageRect` accepts an image beyond the texture limit.
 * The copy is rounded to 8-bit Display P3.
 */
function cropImage(image: SkImage, area: Rectangle): SkImage {
  'worklet';
  const target = {...area, x: 0, y: 0};
  const surface = drawOnTileSurface((canvas, paint) =>
    canvas.drawImageRect(image, area, target, paint),
  );
  return surface.makeImageSnapshot(target);
}

function renderTile(
  pass: RenderPass,
  {outputArea, photoArea}: Tile,
): RgbaImage | null {
  'worklet';
  const tileToPhoto = multiplyMatrices(
    pass.outputToPhoto,
    createTranslationMatrix(outputArea.x, outputArea.y),
  );
  if (!photoArea) {
    return runPass({...pass, outputToPhoto: tileToPhoto}, outputArea);
  }
  const tileToCrop = multiplyMatrices(
    createTranslationMatrix(-photoArea.x, -photoArea.y),
    tileToPhoto,
  );
  return disposeAfter(cropImage(pass.image, photoArea), image =>
    runPass({...pass, image, outputToPhoto: tileToCrop}, outputArea),
  );
}

function renderTiles(
  pass: RenderPass,
  photoSize: Size,
  outputSize: Size,
): RgbaImage {
  'worklet';
  const oversizedPhoto = fitsInTexture(pass) ? null : photoSize;
  const output = createRgbaImage(outputSize);
  planTiles(outputSize, pass.outputToPhoto, oversizedPhoto).forEach(tile => {
    const pixels = renderTile(pass, tile);
    const {x, y} = tile.outputArea;
    if (!pixels) {
      throw new Error(`The GPU did not render the tile at (${x}, ${y})`);
    }
    copyPixels(pixels, output, {x, y});
  });
  return output;
}

/** Returns the corrected photo as opaque sRGB pixels. */
export function renderPixels(
  {image, orientation}: DecodedPhoto,
  correction: Correction,
  outputSize: Size,
): RgbaImage {
  'worklet';
  const photoSize = {width: image.width(), height: image.height()};
  const storedCorrection = {
    ...correction,
    corners: mapQuad(correction.corners, corner =>
      getStoredPoint(corner, orientation),
    ),
  };
  const outputToPhoto = getOutputToPhoto(
    storedCorrection,
    photoSize,
    outputSize,
  );
  const sampleGrid = getSampleGrid(storedCorrection, photoSize, outputSize);
  const effect = createCorrectionEffect({sampleGrid, isColorManaged: true});
  const pass = {
    image,
    outputToPhoto,
    adjustments: correction,
    sampleGrid,
    effect,
  };
  return disposeAfter(effect, () => renderTiles(pass, photoSize, outputSize));
}
