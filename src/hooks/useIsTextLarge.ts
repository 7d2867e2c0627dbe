import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Returns whether the system's text size calls for a layout with fewer columns. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
