import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import { expoBrightness } from '../../src/services/brightness';

const SYSTEM_LEVEL = 0.3;
let mockLevels: number[];

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockLevels.at(-1),
  setBrightnessAsync: async (level: number) => mockLevels.push(level),
  restoreSystemBrightnessAsync: jest.fn(async () => mockLevels.push(mockLevels[0]!)),
}));

beforeEach(() => {
  mockLevels = [SYSTEM_LEVEL];
});

test('overlapping calls alternate between the maximum and the original level', async () => {
  await Promise.all([
    expoBrightness.raise(),
    expoBrightness.restore(),
    expoBrightness.raise(),
    expoBrightness.restore(),
  ]);

  expect(mockLevels).toEqual([SYSTEM_LEVEL, 1, SYSTEM_LEVEL, 1, SYSTEM_LEVEL]);
});

test('raising twice keeps the original level', async () => {
  await expoBrightness.raise();
  await expoBrightness.raise();

  await expoBrightness.restore();

  expect(mockLevels.at(-1)).toBe(SYSTEM_LEVEL);
});

test('restoring without raising changes nothing', async () => {
  await expoBrightness.restore();

  expect(mockLevels).toEqual([SYSTEM_LEVEL]);
});

test('only Android restores the system setting', async () => {
  await expoBrightness.raise();

  await expoBrightness.restore();

  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});
