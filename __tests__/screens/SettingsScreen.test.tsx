import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useEffect } from 'react';

import { AccountActions } from '../../src/components/AccountActions';
import { PhotoUploadProvider } from '../../src/components/PhotoUploadProvider';
import { showToast } from '../../src/components/Toast';
import { usePhotoUploadQueue } from '../../src/context/PhotoUploadContext';
import { addUnsyncedNote } from '../../test/addUnsyncedNote';
import { createFakeServices } from '../../test/fakeServices';
import { buildMe } from '../../test/fixtures/me';
import { pressButton } from '../../test/pressButton';
import { renderComponent, renderScreen, SESSION_TOKEN } from '../../test/render';
import { NETWORK_FAILURE, server } from '../../test/server';

function renderSettings(services = createFakeServices()) {
  return renderScreen('Settings', undefined, { services });
}

function UploadOnMount() {
  const queue = usePhotoUploadQueue();
  useEffect(() => queue.addImages('event-1', [{ uri: 'file:///a' }]), [queue]);
  return null;
}

describe('preferences', () => {
  test.each([
    ['Hide from attendee lists', 'hiddenFromLists', true],
    ['Event reminders', 'remindersEnabled', false],
    ['Community news', 'newsEnabled', false],
  ])('"%s" saves only %s', async (label, field, value) => {
    server.on('PATCH /me', buildMe({ [field]: value }));
    await renderSettings();

    await userEvent.press(screen.getByRole('switch', { name: label }));

    await waitFor(() => expect(server.getBodies('PATCH /me')).toEqual([{ [field]: value }]));
    expect(await screen.findByRole('switch', { name: label, checked: value })).toBeOnTheScreen();
  });

  test('the caption of the hide switch says where the member remains visible', async () => {
    await renderSettings();

    expect(screen.getByRole('switch', { name: 'Hide from attendee lists' })).toHaveTextContent(
      /scanned.*leaderboard.*photos.*Saved/,
    );
  });

  test('a switch reverts when its request fails', async () => {
    server.on('PATCH /me', NETWORK_FAILURE);
    await renderSettings();

    await userEvent.press(screen.getByRole('switch', { name: 'Hide from attendee lists' }));

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Hide from attendee lists' })).not.toBeChecked();
  });

  test('a denied notification permission links to the system settings', async () => {
    const services = createFakeServices();
    services.localNotifications.getPermission.mockResolvedValue('denied');
    await renderSettings(services);

    await pressButton('Turn on');

    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [/Contact the organizers/, 'mailto:organizers@example.com'],
  ['Code of conduct', 'https://example.com/conduct'],
  ['Privacy policy', 'https://example.com/privacy'],
])('%s opens the address that the server configures', async (name, expectedUrl) => {
  const { services } = await renderSettings();

  await pressButton(name);

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

describe('sign-out', () => {
  test('the session is revoked on the server', async () => {
    await renderSettings();

    await pressButton(/^Sign out/);
    await pressButton('Yes, sign out');

    await waitFor(() =>
      expect(server.getRequests('POST /auth/signout')).toMatchObject([
        { authorization: `Bearer ${SESSION_TOKEN}` },
      ]),
    );
  });

  test('an unreachable server does not prevent it', async () => {
    server.on('POST /auth/signout', NETWORK_FAILURE);
    await renderSettings();

    await pressButton(/^Sign out/);
    await pressButton('Yes, sign out');

    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });

  test('a toast with an action is hidden', async () => {
    await renderSettings();
    await act(() =>
      showToast('Removed Mei Lin', { action: { label: 'Undo', onPress: jest.fn() } }),
    );
    await screen.findByRole('button', { name: 'Undo' });

    await pressButton(/^Sign out/);
    await pressButton('Yes, sign out');

    await screen.findByRole('button', { name: 'Send me a code' });
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('a keychain error does not leave the notes or reminders behind', async () => {
    await addUnsyncedNote();
    const { services } = await renderSettings();
    services.tokenStore.clearToken.mockRejectedValue(new Error('Keychain unavailable'));

    await pressButton(/^Sign out/);
    await pressButton('Yes, sign out');

    await waitFor(() => expect(services.pushGateway.unregister).toHaveBeenCalledTimes(1));
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  test('the confirmation warns about unfinished photo uploads', async () => {
    server.hold('POST /events/:id/photos');
    const { user } = await renderComponent(
      <PhotoUploadProvider>
        <UploadOnMount />
        <AccountActions />
      </PhotoUploadProvider>,
    );

    await user.press(screen.getByRole('button', { name: /^Sign out/ }));

    expect(screen.getByText(/1 photo hasn't finished uploading/)).toBeOnTheScreen();
  });

  test('the confirmation warns about unsynced notes', async () => {
    await addUnsyncedNote();
    await renderSettings();

    await pressButton(/^Sign out/);

    expect(screen.getByText(/1 note hasn't synced yet/)).toBeOnTheScreen();
  });
});

test('a failed deletion keeps the session and says why', async () => {
  server.on('DELETE /me', NETWORK_FAILURE);
  const { services } = await renderSettings();

  await pressButton('Delete account');
  await pressButton('Delete my account');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).toBe(SESSION_TOKEN);
});

describe.each([
  ['sign-out', /^Sign out/, 'Yes, sign out'],
  ['deletion', 'Delete account', 'Delete my account'],
])('%s', (_, action, confirmation) => {
  async function endSession() {
    server.on('DELETE /me', null);
    await addUnsyncedNote();
    const { services } = await renderSettings();
    services.imagePicker.deleteAllFiles.mockClear();
    await pressButton(action);
    await pressButton(confirmation);
    await screen.findByLabelText('Email');
    return services;
  }

  test('clears the token, the cache and the note queue', async () => {
    const { tokenStore } = await endSession();

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
    expect(await tokenStore.getToken()).toBeNull();
  });

  test('deletes the viewed and the picked images', async () => {
    const { imagePicker } = await endSession();

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
    expect(imagePicker.deleteAllFiles).toHaveBeenCalledTimes(1);
  });

  test('removes the reminders', async () => {
    const { pushGateway } = await endSession();

    await waitFor(() => expect(pushGateway.unregister).toHaveBeenCalledTimes(1));
  });
});
