import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_VISIBLE_HEIGHT = 168;
/** Leaves the event's date and venue in view on a short screen. */
const MAX_WINDOW_RATIO = 0.21;
/** Extends the cover behind the content, where pulling down reveals it. */
const OVERSCROLL_HEIGHT = 160;
/** The dots' radius and their centre's distance from the status bar, which they therefore never reach. */
const DOT_RADIUS_RATIO = 0.55;

/** `visibleHeight` is the part of the cover between the status bar and the content. */
export function useCoverLayout() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const visibleHeight = Math.min(MAX_VISIBLE_HEIGHT, window.height * MAX_WINDOW_RATIO);
  const height = insets.top + visibleHeight + OVERSCROLL_HEIGHT;
  const dotRadius = visibleHeight * DOT_RADIUS_RATIO;

  return {
    height,
    visibleHeight,
    focus: { x: 0.52, y: (insets.top + dotRadius) / height },
    spread: dotRadius / Math.min(window.width, height),
  };
}
