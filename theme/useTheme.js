import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { themes } from './themes';

export const ThemeContext = createContext(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook that gives the style sheet for the current theme, built once per theme.
 *
 * @param {(colors: import('./themes').Theme['colors']) => object} defineStyles
 */
export function createStyles(defineStyles) {
  const sheetsByTheme = {};
  return function useStyles() {
    const { name, colors } = useTheme();
    sheetsByTheme[name] ??= StyleSheet.create(defineStyles(colors));
    return sheetsByTheme[name];
  };
}
