import { act, screen, waitFor } from '@testing-library/react-native';

import { useUpdateMe } from '../../src/api/me';
import { useRegisterForEvent } from '../../src/api/registrations';
import { Button } from '../../src/components/Button';
import { NotificationSync } from '../../src/components/NotificationSync';
import type { PermissionStatus } from '../../src/services/permission';
import { createFakeServices } from '../../test/fakeServices';
import { buildEvent } from '../../test/fixtures/events';
import { buildMe } from '../../test/fixtures/me';
import { buildNotification, buildReminder } from '../../test/fixtures/notifications';
import { pressButton } from '../../test/pressButton';
import { renderApp, renderComponent } from '../../test/render';
import { createErrorReply, server } from '../../test/server';

const REMINDER = buildReminder();
const NEWS = buildNotification({ isRead: true });

function Actions() {
  const registration = useRegisterForEvent();
  const update = useUpdateMe();
  return (
    <>
      <Button
        label={registration.isSuccess ? 'Registered' : 'Register'}
        onPress={() => registration.mutate('event-1')}
      />
      <Button
        label="Turn off reminders"
        onPress={() => update.mutate({ remindersEnabled: false })}
      />
    </>
  );
}

async function renderSync(permission: PermissionStatus = 'granted') {
  const services = createFakeServices();
  const { getPermission, requestPermission } = services.localNotifications;
  getPermission.mockResolvedValue(permission);
  requestPermission.mockImplementation(async () => {
    getPermission.mockResolvedValue('granted');
    return 'granted';
  });
  const { queryClient } = await renderComponent(<Actions />, {
    services,
    hosts: <NotificationSync />,
  });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { services, device: services.localNotifications };
}

beforeEach(() => {
  server.on('PUT /me/device-token', null);
  server.on('GET /notifications', { items: [NEWS], nextCursor: null });
  server.on('GET /me/reminders', { items: [REMINDER] });
  server.on('POST /events/event-1/register', { state: 'registered' });
});

describe('reminders', () => {
  test('launching registers the device', async () => {
    await renderSync();

    await waitFor(() => expect(server.getRequests('PUT /me/device-token')).toHaveLength(1));
  });

  test('registering for an event schedules its reminder', async () => {
    server.on('GET /me/reminders', { items: [] });
    const { device } = await renderSync();
    server.on('GET /me/reminders', { items: [REMINDER] });

    await pressButton('Register');

    await waitFor(() => expect(device.schedule).toHaveBeenCalled());
  });

  test('turning reminders off cancels them', async () => {
    const { device } = await renderSync();
    await waitFor(() => expect(device.schedule).toHaveBeenCalled());
    server.on('PATCH /me', buildMe({ remindersEnabled: false }));
    server.on('GET /me/reminders', { items: [] });

    await pressButton('Turn off reminders');

    await waitFor(() => expect(device.cancel).toHaveBeenCalledWith(REMINDER.key));
  });

  test('a suspension removes them', async () => {
    const { services } = await renderSync();
    server.on('POST /events/event-1/register', createErrorReply(403, 'account_suspended'));

    await pressButton('Register');

    await waitFor(() => expect(services.pushGateway.unregister).toHaveBeenCalled());
  });
});

describe('the permission sheet', () => {
  test('does not open before a registration', async () => {
    await renderSync('requestable');

    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });

  test('schedules the reminders once accepted', async () => {
    const { device } = await renderSync('requestable');
    await pressButton('Register');

    await pressButton('Turn on notifications');

    await waitFor(() => expect(device.schedule).toHaveBeenCalled());
  });

  test('does not use up the system prompt on Not now', async () => {
    const { device } = await renderSync('requestable');
    await pressButton('Register');

    await pressButton('Not now');

    expect(device.requestPermission).not.toHaveBeenCalled();
  });

  test('does not open again after a restart', async () => {
    await renderSync('requestable');
    await pressButton('Register');
    await pressButton('Not now');
    screen.unmount();
    await renderSync('requestable');

    await pressButton('Register');
    await screen.findByText('Registered');

    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });
});

describe('a tap', () => {
  test('on a reminder that launches the app opens its event', async () => {
    server.on('GET /events/event-1', buildEvent({ id: 'event-1', description: 'Bring a laptop.' }));
    const services = createFakeServices();
    services.localNotifications.onTap = (handler) => {
      handler(REMINDER);
      return () => undefined;
    };

    await renderApp({ services });

    expect(await screen.findByText('Bring a laptop.')).toBeOnTheScreen();
  });

  test("while another event is open carries none of that event's state over", async () => {
    server.on('GET /events/open', buildEvent({ id: 'open', description: 'Already open.' }));
    const event = buildEvent({ id: 'event-1', registrationState: 'registered' });
    server.on('GET /events', { items: [event], nextCursor: null });
    server.on('GET /events/event-1', event);
    const { services } = await renderApp();
    await screen.findByText(event.title);
    act(() => services.localNotifications.emitTap({ ...REMINDER, eventId: 'open' }));
    await screen.findByText('Already open.');

    act(() => services.localNotifications.emitTap(REMINDER));

    await screen.findByText(event.description);
    expect(services.haptics.playSuccess).not.toHaveBeenCalled();
  });

  test('on news opens the inbox', async () => {
    const { services } = await renderApp();

    act(() => services.localNotifications.emitTap(NEWS));

    expect(await screen.findByText(NEWS.body)).toBeOnTheScreen();
  });
});
