import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, type Animated, type ViewStyle} from 'react-native';
import {NotifierRoot} from 'react-native-notifier';
import {MOTION_DURATION_MS, spacing} from '../../helpers/theme';
import {useStoreDispatch} from '../../store/hooks';
import {setToast, type Toast} from '../../store/toast';
import {Touchable} from '../Touchable';
import {ToastCard} from './ToastCard';

const BRIEF_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

/**
 * Slides a toast in, and clears it after a timeout or a tap. The whole toast is its action's
 * button, because the notifier's own touchable hides nested controls from screen readers.
 */
export function ToastNotifier({toast}: {toast: Toast}): ReactElement {
  const dispatch = useStoreDispatch();
  const notifierRef = useRef<NotifierRoot>(null);
  const {action, message} = toast;

  useEffect(() => {
    notifierRef.current?.showNotification({
      Component: ToastCard,
      componentProps: {toast},
    });
    const isBrief = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(
      () => dispatch(setToast(null)),
      isBrief ? BRIEF_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <Touchable
      role={action ? 'button' : 'alert'}
      aria-label={action?.label ?? message}
      accessibilityHint={action && message}
      onPress={() => {
        dispatch(setToast(null));
        action?.onPress();
      }}
      style={styles.target}>
      <NotifierRoot
        ref={notifierRef}
        omitGlobalMethodsHookup
        duration={0}
        swipeEnabled={false}
        animationDuration={MOTION_DURATION_MS}
        containerStyle={getEntranceStyle}
      />
    </Touchable>
  );
}

/** The notifier slides down from the top edge, with `translateY` rising to 0. This mirrors it. */
function getEntranceStyle(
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

const styles = StyleSheet.create({target: {pointerEvents: 'box-only'}});
