import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampOffset, getOffsetAfterZoom, getSwipeStep, type Point, type Size } from './geometry';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;
const CLOSE_DISTANCE = 120;
/** The fraction of a page that a drag may pass the first or the last photo by. */
const OVERSCROLL = 0.1;
const ORIGIN = { x: 0, y: 0 };

export interface PagerTransform {
  /** The index at the centre of the viewport; fractional during a swipe. */
  position: SharedValue<number>;
  scale: SharedValue<number>;
  offset: SharedValue<Point>;
}

interface PagerGestureOptions {
  index: number;
  count: number;
  viewport: Size;
  /** The current photo's size on screen at scale 1. */
  content: Size;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** A drag moves a zoomed photo; otherwise it changes the page or, downward, closes the viewer. */
export function usePagerGesture(options: PagerGestureOptions) {
  const { index, count, viewport, content, onIndexChange, onClose } = options;
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const offset = useSharedValue(ORIGIN);

  useEffect(() => {
    position.set(withTiming(index));
    scale.set(1);
    offset.set(ORIGIN);
  }, [index, position, scale, offset]);

  function getZoomedOffset(focus: Point, nextScale: number): Point {
    'worklet';
    const nextOffset = getOffsetAfterZoom(offset.get(), focus, nextScale / scale.get(), viewport);
    return clampOffset(nextOffset, nextScale, content, viewport);
  }

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onStart(() => position.set(withTiming(index)))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      offset.set(getZoomedOffset({ x: focalX, y: focalY }, nextScale));
      scale.set(nextScale);
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offset.set(withTiming(getZoomedOffset({ x, y }, nextScale)));
      scale.set(withTiming(nextScale));
    });

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (scale.get() > 1) {
        const { x, y } = offset.get();
        offset.set(clampOffset({ x: x + changeX, y: y + changeY }, scale.get(), content, viewport));
      } else {
        position.set(
          clamp(index - translationX / viewport.width, -OVERSCROLL, count - 1 + OVERSCROLL),
        );
        // Continuous in the drag's angle, and zero for a mostly horizontal drag.
        offset.set({ x: 0, y: Math.max(0, translationY - Math.abs(translationX)) });
      }
    })
    .onEnd(({ translationX, translationY, velocityX }, isCompleted) => {
      const isSwipe = isCompleted && scale.get() === 1;
      const isClosing = isSwipe && translationY > Math.max(CLOSE_DISTANCE, Math.abs(translationX));
      const step = isSwipe && !isClosing ? getSwipeStep(translationX, velocityX, viewport) : 0;
      const nextIndex = clamp(index + step, 0, count - 1);
      position.set(withTiming(nextIndex));
      if (scale.get() === 1 && !isClosing) offset.set(withTiming(ORIGIN));
      if (isClosing) scheduleOnRN(onClose);
      if (nextIndex !== index) scheduleOnRN(onIndexChange, nextIndex);
    });

  const transform: PagerTransform = { position, scale, offset };
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), transform };
}
