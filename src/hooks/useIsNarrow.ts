import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Whether a row has little room for its text, because of a small screen or a large font scale. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
