import * as Notifications from 'expo-notifications';

import { expoPushGateway } from '../../src/services/pushGateway';

const mockSubscription = { remove: jest.fn() };

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => mockSubscription),
}));

const notification = {
  request: { identifier: 'news:1', content: { title: 'Title', body: 'Body', data: {} } },
} as Notifications.Notification;

test('registering shows notifications in the foreground', async () => {
  await expoPushGateway.register('installation-id');

  const [handler] = jest.mocked(Notifications.setNotificationHandler).mock.lastCall!;
  expect(await handler!.handleNotification(notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('the installation keeps its token after unregistering', async () => {
  await expoPushGateway.register('installation-id');

  await expoPushGateway.unregister();

  expect(await expoPushGateway.getToken()).toBe('installation-id');
});

test('unregistering removes scheduled and delivered notifications', async () => {
  await expoPushGateway.unregister();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('onMessage reports a received notification', () => {
  const handler = jest.fn();
  expoPushGateway.onMessage(handler);
  const [listener] = jest.mocked(Notifications.addNotificationReceivedListener).mock.lastCall!;

  listener(notification);

  expect(handler).toHaveBeenCalledWith({
    key: 'news:1',
    title: 'Title',
    body: 'Body',
    eventId: null,
  });
});

test('unsubscribing removes the listener', () => {
  const unsubscribe = expoPushGateway.onMessage(jest.fn());

  unsubscribe();

  expect(mockSubscription.remove).toHaveBeenCalledTimes(1);
});
