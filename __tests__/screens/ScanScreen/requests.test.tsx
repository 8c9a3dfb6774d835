import { screen } from '@testing-library/react-native';

import { buildScanResult } from '../../../test/fixtures/scans';
import { pressButton } from '../../../test/pressButton';
import { NETWORK_FAILURE, server } from '../../../test/server';
import { OTHER_TOKEN, renderViewfinder, TOKEN } from './helpers';

const findCard = () => screen.findByText('Saved & checked in');

/** Stops the clock and returns a function that moves it forward. */
function freezeClock() {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  return (durationMs: number) => (now += durationMs);
}

beforeEach(() => server.on('POST /scan', buildScanResult()));
afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('30 frames of one code make one request and one card', async () => {
  const { showCode } = await renderViewfinder();

  showCode(TOKEN, 30);

  expect(await findCard()).toBeOnTheScreen();
  expect(server.getBodies('POST /scan')).toEqual([{ qrToken: TOKEN }]);
});

test('another code is ignored while a card is open', async () => {
  const { showCode } = await renderViewfinder();
  showCode();
  await findCard();

  showCode(OTHER_TOKEN);

  expect(screen.getByText('Saved & checked in')).toBeOnTheScreen();
});

test('Scan next accepts another code', async () => {
  const { showCode } = await renderViewfinder();
  showCode();

  await pressButton('Scan next');
  showCode(OTHER_TOKEN);

  await findCard();
  expect(server.getBodies('POST /scan')).toEqual([{ qrToken: TOKEN }, { qrToken: OTHER_TOKEN }]);
});

test('a code that stays in view after Scan next is not scanned again', async () => {
  const { showCode } = await renderViewfinder();
  const advanceClock = freezeClock();
  showCode();
  await pressButton('Scan next');

  for (let frame = 0; frame < 3; frame++) {
    advanceClock(1_500);
    showCode();
  }

  expect(screen.getByText("Point at a member's QR code")).toBeOnTheScreen();
});

test('a code that returns after two seconds out of view is scanned again', async () => {
  const { showCode } = await renderViewfinder();
  const advanceClock = freezeClock();
  showCode();
  await pressButton('Scan next');

  advanceClock(2_000);
  showCode();

  await findCard();
  expect(server.getRequests('POST /scan')).toHaveLength(2);
});

test('the scanner works again after a visit to Events', async () => {
  const { user, showCode } = await renderViewfinder();
  showCode();
  await findCard();

  await user.press(screen.getByRole('button', { name: 'Events' }));
  await user.press(screen.getByRole('button', { name: 'Scan' }));
  showCode(OTHER_TOKEN);

  await findCard();
  expect(server.getBodies('POST /scan')).toEqual([{ qrToken: TOKEN }, { qrToken: OTHER_TOKEN }]);
});

test('Retry sends the kept code after a network failure', async () => {
  server.on('POST /scan', NETWORK_FAILURE);
  const { showCode } = await renderViewfinder();
  showCode();
  await screen.findByText('Needs a connection');
  server.on('POST /scan', buildScanResult());

  await pressButton('Retry');

  await findCard();
  expect(server.getBodies('POST /scan')).toEqual([{ qrToken: TOKEN }, { qrToken: TOKEN }]);
});

test('a code that failed to send survives a visit to another tab', async () => {
  server.on('POST /scan', NETWORK_FAILURE);
  const { user, showCode } = await renderViewfinder();
  showCode();
  await screen.findByRole('button', { name: 'Retry' });

  await user.press(screen.getByRole('button', { name: 'Events' }));
  await user.press(screen.getByRole('button', { name: 'Scan' }));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
