import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../constants/colors';
import { createContext, useContext } from 'react';

export const ColorsContext = createContext(LIGHT_COLORS);

/** Subscribes to the system's colour scheme. Only the `ColorsContext` provider calls it. */
export function useSystemColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Builds the style sheet once per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
