import {
  scheduleReminders,
  showMissedNotifications,
  showNotification,
} from '../../../src/api/notifications/notificationDelivery';
import { createFakeServices } from '../../../test/fakeServices';
import { buildNotification, buildReminder } from '../../../test/fixtures/notifications';

const NOW = '2027-03-24T12:00:00Z';
const DUE_AT = '2027-03-24T16:30:00Z';
const REMINDER = buildReminder({ dueAt: DUE_AT });
const SERVER_REMINDER = buildNotification({
  key: REMINDER.key,
  kind: 'reminder',
  createdAt: DUE_AT,
});

let device = createFakeServices().localNotifications;

const setClock = (time: string) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
const listKeys = (method: jest.Mock) => method.mock.calls.map(([message]) => message.key);

beforeEach(() => {
  device = createFakeServices().localNotifications;
  setClock(NOW);
});

describe('showing', () => {
  test('the first inbox of a device is not shown', async () => {
    await showMissedNotifications(device, [buildNotification()]);

    expect(device.show).not.toHaveBeenCalled();
  });

  test('missed notifications are shown oldest first', async () => {
    await showMissedNotifications(device, []);

    await showMissedNotifications(device, [
      buildNotification({ key: 'newer' }),
      buildNotification({ key: 'older' }),
    ]);

    expect(listKeys(device.show)).toEqual(['older', 'newer']);
  });

  test('a notification that socket and inbox report at the same time is shown once', async () => {
    await showMissedNotifications(device, []);
    const news = buildNotification();

    await Promise.all([showNotification(device, news), showMissedNotifications(device, [news])]);

    expect(listKeys(device.show)).toEqual([news.key]);
  });

  test.each([
    ['read on another device', { isRead: true }],
    ['older than three days', { createdAt: '2027-03-21T11:59:00Z' }],
    ['a reminder older than an hour', { kind: 'reminder', createdAt: '2027-03-24T10:59:00Z' }],
  ] as const)('a missed notification that is %s is not shown', async (_, overrides) => {
    await showMissedNotifications(device, []);

    await showMissedNotifications(device, [buildNotification(overrides)]);

    expect(device.show).not.toHaveBeenCalled();
  });

  test('nothing is shown without the permission', async () => {
    device.getPermission.mockResolvedValue('denied');

    await showNotification(device, buildNotification());

    expect(device.show).not.toHaveBeenCalled();
  });
});

describe('scheduling', () => {
  test('a reminder is scheduled for its due time', async () => {
    const { key, title, body, eventId } = REMINDER;

    await scheduleReminders(device, [REMINDER]);

    expect(device.schedule.mock.calls).toEqual([[{ key, title, body, eventId }, new Date(DUE_AT)]]);
  });

  test("a moved event's reminder replaces the old one", async () => {
    await scheduleReminders(device, [REMINDER]);

    await scheduleReminders(device, [buildReminder({ key: 'reminder:friday' })]);

    expect(device.cancel.mock.calls).toEqual([[REMINDER.key]]);
    expect(listKeys(device.schedule)).toEqual([REMINDER.key, 'reminder:friday']);
  });

  test('a reminder that is already due on the device is not scheduled', async () => {
    await scheduleReminders(device, [buildReminder({ dueAt: NOW })]);

    expect(device.schedule).not.toHaveBeenCalled();
  });

  test('at most 60 reminders are scheduled', async () => {
    const reminders = Array.from({ length: 61 }, (_, index) => buildReminder({ key: `${index}` }));

    await scheduleReminders(device, reminders);

    expect(device.schedule).toHaveBeenCalledTimes(60);
  });

  test('nothing is scheduled without the permission', async () => {
    device.getPermission.mockResolvedValue('requestable');

    await scheduleReminders(device, [REMINDER]);

    expect(device.schedule).not.toHaveBeenCalled();
  });
});

describe('a reminder that both the device and the server send', () => {
  test('is not shown again after the device has fired it', async () => {
    await scheduleReminders(device, [REMINDER]);
    setClock(DUE_AT);

    await scheduleReminders(device, []);
    await showNotification(device, SERVER_REMINDER);

    expect(device.show).not.toHaveBeenCalled();
    expect(device.cancel).not.toHaveBeenCalled();
  });

  test("is cancelled on the device when the server's arrives first", async () => {
    await scheduleReminders(device, [REMINDER]);

    await showNotification(device, SERVER_REMINDER);

    expect(device.cancel.mock.calls).toEqual([[REMINDER.key]]);
    expect(listKeys(device.show)).toEqual([REMINDER.key]);
  });

  test("is not scheduled after the server's was shown", async () => {
    await showNotification(device, SERVER_REMINDER);

    await scheduleReminders(device, [REMINDER]);

    expect(device.schedule).not.toHaveBeenCalled();
  });
});
