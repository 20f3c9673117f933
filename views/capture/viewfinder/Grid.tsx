import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {fixedColors} from '../../../helpers/theme';
import type {Size} from '../../../imaging/types';
import {usePictureRect} from './usePictureRect';

export function Grid({viewSize}: {viewSize: Size}): ReactNode {
  const picture = usePictureRect(viewSize);
  if (!picture) {
    return null;
  }
  const {x, y, width, height} = picture;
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
