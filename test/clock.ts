import * as useNowModule from '../src/hooks/useNow';

let useNowSpy: jest.SpyInstance | undefined;

/**
 * Fixes the time that screens read until the test ends. `Date` itself stays real, because the
 * query persister's throttle stalls when the clock moves backward.
 */
export function setScreenTime(instant: string): void {
  useNowSpy = jest.spyOn(useNowModule, 'useNow').mockReturnValue(new Date(instant));
}

afterEach(() => useNowSpy?.mockRestore());
