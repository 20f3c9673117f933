import type {IntlShape} from 'react-intl';
import {formatEnteredDimensions} from '../../../catalog/captions';
import {getDisplayedDimensions, scaleSize} from '../../../wall/trueSize';
import type {WallArtwork} from '../../../wall/wallArtwork';
import {messages} from '../messages';

/** Returns a text such as "60 × 80 cm · true size". */
export function describeSize(
  {formatMessage}: IntlShape,
  {work, sizeMeters, source}: WallArtwork,
  scale: number,
  isScaleUncertain: boolean,
): string {
  const dimensions = formatEnteredDimensions(
    getDisplayedDimensions(scaleSize(sizeMeters, scale), work),
  );
  if (scale !== 1) {
    return formatMessage(messages.scaledSize, {dimensions, scale});
  }
  return formatMessage(
    source === 'entered' && !isScaleUncertain
      ? messages.trueSize
      : messages.estimatedSize,
    {dimensions},
  );
}
