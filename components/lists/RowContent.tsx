import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type ColorRole} from '../../helpers/theme';
import {Icon} from '../Icon';
import type {IconName} from '../iconPaths';
import {Text} from '../Text';

export interface RowContentProps {
  title: string;
  titleColor?: ColorRole;
  description?: string;
  icon?: IconName;
  value?: string;
  trailing?: ReactNode;
  /** Drawn under the description, such as a progress bar. */
  children?: ReactNode;
}

export function RowContent({
  title,
  titleColor,
  description,
  icon,
  value,
  trailing,
  children,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={titleColor} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyLarge" color={titleColor} style={styles.text}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="textSecondary" numberOfLines={2} style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
        {Boolean(children) && <View style={styles.extra}>{children}</View>}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
  },
  texts: {flex: 1, paddingVertical: spacing.sm},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: {flexShrink: 1},
  extra: {paddingTop: spacing.xs},
});
