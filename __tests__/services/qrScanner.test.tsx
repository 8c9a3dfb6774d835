import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';

import { expoQrScanner } from '../../src/services/qrScanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

function renderViewfinder() {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<expoQrScanner.Viewfinder {...handlers} />);
  return { ...handlers, camera: screen.UNSAFE_getByType(CameraView) };
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission response %j is %s', async (response, expectedStatus) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);

  expect(await expoQrScanner.getPermission()).toBe(expectedStatus);
});

test('a request resolves to the answer of the system prompt', async () => {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: true } as PermissionResponse);

  expect(await expoQrScanner.requestPermission()).toBe('granted');
});

test('the back camera looks for QR codes only', () => {
  const { camera } = renderViewfinder();

  expect(camera.props).toMatchObject({
    facing: 'back',
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test("the viewfinder reports a code's payload", () => {
  const { camera, onScan } = renderViewfinder();

  fireEvent(camera, 'barcodeScanned', { type: 'qr', data: 'app://m/token' });

  expect(onScan).toHaveBeenCalledWith('app://m/token');
});

test('the viewfinder reports a camera that cannot start', () => {
  const { camera, onError } = renderViewfinder();

  fireEvent(camera, 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});
