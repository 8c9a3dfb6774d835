import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { expoLinks } from '../../src/services/links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

const VENUE = { venueName: 'Café & Bar', venueAddress: '1 Dock Road', lat: null, lng: null };

test('a venue with coordinates opens a pin, also on the prime meridian', async () => {
  await expoLinks.openMap({ ...VENUE, lat: 51.48, lng: 0 });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=51.48,0&q=Caf%C3%A9%20%26%20Bar',
      android: 'geo:51.48,0?q=51.48,0',
    }),
  );
});

test('a venue without coordinates opens its encoded name and address', async () => {
  await expoLinks.openMap(VENUE);

  const prefix = Platform.select({ ios: 'https://maps.apple.com/', android: 'geo:0,0' });
  expect(Linking.openURL).toHaveBeenCalledWith(
    `${prefix}?q=Caf%C3%A9%20%26%20Bar%2C%201%20Dock%20Road`,
  );
});

test('a link that no app handles rejects', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));

  await expect(expoLinks.openUrl('mailto:team@example.com')).rejects.toThrow('No activity found');
});

test("openSystemSettings opens the app's page", async () => {
  await expoLinks.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
