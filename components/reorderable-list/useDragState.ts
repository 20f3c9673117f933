import {useEffect} from 'react';
import Animated, {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import {moveItem} from './moveItem';

/** Lengths are in points. */
export interface ListGeometry {
  rowHeight: number;
  /** From the top of the scrolling content to the first row. */
  rowsTop: number;
  viewportHeight: number;
}

interface Drag {
  key: string;
  /** The row's top when the drag started, minus the scroll offset at that time. */
  startY: number;
  translationY: number;
}

export interface DragState {
  /** The keys from top to bottom. It runs ahead of the list's items during a drag. */
  order: SharedValue<string[]>;
  drag: SharedValue<Drag | null>;
  /** The top of the dragged row, from the first row. */
  dragTop: Readonly<SharedValue<number>>;
  scrollOffset: SharedValue<number>;
  handleScroll: ScrollHandlerProcessed;
  setAutoScrollActive: (isActive: boolean) => void;
}

const AUTO_SCROLL_EDGE_PT = 56;
const MAX_AUTO_SCROLL_PT_PER_MS = 0.9;

/** Follows a drag on the UI thread: reorders the rows under it, and scrolls near the viewport's edges. */
export function useDragState(
  keys: string[],
  scrollViewRef: AnimatedRef<Animated.ScrollView>,
  {rowHeight, rowsTop, viewportHeight}: ListGeometry,
): DragState {
  const order = useSharedValue(keys);
  const drag = useSharedValue<Drag | null>(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({contentOffset}) => {
    scrollOffset.set(contentOffset.y);
  });
  const maxTop = (keys.length - 1) * rowHeight;

  useEffect(() => {
    if (!drag.get()) {
      order.set(keys);
    }
  }, [drag, keys, order]);

  const dragTop = useDerivedValue(() => {
    const currentDrag = drag.get();
    if (!currentDrag) {
      return 0;
    }
    const {startY, translationY} = currentDrag;
    return clamp(startY + translationY + scrollOffset.get(), 0, maxTop);
  });

  useAnimatedReaction(
    () => (drag.get() ? Math.round(dragTop.get() / rowHeight) : null),
    targetIndex => {
      const key = drag.get()?.key;
      if (key !== undefined && targetIndex !== null) {
        order.set(moveItem(order.get(), order.get().indexOf(key), targetIndex));
      }
    },
  );

  const autoScroll = useFrameCallback(({timeSincePreviousFrame}) => {
    const translationY = drag.get()?.translationY ?? 0;
    const top = dragTop.get();
    const topGap = rowsTop + top - scrollOffset.get();
    const edgeGap =
      translationY < 0 ? topGap : viewportHeight - topGap - rowHeight;
    const remainingDistance = translationY < 0 ? top : maxTop - top;
    const speed =
      MAX_AUTO_SCROLL_PT_PER_MS *
      clamp(1 - edgeGap / AUTO_SCROLL_EDGE_PT, 0, 1);
    const distance = Math.min(
      speed * (timeSincePreviousFrame ?? 0),
      remainingDistance,
    );
    if (distance > 0) {
      const offset = scrollOffset.get() + Math.sign(translationY) * distance;
      scrollTo(scrollViewRef, 0, Math.max(0, offset), false);
    }
  }, false);

  return {
    order,
    drag,
    dragTop,
    scrollOffset,
    handleScroll,
    setAutoScrollActive: autoScroll.setActive,
  };
}
