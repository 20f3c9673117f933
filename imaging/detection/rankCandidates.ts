import {getMeanEdgeLengths} from '../geometry/quad';
import type {Quad, Size} from '../types';
import {LUMA_OFFSET_LEVELS, type ColorPlanes} from './colorPlanes';
import type {Candidate, Side} from './findCandidates';
import {createQuad} from './lineGeometry';
import {measureAppearance, type SideAppearance} from './measureAppearance';
import {getCenterOffset} from './pixelCoordinates';
import {getMean, getRange, saturateValue} from './statistics';

export interface RankedQuad extends Candidate {
  /** In working pixels. */
  corners: Quad;
}

const HALF_LUMA_RANGE_LEVELS = 60;

// docs/detection.md describes how the weights were chosen.
const SHADOW_INSIDE_WEIGHT = 11;
const SHADOW_OUTSIDE_WEIGHT = 8;
const INNER_LUMA_RANGE_WEIGHT = 7.5;
const INNER_STEP_RANGE_WEIGHT = 8;
const OUTER_TEXTURE_RANGE_WEIGHT = 6;
const EDGE_STEP_WEIGHT = 16;
const INNER_STEP_WEIGHT = 10;
const ENCLOSING_BACKGROUND_WEIGHT = 3.5;
const OFF_CENTER_WEIGHT = 17;
const ELONGATION_WEIGHT = 3.5;

/**
 * Light comes from above, so what looks like a shadow at the top too is a gray frame.
 * A surface that is darker below than above shows that the shadow lies outside the quad.
 */
function getShadowCost(sides: SideAppearance[]): number {
  'worklet';
  const [top, , bottom] = sides;
  const shadowInside = Math.max(...sides.map(side => side.shadow)) - top.shadow;
  const shadowOutside =
    Math.max(0, top.outerLuma - bottom.outerLuma) /
    (top.outerLuma + LUMA_OFFSET_LEVELS);
  return (
    SHADOW_INSIDE_WEIGHT * shadowInside - SHADOW_OUTSIDE_WEIGHT * shadowOutside
  );
}

/** The four sides of a work look alike, unlike those of a quad that mixes edges of different things. */
function getAsymmetryCost(sides: SideAppearance[]): number {
  'worklet';
  const lumaRange = getRange(sides.map(side => side.innerLuma));
  return (
    INNER_LUMA_RANGE_WEIGHT * saturateValue(lumaRange, HALF_LUMA_RANGE_LEVELS) +
    INNER_STEP_RANGE_WEIGHT * getRange(sides.map(side => side.innerStep)) +
    OUTER_TEXTURE_RANGE_WEIGHT * getRange(sides.map(side => side.outerTexture))
  );
}

/** The inner edge of a frame is often the stronger one. The outer edge encloses it and has background all around. */
function getInnerEdgeCost(
  sides: Side[],
  appearances: SideAppearance[],
): number {
  'worklet';
  return (
    EDGE_STEP_WEIGHT * getMean(appearances.map(side => side.edgeStep)) -
    INNER_STEP_WEIGHT * getMean(appearances.map(side => side.innerStep)) -
    ENCLOSING_BACKGROUND_WEIGHT *
      Math.min(...sides.map(side => side.background))
  );
}

/** The subject of a photo is central and seldom a narrow strip. */
function getCompositionCost(corners: Quad, size: Size): number {
  'worklet';
  const {width, height} = getMeanEdgeLengths(corners);
  return (
    OFF_CENTER_WEIGHT * getCenterOffset(corners, size) +
    ELONGATION_WEIGHT * Math.log(width / height) ** 2
  );
}

function scoreCandidate(candidate: Candidate, image: ColorPlanes): RankedQuad {
  'worklet';
  const {sides} = candidate;
  const corners = createQuad(index => sides[index].start);
  const appearances = sides.map(side => measureAppearance(image, side));
  const cost =
    candidate.cost +
    getShadowCost(appearances) +
    getAsymmetryCost(appearances) +
    getInnerEdgeCost(sides, appearances) +
    getCompositionCost(corners, image);
  return {sides, corners, cost};
}

/** Adds the costs that depend on all four sides, and sorts by the total, lowest first. */
export function rankCandidates(
  candidates: Candidate[],
  image: ColorPlanes,
): RankedQuad[] {
  'worklet';
  return candidates
    .map(candidate => scoreCandidate(candidate, image))
    .sort((left, right) => left.cost - right.cost);
}
