import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_BAR_FONT_SCALE, spacing} from '../helpers/theme';
import {NavigationButton} from './NavigationButton';
import {MaxFontScaleContext, Text} from './Text';

interface HeaderProps {
  /** Defaults to the menu, back or close button that fits how the screen was opened. */
  leading?: ReactNode;
  title?: ReactNode;
  trailing?: ReactNode;
}

export function Header({
  leading = <NavigationButton />,
  title,
  trailing,
}: HeaderProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={styles.header}>
        <View style={styles.side}>{leading}</View>
        {title !== undefined && (
          <Text
            role="heading"
            variant="headline"
            align="center"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </Text>
        )}
        <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.screen,
  },
  // Equal minimum widths keep the title centered between buttons of different widths.
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: 76,
  },
  trailingSide: {justifyContent: 'flex-end'},
  title: {flex: 1, minWidth: 0},
});
