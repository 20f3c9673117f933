import {useEffect, type ReactElement} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {spacing, typography} from '../../helpers/theme';

export interface Hint {
  message: MessageDescriptor;
  values?: Record<string, number>;
  /** A `status` or `warning` is announced to screen readers. */
  kind: 'instruction' | 'status' | 'warning';
}

const HINT_COLORS = {
  instruction: 'textSecondary',
  status: 'text',
  warning: 'warning',
} as const;

export function HintText({message, values, kind}: Hint): ReactElement {
  const text = useIntl().formatMessage(message, values);

  useEffect(() => {
    if (kind !== 'instruction') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [kind, text]);

  return (
    <View style={styles.hint}>
      <Text variant="caption" color={HINT_COLORS[kind]} align="center">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines high, so that the photo does not move when the hint changes.
  hint: {
    minHeight: 2 * typography.caption.lineHeight,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
  },
});
