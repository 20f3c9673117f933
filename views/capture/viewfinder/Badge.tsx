import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import type {IconName} from '../../../components/iconPaths';
import {Text} from '../../../components/Text';
import {
  fixedColors,
  radii,
  spacing,
  type ColorRole,
} from '../../../helpers/theme';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: ColorRole;
}

export function Badge({label, icon, color}: BadgeProps): ReactElement {
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="badge" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 28,
    minWidth: 54,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.overlay,
  },
  label: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
