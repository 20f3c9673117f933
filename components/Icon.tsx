import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {ColorRole} from '../helpers/theme';
import {useActiveTheme} from '../helpers/useActiveTheme';
import {ICON_PATHS, type IconName} from './iconPaths';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

export const Icon = memo(
  ({name, size = 22, color = 'text'}: IconProps): ReactElement => {
    const {colors} = useActiveTheme();
    return (
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={ICON_PATHS[name]}
            fill="none"
            stroke={colors[color]}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  },
);
