import {createContext, useContext, type ReactElement} from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {typography, type ColorRole, type TextVariant} from '../helpers/theme';
import {useActiveTheme} from '../helpers/useActiveTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

const variantStyles = StyleSheet.create(typography);

/** Lowers the limit of the system's text size, for controls that share the display with a camera picture. */
export const MaxFontScaleContext = createContext(Infinity);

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
  const {colors} = useActiveTheme();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    getMaxFontScale(typography[variant].fontSize),
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        variantStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
