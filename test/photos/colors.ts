import {differenceCiede2000} from 'culori';
import {drawImage, readColor} from './createPhoto';

/** Skin, sky, foliage, saturated and neutral colors, all inside the sRGB gamut. */
const CHART_COLORS = [
  [115, 82, 68],
  [194, 150, 130],
  [98, 122, 157],
  [87, 108, 67],
  [214, 126, 44],
  [56, 61, 150],
  [70, 148, 73],
  [220, 41, 39],
  [231, 199, 31],
  [187, 86, 149],
  [243, 243, 242],
  [122, 122, 121],
  [30, 30, 30],
];
const PATCH_EDGE_PX = 16;

export const CHART_SIZE = {
  width: CHART_COLORS.length * PATCH_EDGE_PX,
  height: PATCH_EDGE_PX,
};

export function getDeltaE(first: number[], second: number[]): number {
  return differenceCiede2000()(`rgb(${first.join()})`, `rgb(${second.join()})`);
}

export function drawColorChart() {
  return drawImage(
    CHART_SIZE,
    x => CHART_COLORS[Math.floor(x / PATCH_EDGE_PX)],
  );
}

/** Returns the largest ΔE2000 between an image of the chart, at any size, and the chart's colors. */
export function getChartDeltaE(image): number {
  const patchWidth = image.width / CHART_COLORS.length;
  return Math.max(
    ...CHART_COLORS.map((expected, index) =>
      getDeltaE(
        readColor(image, (index + 0.5) * patchWidth, image.height / 2),
        expected,
      ),
    ),
  );
}
