import {GLARE_LUMINANCE_THRESHOLD} from '../../guidance/glare';
import {getHomography, projectPoint} from '../geometry/homography';
import {scaleQuad} from '../geometry/quad';
import type {Quad, RgbaImage} from '../types';
import {readLuma} from './readLuma';

const SAMPLES_PER_AXIS = 64;

/** Returns the fraction of the work inside the normalized `corners` that is bright enough to be glare. */
export function measureGlareFraction(image: RgbaImage, corners: Quad): number {
  'worklet';
  const homography = getHomography(scaleQuad(corners, image));
  let glareCount = 0;
  for (let row = 0; row < SAMPLES_PER_AXIS; row++) {
    for (let column = 0; column < SAMPLES_PER_AXIS; column++) {
      const {x, y} = projectPoint(homography, {
        x: (column + 0.5) / SAMPLES_PER_AXIS,
        y: (row + 0.5) / SAMPLES_PER_AXIS,
      });
      const pixelIndex = Math.floor(y) * image.width + Math.floor(x);
      if (readLuma(image, pixelIndex) >= GLARE_LUMINANCE_THRESHOLD) {
        glareCount += 1;
      }
    }
  }
  return glareCount / SAMPLES_PER_AXIS ** 2;
}
