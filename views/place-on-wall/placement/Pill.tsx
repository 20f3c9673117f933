import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {fixedColors, radii, spacing} from '../../../helpers/theme';

/** A short text that stays legible over any wall. */
export function Pill({text}: {text: string}): ReactElement {
  return (
    <View style={styles.pill}>
      <Text variant="label" align="center" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.group,
    backgroundColor: fixedColors.overlay,
    pointerEvents: 'none',
  },
  text: {fontVariant: ['tabular-nums']},
});
