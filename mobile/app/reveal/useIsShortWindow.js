import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 740;

/** True on phones where a full-screen page needs smaller figures and illustrations to fit. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
