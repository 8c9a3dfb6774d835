import { expect, test } from './harness/test';
import { openMeLink, uploadPhoto } from './photos';

test('the leaderboard follows points as they are earned', async ({ api, openApp }) => {
  const event = await api.createEvent({ startsInMinutes: -10 });
  const ana = await api.createMember('Ana Cruz');
  const mei = await api.createMember('Mei Lin');
  const tom = await api.createMember('Tom Becker');
  await api.registerMembers(event, mei, tom);
  await uploadPhoto(api, event, ana);
  await uploadPhoto(api, event, mei);
  const page = await openApp(ana);
  await openMeLink(page, 'Leaderboard');
  await expect(page.getByLabel('Rank 2, Mei Lin, 2 points')).toBeVisible();

  await api.send('POST', '/scan', { as: mei, data: { qrToken: tom.qrToken } });

  await expect(page.getByLabel('Rank 1, Mei Lin, 12 points')).toBeVisible();
  await expect(page.getByLabel('Rank 2, Tom Becker, 10 points')).toBeVisible();
  await expect(page.getByLabel('Rank 3, You, 2 points')).toHaveCount(2);
});

test('points of an earlier season count only for all time', async ({ api, openApp }) => {
  const event = await api.createEvent({ startsInMinutes: -10 });
  await uploadPhoto(api, event, await api.createMember('Mei Lin'));
  await api.send('POST', '/dev/clock', { data: { advanceSeconds: 93 * 24 * 60 * 60 } });
  const page = await openApp(await api.createMember('Ana Cruz'));
  await openMeLink(page, 'Leaderboard');
  await expect(page.getByText('No points this season yet')).toBeVisible();

  await page.getByRole('tab', { name: 'All time' }).click();

  await expect(page.getByLabel('Rank 1, Mei Lin, 2 points')).toBeVisible();
});
