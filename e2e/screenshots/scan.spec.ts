import { setPermission } from '../device';
import { openTab, pressButton } from '../harness/navigation';
import { captureAfterText, captureScreen } from '../harness/screenshot';
import { expect, test } from '../harness/test';
import { openScanner, showCode } from '../scanning';
import { disableBannerTimeout, LONGEST_NAME, LONGEST_PROFILE } from './helpers';

const MEI_PROFILE = { role: 'Applied scientist', company: 'Vector Labs' };

test('camera states', async ({ api, openApp }) => {
  const page = await openApp(await api.createMember('Alex Moreno'));
  await openTab(page, 'Scan');
  await captureAfterText(page, 'Scan to meet and check in', 'scan-permission');

  await setPermission(page, 'camera', 'denied');
  await captureScreen(page, 'scan-denied');

  await openScanner(page);
  await captureScreen(page, 'scan-viewfinder');

  await page.evaluate(() => window.previewDevice.emitCameraError());
  await captureScreen(page, 'scan-camera-failed');
});

test('scan results', async ({ api, openApp }) => {
  const alex = await api.createMember('Alex Moreno');
  const mei = await api.createMember('Mei Lin', MEI_PROFILE);
  const omar = await api.createMember('Omar Haddad', { role: 'CTO', company: 'Parallel' });
  const longest = await api.createMember(LONGEST_NAME, LONGEST_PROFILE);
  const page = await openApp(alex);
  await openScanner(page);

  async function captureScan(member: { qrToken: string }, name: string, dismissLabel: string) {
    await showCode(page, member);
    await expect(page.getByRole('button', { name: dismissLabel })).toBeVisible();
    await captureScreen(page, name);
    await pressButton(page, dismissLabel);
  }

  await captureScan(omar, 'scan-saved-only', 'Scan next');
  const event = await api.createEvent({ startsInMinutes: -10 });
  await api.registerMembers(event, mei, omar);
  await captureScan(mei, 'scan-not-registered', 'Scan next');
  await captureScan(longest, 'scan-longest', 'Scan next');
  await api.registerMembers(event, alex);
  await disableBannerTimeout(page);
  await showCode(page, mei);
  await captureAfterText(page, 'Badge earned', 'scan-first-check-in');
  await pressButton(page, /^Badge earned/);
  await captureScreen(page, 'scan-checked-in');
  await pressButton(page, 'Scan next');
  await captureScan(alex, 'scan-own-code', 'Scan again');
  await captureScan(mei, 'scan-already-checked-in', 'Scan next');
  await captureScan({ qrToken: 'unknown' }, 'scan-not-recognised', 'Scan again');
  await page.context().setOffline(true);
  await captureScan(omar, 'scan-offline', 'Discard');

  await page.context().setOffline(false);
  await page.route(`${api.url}/scan`, () => {});
  await showCode(page, mei);
  await captureScreen(page, 'scan-pending');
});

test('My QR', async ({ api, openApp }) => {
  const alex = await api.createMember('Alex Moreno', { role: 'Founder', company: 'Loop' });
  const mei = await api.createMember('Mei Lin', MEI_PROFILE);
  await api.registerMembers(await api.createEvent({ startsInMinutes: -10 }), alex, mei);
  const page = await openApp(alex);
  await openTab(page, 'Scan');
  await pressButton(page, 'My QR');
  await captureScreen(page, 'my-qr');

  await disableBannerTimeout(page);
  await api.send('POST', '/scan', { as: mei, data: { qrToken: alex.qrToken } });
  await captureAfterText(page, '+10', 'my-qr-first-check-in');
  await pressButton(page, /^Badge earned/);
  await captureScreen(page, 'my-qr-checked-in');

  await pressButton(page, 'Get a new code');
  await captureScreen(page, 'my-qr-new-code');

  await page.context().setOffline(true);
  await pressButton(page, 'Replace my code');
  await expect(page.getByRole('alert').getByText('Needs a connection')).toBeVisible();
  await captureScreen(page, 'my-qr-new-code-offline');
});

test('My QR with the longest text', async ({ api, openApp }) => {
  const page = await openApp(await api.createMember(LONGEST_NAME, LONGEST_PROFILE));
  await openTab(page, 'Scan');
  await pressButton(page, 'My QR');
  await captureScreen(page, 'my-qr-longest');
});
