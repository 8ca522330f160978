import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors } from './theme';

const IsDarkContext = createContext(false);

/** Follows the system's theme, with one subscription for the whole app. */
export function ThemeProvider({ children }) {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}

export function useIsDark() {
  return useContext(IsDarkContext);
}

export function useColors() {
  return useIsDark() ? darkColors : lightColors;
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
