import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {listCaptureFlags} from '../../catalog/captures/captureFlags';
import type {PendingCapture} from '../../catalog/captures/pendingCaptures';
import {Text} from '../../components/Text';
import {hasLargeText} from '../../helpers/hasLargeText';
import {spacing} from '../../helpers/theme';
import {CaptureTile} from './CaptureTile';
import {messages} from './messages';
import {useApplyToAll} from './useApplyToAll';

interface CaptureGridProps {
  captures: PendingCapture[];
  /** Stops rendering previews, which would delay Correct and saving. */
  isPaused: boolean;
  onDiscard: (capture: PendingCapture) => void;
}

const MIN_COLUMN_WIDTH_PT = 180;
const HALF_GUTTER_PT = 6;

function getColumnCount(displayWidth: number): number {
  const columnCount = Math.max(
    2,
    Math.floor(displayWidth / MIN_COLUMN_WIDTH_PT),
  );
  return hasLargeText() ? Math.floor(columnCount / 2) : columnCount;
}

export function CaptureGrid({
  captures,
  isPaused,
  onDiscard,
}: CaptureGridProps): ReactElement {
  const {formatMessage} = useIntl();
  const {width} = useSafeAreaFrame();
  const applyToAll = useApplyToAll(captures);
  const count = captures.length;
  const flaggedCount = captures.filter(
    capture => listCaptureFlags(capture).length > 0,
  ).length;

  return (
    <FlashList
      numColumns={getColumnCount(width)}
      data={captures}
      keyExtractor={capture => capture.id}
      renderItem={({item, index}) => (
        <View style={styles.cell}>
          <CaptureTile
            capture={item}
            number={index + 1}
            isPaused={isPaused}
            onApplyToAll={() => applyToAll(item)}
            onDiscard={() => onDiscard(item)}
          />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.summary}>
          <Text role="heading" variant="title">
            {formatMessage(messages.summary, {count, flaggedCount})}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatMessage(messages.instructions)}
          </Text>
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.screen - HALF_GUTTER_PT},
  summary: {
    gap: spacing.xs,
    paddingHorizontal: HALF_GUTTER_PT,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  cell: {
    flexGrow: 1,
    paddingHorizontal: HALF_GUTTER_PT,
    paddingBottom: spacing.md,
  },
});
