import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {listCaptureFlags} from '../../catalog/captures/captureFlags';
import type {PendingCapture} from '../../catalog/captures/pendingCaptures';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {useDialogs} from '../../components/sheets/useDialogs';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {radii, spacing, TOUCH_TARGET_PT, typography} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {MAX_OUTPUT_LONG_EDGE_PX} from '../../imaging/limits';
import {useNavigation} from '../../navigation/useNavigation';
import {CapturePreview} from './CapturePreview';
import {messages} from './messages';

interface CaptureTileProps {
  capture: PendingCapture;
  number: number;
  isPaused: boolean;
  onApplyToAll: () => void;
  onDiscard: () => void;
}

export function CaptureTile({
  capture,
  number,
  isPaused,
  onApplyToAll,
  onDiscard,
}: CaptureTileProps): ReactElement {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const {chooseOption} = useDialogs();
  const {openScreen} = useNavigation();
  const title = formatMessage(messages.photo, {number});
  const flagLabels = listCaptureFlags(capture).map(flag =>
    formatMessage(messages[flag], {maxLongEdgePx: MAX_OUTPUT_LONG_EDGE_PX}),
  );

  function openCorrect(): Promise<void> {
    return openScreen('Correct', {
      mode: 'adjust',
      pendingCaptureId: capture.id,
    });
  }

  async function showOptions(): Promise<void> {
    const runAction = await chooseOption<() => void>({
      title,
      options: [
        {
          value: openCorrect,
          icon: 'adjust',
          label: formatMessage(messages.correct),
        },
        {
          value: onApplyToAll,
          icon: 'sun',
          label: formatMessage(messages.applyToAll),
          description: formatMessage(messages.applyToAllDescription),
        },
        {
          value: onDiscard,
          icon: 'trash',
          label: formatMessage(messages.discard),
          isDestructive: true,
        },
      ],
    });
    runAction?.();
  }

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={[title, ...flagLabels].join(', ')}
        onPress={openCorrect}
        style={styles.picture}>
        {/* The list recycles tiles, and the key keeps one photo's preview out of the next. */}
        <CapturePreview
          key={capture.id}
          capture={capture}
          isPaused={isPaused}
        />
      </Touchable>
      <View style={styles.footer}>
        <View aria-hidden style={styles.caption}>
          {flagLabels.length === 0 && (
            <Text variant="label" color="textSecondary">
              {title}
            </Text>
          )}
          {flagLabels.map(label => (
            <View key={label} style={styles.flag}>
              <Icon name="warning" size={14} color="warning" />
              <Text variant="label" color="warning" style={styles.flagLabel}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        <IconButton
          icon="more"
          accessibilityLabel={formatMessage(messages.photoOptions, {number})}
          onPress={showOptions}
        />
      </View>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  card: {
    flexGrow: 1,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  picture: {aspectRatio: 1, margin: spacing.md, marginBottom: 0},
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingStart: spacing.md,
  },
  caption: {
    flex: 1,
    paddingVertical: (TOUCH_TARGET_PT - typography.label.lineHeight) / 2,
  },
  flag: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  flagLabel: {flexShrink: 1},
}));
