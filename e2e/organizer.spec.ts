import { pressButton } from './harness/navigation';
import { expect, test } from './harness/test';
import { openMeLink } from './photos';

test('an organizer suspends a reported member', async ({ api, openApp }) => {
  const tom = await api.createMember('Tom Becker');
  await api.send('POST', '/reports', {
    as: await api.createMember('Ana Cruz'),
    data: { targetType: 'member', targetId: tom.id, reason: 'spam' },
  });
  const page = await openApp(await api.createOrganizer('Priya Raman'));
  await openMeLink(page, 'Organizer panel');

  await pressButton(page, 'Suspend member');
  await pressButton(page, 'Suspend');

  await expect(page.getByText('No open reports')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Suspended Tom Becker')).toBeVisible();
  const tomPage = await openApp(tom);
  await expect(tomPage.getByRole('heading', { name: /suspended/i })).toBeVisible();
});

test('a reinstated member can use the app again', async ({ api, openApp }) => {
  const tom = await api.createMember('Tom Becker');
  const organizer = await api.createOrganizer('Priya Raman');
  await api.send('PUT', `/organizer/suspensions/${tom.id}`, { as: organizer });
  const page = await openApp(organizer);
  await openMeLink(page, 'Organizer panel');
  await page.getByRole('tab', { name: 'Suspended' }).click();

  await pressButton(page, 'Reinstate Tom Becker');
  await pressButton(page, 'Reinstate member');

  await expect(page.getByText('Nobody is suspended')).toBeVisible();
  const tomPage = await openApp(tom);
  await expect(tomPage.getByText('No upcoming events yet.')).toBeVisible();
});

test('news that is submitted twice arrives once', async ({ api, openApp }) => {
  const ana = await api.createMember('Ana Cruz');
  const page = await openApp(await api.createOrganizer('Priya Raman'));
  await openMeLink(page, 'Organizer panel');
  await pressButton(page, 'Write news');
  await page.getByLabel('Title').fill('Demo night is back');
  await page.getByLabel('Message').fill('Bring something you built.');
  await pressButton(page, 'Send news');
  const newsUrl = `${api.url}/organizer/news`;
  await page.route(newsUrl, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, 'Send now');
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await page.unroute(newsUrl);

  await pressButton(page, 'Send now');

  await expect(page.getByText('News sent')).toBeVisible();
  await expect(page.getByText('No open reports')).toBeVisible();
  const inbox = await api.send<{ items: unknown[] }>('GET', '/notifications', { as: ana });
  expect(inbox.items).toMatchObject([{ kind: 'news', title: 'Demo night is back' }]);
});
