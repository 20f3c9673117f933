import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {FieldFrame} from '../forms/FieldFrame';

interface ChipGroupProps {
  label: string;
  role: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipGroup({
  label,
  role,
  children,
}: ChipGroupProps): ReactElement {
  return (
    <FieldFrame label={label}>
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its outline.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
