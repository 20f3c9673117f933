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

function runPass(pass: RenderPass, {width, height}: Size): RgbaImage {
  'worklet';
  const surface = drawOnTileSurface((canvas, paint) => {
    disposeAfter(createCorrectionShader(pass), shader =>
      paint.setShader(shader),
    );
    canvas.drawRect({x: 0, y: 0, width, height}, paint);
  });
  const pixels = readSkiaPixels(surface.getCanvas(), {width, height});
  // Skia reports no error when the GPU drops a draw, but the tile then stays transparent.
  if (!pixels || pixels.data[ALPHA_OFFSET] === 0) {
    throw new Error(`The GPU did not render a tile of ${width} × ${height} px`);
  }
  return pixels;
}

/** Unlike an image shader, `drawImageRect` accepts an image beyond the GPU's texture limit. */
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
): RgbaImage {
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
  const output = createRgbaImage(outputSize);
  disposeAfter(
    createCorrectionEffect({sampleGrid, isColorManaged: true}),
    effect => {
      const pass = {
        image,
        outputToPhoto,
        adjustments: correction,
        sampleGrid,
        effect,
      };
      planTiles(outputSize, outputToPhoto, photoSize).forEach(tile =>
        copyPixels(renderTile(pass, tile), output, tile.outputArea),
      );
    },
  );
  return output;
}
