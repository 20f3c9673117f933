import {Skia, type SkRuntimeEffect} from '@shopify/react-native-skia';
import {getColorMatrix} from '../color/getColorMatrix';
import {getHomography} from '../geometry/homography';
import {
  createDiagonalMatrix,
  type Matrix3,
  multiplyMatrices,
  transposeMatrix,
} from '../geometry/matrix3';
import {rotateQuad, scaleQuad} from '../geometry/quad';
import type {ColorAdjustments, Correction, Size} from '../types';

interface ShaderOptions {
  /** The columns and rows of samples that are averaged into one output pixel. */
  sampleGrid: Size;
  /** Without a color space on the surface, Skia's `toLinearSrgb` does nothing. */
  isColorManaged: boolean;
}

/** Matrices are in column-major order, as SkSL expects. */
export type CorrectionUniforms = {
  outputToPhoto: number[];
  colorMatrix: number[];
  contrast: number;
};

/**
 * The shader samples the child shader `photo` through a homography, flattens it on white,
 * adjusts it, and writes sRGB values whatever the color space of the surface is.
 */
export function createCorrectionEffect({
  sampleGrid,
  isColorManaged,
}: ShaderOptions): SkRuntimeEffect {
  'worklet';
  const effect = Skia.RuntimeEffect.Make(`
    uniform shader photo;
    uniform float3x3 outputToPhoto;
    uniform float3x3 colorMatrix;
    uniform float contrast;

    const int COLUMN_COUNT = ${sampleGrid.width};
    const int ROW_COUNT = ${sampleGrid.height};
    const float2 SAMPLE_SPACING = 1.0 / float2(COLUMN_COUNT, ROW_COUNT);

    float3 decodeSrgb(float3 color) {
      float3 curve = pow((color + 0.055) / 1.055, float3(2.4));
      return mix(color / 12.92, curve, step(0.04045, color));
    }

    float3 encodeSrgb(float3 color) {
      float3 curve = 1.055 * pow(color, float3(1.0 / 2.4)) - 0.055;
      return mix(color * 12.92, curve, step(0.0031308, color));
    }

    float4 samplePhoto(float2 pixelCenter) {
      float2 firstSample = pixelCenter + 0.5 * (SAMPLE_SPACING - 1.0);
      float4 sum = float4(0.0);
      for (int row = 0; row < ROW_COUNT; row++) {
        for (int column = 0; column < COLUMN_COUNT; column++) {
          float2 position = firstSample + float2(column, row) * SAMPLE_SPACING;
          float3 projected = outputToPhoto * float3(position, 1.0);
          sum += photo.eval(projected.xy / projected.z);
        }
      }
      return sum * (SAMPLE_SPACING.x * SAMPLE_SPACING.y);
    }

    half4 main(float2 pixelCenter) {
      float4 premultiplied = samplePhoto(pixelCenter);
      float3 onWhite = premultiplied.rgb + (1.0 - premultiplied.a);
      float3 linearColor = ${isColorManaged ? 'toLinearSrgb' : 'decodeSrgb'}(onWhite);
      float3 color = encodeSrgb(saturate(colorMatrix * linearColor));
      float3 sCurve = color * color * (3.0 - 2.0 * color);
      return half4(color + contrast * (sCurve - color), 1.0);
    }
  `);
  if (!effect) {
    throw new Error('The correction shader did not compile');
  }
  return effect;
}

/** Returns the homography from output pixels to photo pixels. */
export function getOutputToPhoto(
  correction: Correction,
  photoSize: Size,
  outputSize: Size,
): Matrix3 {
  'worklet';
  const corners = rotateQuad(correction.corners, correction.rotationDegrees);
  return multiplyMatrices(
    getHomography(scaleQuad(corners, photoSize)),
    createDiagonalMatrix(1 / outputSize.width, 1 / outputSize.height, 1),
  );
}

export function getCorrectionUniforms(
  outputToPhoto: Matrix3,
  adjustments: ColorAdjustments,
): CorrectionUniforms {
  'worklet';
  return {
    outputToPhoto: transposeMatrix(outputToPhoto).flat(),
    colorMatrix: transposeMatrix(getColorMatrix(adjustments)).flat(),
    contrast: adjustments.contrast,
  };
}

/** For an sRGB image on a `<Canvas colorSpace="srgb">`, which Android does not color-manage. */
export function createPreviewEffect(): SkRuntimeEffect {
  return createCorrectionEffect({
    sampleGrid: {width: 1, height: 1},
    isColorManaged: false,
  });
}
