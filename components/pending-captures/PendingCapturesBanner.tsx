import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {useNavigation} from '../../navigation/useNavigation';
import {useListPendingCapturesQuery} from '../../store/pendingCaptures';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {messages} from './messages';
import {useDiscardCaptures} from './useDiscardCaptures';

/** Offers to resume or discard the newest batch of unsaved photos. Without one, it renders nothing. */
export function PendingCapturesBanner(): ReactElement | null {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const {openScreen} = useNavigation();
  const discardCaptures = useDiscardCaptures();
  const {data: captures = []} = useListPendingCapturesQuery({});

  if (captures.length === 0) {
    return null;
  }

  const {batchId, source} = captures[captures.length - 1];
  const pendingCaptureIds = captures
    .filter(capture => capture.batchId === batchId)
    .map(({id}) => id);
  const count = pendingCaptureIds.length;
  const otherCount = captures.length - count;

  function resumeBatch(): Promise<void> {
    return count > 1
      ? openScreen('BatchReview', {batchId})
      : openScreen('Correct', {mode: 'save', pendingCaptureIds});
  }

  return (
    <View style={styles.banner}>
      <View style={styles.texts}>
        <Text variant="action">
          {formatMessage(messages.bannerTitle, {count})}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatMessage(
            otherCount > 0
              ? messages.bannerOtherPhotos
              : messages.bannerDescription,
            {count: otherCount},
          )}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          size="small"
          label={formatMessage(messages.resume)}
          onPress={resumeBatch}
        />
        <IconButton
          icon="trash"
          edge="end"
          color="textSecondary"
          accessibilityLabel={formatMessage(messages.discardAll, {count})}
          onPress={() => discardCaptures(pendingCaptureIds, source)}
        />
      </View>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
  texts: {
    flexGrow: 1,
    flexBasis: 120,
    paddingVertical: spacing.xs,
  },
  buttons: {flexDirection: 'row', gap: spacing.xs, marginStart: 'auto'},
}));
