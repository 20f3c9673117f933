import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import {commonMessages} from '../../i18n/commonMessages';

interface SkeletonProps {
  /** Height in points of each block, from the top. */
  heights: number[];
  style?: StyleProp<ViewStyle>;
}

/** A column of blank blocks in the shape of the content that is loading. */
export function Skeleton({heights, style}: SkeletonProps): ReactElement {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={formatMessage(commonMessages.loading)}
      style={[styles.column, style]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, {height}]} />
      ))}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  column: {gap: spacing.lg},
  block: {borderRadius: radii.input, backgroundColor: colors.surface},
}));
