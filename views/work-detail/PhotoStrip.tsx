import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, PixelRatio, StyleSheet, View} from 'react-native';
import type {
  PhotoGroup,
  StageDetails,
  WorkDetails,
} from '../../catalog/works/workDetails';
import {formatDay, getStageName} from '../../components/stages/describeStage';
import {messages as stageMessages} from '../../components/stages/messages';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {ArtworkImage} from '../../components/works/ArtworkImage';
import {spacing} from '../../helpers/theme';
import {useNavigation} from '../../navigation/useNavigation';

interface PhotoStripProps {
  details: WorkDetails;
  group: PhotoGroup;
}

const ENTRY_WIDTH_PT = 108;
/** Entries widen with the system's text size, up to this factor. */
const MAX_ENTRY_SCALE = 2;

/** A horizontal list of photos with their names and dates, oldest first. */
export function PhotoStrip({details, group}: PhotoStripProps): ReactElement {
  const intl = useIntl();
  const {openScreen} = useNavigation();
  const {work} = details;
  const photos = details[group];
  const width =
    ENTRY_WIDTH_PT * Math.min(PixelRatio.getFontScale(), MAX_ENTRY_SCALE);
  const heights = photos.map(
    ({version}) => (width * version.heightPx) / version.widthPx,
  );
  const bounds = {width, height: Math.min(width, Math.max(...heights))};

  function renderEntry(photo: StageDetails): ReactElement {
    const name = getStageName(intl, details, photo);
    const date = formatDay(intl, photo.capturedAt);
    const isChosen =
      work.hasChosenStage && photo.version.id === work.currentVersionId;
    const mark = isChosen && intl.formatMessage(stageMessages.mainImage);
    return (
      <Touchable
        aria-label={[name, date, mark].filter(Boolean).join(', ')}
        onPress={() =>
          openScreen('PhotoViewer', {workId: work.id, stageId: photo.id})
        }
        style={[styles.entry, {width}]}>
        <View style={[styles.imageBox, bounds]}>
          <ArtworkImage image={photo.version} bounds={bounds} />
        </View>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {date}
        </Text>
        {isChosen && (
          <Text variant="badge" color="accent">
            {mark}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={photos}
      renderItem={({item}) => renderEntry(item)}
      style={styles.list}
      contentContainerStyle={styles.entries}
    />
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -spacing.screen},
  entries: {gap: spacing.md, paddingHorizontal: spacing.screen},
  entry: {justifyContent: 'flex-start'},
  imageBox: {justifyContent: 'flex-end', marginBottom: 6},
});
