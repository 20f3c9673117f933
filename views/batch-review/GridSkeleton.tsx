import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/states/Skeleton';
import {spacing} from '../../helpers/theme';

const CARD_HEIGHTS = [200, 200];

export function GridSkeleton(): ReactElement {
  return (
    <>
      <Skeleton heights={[72]} />
      <View aria-hidden style={styles.columns}>
        <Skeleton heights={CARD_HEIGHTS} style={styles.column} />
        <Skeleton heights={CARD_HEIGHTS} style={styles.column} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.md},
  column: {flex: 1},
});
