import { Platform } from 'react-native';

import { setSessionToken } from '../../../src/api/client';
import {
  startNotifications,
  stopNotifications,
  syncNotificationsInBackground,
} from '../../../src/api/notifications/notificationSync';
import { clearSession, storeSession } from '../../../src/api/session';
import { createFakeServices } from '../../../test/fakeServices';
import { buildMe } from '../../../test/fixtures/me';
import { buildNotification, buildReminder } from '../../../test/fixtures/notifications';
import { createErrorReply, server } from '../../../test/server';

/** Leaves the session in storage only, as in a process that the system has just started. */
async function createSignedInServices() {
  const services = createFakeServices();
  await storeSession(services.tokenStore, { token: 'stored-token', member: buildMe() });
  setSessionToken(null);
  return services;
}

beforeEach(() => {
  server.on('PUT /me/device-token', null);
  server.on('GET /notifications', { items: [], nextCursor: null });
  server.on('GET /me/reminders', { items: [buildReminder()] });
});

test('an installation registers the same token every time', async () => {
  const services = createFakeServices();

  await startNotifications(services);
  await startNotifications(services);

  const body = { token: await services.pushGateway.getToken(), platform: Platform.OS };
  expect(server.getBodies('PUT /me/device-token')).toEqual([body, body]);
});

test('starting enables the background task', async () => {
  const services = createFakeServices();

  await startNotifications(services);

  expect(services.backgroundRefresh.enable).toHaveBeenCalledTimes(1);
});

test('stopping removes reminders even when disabling the background task fails', async () => {
  const services = createFakeServices();
  services.backgroundRefresh.disable.mockRejectedValue(new Error('Task not found'));

  await stopNotifications(services);

  expect(services.pushGateway.unregister).toHaveBeenCalledTimes(1);
});

describe('the background task', () => {
  test('makes no request without a session', async () => {
    await syncNotificationsInBackground(createFakeServices());

    expect(server.getRequests('GET /notifications')).toEqual([]);
  });

  test('schedules reminders with the stored session', async () => {
    const services = await createSignedInServices();

    await syncNotificationsInBackground(services);

    expect(server.getRequests('GET /me/reminders')[0]?.authorization).toBe('Bearer stored-token');
    expect(services.localNotifications.schedule).toHaveBeenCalledTimes(1);
  });

  test('shows what arrived since its last run', async () => {
    const services = await createSignedInServices();
    await syncNotificationsInBackground(services);
    server.on('GET /notifications', { items: [buildNotification()], nextCursor: null });

    await syncNotificationsInBackground(services);

    expect(services.localNotifications.show).toHaveBeenCalledTimes(1);
  });

  test('schedules nothing when the member signs out during its requests', async () => {
    const services = await createSignedInServices();
    server.on('GET /me/reminders', async () => {
      await clearSession(services.tokenStore);
      return { items: [buildReminder()] };
    });

    await syncNotificationsInBackground(services);

    expect(services.localNotifications.schedule).not.toHaveBeenCalled();
  });

  test("keeps the next member's notifications after a refusal of the earlier session", async () => {
    const services = await createSignedInServices();
    server.on('GET /me/reminders', () => {
      setSessionToken('next-token');
      return createErrorReply(401, 'unauthenticated');
    });

    await syncNotificationsInBackground(services);

    expect(services.pushGateway.unregister).not.toHaveBeenCalled();
  });

  test('keeps the notifications while the keychain is unreadable', async () => {
    const services = await createSignedInServices();
    services.tokenStore.getToken.mockRejectedValue(new Error('Locked'));

    await expect(syncNotificationsInBackground(services)).rejects.toThrow('Locked');

    expect(services.pushGateway.unregister).not.toHaveBeenCalled();
  });

  test('keeps the scheduled reminders when the server fails', async () => {
    const services = await createSignedInServices();
    await syncNotificationsInBackground(services);
    server.on('GET /me/reminders', createErrorReply(503, 'unavailable'));

    await expect(syncNotificationsInBackground(services)).rejects.toThrow('503');

    expect(services.localNotifications.cancel).not.toHaveBeenCalled();
  });

  test.each([
    [403, 'account_suspended'],
    [401, 'unauthenticated'],
  ])('stops the notifications after %i %s', async (status, code) => {
    const services = await createSignedInServices();
    server.on('GET /me/reminders', createErrorReply(status, code));

    await syncNotificationsInBackground(services);

    expect(services.pushGateway.unregister).toHaveBeenCalledTimes(1);
  });
});
