import type {ForwardRefRenderFunction} from 'react';
import {
  PixelRatio,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

interface WebTextComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

/** Simulates the system's text size, which react-native-web ignores, by wrapping its two text components. */
export function scaleText(textScale: number): void {
  if (textScale === 1) {
    return;
  }
  PixelRatio.getFontScale = () => textScale;
  const components: object[] = [Text, TextInput];
  for (const component of components as WebTextComponent[]) {
    const renderUnscaled = component.render;
    component.render = (props, ref) => {
      const scale = Math.min(
        textScale,
        props.maxFontSizeMultiplier ?? Infinity,
      );
      const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
      const scaledStyle = {
        fontSize: fontSize && fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      };
      return renderUnscaled({...props, style: [props.style, scaledStyle]}, ref);
    };
  }
}
