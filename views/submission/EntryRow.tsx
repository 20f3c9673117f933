import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {WorkSummary} from '../../components/works/WorkSummary';
import type {SubmissionEntry} from '../../exporting/submission/planSubmission';
import {hasLargeText} from '../../helpers/hasLargeText';
import {spacing} from '../../helpers/theme';
import {messages} from './messages';

export function EntryRow({entry}: {entry: SubmissionEntry}): ReactElement {
  const {formatMessage} = useIntl();
  const {number, work, currentVersion, fileName, size} = entry;
  return (
    <View style={styles.row}>
      {!hasLargeText() && (
        <Text variant="label" color="textSecondary" style={styles.number}>
          {number}
        </Text>
      )}
      <View style={styles.summary}>
        <WorkSummary
          image={currentVersion}
          title={work.title}
          details={[fileName]}
          description={
            size ? formatMessage(messages.pixelSize, {...size}) : undefined
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  number: {minWidth: 18, fontVariant: ['tabular-nums']},
  summary: {flex: 1},
});
