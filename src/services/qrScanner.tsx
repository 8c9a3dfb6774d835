import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { toPermissionStatus, type PermissionSource } from './permission';

export interface ViewfinderProps {
  /** Called for every frame that holds a QR code. */
  onScan: (payload: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface QrScanner extends PermissionSource {
  /** Fills its parent. The camera runs while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function CameraViewfinder({ onScan, onError }: ViewfinderProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const expoQrScanner: QrScanner = {
  Viewfinder: CameraViewfinder,
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
};
