import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {IconButton} from '../../../components/IconButton';
import {MaxFontScaleContext, Text} from '../../../components/Text';
import {
  fixedColors,
  MAX_CONTENT_WIDTH_PT,
  MOTION_DURATION_MS,
  radii,
  spacing,
} from '../../../helpers/theme';
import {commonMessages} from '../../../i18n/commonMessages';
import {useNavigation} from '../../../navigation/useNavigation';
import type {TrackingIssue} from '../../../wall/tracking';
import {messages} from '../messages';
import {MAX_OVERLAY_FONT_SCALE} from '../overlayText';
import {useAnnouncement} from '../useAnnouncement';

type BannerKind = TrackingIssue | 'interrupted';

export function ArHeader({banner}: {banner: BannerKind | null}): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        variant="overlay"
        accessibilityLabel={formatMessage(commonMessages.close)}
        onPress={closeScreen}
      />
      {banner && <StatusBanner kind={banner} />}
    </View>
  );
}

function StatusBanner({kind}: {kind: BannerKind}): ReactElement {
  const {formatMessage} = useIntl();
  const title = formatMessage(messages[`${kind}Title`]);
  const description = formatMessage(messages[`${kind}Description`]);
  useAnnouncement(`${title}. ${description}`);
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={styles.banner}>
      <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
        <Text variant="headline">{title}</Text>
        <Text variant="caption">{description}</Text>
      </MaxFontScaleContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  banner: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH_PT,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.group,
    backgroundColor: fixedColors.overlay,
    pointerEvents: 'none',
  },
});
