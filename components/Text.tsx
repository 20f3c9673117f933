import type {ReactElement} from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {typography, type ColorRole, type TextVariant} from '../helpers/theme';
import {useTheme} from '../helpers/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

const variantStyles = StyleSheet.create(typography);

/** Headings grow less than body text with the system's text size, as the platforms' own do. */
export function getMaxFontScale(fontSize: number): number {
  return fontSize >= typography.title.fontSize ? 1.3 : 2;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      style={[
        variantStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
