import type {ReactElement} from 'react';
import {View} from 'react-native';
import {fixedColors, radii} from '../helpers/theme';
import {createThemedStyles} from '../helpers/useActiveTheme';
import {Icon} from './Icon';

/** A round check box that stays visible over any picture. */
export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  const styles = useThemedStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Icon name="check" size={16} color="background" />}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: fixedColors.white,
    borderRadius: radii.pill,
    backgroundColor: 'rgba(0, 0, 0, 0.3)',
  },
  selectedMark: {backgroundColor: colors.accent},
}));
