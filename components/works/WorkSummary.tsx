import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ImageVersion, Thumbnail} from '../../catalog/types';
import {spacing} from '../../helpers/theme';
import {Text} from '../Text';
import {ArtworkImage} from './ArtworkImage';

interface WorkSummaryProps {
  image: Thumbnail | ImageVersion | null;
  title: string;
  /** Joined into one line under the title, without the empty ones. */
  details?: (string | number | null)[];
  /** Wraps, unlike `details`, so that none of it is cut off. */
  description?: string;
  trailing?: ReactNode;
}

const THUMBNAIL_BOUNDS = {width: 56, height: 56};

/** The content of a list row that stands for a work. */
export function WorkSummary({
  image,
  title,
  details = [],
  description,
  trailing,
}: WorkSummaryProps): ReactElement {
  const caption = details.filter(Boolean).join(' · ');
  return (
    <View style={styles.row}>
      <View style={styles.thumbnail}>
        <ArtworkImage image={image} bounds={THUMBNAIL_BOUNDS} />
      </View>
      <View style={styles.texts}>
        <Text variant="workTitle" numberOfLines={2}>
          {title}
        </Text>
        {caption !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </Text>
        )}
        {description !== undefined && (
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
    paddingVertical: spacing.sm,
  },
  thumbnail: {
    ...THUMBNAIL_BOUNDS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {flex: 1},
});
