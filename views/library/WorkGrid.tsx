import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import {useCallback, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WorkTile} from '../../catalog/library/workTiles';
import {useBottomPadding} from '../../components/Screen';
import {spacing} from '../../helpers/theme';
import {ADD_BUTTON_CLEARANCE_PT} from './AddButton';
import {useColumnCount} from './useColumnCount';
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

const HALF_GUTTER_PT = spacing.sm;
// By default the list follows its first visible work, which would scroll a newly added one out of view.
const SCROLL_ANCHORING = {disabled: true};

export function WorkGrid({
  tiles,
  selectedIds,
  header,
  placeholder,
  onPressWork,
  onLongPressWork,
  onEndReached,
}: WorkGridProps): ReactElement {
  const columnCount = useColumnCount();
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
