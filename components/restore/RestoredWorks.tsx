import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {useCountWorksQuery, useListWorksInfiniteQuery} from '../../store/works';
import {Text} from '../Text';
import {ArtworkImage} from '../works/ArtworkImage';
import {messages} from './messages';

const SIDE_BOUNDS = {width: 68, height: 88};
const CENTER_BOUNDS = {width: 112, height: 140};
const IMAGE_BOUNDS = [SIDE_BOUNDS, CENTER_BOUNDS, SIDE_BOUNDS];

export function RestoredWorks(): ReactElement {
  const {formatMessage} = useIntl();
  const {data} = useListWorksInfiniteQuery({sort: 'updated'});
  // The cached count is from before the restore.
  const {data: count, isFetching} = useCountWorksQuery(
    {},
    {refetchOnMountOrArgChange: true},
  );
  const tiles = data?.pages[0].tiles.slice(0, IMAGE_BOUNDS.length) ?? [];
  const hasFullRow = tiles.length === IMAGE_BOUNDS.length;
  return (
    <View style={styles.summary}>
      <View style={styles.images}>
        {tiles.map(({id, thumbnail}, index) => (
          <ArtworkImage
            key={id}
            image={thumbnail}
            bounds={hasFullRow ? IMAGE_BOUNDS[index] : CENTER_BOUNDS}
            hasShadow
          />
        ))}
      </View>
      <Text role="heading" variant="title" align="center">
        {formatMessage(messages.title)}
      </Text>
      {count !== undefined && (count > 0 || !isFetching) && (
        <Text color="textSecondary" align="center">
          {formatMessage(messages.workCount, {count})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexGrow: 1, justifyContent: 'center', gap: spacing.sm},
  images: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xxl,
  },
});
