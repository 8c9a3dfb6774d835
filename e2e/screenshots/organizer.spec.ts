import type { Page } from '@playwright/test';

import { buildServerStatus } from '../../test/fixtures/organizer';
import { pressButton } from '../harness/navigation';
import { captureAfterText, captureScreen } from '../harness/screenshot';
import { expect, test } from '../harness/test';
import { openMeLink, uploadPhoto } from '../photos';

const selectTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

test('moderating reports', async ({ api, openApp }) => {
  const ana = await api.createMember('Ana Cruz');
  const tom = await api.createMember('Tom Becker', {
    role: 'Recruiter',
    company: 'Hire Fast',
    interests: ['Hiring', 'Crypto'],
  });
  const photo = await uploadPhoto(api, await api.createEvent({ startsInMinutes: -10 }), tom);
  for (const data of [
    {
      targetType: 'member',
      targetId: tom.id,
      reason: 'spam',
      text: 'Pitched a course to everyone.',
    },
    { targetType: 'photo', targetId: photo.id, reason: 'inappropriate' },
  ]) {
    await api.send('POST', '/reports', { as: ana, data });
  }
  const page = await openApp(await api.createOrganizer('Priya Raman'));
  await openMeLink(page, 'Organizer panel');

  const removeButton = page.getByRole('button', { name: 'Remove photo' });
  await expect(removeButton).toBeVisible();
  await captureScreen(page, 'organizer-reports');
  await captureScreen(page, 'organizer-photo-report', removeButton);
  await page.getByRole('button', { name: 'Suspend member' }).first().click();
  await captureScreen(page, 'organizer-suspend');
  await pressButton(page, 'Suspend');
  await selectTab(page, 'Suspended');
  await expect(page.getByRole('button', { name: 'Reinstate Tom Becker' })).toBeVisible();
  await captureScreen(page, 'organizer-suspended');
  await selectTab(page, 'History');
  await captureAfterText(page, 'Suspended Tom Becker', 'organizer-history');
});

test('the panel without reports, and its status', async ({ api, openApp }) => {
  const page = await openApp(await api.createOrganizer('Priya Raman'));
  await openMeLink(page, 'Organizer panel');

  await captureAfterText(page, 'No open reports', 'organizer-reports-empty');
  const json = buildServerStatus({ syncError: 'pretix answered 401', stuckBookingCount: 2 });
  await page.route(`${api.url}/organizer/status`, (route) => route.fulfill({ json }));
  await selectTab(page, 'Status');
  await captureAfterText(page, 'Event sync', 'organizer-status');
  await page.route(/\/organizer\/audit-log/, () => {});
  await selectTab(page, 'History');
  await captureScreen(page, 'organizer-loading');
  await page.context().setOffline(true);
  await selectTab(page, 'Suspended');
  await captureScreen(page, 'organizer-offline');
});

test('composing news', async ({ api, openApp }) => {
  const page = await openApp(await api.createOrganizer('Priya Raman'));
  await openMeLink(page, 'Organizer panel');
  await pressButton(page, 'Write news');

  await captureScreen(page, 'news-empty');
  await page
    .getByLabel('Title')
    .fill('Demo night is back, with more demos than we have ever had before');
  await pressButton(page, 'Send news');
  await captureScreen(page, 'news-invalid');
  await page.getByLabel('Title').fill('Demo night is back');
  await page.getByLabel('Message').fill('Bring something you built. Slots open on Monday at noon.');
  await captureScreen(page, 'news');
  await pressButton(page, 'Send news');
  await captureScreen(page, 'news-confirm');
});
