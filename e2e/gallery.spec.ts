import type { Page } from '@playwright/test';

import type { MemberProgress } from '../src/api/generated';
import { openTab, pressButton } from './harness/navigation';
import { expect, test } from './harness/test';
import { getPhotoTiles, openGallery, openMeLink, pickImages, uploadPhoto } from './photos';

const STARTED_EVENT = { startsInMinutes: -10 };

async function returnToTabs(page: Page) {
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Gallery/ })).toBeVisible();
  await pressButton(page, 'Back');
}

test('acceptance check 9: six photos all appear and earn 10 points', async ({ api, openApp }) => {
  const event = await api.createEvent(STARTED_EVENT);
  const page = await openApp(await api.createMember('Ana Cruz'));
  await openGallery(page, event);

  await pickImages(page, 6);

  await expect(page.getByText('6 photos added · +10 points')).toBeVisible();
  await expect(getPhotoTiles(page)).toHaveCount(6);
  await returnToTabs(page);
  await openTab(page, 'Me');
  await expect(page.getByLabel('Points: 10')).toBeVisible();
});

test('acceptance check 10: a removed photo leaves the gallery and loses its 2 points', async ({
  api,
  openApp,
}) => {
  const event = await api.createEvent(STARTED_EVENT);
  const uploader = await api.createMember('Tom Becker');
  await uploadPhoto(api, event, uploader);
  const uploaderPage = await openApp(uploader);
  await openTab(uploaderPage, 'Me');
  await expect(uploaderPage.getByLabel('Points: 2')).toBeVisible();
  const reporterPage = await openApp(await api.createMember('Ana Cruz'));
  await openGallery(reporterPage, event);
  await getPhotoTiles(reporterPage).click();
  await pressButton(reporterPage, 'Photo options');
  await pressButton(reporterPage, 'Report photo');
  await reporterPage.getByRole('radio', { name: 'Inappropriate content' }).click();
  await pressButton(reporterPage, 'Send report');
  await expect(reporterPage.getByText(/^Report sent/)).toBeVisible();
  const organizerPage = await openApp(await api.createOrganizer('Priya Raman'));
  await openMeLink(organizerPage, 'Organizer panel');

  await pressButton(organizerPage, 'Remove photo');
  await pressButton(organizerPage, 'Remove');

  await expect(organizerPage.getByText('No open reports')).toBeVisible();
  await expect(uploaderPage.getByLabel('Points: 0')).toBeVisible();
  await reporterPage.reload();
  await openGallery(reporterPage, event);
  await expect(reporterPage.getByText('No photos yet')).toBeVisible();
});

test("acceptance check 8: a blocked member's photos disappear", async ({ api, openApp }) => {
  const event = await api.createEvent(STARTED_EVENT);
  await uploadPhoto(api, event, await api.createMember('Mei Lin'));
  await uploadPhoto(api, event, await api.createMember('Tom Becker'));
  const page = await openApp(await api.createMember('Ana Cruz'));
  await openGallery(page, event);
  await pressButton(page, 'Photo by Tom Becker');
  await pressButton(page, /^Tom Becker/);

  await pressButton(page, 'More options');
  await pressButton(page, 'Block');
  await expect(page.getByText('Block Tom Becker?')).toBeVisible();
  await pressButton(page, 'Block');

  await pressButton(page, 'Back to the gallery');
  await expect(getPhotoTiles(page)).toHaveCount(1);
  await expect(getPhotoTiles(page)).toHaveAccessibleName('Photo by Mei Lin');
});

test('retrying an upload whose response was lost stores one photo', async ({ api, openApp }) => {
  const event = await api.createEvent(STARTED_EVENT);
  const member = await api.createMember('Ana Cruz');
  const page = await openApp(member);
  await openGallery(page, event);
  await expect(page.getByText('No photos yet')).toBeVisible();
  const photosUrl = `${api.url}/events/${event.id}/photos`;
  await page.route(photosUrl, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pickImages(page, 1);
  await expect(page.getByRole('button', { name: 'Retry photo' })).toBeVisible();
  await page.unroute(photosUrl);

  await pressButton(page, 'Retry photo');

  await expect(page.getByText(/^1 photo added/)).toBeVisible();
  await expect(getPhotoTiles(page)).toHaveCount(1);
  expect((await api.send<MemberProgress>('GET', '/me/progress', { as: member })).points).toBe(2);
});

test('the tenth photo earns the Photographer badge', async ({ api, openApp }) => {
  const event = await api.createEvent(STARTED_EVENT);
  const member = await api.createMember('Ana Cruz');
  for (let index = 0; index < 9; index++) await uploadPhoto(api, event, member);
  const page = await openApp(member);
  await openGallery(page, event);

  await pickImages(page, 1);

  await expect(page.getByRole('button', { name: 'Badge earned: Photographer' })).toBeVisible();
});

test('a member deletes their own photo', async ({ api, openApp }) => {
  const event = await api.createEvent(STARTED_EVENT);
  const member = await api.createMember('Ana Cruz');
  await uploadPhoto(api, event, member);
  const page = await openApp(member);
  await openGallery(page, event);
  await getPhotoTiles(page).click();

  await pressButton(page, 'Photo options');
  await pressButton(page, 'Delete photo');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No photos yet')).toBeVisible();
});
