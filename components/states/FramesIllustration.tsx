import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {useActiveTheme} from '../../helpers/useActiveTheme';

/** Three blank pictures, with the corner marks around the middle one. */
export function FramesIllustration(): ReactElement {
  const {colors} = useActiveTheme();
  return (
    <View aria-hidden>
      <Svg width={220} height={112} viewBox="0 0 220 112">
        <G fill={colors.surface} stroke={colors.border}>
          <Rect x={0.5} y={32.5} width={47} height={59} />
          <Rect x={76.5} y={11.5} width={67} height={89} />
          <Rect x={172.5} y={24.5} width={47} height={47} />
        </G>
        <Path
          d="M66 19V1h18M136 1h18v18M154 93v18h-18M84 111H66V93"
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
