import { onlineManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, userEvent, waitFor } from '@testing-library/react-native';
import { useEffect, type ReactNode } from 'react';

import { App } from '../App';
import type { Me } from '../src/api/generated';
import { storeSession } from '../src/api/session';
import { ToastHost } from '../src/components/Toast';
import type { RootStackParamList } from '../src/constants/routes';
import { AppProviders } from '../src/context/AppProviders';
import { AuthProvider } from '../src/context/AuthProvider';
import { AppNavigationContainer } from '../src/navigations/AppNavigationContainer';
import { RootNavigator } from '../src/navigations/RootNavigator';
import { createFakeServices, type FakeServices } from './fakeServices';
import { buildConfig } from './fixtures/config';
import { buildMe } from './fixtures/me';
import { server } from './server';

export const SESSION_TOKEN = 'session-token';

const Stack = createNativeStackNavigator();

interface RenderOptions {
  /** The signed-in member, or null to start signed out. */
  member?: Me | null;
  services?: FakeServices;
  /** Rendered beside the screens, such as `<NoteSync />`. */
  hosts?: ReactNode;
}

function QueryClientProbe({ onMount }: { onMount: (queryClient: QueryClient) => void }) {
  const queryClient = useQueryClient();
  useEffect(() => onMount(queryClient), [onMount, queryClient]);
  return null;
}

async function renderInSession(
  buildTree: (services: FakeServices, children: ReactNode) => React.JSX.Element,
  { member = buildMe(), services = createFakeServices(), hosts }: RenderOptions,
) {
  if (member) await storeSession(services.tokenStore, { token: SESSION_TOKEN, member });
  if (member && !server.hasRoute('GET /me')) server.on('GET /me', member);
  if (!server.hasRoute('GET /config')) server.on('GET /config', buildConfig());

  const onMount = jest.fn<void, [QueryClient]>();
  render(
    buildTree(
      services,
      <>
        {hosts}
        <QueryClientProbe onMount={onMount} />
      </>,
    ),
  );
  await waitFor(() => expect(onMount).toHaveBeenCalled(), { interval: 5 });
  const [queryClient] = onMount.mock.calls[0]!;
  return { services, queryClient, user: userEvent.setup() };
}

/** Renders the whole app, including the socket and the background synchronization. */
export function renderApp(options: RenderOptions = {}) {
  return renderInSession(
    (services, children) => <App services={services}>{children}</App>,
    options,
  );
}

function renderNavigation(
  content: ReactNode,
  routes: { name: string; params?: object }[] | null,
  options: RenderOptions,
) {
  return renderInSession(
    (services, children) => (
      <AppProviders services={services}>
        <AuthProvider>
          <AppNavigationContainer initialState={routes ? { routes } : undefined}>
            {content}
            {children}
          </AppNavigationContainer>
        </AuthProvider>
        <ToastHost />
      </AppProviders>
    ),
    options,
  );
}

/** Renders the real navigator, opened at `name`. A tab is `('Tabs', { screen: 'Saved' })`. */
export function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
  options: RenderOptions = {},
) {
  return renderNavigation(<RootNavigator />, [{ name, params }], options);
}

/** Renders `element` as the only screen, inside the app's providers. */
export function renderComponent(element: ReactNode, options: RenderOptions = {}) {
  return renderNavigation(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Component">{() => element}</Stack.Screen>
    </Stack.Navigator>,
    null,
    options,
  );
}

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}
