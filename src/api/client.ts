import { create } from 'axios';

import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

client.setConfig({ axios: httpClient });

let authorization: string | null = null;

httpClient.interceptors.request.use(
  (request) => {
    if (authorization) request.headers.setAuthorization(authorization);
    return request;
  },
  null,
  { synchronous: true },
);

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl.replace(/\/+$/, '');
}

/** Returns the absolute URL of `path`, which starts with a slash. */
export function buildApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function setSessionToken(token: string | null): void {
  authorization = token && `Bearer ${token}`;
}

/** Returns the headers that authenticate a request which bypasses axios, such as an image's. */
export function getAuthHeaders(): Record<string, string> {
  return authorization ? { Authorization: authorization } : {};
}

/** Returns an expo-image source for a photo path of the API, which requires the session. */
export function getImageSource(path: string) {
  return { uri: buildApiUrl(path), headers: getAuthHeaders() };
}
