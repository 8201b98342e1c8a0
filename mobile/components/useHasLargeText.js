import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.5;

/** Returns whether the system's text size leaves no room for side-by-side or fixed content. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}
