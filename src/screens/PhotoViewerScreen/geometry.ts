import { clamp } from 'react-native-reanimated';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** A released drag is judged by where it would be after this long at its final velocity. */
const PROJECTION_SECONDS = 0.2;
const SWIPE_WIDTH_FRACTION = 0.3;

export function fitInside(size: Size, viewport: Size): Size {
  const ratio = Math.min(viewport.width / size.width, viewport.height / size.height);
  return { width: size.width * ratio, height: size.height * ratio };
}

/** Limits `offset` so that no edge of the scaled `content` moves inside `viewport`. */
export function clampOffset(offset: Point, scale: number, content: Size, viewport: Size): Point {
  'worklet';
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return { x: clamp(offset.x, -maxX, maxX), y: clamp(offset.y, -maxY, maxY) };
}

/** Returns the offset that keeps the pixel under `focus` in place when the scale grows by `ratio`. */
export function getOffsetAfterZoom(offset: Point, focus: Point, ratio: number, viewport: Size) {
  'worklet';
  const x = focus.x - viewport.width / 2;
  const y = focus.y - viewport.height / 2;
  return { x: x - (x - offset.x) * ratio, y: y - (y - offset.y) * ratio };
}

/** Returns 1 for the next page, -1 for the previous page and 0 for the current one. */
export function getSwipeStep(translationX: number, velocityX: number, viewport: Size): number {
  'worklet';
  const distance = translationX + velocityX * PROJECTION_SECONDS;
  return Math.abs(distance) < viewport.width * SWIPE_WIDTH_FRACTION ? 0 : -Math.sign(distance);
}
