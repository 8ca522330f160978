import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors } from './theme';

export function useColors() {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
