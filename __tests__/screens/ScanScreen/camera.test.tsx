import { act, screen } from '@testing-library/react-native';

import type { PermissionStatus } from '../../../src/services/permission';
import { setAppState } from '../../../test/appState';
import { createFakeServices } from '../../../test/fakeServices';
import { pressButton } from '../../../test/pressButton';
import { setOnline } from '../../../test/render';
import { renderScanTab, renderViewfinder } from './helpers';

function renderWithPermission(status: PermissionStatus) {
  const services = createFakeServices();
  services.qrScanner.getPermission.mockResolvedValue(status);
  return renderScanTab(services);
}

test('granting the permission starts the camera', async () => {
  await renderWithPermission('requestable');

  await pressButton('Open camera');

  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});

test('refusing the permission explains why the camera is needed', async () => {
  const { services } = await renderWithPermission('requestable');
  services.qrScanner.requestPermission.mockResolvedValue('denied');

  await pressButton('Open camera');

  expect(await screen.findByText(/needs the camera to read members' codes/)).toBeOnTheScreen();
});

test('a denied permission links to the system settings', async () => {
  const { services } = await renderWithPermission('denied');

  await pressButton('Open Settings');

  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('the camera starts on return from the settings with the permission', async () => {
  const { services } = await renderWithPermission('denied');
  await screen.findByText('Camera access is off');

  setAppState('background');
  services.qrScanner.getPermission.mockResolvedValue('granted');
  setAppState('active');

  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});

test('the camera stops on another tab', async () => {
  const { user } = await renderViewfinder();

  await user.press(screen.getByRole('button', { name: 'Events' }));

  expect(screen.queryByTestId('viewfinder', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('the camera stops in the background', async () => {
  await renderViewfinder();

  setAppState('background');

  expect(screen.queryByTestId('viewfinder')).not.toBeOnTheScreen();
});

test('a camera that failed to start can be retried', async () => {
  const { services } = await renderViewfinder();
  act(() => services.qrScanner.emitError());

  await pressButton('Retry');

  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

test('offline, the screen says that scanning needs a connection', async () => {
  await renderViewfinder();

  setOnline(false);

  expect(screen.getByText('Scanning needs a connection')).toBeOnTheScreen();
});

test('My QR opens without the camera permission', async () => {
  await renderWithPermission('denied');
  await screen.findByText('Camera access is off');

  await pressButton('My QR');

  expect(await screen.findByRole('img', { name: 'Your QR code' })).toBeOnTheScreen();
});
