import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** Whether the system's text size requires side-by-side content to be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
