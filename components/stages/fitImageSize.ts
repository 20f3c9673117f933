import type {ImageVersion} from '../../catalog/types';
import type {Size} from '../../imaging/types';

/** Returns the largest size with the proportions of `version` that fits in `bounds`. */
export function fitImageSize(
  {widthPx, heightPx}: ImageVersion,
  bounds: Size,
): Size {
  const scale = Math.min(bounds.width / widthPx, bounds.height / heightPx);
  return {width: widthPx * scale, height: heightPx * scale};
}
