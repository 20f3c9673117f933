import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {
  fixedColors,
  MOTION_DURATION_MS,
  radii,
  shadows,
} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {Touchable} from '../Touchable';
import {RowContent} from './RowContent';

interface ToggleRowProps {
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

const THUMB_TRAVEL_PT = 18;

export function ToggleRow({
  title,
  description,
  isOn,
  onChange,
  isDisabled,
}: ToggleRowProps): ReactElement {
  const styles = useThemedStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL_PT : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}>
      <RowContent
        title={title}
        description={description}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  track: {
    width: 46,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  activeTrack: {backgroundColor: colors.accent},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.white,
    boxShadow: shadows.control,
  },
}));
