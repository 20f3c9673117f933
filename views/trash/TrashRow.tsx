import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import type {TrashTile} from '../../catalog/trash/trash';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {ArtworkImage} from '../../components/works/ArtworkImage';
import {spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {messages} from './messages';

interface TrashRowProps {
  tile: TrashTile;
  onRestore: () => void;
  onPurge: () => void;
}

const THUMBNAIL_BOUNDS = {width: 64, height: 64};

export function TrashRow({
  tile: {title, thumbnail, daysLeft},
  onRestore,
  onPurge,
}: TrashRowProps): ReactElement {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  return (
    <View style={styles.row}>
      <View style={styles.thumbnail}>
        <ArtworkImage image={thumbnail} bounds={THUMBNAIL_BOUNDS} />
      </View>
      <View style={styles.texts}>
        <Text variant="workTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatMessage(messages.daysLeft, {count: daysLeft})}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          size="small"
          variant="secondary"
          label={formatMessage(messages.restore)}
          accessibilityLabel={formatMessage(messages.restoreWork, {title})}
          onPress={onRestore}
        />
        <IconButton
          icon="trash"
          edge="end"
          color="textSecondary"
          accessibilityLabel={formatMessage(messages.purgeWork, {title})}
          onPress={onPurge}
        />
      </View>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  thumbnail: {
    ...THUMBNAIL_BOUNDS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {flexGrow: 1, flexBasis: 110},
  buttons: {flexDirection: 'row', marginStart: 'auto'},
}));
