import { act, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import type { LatestCheckIn } from '../../src/api/generated';
import { RealtimeConnection } from '../../src/components/RealtimeConnection';
import { setAppState } from '../../test/appState';
import { createFakeServices } from '../../test/fakeServices';
import { buildMe } from '../../test/fixtures/me';
import { buildProgress } from '../../test/fixtures/points';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/render';
import { NETWORK_FAILURE, server } from '../../test/server';
import { setUpSocketServer } from '../../test/socketServer';

const HOUR_MS = 3_600_000;
const socketServer = setUpSocketServer();

const getPayload = () => screen.UNSAFE_getByType(QRCode).props.value;

function buildCheckIn(ageInHours: number): LatestCheckIn {
  const createdAt = new Date(Date.now() - ageInHours * HOUR_MS).toISOString();
  return { id: 'check-in-1', eventId: 'event-1', eventTitle: 'Demo night', points: 10, createdAt };
}

async function renderWithCheckIn(latestCheckIn: LatestCheckIn | null) {
  server.on('GET /me/progress', buildProgress({ latestCheckIn }));
  const rendered = await renderScreen('MyQr', undefined, { hosts: <RealtimeConnection /> });
  await waitFor(() => expect(rendered.queryClient.isFetching()).toBe(0));
  return rendered;
}

async function replaceCode() {
  await renderWithCheckIn(null);
  await pressButton('Get a new code');
  await pressButton('Replace my code');
}

test('the code is shown before the server answers', async () => {
  server.hold('GET /me');

  await renderScreen('MyQr');

  expect(getPayload()).toBe(`app://m/${buildMe().qrToken}`);
});

test('brightness is raised only while the code is in the foreground', async () => {
  const services = createFakeServices();
  const steps: string[] = [];
  services.brightness.raise.mockImplementation(async () => void steps.push('raise'));
  services.brightness.restore.mockImplementation(async () => void steps.push('restore'));
  await renderScreen('Tabs', { screen: 'Scan' }, { services });

  await pressButton('My QR');
  setAppState('background');
  await act(async () => setAppState('active'));
  await pressButton('Close');

  expect(steps).toEqual(['raise', 'restore', 'raise', 'restore']);
});

test('a new code replaces the old one after confirmation', async () => {
  server.on('POST /me/qr-token', buildMe({ qrToken: 'n'.repeat(32) }));

  await replaceCode();

  await waitFor(() => expect(getPayload()).toBe(`app://m/${'n'.repeat(32)}`));
});

test('without a connection the old code stays', async () => {
  server.on('POST /me/qr-token', NETWORK_FAILURE);

  await replaceCode();

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(getPayload()).toBe(`app://m/${buildMe().qrToken}`);
});

test('a check-in appears with a haptic when the member is scanned', async () => {
  const { services } = await renderWithCheckIn(null);
  server.on('GET /me/progress', buildProgress({ latestCheckIn: buildCheckIn(0) }));

  await socketServer.sendMessage({ type: 'member.updated' });

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('a recent check-in from before opening is shown without a haptic', async () => {
  const { services } = await renderWithCheckIn(buildCheckIn(1));

  expect(await screen.findByText('Demo night')).toBeOnTheScreen();
  expect(services.haptics.playSuccess).not.toHaveBeenCalled();
});

test("yesterday's check-in is not shown", async () => {
  await renderWithCheckIn(buildCheckIn(24));

  expect(screen.queryByText('Checked in')).not.toBeOnTheScreen();
});
