import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {ColorRole} from '../helpers/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorRole;
  /** Position of a label that is narrower than the touch target. */
  align?: 'left' | 'center' | 'right';
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  color = 'accent',
  align = 'center',
  isDisabled,
  accessibilityLabel,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}>
      <Text variant="action" color={color} align={align}>
        {label}
      </Text>
    </Touchable>
  );
}
