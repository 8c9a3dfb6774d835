import type { Page } from '@playwright/test';

import type { PushMessage } from '../src/services/pushMessage';
import { getDeviceCalls, setPermission } from './device';
import type { Api, TestMember } from './harness/api';
import { pressButton } from './harness/navigation';
import { expect, test } from './harness/test';

async function listMessages(page: Page, method: 'show' | 'schedule'): Promise<PushMessage[]> {
  const calls = await getDeviceCalls(page, `localNotifications.${method}`);
  return calls.map(([message]) => message as PushMessage);
}

async function listPushKinds(api: Api, member: TestMember): Promise<string[]> {
  const path = `/dev/pushes?memberId=${member.id}`;
  const { items } = await api.send<{ items: { kind: string }[] }>('GET', path);
  return items.map(({ kind }) => kind);
}

async function advanceClock(api: Api, minutes: number): Promise<void> {
  await api.send('POST', '/dev/clock', { data: { advanceSeconds: minutes * 60 } });
}

async function registerForEvent(page: Page, event: { title: string }): Promise<void> {
  await page.getByText(event.title).click();
  await pressButton(page, 'Register');
}

test('acceptance check 11: one reminder arrives 5 minutes after registering 2h 5m ahead', async ({
  api,
  openApp,
}) => {
  const ana = await api.createMember('Ana Cruz');
  const event = await api.createEvent({ startsInMinutes: 125 });
  const page = await openApp(ana);
  await registerForEvent(page, event);
  await expect.poll(() => listMessages(page, 'schedule')).not.toEqual([]);
  const [scheduledReminder] = await listMessages(page, 'schedule');
  await advanceClock(api, 4);
  expect(await listPushKinds(api, ana)).toEqual([]);

  await advanceClock(api, 1);
  await expect.poll(() => listMessages(page, 'show')).toHaveLength(1);
  await advanceClock(api, 1);
  await pressButton(page, 'Back');
  await pressButton(page, 'Notifications, new');

  await expect(page.getByText(scheduledReminder!.body)).toBeVisible();
  expect(await listPushKinds(api, ana)).toEqual(['reminder']);
  expect(await listMessages(page, 'show')).toEqual([scheduledReminder]);
  expect(await getDeviceCalls(page, 'localNotifications.cancel')).toEqual([
    [scheduledReminder!.key],
  ]);
});

test('the first registration asks for permission and then schedules both reminders', async ({
  api,
  openApp,
}) => {
  const event = await api.createEvent();
  const page = await openApp(await api.createMember('Ana Cruz'));
  await expect(page.getByText(event.title)).toBeVisible();
  await setPermission(page, 'notifications', 'requestable');

  await registerForEvent(page, event);
  await pressButton(page, 'Turn on notifications');

  await expect
    .poll(async () => new Set((await listMessages(page, 'schedule')).map(({ key }) => key)).size)
    .toBe(2);
});

test('a cancelled event removes its reminders and its notice opens the event', async ({
  api,
  openApp,
}) => {
  const ana = await api.createMember('Ana Cruz');
  const event = await api.createEvent({ description: 'Bring a laptop.' });
  await api.registerMembers(event, ana);
  const page = await openApp(ana);
  await expect.poll(() => listMessages(page, 'schedule')).not.toEqual([]);

  await api.send('PATCH', `/dev/events/${event.id}`, { data: { isCancelled: true } });
  await advanceClock(api, 1);
  await expect.poll(() => listMessages(page, 'show')).toHaveLength(1);
  const [notice] = await listMessages(page, 'show');
  await page.evaluate((message) => window.previewDevice.tapNotification(message), notice!);

  await expect(page.getByText('Bring a laptop.')).toBeVisible();
  await expect.poll(() => getDeviceCalls(page, 'localNotifications.cancel')).toHaveLength(2);
});

test('news sent while offline is shown on return and clears from the bell once read', async ({
  api,
  openApp,
}) => {
  const organizer = await api.createOrganizer('Priya Raman');
  const page = await openApp(await api.createMember('Ana Cruz'));
  await pressButton(page, 'Notifications');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  const news = { id: crypto.randomUUID(), title: 'New venue', body: 'We move in March.' };
  await api.send('POST', '/organizer/news', { as: organizer, data: news });

  await page.context().setOffline(false);
  await pressButton(page, 'Notifications, new');
  await expect(page.getByText(news.body)).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
  expect(await listMessages(page, 'show')).toMatchObject([{ title: news.title }]);
});
