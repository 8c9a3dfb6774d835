import { openTab, pressButton } from '../harness/navigation';
import { captureScreen } from '../harness/screenshot';
import { expect, test } from '../harness/test';
import { uploadPhoto } from '../photos';

test('Me and the leaderboard in a busy community', async ({ api, openApp }) => {
  const page = await openApp((await api.seedDemoData()).member);

  await openTab(page, 'Me');
  await expect(page.getByText('First Check-in')).toBeVisible();
  await captureScreen(page, 'me');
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

test('Me and the leaderboard for a newcomer with the longest profile', async ({ api, openApp }) => {
  const name = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz Ortega';
  const role = 'Principal research engineer for evaluation and model safety';
  const member = await api.createMember(name, { role, company: 'Institute for Applied Agents' });
  const event = await api.createEvent({ startsInMinutes: -10 });
  const page = await openApp(member);

  await openTab(page, 'Me');
  await expect(page.getByText('Unranked')).toBeVisible();
  await captureScreen(page, 'me-longest');
  await pressButton(page, 'Leaderboard');
  await expect(page.getByText('No points this season yet')).toBeVisible();
  await captureScreen(page, 'leaderboard-empty');
  await uploadPhoto(api, event, await api.createMember('Konstantina Papadimitriou-Vasquez'));
  await expect(page.getByText('Not ranked yet')).toBeVisible();
  await captureScreen(page, 'leaderboard-unranked');
});

test('the badge banner', async ({ api, openApp }) => {
  const event = await api.createEvent({ startsInMinutes: -10 });
  const ana = await api.createMember('Ana Cruz');
  const mei = await api.createMember('Mei Lin');
  await api.registerMembers(event, ana, mei);
  const page = await openApp(ana);
  await openTab(page, 'Me');
  await expect(page.getByText('Unranked')).toBeVisible();
  // Keeps the banner on screen by dropping the timer that dismisses it.
  await page.evaluate(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: () => void, delay = 0) => delay < 5000 && setTimeout(handler, delay),
    });
  });

  await api.send('POST', '/scan', { as: mei, data: { qrToken: ana.qrToken } });

  await expect(page.getByText('Badge earned')).toBeVisible();
  await captureScreen(page, 'badge-banner');
});

for (const state of ['loading', 'error']) {
  test(`Me and the leaderboard in the ${state} state`, async ({ api, openApp }) => {
    const page = await openApp(await api.createMember('Ana Cruz'));
    await page.route(/\/(me\/progress|leaderboard)/, (route) => state === 'error' && route.abort());
    await page.addInitScript(() => {
      for (const key of Object.keys(localStorage)) {
        if (key.startsWith('queryCache')) localStorage.removeItem(key);
      }
    });
    await page.reload();

    await openTab(page, 'Me');
    await captureScreen(page, `me-${state}`);
    await pressButton(page, 'Leaderboard');
    await captureScreen(page, `leaderboard-${state}`);
  });
}
