import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { LIGHT_THEME, type Theme } from './theme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a `useStyles` hook. `buildStyles` runs once per theme. */
export function createThemedStyles<Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
