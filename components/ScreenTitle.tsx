import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../helpers/theme';
import {Text} from './Text';

interface ScreenTitleProps {
  title: string;
  /** Short text at the end of the title's line, such as a count. */
  detail?: string;
  description?: string;
}

export function ScreenTitle({
  title,
  detail,
  description,
}: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <Text role="heading" variant="display" style={styles.title}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {description !== undefined && (
        <Text color="textSecondary">{description}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {gap: spacing.xs},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: {flexShrink: 1},
});
