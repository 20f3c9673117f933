import {mapQuad} from '../geometry/quad';
import {FULL_FRAME, type Point, type Quad} from '../types';
import {followOutline, INITIAL_OUTLINE_STATE} from './followOutline';
import {measureGlareFraction, measureHistogram} from './measureLight';
import {sampleCells, sampleMeanColor} from './sampleFrame';
import type {DetectedWork, FrameAnalyzer} from './types';
import {getUprightFrame, type UprightFrame} from './uprightFrame';

const SIGNATURE_CELLS_PER_SIDE = 8;
/** The side of the eyedropper's region, as a fraction of the frame. */
const SAMPLE_REGION_SIZE = 0.03;

function getSampleRegion(center: Point): Quad {
  const getStart = (position: number): number =>
    Math.min(
      1 - SAMPLE_REGION_SIZE,
      Math.max(0, position - SAMPLE_REGION_SIZE / 2),
    );
  return mapQuad(FULL_FRAME, ({x, y}) => ({
    x: getStart(center.x) + x * SAMPLE_REGION_SIZE,
    y: getStart(center.y) + y * SAMPLE_REGION_SIZE,
  }));
}

function measureWork(
  frame: UprightFrame,
  corners: Quad,
  confidence: number,
): DetectedWork {
  'worklet';
  return {
    corners,
    confidence,
    glareFraction: measureGlareFraction(frame, corners),
    signature: {
      lumaCells: sampleCells(frame.luma, corners, SIGNATURE_CELLS_PER_SIDE),
      meanColor: sampleMeanColor(frame, corners),
    },
  };
}

/** `samplePoint` is the eyedropper's position, normalized to the upright frame. */
export function createFrameAnalyzer(samplePoint: Point | null): FrameAnalyzer {
  const sampleRegion = samplePoint && getSampleRegion(samplePoint);
  // A worklet cannot assign to a captured variable, but it can update its copy of an object.
  const state = {outline: INITIAL_OUTLINE_STATE};

  return cameraFrame => {
    'worklet';
    const frame = getUprightFrame(cameraFrame);
    state.outline = followOutline(state.outline, frame, cameraFrame.timeMs);
    const {track, confidence} = state.outline;
    return {
      frameSize: {width: frame.luma.width, height: frame.luma.height},
      work: track && measureWork(frame, track.corners, confidence),
      histogram: measureHistogram(frame),
      colorSample: sampleRegion && sampleMeanColor(frame, sampleRegion),
    };
  };
}
