import type { Page } from '@playwright/test';

import { pressButton } from './harness/navigation';
import { expect, test as base } from './harness/test';
import { openGallery, uploadPhoto } from './photos';

const test = base.extend<{ viewerPage: Page }>({
  viewerPage: async ({ api, openApp }, use) => {
    const event = await api.createEvent({ startsInMinutes: -10 });
    await uploadPhoto(api, event, await api.createMember('Mei Lin'));
    await uploadPhoto(api, event, await api.createMember('Tom Becker'));
    const page = await openApp(await api.createMember('Ana Cruz'));
    await openGallery(page, event);
    await pressButton(page, 'Photo by Tom Becker');
    await expect(page.getByText('1 of 2')).toBeVisible();
    await expect(
      page.getByRole('img', { name: 'Photo by Tom Becker' }).locator('img').last(),
    ).toHaveJSProperty('complete', true);
    await use(page);
  },
});

test('a swipe shows the next photo', async ({ viewerPage: page }) => {
  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(40, 420, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo by Mei Lin' })).toBeInViewport({ ratio: 1 });
});

test('a double tap zooms in', async ({ viewerPage: page }) => {
  const photo = page.getByRole('img', { name: 'Photo by Tom Becker' });

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox())?.width).toBe(390 * 2.5);
});
