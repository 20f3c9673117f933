import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import type {CollectionSummary} from '../../catalog/collections/collections';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {ArtworkImage} from '../../components/works/ArtworkImage';
import {radii, spacing, TOUCH_TARGET_PT} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigation} from '../../navigation/useNavigation';
import {messages} from './messages';
import {useCollectionActions} from './useCollectionActions';

const COVER_BOUNDS = {width: 108, height: 84};

export const CollectionCard = memo(
  ({collection}: {collection: CollectionSummary}): ReactElement => {
    const {formatMessage} = useIntl();
    const styles = useThemedStyles();
    const {openScreen} = useNavigation();
    const showActions = useCollectionActions(collection);
    const {id, name, covers, workCount} = collection;
    const countText = formatMessage(commonMessages.workCount, {
      count: workCount,
    });
    return (
      <View style={styles.card}>
        <Touchable
          aria-label={`${name}, ${countText}`}
          onPress={() => openScreen('Collection', {collectionId: id})}>
          <View style={styles.covers}>
            {covers.map(cover => (
              <ArtworkImage
                key={cover.versionId}
                image={cover}
                bounds={COVER_BOUNDS}
                hasShadow
                style={styles.shrinkable}
              />
            ))}
            {covers.length === 0 && (
              <Icon name="stack" size={32} color="textSecondary" />
            )}
          </View>
          <View style={styles.caption}>
            <Text
              variant="headline"
              numberOfLines={2}
              style={styles.shrinkable}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {countText}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="more"
          edge="end"
          accessibilityLabel={formatMessage(messages.showActions, {name})}
          onPress={showActions}
          style={styles.actionsButton}
        />
      </View>
    );
  },
);

const useThemedStyles = createThemedStyles(({colors}) => ({
  card: {marginBottom: spacing.sm},
  covers: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    height: 128,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: 11,
    paddingEnd: TOUCH_TARGET_PT,
  },
  shrinkable: {flexShrink: 1},
  actionsButton: {position: 'absolute', right: 0, bottom: 0},
}));
