import {useId, type ReactElement} from 'react';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

const TRACK_HEIGHT_PT = 3;

/** `colors` are two or more evenly spaced gradient stops. */
export function SliderTrack({colors}: {colors: string[]}): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height={TRACK_HEIGHT_PT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect
        width="100%"
        height={TRACK_HEIGHT_PT}
        rx={TRACK_HEIGHT_PT / 2}
        fill={`url(#${gradientId})`}
      />
    </Svg>
  );
}
