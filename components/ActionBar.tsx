import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
  TOUCH_TARGET_PT,
} from '../helpers/theme';
import {createThemedStyles} from '../helpers/useActiveTheme';
import {Icon} from './Icon';
import type {IconName} from './iconPaths';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface BarAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isSelected?: boolean;
}

interface ActionBarProps {
  actions: BarAction[];
  /** Uses most of the screen's side padding too, so that five actions fit a narrow phone. */
  extendsIntoPadding?: boolean;
}

/** A row of round, labelled buttons. It wraps when large text makes it wider than the screen. */
export function ActionBar({
  actions,
  extendsIntoPadding,
}: ActionBarProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <View style={[styles.bar, extendsIntoPadding && styles.extendedBar]}>
      {actions.map(({icon, label, onPress, isDisabled, isSelected}) => (
        <Touchable
          key={label}
          aria-label={label}
          aria-selected={isSelected}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.action}>
          <View style={[styles.circle, isSelected && styles.selectedCircle]}>
            <Icon name={icon} color={isSelected ? 'background' : 'text'} />
          </View>
          <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
  },
  extendedBar: {marginHorizontal: -spacing.lg},
  action: {alignItems: 'center', gap: 6},
  circle: {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedCircle: {backgroundColor: colors.text},
}));
