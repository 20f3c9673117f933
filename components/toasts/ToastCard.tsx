import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  DARK_THEME,
  MAX_CONTENT_WIDTH_PT,
  radii,
  shadows,
  spacing,
} from '../../helpers/theme';
import {ThemeContext} from '../../helpers/useActiveTheme';
import type {Toast} from '../../store/toast';
import {Icon} from '../Icon';
import {MaxFontScaleContext, Text} from '../Text';

const TONE_ICONS = {
  success: {name: 'check', color: 'success'},
  error: {name: 'warning', color: 'danger'},
  info: {name: 'info', color: 'text'},
} as const;

/** Larger text would make a toast cover half of a small phone. */
const MAX_FONT_SCALE = 1.5;

/** Dark in both themes, so that it stands out from the screen. */
export function ToastCard({toast}: {toast: Toast}): ReactElement {
  return (
    <ThemeContext value={DARK_THEME}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <View style={styles.card}>
          <Icon {...TONE_ICONS[toast.tone]} />
          <Text numberOfLines={6} style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Text aria-hidden variant="action" color="accent">
              {toast.action.label}
            </Text>
          )}
        </View>
      </MaxFontScaleContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_PT,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.group,
    backgroundColor: DARK_THEME.colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  message: {flex: 1},
});
