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
const SHADOW_RANGE_WEIGHT = 5;
const OUTER_LUMA_RANGE_WEIGHT = 6;
const SHADOW_BELOW_WEIGHT = 6;
const DARKER_BELOW_WEIGHT = 4;
const INNER_LUMA_RANGE_WEIGHT = 7.5;
const INNER_STEP_RANGE_WEIGHT = 8;
const OUTER_TEXTURE_RANGE_WEIGHT = 6;
const EDGE_STEP_WEIGHT = 16;
const INNER_STEP_WEIGHT = 10;
const ENCLOSING_BACKGROUND_WEIGHT = 3.5;
const OFF_CENTER_WEIGHT = 17;
const ELONGATION_WEIGHT = 3.5;

/**
 * A cast shadow never borders all four sides, whereas a gray frame does.
 * A surface that is darker beside one side shows that the shadow lies outside the quad.
 */
function getShadowCost(sides: SideAppearance[]): number {
  'worklet';
  const lumaRange = getRange(sides.map(side => side.outerLuma));
  return (
    SHADOW_RANGE_WEIGHT * getRange(sides.map(side => side.shadow)) -
    OUTER_LUMA_RANGE_WEIGHT * saturateValue(lumaRange, HALF_LUMA_RANGE_LEVELS)
  );
}

/** Light usually comes from above, so the signs of a shadow count more where they agree with that. */
function getOverheadShadowCost(sides: SideAppearance[]): number {
  'worklet';
  const [top, , bottom] = sides;
  const shadowBelow = Math.max(...sides.map(side => side.shadow)) - top.shadow;
  const darkening =
    Math.max(0, top.outerLuma - bottom.outerLuma) /
    (top.outerLuma + LUMA_OFFSET_LEVELS);
  return SHADOW_BELOW_WEIGHT * shadowBelow - DARKER_BELOW_WEIGHT * darkening;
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
    getOverheadShadowCost(appearances) +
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
