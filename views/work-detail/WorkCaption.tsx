import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDimensions} from '../../catalog/captions';
import type {Work} from '../../catalog/types';
import {StatusChip} from '../../components/StatusChip';
import {SyncMarker} from '../../components/sync/SyncMarker';
import {Text} from '../../components/Text';
import {spacing} from '../../helpers/theme';

/** The work's facts in the order of a gallery label. */
export function WorkCaption({work}: {work: Work}): ReactElement {
  const dimensions = formatDimensions(work);
  return (
    <View>
      <View style={styles.artistLine}>
        {work.artist !== '' && (
          <Text variant="headline" selectable style={styles.artist}>
            {work.artist}
          </Text>
        )}
        <SyncMarker syncState={work.syncState} hasLabel />
        <StatusChip status={work.status} />
      </View>
      <Text role="heading" variant="workYearLarge" selectable>
        <Text variant="workTitleLarge">{work.title}</Text>
        {work.year !== null && `, ${work.year}`}
      </Text>
      {work.medium !== '' && (
        <Text color="textSecondary" selectable>
          {work.medium}
        </Text>
      )}
      {dimensions !== '' && (
        <Text color="textSecondary" selectable>
          {dimensions}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artistLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: 2,
  },
  artist: {flexGrow: 1, maxWidth: '100%'},
});
