import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../helpers/useActiveTheme';

export function Divider(): ReactElement {
  return <View style={useThemedStyles().line} />;
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  line: {height: 1, backgroundColor: colors.border},
}));
