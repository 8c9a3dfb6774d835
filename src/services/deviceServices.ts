import { expoBackgroundRefresh } from './backgroundRefresh';
import { expoBrightness } from './brightness';
import { expoCalendar } from './calendar';
import { expoHaptics } from './haptics';
import { expoImagePicker } from './imagePicker';
import { expoLinks } from './links';
import { expoLocalNotifications } from './localNotifications';
import { expoPushGateway } from './pushGateway';
import { expoQrScanner } from './qrScanner';
import { expoTokenStore } from './tokenStore';
import type { Services } from './types';

/** Omits Google sign-in, whose package throws on import where its native module is absent. */
export const deviceServices: Omit<Services, 'googleSignIn'> = {
  backgroundRefresh: expoBackgroundRefresh,
  brightness: expoBrightness,
  calendar: expoCalendar,
  haptics: expoHaptics,
  imagePicker: expoImagePicker,
  links: expoLinks,
  localNotifications: expoLocalNotifications,
  pushGateway: expoPushGateway,
  qrScanner: expoQrScanner,
  tokenStore: expoTokenStore,
};
