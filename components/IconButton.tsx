import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {
  fixedColors,
  radii,
  TOUCH_TARGET_PT,
  type ColorRole,
} from '../helpers/theme';
import {createThemedStyles} from '../helpers/useActiveTheme';
import {Icon} from './Icon';
import type {IconName} from './iconPaths';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `overlay` is for use over the camera picture. */
  variant?: 'plain' | 'surface' | 'overlay';
  /** Lets the touch target extend past this edge of its row, so that the glyph lines up with the content. */
  edge?: 'start' | 'end';
  color?: ColorRole;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const GLYPH_INSET_PT = 11;

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  edge,
  color,
  isSelected,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        edge && styles[edge],
        isSelected && styles.selected,
        style,
      ]}>
      <Icon name={icon} color={isSelected ? 'background' : color} />
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  button: {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    alignItems: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  surface: {backgroundColor: colors.surface},
  overlay: {backgroundColor: fixedColors.overlay},
  selected: {backgroundColor: colors.text},
  start: {marginStart: -GLYPH_INSET_PT},
  end: {marginEnd: -GLYPH_INSET_PT},
}));
