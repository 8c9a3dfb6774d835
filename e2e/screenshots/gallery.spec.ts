import { pressButton } from '../harness/navigation';
import { captureAfterText, captureScreen } from '../harness/screenshot';
import { expect, test } from '../harness/test';
import { getPhotoTiles, openGallery, pickImages, uploadPhoto } from '../photos';

const DAY_IN_MINUTES = 24 * 60;

test('a full gallery and its viewer', async ({ api, openApp }) => {
  const { organizer } = await api.seedDemoData();
  const { items } = await api.send<{ items: [{ title: string }] }>('GET', '/events?scope=past', {
    as: organizer,
  });
  const page = await openApp(organizer);
  await page.getByRole('tab', { name: 'Past' }).click();
  await openGallery(page, items[0]);

  await expect(getPhotoTiles(page).first()).toBeVisible();
  await captureScreen(page, 'gallery');
  await getPhotoTiles(page).nth(1).click();
  await captureScreen(page, 'photo-viewer');
  await pressButton(page, 'Photo options');
  await captureScreen(page, 'photo-viewer-options');
  await pressButton(page, 'Remove photo');
  await captureAfterText(page, /^Remove this photo/, 'photo-viewer-remove');
});

test('adding and deleting photos', async ({ api, openApp }) => {
  const event = await api.createEvent({ startsInMinutes: -10 });
  const page = await openApp(await api.createMember('Ana Cruz'));
  await openGallery(page, event);
  await captureAfterText(page, 'No photos yet', 'gallery-empty');

  let uploadCount = 0;
  await page.route(`${api.url}/events/${event.id}/photos`, async (route) => {
    uploadCount += 1;
    if (uploadCount === 1) await route.continue();
    else if (uploadCount <= 3) await route.abort();
  });
  await pickImages(page, 5);
  await captureAfterText(page, "2 photos didn't upload", 'gallery-uploads');

  await getPhotoTiles(page).click();
  await pressButton(page, 'Photo options');
  await pressButton(page, 'Delete photo');
  await captureAfterText(page, 'Delete this photo?', 'photo-viewer-delete');
});

test('a photo that fails to load or was deleted', async ({ api, openApp }) => {
  const event = await api.createEvent({ startsInMinutes: -10 });
  const uploader = await api.createMember('Tom Becker');
  const photo = await uploadPhoto(api, event, uploader);
  const page = await openApp(await api.createMember('Ana Cruz'));
  await page.route(/size=full/, (route) => route.abort());
  await openGallery(page, event);

  await getPhotoTiles(page).click();
  await expect(page.getByRole('button', { name: /Retry/ })).toBeVisible();
  await captureScreen(page, 'photo-viewer-error');
  await api.send('DELETE', `/photos/${photo.id}`, { as: uploader });
  await pressButton(page, /Retry/);
  await captureAfterText(page, "This photo isn't available", 'photo-viewer-not-found');
});

test('a gallery before its upload window', async ({ api, openApp }) => {
  const event = await api.createEvent();
  const page = await openApp(await api.createMember('Ana Cruz'));

  await openGallery(page, event);
  await captureAfterText(page, "The gallery isn't open yet", 'gallery-not-open');
});

test('a gallery after its upload window, online and offline', async ({ api, openApp }) => {
  const event = await api.createEvent({ startsInMinutes: -10 });
  const member = await api.createMember('Ana Cruz');
  await uploadPhoto(api, event, member);
  const page = await openApp(member);
  await page.clock.setFixedTime(Date.now() + 8 * DAY_IN_MINUTES * 60_000);

  await openGallery(page, event);
  await captureAfterText(page, 'Uploads have closed', 'gallery-closed');
  await page.context().setOffline(true);
  await captureScreen(page, 'gallery-offline');
});

for (const state of ['loading', 'error']) {
  test(`a gallery in the ${state} state`, async ({ api, openApp }) => {
    const event = await api.createEvent({ startsInMinutes: -10 });
    const page = await openApp(await api.createMember('Ana Cruz'));
    await page.route(/\/photos\?/, (route) => state === 'error' && route.abort());

    await openGallery(page, event);
    await captureScreen(page, `gallery-${state}`);
  });
}
