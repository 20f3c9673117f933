import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {radii, spacing, type ColorRole} from '../helpers/theme';
import {createThemedStyles, useActiveTheme} from '../helpers/useActiveTheme';
import {Icon} from './Icon';
import type {IconName} from './iconPaths';
import {Text} from './Text';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` is for headers and rows. */
  size?: 'regular' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'background',
  secondary: 'text',
  danger: 'background',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useThemedStyles();
  const {colors} = useActiveTheme();
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={style}>
      <View style={[styles.pill, styles[size], styles[variant]]}>
        {isBusy && <ActivityIndicator color={colors[contentColor]} />}
        {icon && !isBusy && <Icon name={icon} color={contentColor} />}
        <Text
          variant={size === 'small' ? 'action' : 'headline'}
          color={contentColor}
          align="center"
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  regular: {minHeight: 52, paddingVertical: spacing.sm},
  small: {minHeight: 36, paddingVertical: spacing.xs},
  primary: {backgroundColor: colors.text},
  secondary: {backgroundColor: colors.surface},
  danger: {backgroundColor: colors.danger},
  label: {flexShrink: 1},
}));
