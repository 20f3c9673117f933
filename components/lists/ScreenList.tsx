import type {ReactElement} from 'react';
import {FlatList, StyleSheet, type FlatListProps} from 'react-native';
import {MAX_CONTENT_WIDTH_PT, spacing} from '../../helpers/theme';
import {useBottomPadding} from '../Screen';

/** The default of 21 renders about 100 collections with their covers on opening. */
const RENDERED_SCREEN_COUNT = 5;

/** A virtualized single column for a `Screen` with the `list` layout. */
export function ScreenList<Item>(listProps: FlatListProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <FlatList
      windowSize={RENDERED_SCREEN_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={[styles.content, {paddingBottom}]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_PT,
    paddingHorizontal: spacing.screen,
  },
  header: {gap: spacing.md, paddingBottom: spacing.lg},
});
