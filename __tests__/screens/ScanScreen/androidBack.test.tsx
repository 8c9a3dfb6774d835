import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildScanResult } from '../../../test/fixtures/scans';
import { NETWORK_FAILURE, server } from '../../../test/server';
import { renderViewfinder } from './helpers';

let listeners: (() => unknown)[] = [];

/** Like Android, calls the listeners from the newest until one handles the event. */
function pressBack() {
  act(() => void listeners.findLast((listener) => listener()));
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.push(listener as () => unknown);
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });
});

test('back dismisses the card and stays on the tab', async () => {
  server.on('POST /scan', buildScanResult());
  const { showCode } = await renderViewfinder();
  showCode();
  await screen.findByText('Saved & checked in');

  pressBack();

  expect(screen.getByText("Point at a member's QR code")).toBeVisible();
});

test('without a card, back leaves the tab', async () => {
  await renderViewfinder();

  pressBack();

  expect(screen.getByRole('tab', { name: 'Events' })).toBeSelected();
});

test('back keeps a code that failed to send', async () => {
  server.on('POST /scan', NETWORK_FAILURE);
  const { user, showCode } = await renderViewfinder();
  showCode();
  await screen.findByText('Needs a connection');

  pressBack();
  await user.press(screen.getByRole('tab', { name: 'Scan' }));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});
