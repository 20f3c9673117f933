import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {darkTheme, lightTheme, type Theme} from './theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(getStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(getStyles(lightTheme)),
    dark: StyleSheet.create(getStyles(darkTheme)),
  };
  return function useThemedStyles() {
    return stylesByTheme[useTheme().name];
  };
}
