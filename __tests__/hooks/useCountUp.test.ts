import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useCountUp } from '../../src/hooks/useCountUp';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

afterEach(() => jest.useRealTimers());

test('the value rises from 0 and stops at the target', () => {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
  const { result } = renderHook(() => useCountUp(10));

  const values = Array.from({ length: 12 }, () => {
    const value = result.current;
    act(() => jest.runOnlyPendingTimers());
    return value;
  });

  expect(values).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 10]);
});

test('with Reduce Motion the value is the target at once', () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  const { result } = renderHook(() => useCountUp(10));

  expect(result.current).toBe(10);
});
