import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {Text} from '../Text';

export interface SheetTitleProps {
  title: string;
  description?: string;
}

export function SheetTitle({
  title,
  description,
  maxTitleLineCount,
}: SheetTitleProps & {maxTitleLineCount?: number}): ReactElement {
  return (
    <View style={styles.block}>
      <Text role="heading" variant="title" numberOfLines={maxTitleLineCount}>
        {title}
      </Text>
      {description !== undefined && (
        <Text color="textSecondary">{description}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({block: {gap: spacing.sm}});
