import type {ImageVersion} from '../../catalog/types';
import {scaleToFit} from '../../imaging/geometry/scaleToFit';
import type {Size} from '../../imaging/types';

/** Returns the size at which `ArtworkImage` draws `version` within `bounds`. */
export function fitImageSize(version: ImageVersion, bounds: Size): Size {
  return scaleToFit({width: version.widthPx, height: version.heightPx}, bounds);
}
