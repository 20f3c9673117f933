import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import type {IconName} from '../../../components/iconPaths';
import {Text} from '../../../components/Text';
import {TextButton} from '../../../components/TextButton';
import {
  fixedColors,
  MAX_CONTENT_WIDTH_PT,
  MOTION_DURATION_MS,
  radii,
  spacing,
  type ColorRole,
} from '../../../helpers/theme';

interface NoticeCardProps {
  icon: IconName;
  iconColor?: ColorRole;
  title: string;
  description: string;
  action?: {label: string; onPress: () => void};
  dismissLabel: string;
  onDismiss: () => void;
}

/** A message over the picture, which a screen reader speaks when it appears. */
export function NoticeCard({
  icon,
  iconColor = 'warning',
  title,
  description,
  action,
  dismissLabel,
  onDismiss,
}: NoticeCardProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${description}`);
  }, [title, description]);

  return (
    <View style={styles.column}>
      <Animated.View
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={styles.card}>
        <Icon name={icon} color={iconColor} />
        <View style={styles.texts}>
          <Text variant="headline">{title}</Text>
          <Text variant="caption">{description}</Text>
          {action && (
            <TextButton {...action} align="left" style={styles.action} />
          )}
        </View>
        <IconButton
          icon="close"
          accessibilityLabel={dismissLabel}
          onPress={onDismiss}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_PT,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    paddingVertical: 10,
    borderRadius: radii.group,
    backgroundColor: fixedColors.overlay,
  },
  action: {alignSelf: 'flex-start', marginBottom: -spacing.sm},
  texts: {flex: 1, marginStart: spacing.md},
});
