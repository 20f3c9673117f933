import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {hasLargeText} from '../../helpers/hasLargeText';
import {spacing} from '../../helpers/theme';
import {Text} from '../Text';
import {FramesIllustration} from './FramesIllustration';

interface EmptyStateProps {
  title: string;
  description: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a scrolling screen that has nothing to show, and says why. */
export function EmptyState({
  title,
  description,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {!hasLargeText() && (
        <View style={styles.illustration}>
          <FramesIllustration />
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {description}
        </Text>
      </View>
      <View style={[styles.buttons, !hasLargeText() && styles.narrowButtons]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
  illustration: {marginBottom: spacing.xxl + spacing.sm},
  texts: {
    gap: spacing.sm,
    width: '100%',
    maxWidth: 300,
    marginBottom: spacing.xl,
  },
  buttons: {gap: spacing.md, width: '100%', maxWidth: 400},
  narrowButtons: {maxWidth: 250},
});
