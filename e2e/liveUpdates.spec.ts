import type { Page } from '@playwright/test';

import { openTab, pressButton } from './harness/navigation';
import { expect, test } from './harness/test';
import { openScanner, showCode } from './scanning';

/** Reloads, because the first socket may have opened before the test could listen for it. */
async function waitForSocket(page: Page): Promise<void> {
  await Promise.all([page.waitForEvent('websocket'), page.reload()]);
}

test('the attendee count changes when a member registers in another browser', async ({
  api,
  openApp,
}) => {
  const ana = await api.createMember('Ana Cruz');
  const event = await api.createEvent();
  await api.registerMembers(event, ana);
  const anaPage = await openApp(ana);
  await waitForSocket(anaPage);
  await expect(anaPage.getByText('1 going')).toBeVisible();
  const benPage = await openApp(await api.createMember('Ben Okoro'));

  await benPage.getByText(event.title).click();
  await pressButton(benPage, 'Register');

  await expect(anaPage.getByText('2 going')).toBeVisible();
});

test('My QR shows the check-in when its owner is scanned', async ({ api, openApp }) => {
  const ana = await api.createMember('Ana Cruz');
  const ben = await api.createMember('Ben Okoro');
  await api.registerMembers(await api.createEvent({ startsInMinutes: -10 }), ana, ben);
  const benPage = await openApp(ben);
  await waitForSocket(benPage);
  await openTab(benPage, 'Scan');
  await pressButton(benPage, 'My QR');
  await expect(benPage.getByText(/^Let someone scan this/)).toBeVisible();
  const anaPage = await openApp(ana);
  await openScanner(anaPage);

  await showCode(anaPage, ben);

  await expect(benPage.getByText('+10')).toBeVisible();
});
