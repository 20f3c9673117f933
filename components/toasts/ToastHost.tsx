import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type Animated, type ViewStyle} from 'react-native';
import {NotifierRoot} from 'react-native-notifier';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MOTION_DURATION_MS, spacing} from '../../helpers/theme';
import {useRequiredContext} from '../../helpers/useRequiredContext';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectToast, setToast, type Toast} from '../../store/toast';
import {ToastCard} from './ToastCard';

const BRIEF_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

const ClearanceContext = createContext<((clearancePt: number) => void) | null>(
  null,
);

/** Keeps toasts `clearancePt` above the bottom of the safe area. */
export function useToastClearance(clearancePt: number): void {
  const setClearancePt = useRequiredContext(
    ClearanceContext,
    'ClearanceContext',
  );
  useEffect(() => setClearancePt(clearancePt), [clearancePt, setClearancePt]);
}

/** Draws the current toast above `children` while their screen is visible. */
export function ToastHost({children}: {children: ReactNode}): ReactElement {
  const toast = useStoreSelector(selectToast);
  const isScreenVisible = useIsScreenVisible();
  const insets = useSafeAreaInsets();
  const [clearancePt, setClearancePt] = useState(0);
  return (
    <ClearanceContext value={setClearancePt}>
      {children}
      {toast && isScreenVisible && (
        <View
          style={[
            styles.area,
            {bottom: insets.bottom + clearancePt + spacing.md},
          ]}>
          <ToastNotifier key={toast.message} toast={toast} />
        </View>
      )}
    </ClearanceContext>
  );
}

function ToastNotifier({toast}: {toast: Toast}): ReactElement {
  const dispatch = useStoreDispatch();
  const notifierRef = useRef<NotifierRoot>(null);

  useEffect(() => {
    const clearToast = (): unknown => dispatch(setToast(null));
    notifierRef.current?.showNotification({
      Component: ToastCard,
      componentProps: {toast},
      onPress: () => {
        clearToast();
        toast.action?.onPress();
      },
    });
    const isBrief = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(
      clearToast,
      isBrief ? BRIEF_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <NotifierRoot
      ref={notifierRef}
      omitGlobalMethodsHookup
      duration={0}
      swipeEnabled={false}
      animationDuration={MOTION_DURATION_MS}
      containerStyle={getBottomPlacement}
    />
  );
}

/** The notifier slides down from the top edge, with `translateY` rising to 0. This mirrors it. */
function getBottomPlacement(
  translateY: Animated.Value,
): Animated.WithAnimatedObject<ViewStyle> {
  const inputRange = [-200, 0];
  return {
    position: 'relative',
    opacity: translateY.interpolate({
      inputRange,
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
    transform: [
      {
        translateY: translateY.interpolate({
          inputRange,
          outputRange: [spacing.xl, 0],
        }),
      },
    ],
  };
}

const styles = StyleSheet.create({
  area: {position: 'absolute', left: spacing.screen, right: spacing.screen},
});
