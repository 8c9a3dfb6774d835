import { notificationAsync } from 'expo-haptics';

import { expoHaptics } from '../../src/services/haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(),
}));

test.each([
  ['playSuccess', 'success'],
  ['playError', 'error'],
] as const)('%s plays the %s pattern', (method, expectedType) => {
  expoHaptics[method]();

  expect(notificationAsync).toHaveBeenCalledWith(expectedType);
});
