import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';

export function CheckMark({isChecked}: {isChecked: boolean}): ReactElement {
  const styles = useThemedStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checkedMark]}>
      {isChecked && <Icon name="check" size={16} color="background" />}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  mark: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: radii.pill,
  },
  checkedMark: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
