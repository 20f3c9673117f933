import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WorkTile} from '../../catalog/library/workTiles';
import {spacing} from '../../helpers/theme';
import {Text} from '../Text';
import {ArtworkImage} from '../works/ArtworkImage';

interface WorkSummaryProps {
  tile: WorkTile;
  description: string | null;
  trailing: ReactNode;
}

const THUMBNAIL_BOUNDS = {width: 48, height: 48};

/** The content of a list row that stands for a work. */
export function WorkSummary({
  tile,
  description,
  trailing,
}: WorkSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.thumbnail}>
        <ArtworkImage image={tile.thumbnail} bounds={THUMBNAIL_BOUNDS} />
      </View>
      <View style={styles.texts}>
        <Text variant="workTitle" numberOfLines={2}>
          {tile.title}
        </Text>
        {description !== null && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  thumbnail: {
    ...THUMBNAIL_BOUNDS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {flex: 1},
});
