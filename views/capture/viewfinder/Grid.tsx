import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {fixedColors} from '../../../helpers/theme';
import {getContainedRect} from '../../../imaging/frames/frameMapping';
import type {Size} from '../../../imaging/types';
import {useGuidanceValue} from '../useGuidance';

export function Grid({viewSize}: {viewSize: Size}): ReactNode {
  const aspectRatio = useGuidanceValue(
    ({analysis}) =>
      analysis && analysis.frameSize.width / analysis.frameSize.height,
  );
  if (aspectRatio === null) {
    return null;
  }
  const {x, y, width, height} = getContainedRect(
    {width: aspectRatio, height: 1},
    viewSize,
  );
  const path = [1 / 3, 2 / 3]
    .map(
      fraction =>
        `M${x + fraction * width} ${y}v${height}M${x} ${y + fraction * height}h${width}`,
    )
    .join('');
  return (
    <Svg {...viewSize} style={StyleSheet.absoluteFill}>
      {/* The dark line keeps the grid visible on a white wall. */}
      <Path
        d={path}
        stroke={fixedColors.overlay}
        strokeOpacity={0.2}
        strokeWidth={2}
      />
      <Path
        d={path}
        stroke={fixedColors.white}
        strokeOpacity={0.8}
        strokeWidth={0.75}
      />
    </Svg>
  );
}
