import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {radii, spacing} from '../helpers/theme';
import {createThemedStyles} from '../helpers/useActiveTheme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface OptionCardProps {
  title: string;
  description: string;
  onPress: () => void;
  role?: 'radio' | 'button';
  isSelected?: boolean;
  /** Replaces the check mark of a selected card. */
  trailing?: ReactNode;
}

export function OptionCard({
  title,
  description,
  onPress,
  role = 'radio',
  isSelected,
  trailing,
}: OptionCardProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={styles.texts}>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      {trailing ?? (isSelected && <Icon name="check" />)}
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.group,
  },
  // The padding shrinks by the border's extra point, so the text does not move.
  selectedCard: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.text,
  },
  texts: {flex: 1},
}));
