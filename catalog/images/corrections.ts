import type {ColorAdjustments, Correction} from '../../imaging/types';
import type {ImageVersion} from '../types';

export function getAdjustments(correction: Correction): ColorAdjustments {
  const {exposure, contrast, saturation, whiteTemp, whiteTint} = correction;
  return {exposure, contrast, saturation, whiteTemp, whiteTint};
}

export function getCorrection(version: ImageVersion): Correction {
  const {corners, rotationDegrees} = version;
  return {...getAdjustments(version), corners, rotationDegrees};
}
