import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {PresetField} from '../../components/work-fields/PresetField';
import {ArtworkImage} from '../../components/works/ArtworkImage';
import {spacing} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import type {RouteParams} from '../../navigation/routes';
import {useListWorkDetailsQuery} from '../../store/works';
import {messages} from './messages';

const MAX_THUMBNAIL_COUNT = 4;
const THUMBNAIL_BOUNDS = {width: 64, height: 56};

/** Says which works the form edits, and how. */
export function WorksSummary({
  workIds,
  isNew,
}: RouteParams['SharedFields']): ReactElement {
  const {formatMessage} = useIntl();
  const {data: works = []} = useListWorkDetailsQuery(
    workIds.slice(0, MAX_THUMBNAIL_COUNT),
  );
  const otherCount = workIds.length - MAX_THUMBNAIL_COUNT;
  return (
    <View>
      <View aria-hidden style={styles.thumbnails}>
        {works.map(({work, currentVersion}) => (
          <ArtworkImage
            key={work.id}
            image={currentVersion}
            bounds={THUMBNAIL_BOUNDS}
          />
        ))}
        {otherCount > 0 && (
          <Text variant="action" color="textSecondary">
            {formatMessage(messages.otherCount, {count: otherCount})}
          </Text>
        )}
      </View>
      <View style={styles.heading}>
        <Text variant="title">
          {formatMessage(commonMessages.workCount, {count: workIds.length})}
        </Text>
        <PresetField />
      </View>
      <Text variant="caption" color="textSecondary">
        {formatMessage(
          isNew ? messages.newDescription : messages.editDescription,
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: THUMBNAIL_BOUNDS.height,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
});
