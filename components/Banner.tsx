import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radii, spacing, type ColorRole} from '../helpers/theme';
import {createThemedStyles} from '../helpers/useActiveTheme';
import {Icon} from './Icon';
import type {IconName} from './iconPaths';
import {Text} from './Text';
import {TextButton} from './TextButton';

interface BannerProps {
  icon: IconName;
  title: string;
  description?: string;
  iconColor?: ColorRole;
  action?: {label: string; onPress: () => void};
}

/** A notice that stays in the content until its cause is gone. */
export function Banner({
  icon,
  title,
  description,
  iconColor,
  action,
}: BannerProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="action">{title}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  // No flexShrink: Yoga ignores the flexBasis of a sole flexible child that grows and shrinks.
  texts: {flexGrow: 1, flexBasis: 140, paddingVertical: spacing.sm},
}));
