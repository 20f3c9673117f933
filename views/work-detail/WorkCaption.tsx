import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDimensions} from '../../catalog/captions';
import type {Work} from '../../catalog/types';
import {getDefaultTitle} from '../../catalog/works/getDefaultTitle';
import {StatusChip} from '../../components/StatusChip';
import {SyncMarker} from '../../components/sync/SyncMarker';
import {Text} from '../../components/Text';
import {spacing} from '../../helpers/theme';

/** The work's facts in the order of a gallery label. */
export function WorkCaption({work}: {work: Work}): ReactElement {
  // The default title ends in a year of its own.
  const hasDefaultTitle = work.title === getDefaultTitle(work.createdAt);
  const lines = [
    hasDefaultTitle && work.year,
    work.medium,
    formatDimensions(work),
  ].filter(Boolean);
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
        {work.year !== null && !hasDefaultTitle && `, ${work.year}`}
      </Text>
      {lines.map((line, index) => (
        <Text key={index} color="textSecondary" selectable>
          {line}
        </Text>
      ))}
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
