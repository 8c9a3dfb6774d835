import { useWindowDimensions } from 'react-native';

const LARGE_COVER_SIZE = 92;
const SMALL_COVER_SIZE = 60;
const MIN_WIDTH_FOR_LARGE_COVER = 350;

/** Returns the side of a card's cover, which shrinks when the text needs the width. */
export function useCoverSize(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_LARGE_COVER ? SMALL_COVER_SIZE : LARGE_COVER_SIZE;
}
