import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Icon} from '../../components/Icon';
import type {IconName} from '../../components/iconPaths';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';

interface MenuRowProps {
  icon: IconName;
  label: string;
  count?: number;
  isCurrent?: boolean;
  onPress: () => void;
}

export function MenuRow({
  icon,
  label,
  count,
  isCurrent,
  onPress,
}: MenuRowProps): ReactElement {
  const {formatNumber} = useIntl();
  const styles = useThemedStyles();
  const countText = count ? formatNumber(count) : undefined;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={countText}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}>
      <Icon name={icon} />
      <Text variant="action" style={styles.label}>
        {label}
      </Text>
      <Text variant="caption" color="textSecondary">
        {countText}
      </Text>
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  currentRow: {backgroundColor: colors.surface},
  label: {flex: 1},
}));
