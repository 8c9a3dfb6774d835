import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { httpClient, setApiUrl, setSessionToken } from '../src/api/client';
import { clearNoteQueue } from '../src/api/notes/noteQueue';
import { clearPersistedQueries } from '../src/api/cache/queryPersistence';
import { buildMe } from './fixtures/me';
import { server } from './server';

configure({ asyncUtilTimeout: 10_000 });

// act() runs an update's effects at once. Inside a user event's asynchronous act(), a second one
// can close React's queue early, and the next update then warns.
notifyManager.setNotifyFunction((notify) => {
  const isInsideAct = Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT') === true;
  if (isInsideAct) notify();
  else act(notify);
});

// A finished mutation is collected after five minutes, and that timer would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

// Node's FormData would turn a `{uri, name, type}` file part into a string.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

type FormPart = { fieldName: string; string?: string; uri?: string; name?: string; type?: string };

function toFormEntry({ fieldName, string, uri, name, type }: FormPart) {
  return [fieldName, string ?? { uri, name, type }];
}

// Node cannot send React Native's file parts, so the server receives the form's entries as JSON.
httpClient.interceptors.request.use(
  (request) => {
    if (request.data instanceof FormData) {
      const parts = (request.data as unknown as { getParts(): FormPart[] }).getParts();
      request.data = Object.fromEntries(parts.map(toFormEntry));
      request.headers.setContentType('application/json');
    }
    return request;
  },
  null,
  { synchronous: true },
);

beforeAll(async () => {
  // Real responses and timers update the app at any time, so tests wait with `findBy` and
  // `waitFor`. React requires act() around every update only while this flag is set.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  httpClient.defaults.proxy = false;
  setApiUrl(await server.start());
});

beforeEach(() => {
  AppState.currentState = 'active';
});

afterEach(async () => {
  cleanup();
  server.reset();
  setSessionToken(null);
  onlineManager.setOnline(true);
  await clearNoteQueue(buildMe().id);
  await clearPersistedQueries();
  await AsyncStorage.clear();
});

afterAll(() => server.stop());
