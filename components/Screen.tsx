import type {ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH_PT, spacing, type ColorRole} from '../helpers/theme';
import {createThemedStyles, useActiveTheme} from '../helpers/useActiveTheme';
import {useLayoutSize} from '../helpers/useLayoutSize';
import {Header} from './Header';
import {KeyboardSafeView} from './KeyboardSafeView';
import {Divider} from './lists/Divider';
import {useToastClearance} from './toasts/ToastHost';

interface ScreenProps {
  children: ReactNode;
  /**
   * - `scroll`: a padded, scrolling column of limited width.
   * - `fixed`: the content fills the safe area, without padding.
   * - `list`: like `fixed`, but it extends under the home indicator. The list
   *   inside takes its padding from `useBottomPadding`.
   */
  layout?: 'scroll' | 'fixed' | 'list';
  /** `null` omits the header. */
  header?: ReactNode;
  headerColor?: ColorRole;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the whole display, behind the status bar too. */
  backdrop?: ReactNode;
  /** Height in points of controls at the bottom of the content that a toast must not cover. */
  bottomControlsHeight?: number;
  scrollViewRef?: Ref<ScrollView>;
}

/** Returns the padding that keeps the end of scrolling content clear of the home indicator. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + spacing.xl;
}

/** The container of every screen. It owns safe area insets and keyboard avoidance. */
export function Screen({
  children,
  layout = 'scroll',
  header = <Header />,
  headerColor,
  footer,
  backdrop,
  bottomControlsHeight = 0,
  scrollViewRef,
}: ScreenProps): ReactElement {
  const styles = useThemedStyles();
  const {colors} = useActiveTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const hasFooter = Boolean(footer);
  useToastClearance(
    hasFooter && footerSize ? footerSize.height : bottomControlsHeight,
  );

  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
  return (
    <View style={styles.screen}>
      {backdrop}
      <KeyboardSafeView style={[styles.fill, sideInsets]}>
        <View
          style={{
            paddingTop: insets.top,
            backgroundColor: headerColor && colors[headerColor],
          }}>
          {header}
        </View>
        {layout === 'scroll' ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.column,
              styles.scrollContent,
              !hasFooter && {paddingBottom: bottomPadding},
            ]}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {hasFooter && layout === 'list' && <Divider />}
        {hasFooter && (
          <View
            onLayout={handleFooterLayout}
            style={[styles.column, styles.footer]}>
            {footer}
          </View>
        )}
        {(hasFooter || layout === 'fixed') && (
          <View style={{height: insets.bottom}} />
        )}
      </KeyboardSafeView>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1, pointerEvents: 'box-none'},
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_PT,
    paddingHorizontal: spacing.screen,
  },
  scrollContent: {flexGrow: 1, gap: spacing.lg, paddingBottom: spacing.lg},
  footer: {gap: spacing.sm, paddingVertical: spacing.md},
}));
