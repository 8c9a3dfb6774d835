import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { QrScanner, ViewfinderProps } from '../../../src/services/qrScanner';
import { createEmitter } from '../emitter';
import { createPreviewPermission } from './permissions';

export const scans = createEmitter<string>();
export const cameraErrors = createEmitter<void>();

function PreviewViewfinder({ onScan, onError }: ViewfinderProps) {
  useEffect(() => scans.subscribe(onScan), [onScan]);
  useEffect(() => cameraErrors.subscribe(onError), [onError]);

  return (
    <Svg testID="viewfinder" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="viewfinder" cx="50%" cy="40%" r="60%">
          <Stop offset="0" stopColor="#3B3752" />
          <Stop offset="1" stopColor="#171523" />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#viewfinder)" />
    </Svg>
  );
}

export const previewQrScanner: QrScanner = {
  ...createPreviewPermission('camera'),
  Viewfinder: PreviewViewfinder,
};
