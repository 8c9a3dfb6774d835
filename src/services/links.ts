import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

interface Venue {
  venueName: string;
  venueAddress: string;
  lat: number | null;
  lng: number | null;
}

/** Each method rejects when no installed app handles the link. */
export interface Links {
  openUrl(url: string): Promise<void>;
  openMap(venue: Venue): Promise<void>;
  openSystemSettings(): Promise<void>;
}

function buildMapUrl({ venueName, venueAddress, lat, lng }: Venue): string {
  const isIos = Platform.OS === 'ios';
  if (lat === null || lng === null) {
    const query = encodeURIComponent([venueName, venueAddress].filter(Boolean).join(', '));
    return isIos ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`;
  }
  const coordinates = `${lat},${lng}`;
  return isIos
    ? `https://maps.apple.com/?ll=${coordinates}&q=${encodeURIComponent(venueName || coordinates)}`
    : `geo:${coordinates}?q=${coordinates}`;
}

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const expoLinks: Links = {
  openUrl,
  openMap: (venue) => openUrl(buildMapUrl(venue)),
  openSystemSettings: () => Linking.openSettings(),
};
