import * as Notifications from 'expo-notifications';

import { expoLocalNotifications } from '../../src/services/localNotifications';

const MESSAGE = { key: 'reminder:1', title: 'Title', body: 'Body', eventId: 'event-1' };
const CONTENT = { title: 'Title', body: 'Body', sound: true, data: { eventId: 'event-1' } };
const RESPONSE = { notification: { request: { identifier: 'reminder:1', content: CONTENT } } };

let mockLastResponse: object | null;
let mockHasChannel: boolean;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: async () => (mockHasChannel = true),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  requestPermissionsAsync: async () => ({ granted: mockHasChannel, canAskAgain: true }),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

beforeEach(() => {
  mockLastResponse = null;
  mockHasChannel = false;
});

test('a permission that cannot be requested again is denied', async () => {
  expect(await expoLocalNotifications.getPermission()).toBe('denied');
});

test('the channel exists before the permission prompt', async () => {
  expect(await expoLocalNotifications.requestPermission()).toBe('granted');
});

test("show presents at once under the message's key", async () => {
  await expoLocalNotifications.show(MESSAGE);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder:1',
    content: CONTENT,
    trigger: { channelId: 'default' },
  });
});

test('schedule uses a date trigger', async () => {
  const dueAt = new Date('2027-03-24T16:30:00Z');

  await expoLocalNotifications.schedule(MESSAGE, dueAt);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder:1',
    content: CONTENT,
    trigger: { type: 'date', date: dueAt, channelId: 'default' },
  });
});

test('cancel removes the notification that has the key', async () => {
  await expoLocalNotifications.cancel('reminder:1');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder:1');
});

test('the tap that launched the app is reported the first time only', () => {
  mockLastResponse = RESPONSE;
  const handler = jest.fn();

  expoLocalNotifications.onTap(handler);
  expoLocalNotifications.onTap(handler);

  expect(handler.mock.calls).toEqual([[MESSAGE]]);
});

test('a tap while the app runs is not reported again to a later subscriber', () => {
  const handler = jest.fn();
  expoLocalNotifications.onTap(handler);
  const [listener] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock
    .lastCall!;

  mockLastResponse = RESPONSE;
  listener(RESPONSE as unknown as Notifications.NotificationResponse);
  expoLocalNotifications.onTap(handler);

  expect(handler.mock.calls).toEqual([[MESSAGE]]);
});
