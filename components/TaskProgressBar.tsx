import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radii} from '../helpers/theme';
import {createThemedStyles} from '../helpers/useActiveTheme';
import type {TaskProgress} from '../services/task';

interface TaskProgressBarProps {
  accessibilityLabel: string;
  progress: TaskProgress;
}

export function TaskProgressBar({
  accessibilityLabel,
  progress,
}: TaskProgressBarProps): ReactElement {
  const styles = useThemedStyles();
  const percentage = Math.round(
    (100 * progress.completedCount) / Math.max(1, progress.totalCount),
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  track: {
    height: 3,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: {height: '100%', backgroundColor: colors.accent},
}));
