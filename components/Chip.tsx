import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radii, spacing} from '../helpers/theme';
import {createThemedStyles} from '../helpers/useActiveTheme';
import {Icon} from './Icon';
import type {IconName} from './iconPaths';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useThemedStyles();
  const contentColor = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text
          variant="label"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={16} color={contentColor} />
        )}
      </View>
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  target: {flexShrink: 1, maxWidth: '100%'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  selectedChip: {borderColor: colors.text, backgroundColor: colors.text},
  label: {flexShrink: 1},
}));
