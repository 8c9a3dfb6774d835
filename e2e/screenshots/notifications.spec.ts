import { setPermission } from '../device';
import { pressButton } from '../harness/navigation';
import { captureAfterText, captureScreen, captureSkeleton } from '../harness/screenshot';
import { expect, test } from '../harness/test';
import { reloadWithoutCache } from './helpers';

const NEWS = {
  title: 'Spring season: a bigger venue and three new workshop series',
  body: 'From March we meet at Canal Yard, which has 300 seats, step-free access and far better Wi-Fi. Proposals for talks and workshops are open until the end of the month, so tell us what you are building.',
};

test('inbox', async ({ api, openApp }) => {
  const alex = await api.createMember('Alex Moreno');
  const organizer = await api.createOrganizer('Priya Raman');
  const page = await openApp(alex);
  await pressButton(page, 'Notifications');
  await captureAfterText(page, 'Nothing here yet', 'inbox-empty');

  const talk = await api.createEvent({ startsInMinutes: 125, location: 'Foundry Hall' });
  const social = await api.createEvent({ title: 'Demo night and drinks' });
  await api.registerMembers(talk, alex);
  await api.registerMembers(social, alex);
  await api.send('PATCH', `/dev/events/${social.id}`, { data: { isCancelled: true } });
  await api.send('POST', '/organizer/news', {
    as: organizer,
    data: { id: crypto.randomUUID(), ...NEWS },
  });
  await api.send('POST', '/dev/clock', { data: { advanceSeconds: 300 } });
  await expect(page.getByText('New', { exact: true })).toHaveCount(3);
  await captureScreen(page, 'inbox');

  await pressButton(page, 'Back');
  await pressButton(page, 'Notifications');
  await page.context().setOffline(true);
  await captureScreen(page, 'inbox-offline');
});

test('inbox before it has loaded', async ({ api, openApp }) => {
  const page = await openApp(await api.createMember('Alex Moreno'));
  const inboxUrl = `${api.url}/notifications*`;
  await page.route(inboxUrl, () => {});
  await reloadWithoutCache(page);
  await pressButton(page, 'Notifications');
  await captureSkeleton(page, 'inbox-loading');

  await page.route(inboxUrl, (route) => route.fulfill({ status: 500, json: {} }));
  await page.reload();
  await pressButton(page, 'Notifications');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'inbox-error');
});

test('notification permission', async ({ api, openApp }) => {
  const event = await api.createEvent();
  const page = await openApp(await api.createMember('Alex Moreno'));
  await page.getByText(event.title).click();
  await setPermission(page, 'notifications', 'requestable');
  await pressButton(page, 'Register');
  await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible();
  await captureScreen(page, 'notification-permission');
});
