import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import type { EventDetail, Me } from '../src/api/generated';
import { setPermission } from './device';
import type { Api, TestMember } from './harness/api';
import { openTab, pressButton } from './harness/navigation';
import { expect, test } from './harness/test';
import { openScanner, showCode } from './scanning';

async function createEventWithAttendees(api: Api, startsInMinutes: number) {
  const ana = await api.createMember('Ana Cruz');
  const ben = await api.createMember('Ben Okoro');
  const event = await api.createEvent({ startsInMinutes });
  await api.registerMembers(event, ana, ben);
  return { ana, ben, event };
}

async function getAttendance(api: Api, event: { id: string }, member: TestMember) {
  const { isCheckedIn } = await api.send<EventDetail>('GET', `/events/${event.id}`, { as: member });
  const { points } = await api.send<Me>('GET', '/me', { as: member });
  return { isCheckedIn, points };
}

async function openMyQr(page: Page) {
  await openTab(page, 'Scan');
  await pressButton(page, 'My QR');
  await expect(page.getByRole('img', { name: 'Your QR code' })).toBeVisible();
}

async function decodeScreenshot(page: Page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot({ scale: 'css' }));
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' });
}

test('acceptance check 3: a scan at a live event saves the member and checks both in', async ({
  api,
  openApp,
}) => {
  const { ana, ben, event } = await createEventWithAttendees(api, -10);
  const page = await openApp(ana);
  await openScanner(page);

  await showCode(page, ben);

  await expect(page.getByText('Saved & checked in')).toBeVisible();
  await expect(page.getByText('+10')).toBeVisible();
  await openTab(page, 'Saved');
  await expect(page.getByRole('button', { name: /^Ben Okoro/ })).toBeVisible();
  expect(await getAttendance(api, event, ana)).toEqual({ isCheckedIn: true, points: 10 });
  expect(await getAttendance(api, event, ben)).toEqual({ isCheckedIn: true, points: 10 });
});

test('acceptance check 4: a second scan adds no points and says so', async ({ api, openApp }) => {
  const { ana, ben, event } = await createEventWithAttendees(api, -10);
  const page = await openApp(ana);
  await openScanner(page);
  await showCode(page, ben);
  await expect(page.getByText('Saved & checked in')).toBeVisible();
  await openTab(page, 'Events');
  await openScanner(page);

  await showCode(page, ben);

  await expect(page.getByText("You're both already checked in")).toBeVisible();
  expect(await getAttendance(api, event, ana)).toEqual({ isCheckedIn: true, points: 10 });
});

test('acceptance check 5: without a live event a scan only saves', async ({ api, openApp }) => {
  const { ana, ben, event } = await createEventWithAttendees(api, 180);
  const page = await openApp(ana);
  await openScanner(page);

  await showCode(page, ben);

  await expect(page.getByText('Saved — no live event to check in.')).toBeVisible();
  await openTab(page, 'Saved');
  await expect(page.getByRole('button', { name: /^Ben Okoro/ })).toBeVisible();
  expect(await getAttendance(api, event, ana)).toEqual({ isCheckedIn: false, points: 0 });
  expect(await getAttendance(api, event, ben)).toEqual({ isCheckedIn: false, points: 0 });
});

test('an unregistered scanner registers from the card and is checked in', async ({
  api,
  openApp,
}) => {
  const { ben } = await createEventWithAttendees(api, -10);
  const page = await openApp(await api.createMember('Cy Marsh'));
  await openScanner(page);
  await showCode(page, ben);

  await pressButton(page, 'Register');

  await expect(page.getByText('Saved & checked in')).toBeVisible();
});

test('a code scanned offline is sent by Retry', async ({ api, openApp }) => {
  const { ana, ben } = await createEventWithAttendees(api, -10);
  const page = await openApp(ana);
  await openScanner(page);
  await page.context().setOffline(true);
  await showCode(page, ben);
  await expect(page.getByRole('heading', { name: 'Needs a connection' })).toBeVisible();

  await page.context().setOffline(false);
  await pressButton(page, 'Retry');

  await expect(page.getByText('Saved & checked in')).toBeVisible();
});

test('a demo member can be scanned after the permission is granted in the settings', async ({
  api,
  openApp,
}) => {
  const { ana } = await createEventWithAttendees(api, -10);
  const page = await openApp(ana);
  await openTab(page, 'Scan');
  await setPermission(page, 'camera', 'denied');

  await pressButton(page, 'Open Settings');
  await pressButton(page, 'Scan a demo member');
  await pressButton(page, /^Ben Okoro/);

  await expect(page.getByText('Saved & checked in')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a screenshot of My QR decodes as dark on white in the ${colorScheme} theme`, async ({
    api,
    openApp,
  }) => {
    const ana = await api.createMember('Ana Cruz');
    const page = await openApp(ana, { colorScheme });

    await openMyQr(page);

    expect((await decodeScreenshot(page))?.data).toBe(`app://m/${ana.qrToken}`);
  });
}

test('the code on My QR has a margin of at least 4 modules', async ({ api, openApp }) => {
  const page = await openApp(await api.createMember('Ana Cruz'));
  await openMyQr(page);

  const { version, location } = (await decodeScreenshot(page))!;
  const box = (await page.getByRole('img', { name: 'Your QR code' }).boundingBox())!;

  const moduleSize = (location.topRightCorner.x - location.topLeftCorner.x) / (17 + 4 * version);
  expect(Math.round((location.topLeftCorner.x - box.x) / moduleSize)).toBeGreaterThanOrEqual(4);
});

test('a replaced code is no longer recognised', async ({ api, openApp }) => {
  const { ana, ben } = await createEventWithAttendees(api, -10);
  const benPage = await openApp(ben);
  await openMyQr(benPage);
  await pressButton(benPage, 'Get a new code');
  await pressButton(benPage, 'Replace my code');
  await expect(benPage.getByText('Your new code is ready')).toBeVisible();
  const anaPage = await openApp(ana);
  await openScanner(anaPage);

  await showCode(anaPage, ben);

  await expect(anaPage.getByText('Code not recognised.')).toBeVisible();
});
