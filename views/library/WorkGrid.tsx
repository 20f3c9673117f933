import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import {useCallback, type ReactElement} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {WorkTile} from '../../catalog/library/workTiles';
import {useBottomPadding} from '../../components/Screen';
import {spacing} from '../../helpers/theme';
import {ADD_BUTTON_CLEARANCE_PT} from './AddButton';
import {WorkCard} from './WorkCard';

interface WorkGridProps {
  tiles: WorkTile[];
  selectedIds: ReadonlySet<string> | null;
  header: ReactElement;
  /** Shown when there are no tiles. */
  placeholder: ReactElement;
  onPressWork: (workId: string) => void;
  onLongPressWork: (workId: string) => void;
  onEndReached: () => void;
}

const TABLET_COLUMN_WIDTH_PT = 200;
const MIN_COLUMN_WIDTH_PT = 110;
const HALF_GUTTER_PT = spacing.sm;
// By default the list follows its first visible work, which would scroll a newly added one out of view.
const SCROLL_ANCHORING = {disabled: true};

/** Columns widen with the system's text size, so that a title's words stay whole. */
function getColumnCount(displayWidthPt: number): number {
  const scaledWidthPt = displayWidthPt / PixelRatio.getFontScale();
  if (scaledWidthPt < 2 * MIN_COLUMN_WIDTH_PT) {
    return 1;
  }
  return Math.max(2, Math.floor(scaledWidthPt / TABLET_COLUMN_WIDTH_PT));
}

export function WorkGrid({
  tiles,
  selectedIds,
  header,
  placeholder,
  onPressWork,
  onLongPressWork,
  onEndReached,
}: WorkGridProps): ReactElement {
  const columnCount = getColumnCount(useSafeAreaFrame().width);
  const paddingBottom = useBottomPadding() + ADD_BUTTON_CLEARANCE_PT;

  const renderTile = useCallback<ListRenderItem<WorkTile>>(
    ({item}) => (
      <View style={[styles.inset, styles.cell]}>
        <WorkCard
          tile={item}
          isSelected={selectedIds?.has(item.id)}
          onPress={onPressWork}
          onLongPress={onLongPressWork}
        />
      </View>
    ),
    [onLongPressWork, onPressWork, selectedIds],
  );

  return (
    <FlashList
      masonry
      numColumns={columnCount}
      data={tiles}
      keyExtractor={tile => tile.id}
      renderItem={renderTile}
      ListHeaderComponent={
        <View style={[styles.inset, styles.header]}>{header}</View>
      }
      ListEmptyComponent={<View style={styles.inset}>{placeholder}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: spacing.screen - HALF_GUTTER_PT,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  inset: {paddingHorizontal: HALF_GUTTER_PT},
  header: {gap: spacing.md, paddingBottom: spacing.md},
  cell: {paddingBottom: spacing.xl},
});
