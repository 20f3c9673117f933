import type {ReactElement, ReactNode} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {MOTION_DURATION_MS, radii, shadows, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {useServices} from '../../helpers/useServices';
import {ReorderHandle} from './ReorderHandle';
import type {DragState} from './useDragState';

interface ReorderableRowProps {
  itemKey: string;
  label: string;
  index: number;
  count: number;
  rowHeight: number;
  dragState: DragState;
  onMove: (targetIndex: number) => void;
  onContentLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

const TIMING = {duration: MOTION_DURATION_MS};

/** Takes its position from shared values alone, so that React's reordering after a drop moves nothing. */
export function ReorderableRow({
  itemKey,
  rowHeight,
  dragState,
  onContentLayout,
  children,
  ...handleProps
}: ReorderableRowProps): ReactElement {
  const styles = useThemedStyles();
  const {haptics} = useServices();
  const {order, drag, dragTop, scrollOffset, setAutoScrollActive} = dragState;
  const isLifted = useSharedValue(false);
  const elevation = useSharedValue(0);

  function handleDragStart(): void {
    haptics.playEffect('selection');
    setAutoScrollActive(true);
  }

  function handleDrop(targetIndex: number): void {
    setAutoScrollActive(false);
    handleProps.onMove(targetIndex);
  }

  const gesture = Gesture.Pan()
    // Less than the scroll view's own threshold, so that the drag wins.
    .activeOffsetY([-2, 2])
    .onStart(() => {
      if (drag.get()) {
        return;
      }
      const startY =
        order.get().indexOf(itemKey) * rowHeight - scrollOffset.get();
      drag.set({key: itemKey, startY, translationY: 0});
      isLifted.set(true);
      elevation.set(withTiming(1, TIMING));
      scheduleOnRN(handleDragStart);
    })
    .onUpdate(({translationY}) => {
      const currentDrag = drag.get();
      if (currentDrag?.key === itemKey) {
        drag.set({...currentDrag, translationY});
      }
    })
    .onEnd(() => {
      if (drag.get()?.key === itemKey) {
        scheduleOnRN(handleDrop, Math.round(dragTop.get() / rowHeight));
        drag.set(null);
        elevation.set(
          withTiming(0, TIMING, isFinished => isLifted.set(!isFinished)),
        );
      }
    });

  // These change only when this row moves, so its style is not recomputed on every frame of a drag.
  const draggedTop = useDerivedValue(() =>
    drag.get()?.key === itemKey ? dragTop.get() : null,
  );
  const restingTop = useDerivedValue(
    () => order.get().indexOf(itemKey) * rowHeight,
  );
  const positionStyle = useAnimatedStyle(() => ({
    zIndex: isLifted.get() ? 1 : 0,
    transform: [
      {translateY: draggedTop.get() ?? withTiming(restingTop.get(), TIMING)},
    ],
  }));
  const cardStyle = useAnimatedStyle(() => ({opacity: elevation.get()}));

  return (
    <Animated.View style={[styles.row, {minHeight: rowHeight}, positionStyle]}>
      <Animated.View style={[styles.card, cardStyle]} />
      <View onLayout={onContentLayout} style={styles.content}>
        {children}
      </View>
      <ReorderHandle {...handleProps} gesture={gesture} isLifted={isLifted} />
    </Animated.View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  card: {
    position: 'absolute',
    top: -1,
    bottom: 0,
    left: -spacing.md,
    right: -spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  content: {flex: 1},
}));
