import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radii, shadows, spacing} from '../helpers/theme';
import {createThemedStyles} from '../helpers/useActiveTheme';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** For use beside other controls, where Yoga would stretch growing segments to the whole row. */
  isCompact?: boolean;
}

const SEGMENT_INSET_PT = 3;

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isCompact,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useThemedStyles();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.growing]}>
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                align="center"
                color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  target: {padding: SEGMENT_INSET_PT},
  growing: {flexGrow: 1},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.input - SEGMENT_INSET_PT,
  },
  selectedSegment: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.control,
  },
}));
