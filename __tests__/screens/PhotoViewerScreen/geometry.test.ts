import {
  clampOffset,
  fitInside,
  getOffsetAfterZoom,
  getSwipeStep,
} from '../../../src/screens/PhotoViewerScreen/geometry';

const viewport = { width: 400, height: 800 };

test('a landscape photo fits the width of the viewport', () => {
  expect(fitInside({ width: 2000, height: 1500 }, viewport)).toEqual({ width: 400, height: 300 });
});

test('a zoomed photo moves only along the axis that overflows', () => {
  const offset = clampOffset({ x: 500, y: 500 }, 2, { width: 400, height: 300 }, viewport);

  expect(offset).toEqual({ x: 200, y: 0 });
});

test('zooming keeps the focused pixel in place', () => {
  const offset = getOffsetAfterZoom({ x: 0, y: 0 }, { x: 300, y: 300 }, 2, viewport);

  expect(offset).toEqual({ x: -100, y: 100 });
});

test('a short drag changes the page when it is fast', () => {
  expect(getSwipeStep(-30, -900, viewport)).toBe(1);
});
