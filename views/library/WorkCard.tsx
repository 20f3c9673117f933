import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import type {WorkTile} from '../../catalog/library/workTiles';
import {SelectionMark} from '../../components/SelectionMark';
import {StatusChip} from '../../components/StatusChip';
import {SyncMarker, useSyncStateLabel} from '../../components/sync/SyncMarker';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {ArtworkImage} from '../../components/works/ArtworkImage';
import {spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {statusMessages} from '../../i18n/workMessages';

interface WorkCardProps {
  tile: WorkTile;
  /** `undefined` while the user is not selecting. */
  isSelected: boolean | undefined;
  onPress: (workId: string) => void;
  onLongPress: (workId: string) => void;
}

/** A taller image gets narrower instead, so that one scroll painting does not fill its column. */
const MAX_HEIGHT_IN_COLUMN_WIDTHS = 2;

function getImageWidthPercent({thumbnail}: WorkTile): number {
  const aspectRatio = thumbnail ? thumbnail.widthPx / thumbnail.heightPx : 1;
  return 100 * Math.min(1, aspectRatio * MAX_HEIGHT_IN_COLUMN_WIDTHS);
}

export const WorkCard = memo(
  ({tile, isSelected, onPress, onLongPress}: WorkCardProps): ReactElement => {
    const {formatMessage} = useIntl();
    const styles = useThemedStyles();
    const syncLabel = useSyncStateLabel(tile.syncState);
    const isSelecting = isSelected !== undefined;
    const label = [
      tile.title,
      tile.year,
      formatMessage(statusMessages[tile.status]),
      syncLabel,
    ]
      .filter(Boolean)
      .join(', ');
    return (
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onPress(tile.id)}
        onLongPress={() => onLongPress(tile.id)}>
        <View style={styles.imageArea}>
          <ArtworkImage
            image={tile.thumbnail}
            style={{width: `${getImageWidthPercent(tile)}%`}}
          />
        </View>
        {isSelecting && (
          <View style={styles.mark}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
        <Text variant="workTitle" numberOfLines={2} style={styles.title}>
          {tile.title}
        </Text>
        <View style={styles.facts}>
          <StatusChip status={tile.status} />
          <Text variant="caption" color="textSecondary" style={styles.year}>
            {tile.year}
          </Text>
          <SyncMarker syncState={tile.syncState} />
        </View>
      </Touchable>
    );
  },
);

const useThemedStyles = createThemedStyles(({colors}) => ({
  // The minimum height keeps the selection mark of a panorama off the title.
  imageArea: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    backgroundColor: colors.surface,
  },
  mark: {position: 'absolute', top: spacing.sm, right: spacing.sm},
  title: {marginTop: spacing.sm, marginBottom: spacing.xs},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  year: {marginStart: 'auto'},
}));
