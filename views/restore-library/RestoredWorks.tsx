import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {ArtworkImage} from '../../components/works/ArtworkImage';
import {spacing} from '../../helpers/theme';
import {useListWorksInfiniteQuery} from '../../store/works';
import {messages} from './messages';

const IMAGE_BOUNDS = [
  {width: 68, height: 88},
  {width: 112, height: 140},
  {width: 68, height: 88},
];

export function RestoredWorks({workCount}: {workCount: number}): ReactElement {
  const {formatMessage} = useIntl();
  const {data} = useListWorksInfiniteQuery({sort: 'updated'});
  const tiles = data?.pages[0].tiles.slice(0, IMAGE_BOUNDS.length) ?? [];
  return (
    <View style={styles.summary}>
      <View style={styles.images}>
        {tiles.map(({id, thumbnail}, index) => (
          <ArtworkImage
            key={id}
            image={thumbnail}
            bounds={IMAGE_BOUNDS[index]}
            hasShadow
          />
        ))}
      </View>
      <Text role="heading" variant="title" align="center">
        {formatMessage(messages.restoredTitle)}
      </Text>
      <Text color="textSecondary" align="center">
        {formatMessage(messages.restoredDescription, {count: workCount})}
      </Text>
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
    paddingVertical: spacing.xxl,
  },
});
