import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {radii, spacing, TOUCH_TARGET_PT} from '../helpers/theme';
import {createThemedStyles} from '../helpers/useTheme';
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

/** A row of round, labelled buttons. It scrolls when large text makes it wider than the screen. */
export function ActionBar({actions}: {actions: BarAction[]}): ReactElement {
  const styles = useThemedStyles();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.actions}>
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
          <Text variant="label">{label}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  bar: {flexGrow: 0, flexShrink: 0},
  actions: {flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.xs},
  action: {
    alignItems: 'center',
    gap: 6,
    minWidth: 56,
    paddingHorizontal: spacing.xs,
  },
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
