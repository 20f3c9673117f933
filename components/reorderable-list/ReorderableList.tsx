import {
  useDeferredValue,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import {MAX_CONTENT_WIDTH_PT, spacing} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {useBottomPadding} from '../Screen';
import {moveItem} from './moveItem';
import {ReorderableRow} from './ReorderableRow';
import {useDragState} from './useDragState';

interface ReorderableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the item to a screen reader. */
  getLabel: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  onReorder: (items: Item[]) => void;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  /** Scrolls with the rows, below them. */
  footer?: ReactNode;
}

const MIN_ROW_HEIGHT_PT = 72;
/** Fills a tablet's display. */
const INITIAL_ROW_COUNT = 16;

/**
 * The scrolling content of a `Screen` with the `list` layout, with rows that the user orders by
 * dragging. Every row is as tall as the tallest. All are mounted, so it suits up to about 200 items.
 */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  header,
  footer,
}: ReorderableListProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const [rowHeight, setRowHeight] = useState(MIN_ROW_HEIGHT_PT);
  // The other rows follow in an interruptible render, so a long list does not delay the screen.
  const mountedCount = Math.max(
    INITIAL_ROW_COUNT,
    useDeferredValue(items.length, 0),
  );
  const keys = items.map(getKey);
  const dragState = useDragState(keys, scrollViewRef, {
    rowHeight,
    rowsTop: headerSize?.height ?? 0,
    viewportHeight: viewportSize?.height ?? Infinity,
  });

  function handleContentLayout({nativeEvent}: LayoutChangeEvent): void {
    const contentHeight = Math.round(nativeEvent.layout.height);
    setRowHeight(height => Math.max(height, contentHeight));
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={dragState.handleScroll}
      onLayout={handleViewportLayout}
      contentContainerStyle={[styles.content, {paddingBottom}]}>
      <View onLayout={handleHeaderLayout} style={styles.header}>
        {header}
      </View>
      <View style={{height: items.length * rowHeight}}>
        {items.slice(0, mountedCount).map((item, index) => (
          <ReorderableRow
            key={keys[index]}
            itemKey={keys[index]}
            label={getLabel(item)}
            index={index}
            count={items.length}
            rowHeight={rowHeight}
            dragState={dragState}
            onMove={targetIndex =>
              onReorder(moveItem(items, index, targetIndex))
            }
            onContentLayout={handleContentLayout}>
            {renderItem(item, index)}
          </ReorderableRow>
        ))}
      </View>
      <View style={styles.footer}>{footer}</View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_PT,
    paddingHorizontal: spacing.screen,
  },
  header: {gap: spacing.lg, paddingBottom: spacing.md},
  footer: {gap: spacing.lg, paddingTop: spacing.md},
});
