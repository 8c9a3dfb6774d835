import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { App } from './App';
import { setApiUrl } from './src/api/client';
import { trackConnectivity } from './src/api/connectivity';
import { syncNotificationsInBackground } from './src/api/notifications/notificationSync';
import type { Services } from './src/services/types';

interface StartOptions {
  apiUrl: string;
  services: Services;
  /** Rendered above the screens, inside the app's providers. */
  overlay?: ReactNode;
}

export function startApp({ apiUrl, services, overlay }: StartOptions): void {
  void preventAutoHideAsync();
  setApiUrl(apiUrl);
  trackConnectivity();
  services.backgroundRefresh.defineTask(() => syncNotificationsInBackground(services));
  registerRootComponent(() => <App services={services}>{overlay}</App>);
}
