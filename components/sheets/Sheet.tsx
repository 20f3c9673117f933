import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH_PT,
  MOTION_DURATION_MS,
  radii,
  spacing,
} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {commonMessages} from '../../i18n/commonMessages';
import {useBackButton} from '../../navigation/useBackButton';
import {KeyboardSafeView} from '../KeyboardSafeView';

interface SheetProps {
  /** The sheet slides in when it mounts, and slides out when this becomes false. */
  isOpen: boolean;
  /** Whether a swipe, a tap outside and Android's back button call `onDismiss`. */
  isDismissible: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

const ANIMATION_CONFIG = {duration: MOTION_DURATION_MS};

export function Sheet({
  isOpen,
  isDismissible,
  onDismiss,
  children,
}: SheetProps): ReactElement {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(
    0,
    (useSafeAreaFrame().width - MAX_CONTENT_WIDTH_PT) / 2,
  );
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  function requestDismissal(): void {
    if (isDismissible) {
      onDismiss();
    }
  }

  useBackButton(requestDismissal, isOpen);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessible={isDismissible}
        accessibilityLabel={formatMessage(commonMessages.closeSheet)}
      />
    ),
    [formatMessage, isDismissible],
  );

  return (
    <KeyboardSafeView
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={requestDismissal}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}>
      <View style={styles.container}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose={isDismissible}
          topInset={insets.top + spacing.sm}
          backdropComponent={renderBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          style={{marginHorizontal: sideMargin}}
          onClose={onDismiss}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                {paddingBottom: insets.bottom + spacing.lg},
              ]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardSafeView>
  );
}

// The library's own background and handle announce themselves as sliders.
function SheetBackground({style}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useThemedStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useThemedStyles().handle} />;
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  closing: {pointerEvents: 'none'},
  container: {flex: 1},
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  content: {gap: spacing.lg, paddingHorizontal: spacing.screen},
}));
