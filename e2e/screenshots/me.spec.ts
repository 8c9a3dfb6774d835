import { openTab, pressButton } from '../harness/navigation';
import { captureAfterText, captureScreen } from '../harness/screenshot';
import { expect, test } from '../harness/test';
import { uploadPhoto } from '../photos';
import { disableBannerTimeout, LONGEST_NAME, LONGEST_PROFILE, reloadWithoutCache } from './helpers';

test('Me and the leaderboard with the demo data', async ({ api, openApp }) => {
  const page = await openApp((await api.seedDemoData()).member);

  await openTab(page, 'Me');
  await captureAfterText(page, 'Earned', 'me');
  await pressButton(page, /^Fixture/);
  await captureScreen(page, 'me-badge-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Leaderboard');
  await page.getByRole('tab', { name: 'All time' }).click();
  await expect(page.getByLabel(/^Rank 1,/).first()).toBeVisible();
  await captureScreen(page, 'leaderboard');
  await page.context().setOffline(true);
  await captureScreen(page, 'leaderboard-offline');
});

test('Me and the leaderboard for a new member with the longest profile', async ({
  api,
  openApp,
}) => {
  const member = await api.createMember(LONGEST_NAME, LONGEST_PROFILE);
  const event = await api.createEvent({ startsInMinutes: -10 });
  const page = await openApp(member);

  await openTab(page, 'Me');
  await captureAfterText(page, 'Unranked', 'me-longest');
  await pressButton(page, 'Leaderboard');
  await captureAfterText(page, 'No points this season yet', 'leaderboard-empty');
  await uploadPhoto(api, event, await api.createMember('Konstantina Papadimitriou-Vasquez'));
  await captureAfterText(page, 'Not ranked yet', 'leaderboard-unranked');
});

test('the badge banner', async ({ api, openApp }) => {
  const event = await api.createEvent({ startsInMinutes: -10 });
  const ana = await api.createMember('Ana Cruz');
  const mei = await api.createMember('Mei Lin');
  await api.registerMembers(event, ana, mei);
  const page = await openApp(ana);
  await openTab(page, 'Me');
  await expect(page.getByText('Unranked')).toBeVisible();
  await disableBannerTimeout(page);

  await api.send('POST', '/scan', { as: mei, data: { qrToken: ana.qrToken } });

  await captureAfterText(page, 'Badge earned', 'badge-banner');
});

for (const state of ['loading', 'error']) {
  test(`Me and the leaderboard in the ${state} state`, async ({ api, openApp }) => {
    const page = await openApp(await api.createMember('Ana Cruz'));
    await page.route(/\/(me\/progress|leaderboard)/, (route) => state === 'error' && route.abort());
    await reloadWithoutCache(page);

    await openTab(page, 'Me');
    await captureScreen(page, `me-${state}`);
    await pressButton(page, 'Leaderboard');
    await captureScreen(page, `leaderboard-${state}`);
  });
}
