import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { startApp } from '../startApp';
import { createDevServices } from './services/createDevServices';
import { TestLogins } from './TestLogins';

declare global {
  interface Window {
    /** Set by Playwright, whose workers share one exported preview but not one server. */
    previewApiUrl?: string;
  }
}

/** The API runs on the computer that serves the bundle. */
function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8000';
  if (Platform.OS === 'web')
    return window.previewApiUrl ?? `http://${window.location.hostname}:${port}`;
  const [host] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  return `http://${host}:${port}`;
}

const apiUrl = getApiUrl();

startApp({ apiUrl, services: createDevServices(apiUrl), overlay: createElement(TestLogins) });
