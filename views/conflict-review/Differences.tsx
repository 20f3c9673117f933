import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {ImageVersion, WorkData} from '../../catalog/types';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {ListGroup} from '../../components/lists/ListGroup';
import {formatWorkFields} from '../../components/sync/formatWorkFields';
import {Text} from '../../components/Text';
import {ArtworkImage} from '../../components/works/ArtworkImage';
import {spacing} from '../../helpers/theme';
import {messages} from './messages';

interface DifferencesProps {
  details: WorkDetails;
  copyImage: ImageVersion;
  copyWork: WorkData;
}

const IMAGE_BOUNDS = {width: 112, height: 96};

/** The fields that differ, with the current value on the left and the copy's on the right. */
export function Differences({
  details,
  copyImage,
  copyWork,
}: DifferencesProps): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const [currentFields, copyFields] = [details.work, copyWork].map(work => [
    ...formatWorkFields(intl, work),
    {
      label: formatMessage(messages.keptIn),
      text: formatMessage(work.deleted ? messages.trash : messages.library),
    },
  ]);
  const emptyText = formatMessage(messages.empty);
  const differences = currentFields.flatMap(({label, text}, index) => {
    const copyText = copyFields[index].text;
    return text === copyText
      ? []
      : {label, current: text || emptyText, copy: copyText || emptyText};
  });
  const hasOtherImage =
    copyImage.correctedPath !== details.currentVersion?.correctedPath;

  if (differences.length === 0 && !hasOtherImage) {
    return <Text>{formatMessage(messages.noDifferences)}</Text>;
  }
  return (
    <ListGroup>
      <View aria-hidden style={[styles.row, styles.columns]}>
        <Text variant="headline" style={styles.column}>
          {formatMessage(messages.current)}
        </Text>
        <Text variant="headline" style={styles.column}>
          {formatMessage(messages.copy)}
        </Text>
      </View>
      {hasOtherImage && (
        <View style={styles.row}>
          <Text variant="label" color="textSecondary">
            {formatMessage(messages.image)}
          </Text>
          <View style={styles.columns}>
            <View style={styles.column}>
              <ArtworkImage
                image={details.currentVersion}
                bounds={IMAGE_BOUNDS}
                accessibilityLabel={formatMessage(messages.current)}
              />
            </View>
            <View style={styles.column}>
              <ArtworkImage
                image={copyImage}
                bounds={IMAGE_BOUNDS}
                accessibilityLabel={formatMessage(messages.copy)}
              />
            </View>
          </View>
        </View>
      )}
      {differences.map(difference => (
        <View
          key={difference.label}
          accessible
          aria-label={formatMessage(messages.comparison, difference)}
          style={styles.row}>
          <Text variant="label" color="textSecondary">
            {difference.label}
          </Text>
          <View style={styles.columns}>
            <Text selectable style={styles.column}>
              {difference.current}
            </Text>
            <Text selectable style={styles.column}>
              {difference.copy}
            </Text>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingVertical: spacing.md},
  columns: {flexDirection: 'row', gap: spacing.lg},
  column: {flex: 1},
});
