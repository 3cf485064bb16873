import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Reports whether the system's font is too large for text to stand in two columns. */
export function useIsTextEnlarged() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
