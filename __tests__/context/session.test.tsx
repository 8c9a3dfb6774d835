import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { App } from '../../App';
import { setSessionToken } from '../../src/api/client';
import { getMe } from '../../src/api/generated';
import { readDrafts } from '../../src/api/notes/noteStorage';
import { storeSession } from '../../src/api/session';
import { addUnsyncedNote, UNSYNCED_NOTE } from '../../test/addUnsyncedNote';
import { setAppState } from '../../test/appState';
import { createFakeServices } from '../../test/fakeServices';
import { buildMe } from '../../test/fixtures/me';
import { renderApp, SESSION_TOKEN } from '../../test/render';
import { createErrorReply, NETWORK_FAILURE, Reply, server } from '../../test/server';

const UNAUTHENTICATED = createErrorReply(401, 'unauthenticated');
const SUSPENDED = createErrorReply(403, 'account_suspended');

test('a stored session opens Events before the server answers', async () => {
  server.hold('GET /me');

  await renderApp();

  expect(screen.getByRole('button', { name: 'Events' })).toBeSelected();
});

test('requests carry the stored token', async () => {
  await renderApp();

  await waitFor(() =>
    expect(server.getRequests('GET /me')[0]?.authorization).toBe(`Bearer ${SESSION_TOKEN}`),
  );
});

test('a token left from an earlier installation is not a session', async () => {
  const services = createFakeServices();
  await services.tokenStore.setToken('old-token');

  await renderApp({ member: null, services });

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

test('a launch deletes the picked images of an earlier run', async () => {
  const { services } = await renderApp();

  expect(services.imagePicker.deleteAllFiles).toHaveBeenCalledTimes(1);
});

test('a network error keeps the session', async () => {
  server.on('GET /me', NETWORK_FAILURE);
  await renderApp();

  await act(() => expect(getMe()).rejects.toThrow());

  expect(screen.getByRole('button', { name: 'Events' })).toBeSelected();
});

test('a 401 from a proxy keeps the session', async () => {
  server.on('GET /me', new Reply(401));
  await renderApp();

  await act(() => expect(getMe()).rejects.toThrow());

  expect(screen.getByRole('button', { name: 'Events' })).toBeSelected();
});

describe('an unreadable keychain', () => {
  const services = createFakeServices();

  beforeEach(() => services.tokenStore.getToken.mockRejectedValueOnce(new Error('Locked')));

  test('at a background launch is read again in the foreground', async () => {
    setAppState('background');
    await storeSession(services.tokenStore, { token: SESSION_TOKEN, member: buildMe() });
    render(<App services={services} />);
    await waitFor(() => expect(services.tokenStore.getToken).toHaveBeenCalled());

    setAppState('active');

    expect(await screen.findByRole('button', { name: 'Events' })).toBeSelected();
  });

  test('in the foreground opens Sign-in', async () => {
    await renderApp({ services });

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });
});

describe('expiry', () => {
  test('a 401 drops the token and shows the notice', async () => {
    server.on('GET /me', UNAUTHENTICATED);

    const { services } = await renderApp();

    expect(await screen.findByText("You've been signed out")).toBeOnTheScreen();
    expect(await services.tokenStore.getToken()).toBeNull();
  });

  test('the viewed images are deleted', async () => {
    server.on('GET /me', UNAUTHENTICATED);

    await renderApp();

    await waitFor(() => expect(Image.clearDiskCache).toHaveBeenCalled());
  });

  test('unsynced notes are kept', async () => {
    await addUnsyncedNote();
    server.on('GET /me', UNAUTHENTICATED);

    await renderApp();

    await screen.findByText("You've been signed out");
    expect(await readDrafts(buildMe().id)).toMatchObject([{ text: UNSYNCED_NOTE }]);
  });

  test('a 401 for an earlier token does not end the current session', async () => {
    const releaseResponse = server.hold('GET /me');
    const { queryClient } = await renderApp();
    await waitFor(() => expect(server.getRequests('GET /me')).toHaveLength(1));
    setSessionToken('newer-token');

    releaseResponse(UNAUTHENTICATED);

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(screen.getByRole('button', { name: 'Events' })).toBeSelected();
  });
});

describe('suspension', () => {
  beforeEach(() => server.on('GET /me', SUSPENDED));

  test("the notice offers the organizers' contact, sign-out and deletion", async () => {
    await renderApp();

    expect(await screen.findByText('organizers@example.com')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Sign out/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
  });

  test('scheduled reminders are cancelled', async () => {
    const { services } = await renderApp();

    await waitFor(() => expect(services.pushGateway.unregister).toHaveBeenCalled());
  });

  test('a reinstated member returns to Events at the next refresh', async () => {
    const { queryClient } = await renderApp();
    await screen.findByText('Your account is suspended');
    server.on('GET /me', buildMe());

    await act(() => queryClient.refetchQueries());

    expect(await screen.findByRole('button', { name: 'Events' })).toBeSelected();
  });
});
