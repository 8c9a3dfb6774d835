import type { BackgroundRefresh } from './backgroundRefresh';
import type { ScreenBrightness } from './brightness';
import type { Calendar } from './calendar';
import type { GoogleSignIn } from './googleSignIn';
import type { Haptics } from './haptics';
import type { ImagePicker } from './imagePicker';
import type { Links } from './links';
import type { LocalNotifications } from './localNotifications';
import type { PushGateway } from './pushGateway';
import type { QrScanner } from './qrScanner';
import type { TokenStore } from './tokenStore';

/** Every device capability that the app uses. An entry point passes one set to `App`. */
export interface Services {
  backgroundRefresh: BackgroundRefresh;
  brightness: ScreenBrightness;
  calendar: Calendar;
  googleSignIn: GoogleSignIn;
  haptics: Haptics;
  imagePicker: ImagePicker;
  links: Links;
  localNotifications: LocalNotifications;
  pushGateway: PushGateway;
  qrScanner: QrScanner;
  tokenStore: TokenStore;
}
