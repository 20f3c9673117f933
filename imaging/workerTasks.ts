/**
 * The entry points on the worker runtime. Each returns null for a photo that cannot be
 * decoded, because an error loses its class between runtimes.
 */
import {detectNestedOutlines} from './detection/detectCorners';
import type {EncodedPhoto} from './files/prepareForDecoding';
import {fitLongEdge} from './geometry/fitSize';
import type {
  AnalysisOptions,
  PhotoAnalysis,
  RenderOutput,
} from './ImageProcessor';
import {ANALYSIS_LONG_EDGE_PX, analyzePixels} from './quality/analyzePixels';
import {decodePhoto} from './rendering/decodePhoto';
import {disposeAfter} from './rendering/disposeAfter';
import {encodePixels} from './rendering/encodePixels';
import {renderPixels} from './rendering/renderPixels';
import {padToSquare} from './rendering/rgbaImage';
import {
  type Correction,
  NEUTRAL_CORRECTION,
  type Quad,
  type RgbaImage,
  type Size,
} from './types';

function renderSizes(
  photo: EncodedPhoto,
  correction: Correction,
  sizes: Size[],
): RgbaImage[] | null {
  'worklet';
  const decodedPhoto = decodePhoto(photo);
  return (
    decodedPhoto &&
    disposeAfter(decodedPhoto, () =>
      sizes.map(size => renderPixels(decodedPhoto, correction, size)),
    )
  );
}

export function readPhotoPixels(
  photo: EncodedPhoto,
  maxLongEdgePx: number,
): RgbaImage | null {
  'worklet';
  const size = fitLongEdge(photo.uprightSize, maxLongEdgePx);
  return renderSizes(photo, NEUTRAL_CORRECTION, [size])?.[0] ?? null;
}

export function analyzePhoto(
  photo: EncodedPhoto,
  options: AnalysisOptions,
): PhotoAnalysis | null {
  'worklet';
  const image = readPhotoPixels(photo, ANALYSIS_LONG_EDGE_PX);
  return image && analyzePixels(image, options);
}

export function detectOutlines(photo: EncodedPhoto): Quad[] | null {
  'worklet';
  const image = readPhotoPixels(photo, ANALYSIS_LONG_EDGE_PX);
  return image && detectNestedOutlines(image).map(({corners}) => corners);
}

/** Frees the decoded photo before encoding, which makes another full-size copy. */
export function renderOutputs(
  photo: EncodedPhoto,
  correction: Correction,
  outputs: RenderOutput[],
): Uint8Array[] | null {
  'worklet';
  const sizes = outputs.map(({size}) => size);
  const images = renderSizes(photo, correction, sizes);
  return (
    images &&
    images.map((image, index) => {
      const {encoding, squarePadding} = outputs[index];
      return encodePixels(
        squarePadding ? padToSquare(image, squarePadding) : image,
        encoding,
      );
    })
  );
}
