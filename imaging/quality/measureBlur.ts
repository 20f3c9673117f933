import {getPixelBounds, scaleQuad} from '../geometry/quad';
import type {Quad, RgbaImage} from '../types';
import {readLuma} from './readLuma';

const SCAN_LINE_COUNT = 32;
/** Includes the work's physical outline, which is sharp however softly the work is painted. */
const OUTLINE_MARGIN_PX = 24;
/** In 8-bit luma. Noise distorts the width of fainter edges. */
const MIN_EDGE_CONTRAST = 32;
const MIN_FAINT_EDGE_CONTRAST = 12;
/** Over this distance, a heavily blurred edge changes by more than the noise. */
const COARSE_STEP_PX = 8;
/** This many edges must be at least as sharp as the result, so that specks do not decide it. */
const SHARP_EDGE_COUNT = 12;

/** Parallel lines, with steps in pixel indices. */
interface ScanArea {
  firstIndex: number;
  pixelCount: number;
  pixelStep: number;
  lineCount: number;
  lineStep: number;
}

/** An edge is a run of rising or falling luma. Its width is its contrast over its steepest step. */
function measureEdgeWidths(
  image: RgbaImage,
  startIndex: number,
  {pixelCount, pixelStep}: ScanArea,
  minContrast: number,
): number[] {
  'worklet';
  const widths: number[] = [];
  let previousLuma = readLuma(image, startIndex);
  let contrast = 0;
  let steepestStep = 0;
  for (let position = 1; position < pixelCount; position++) {
    const luma = readLuma(image, startIndex + position * pixelStep);
    const step = luma - previousLuma;
    const hasRunEnded = step * contrast <= 0;
    if (hasRunEnded) {
      if (Math.abs(contrast) >= minContrast) {
        widths.push(Math.abs(contrast) / steepestStep);
      }
      contrast = 0;
      steepestStep = 0;
    }
    contrast += step;
    steepestStep = Math.max(steepestStep, Math.abs(step));
    previousLuma = luma;
  }
  return widths;
}

function measureSharpestEdges(
  image: RgbaImage,
  area: ScanArea,
  minContrast: number,
): number {
  'worklet';
  const widths: number[] = [];
  for (let line = 0; line < SCAN_LINE_COUNT; line++) {
    const lineIndex = Math.floor(
      ((line + 0.5) / SCAN_LINE_COUNT) * area.lineCount,
    );
    const startIndex = area.firstIndex + lineIndex * area.lineStep;
    widths.push(...measureEdgeWidths(image, startIndex, area, minContrast));
  }
  return widths.sort((a, b) => a - b)[SHARP_EDGE_COUNT - 1] ?? 0;
}

/** Faint edges come before the coarse scan, so that a pale but sharp outline outweighs a soft wash. */
function measureDirection(image: RgbaImage, area: ScanArea): number {
  'worklet';
  const coarseArea = {
    ...area,
    pixelCount: Math.floor(area.pixelCount / COARSE_STEP_PX),
    pixelStep: area.pixelStep * COARSE_STEP_PX,
  };
  return (
    measureSharpestEdges(image, area, MIN_EDGE_CONTRAST) ||
    measureSharpestEdges(image, area, MIN_FAINT_EDGE_CONTRAST) ||
    measureSharpestEdges(image, coarseArea, MIN_EDGE_CONTRAST) * COARSE_STEP_PX
  );
}

/**
 * Returns the width in pixels of the sharpest edges in and around the normalized `corners`,
 * or 0 if there are too few edges to tell. Camera shake blurs only one direction, so this
 * is the worse of the horizontal and the vertical result.
 */
export function measureBlur(image: RgbaImage, corners: Quad): number {
  'worklet';
  const bounds = getPixelBounds(
    scaleQuad(corners, image),
    OUTLINE_MARGIN_PX,
    image,
  );
  const firstIndex = bounds.y * image.width + bounds.x;
  return Math.max(
    measureDirection(image, {
      firstIndex,
      pixelCount: bounds.width,
      pixelStep: 1,
      lineCount: bounds.height,
      lineStep: image.width,
    }),
    measureDirection(image, {
      firstIndex,
      pixelCount: bounds.height,
      pixelStep: image.width,
      lineCount: bounds.width,
      lineStep: 1,
    }),
  );
}
