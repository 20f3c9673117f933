import {useCallback, useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, type Animated, type ViewStyle} from 'react-native';
import {NotifierRoot} from 'react-native-notifier';
import {MOTION_DURATION_MS, spacing} from '../../helpers/theme';
import {useStoreDispatch} from '../../store/hooks';
import {setToast, type Toast} from '../../store/toast';
import {Touchable} from '../Touchable';
import {ToastCard} from './ToastCard';

const BRIEF_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

/** Slides a toast in, and clears it after a timeout or a tap. */
export function ToastNotifier({toast}: {toast: Toast}): ReactElement {
  const dispatch = useStoreDispatch();
  const notifierRef = useRef<NotifierRoot>(null);
  const clearToast = useCallback(() => dispatch(setToast(null)), [dispatch]);
  const {action} = toast;

  useEffect(() => {
    notifierRef.current?.showNotification({
      Component: ToastCard,
      componentProps: {toast},
      onPress: clearToast,
    });
    const isBrief = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(
      clearToast,
      isBrief ? BRIEF_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [clearToast, toast]);

  return (
    <>
      <NotifierRoot
        ref={notifierRef}
        omitGlobalMethodsHookup
        duration={0}
        swipeEnabled={false}
        animationDuration={MOTION_DURATION_MS}
        containerStyle={getEntranceStyle}
      />
      {/* It lies over the card's label, because the notifier's own touchable hides nested controls from screen readers. */}
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            clearToast();
            action.onPress();
          }}
          style={styles.actionTarget}
        />
      )}
    </>
  );
}

/** The notifier slides down from the top edge, with `translateY` rising to 0. This mirrors it. */
function getEntranceStyle(
  translateY: Animated.Value,
): Animated.WithAnimatedObject<ViewStyle> {
  const inputRange = [-200, 0];
  return {
    position: 'relative',
    zIndex: 0,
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
  actionTarget: {position: 'absolute', top: 0, bottom: 0, end: 0, width: 112},
});
