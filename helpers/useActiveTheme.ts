import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {DARK_THEME, LIGHT_THEME, type ColorTheme} from './theme';

export const ThemeContext = createContext(LIGHT_THEME);

export function useActiveTheme(): ColorTheme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(getStyles: (theme: ColorTheme) => Styles): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(getStyles(LIGHT_THEME)),
    dark: StyleSheet.create(getStyles(DARK_THEME)),
  };
  return function useThemedStyles() {
    return stylesByTheme[useActiveTheme().name];
  };
}
