import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { UploadedPhoto } from '../src/api/generated';
import type { Api, TestMember } from './harness/api';
import { openTab, pressButton } from './harness/navigation';

const WIDTH = 400;
const HEIGHT = 300;

/** Returns a gradient whose colours depend on `index`. */
function createImageFile(index = 0) {
  const png = new PNG({ width: WIDTH, height: HEIGHT });
  for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel++) {
    const red = ((pixel % WIDTH) / WIDTH) * 255;
    const green = (index * 47) % 200;
    const blue = 255 - (pixel / (WIDTH * HEIGHT)) * 160;
    png.data.set([red, green, blue, 255], pixel * 4);
  }
  return { name: `photo-${index}.png`, mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

export function uploadPhoto(api: Api, event: { id: string }, uploader: TestMember) {
  return api.send<UploadedPhoto>('POST', `/events/${event.id}/photos`, {
    as: uploader,
    multipart: { file: createImageFile() },
  });
}

export async function pickImages(page: Page, count: number): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photos');
  const files = Array.from({ length: count }, (_, index) => createImageFile(index));
  await (await fileChooser).setFiles(files);
}

/** Starts from the list of events that holds `event`. */
export async function openGallery(page: Page, event: { title: string }): Promise<void> {
  await page.getByText(event.title).filter({ visible: true }).click();
  await pressButton(page, /Gallery/);
}

export async function openMeLink(page: Page, name: string): Promise<void> {
  await openTab(page, 'Me');
  await pressButton(page, name);
}

export function getPhotoTiles(page: Page) {
  return page.getByRole('button', { name: /^Photo by/ });
}
