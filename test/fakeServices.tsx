import { useEffect } from 'react';
import { View } from 'react-native';

import { createEmitter } from '../dev/services/emitter';
import type { PickedImage, UploadFile } from '../src/services/imagePicker';
import type { PermissionStatus } from '../src/services/permission';
import type { PushMessage } from '../src/services/pushMessage';
import type { ViewfinderProps } from '../src/services/qrScanner';
import type { Services } from '../src/services/types';

const createAsyncMock = () => jest.fn((..._args: unknown[]) => Promise.resolve());

function createFakePermission() {
  return {
    getPermission: jest.fn(() => Promise.resolve<PermissionStatus>('granted')),
    requestPermission: jest.fn(() => Promise.resolve<PermissionStatus>('granted')),
  };
}

function createFakeTokenStore() {
  let storedToken: string | null = null;
  return {
    getToken: jest.fn(async () => storedToken),
    setToken: jest.fn(async (token: string) => void (storedToken = token)),
    clearToken: jest.fn(async () => void (storedToken = null)),
  };
}

function createFakeQrScanner() {
  const scans = createEmitter<string>();
  const errors = createEmitter<void>();

  function Viewfinder({ onScan, onError }: ViewfinderProps) {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    useEffect(() => errors.subscribe(onError), [onError]);
    return <View testID="viewfinder" />;
  }

  return { ...createFakePermission(), Viewfinder, emitScan: scans.emit, emitError: errors.emit };
}

function createFakePushGateway() {
  const messages = createEmitter<PushMessage>();
  let registeredToken: string | null = null;
  return {
    getToken: jest.fn(async () => registeredToken),
    register: jest.fn(async (token: string) => void (registeredToken = token)),
    unregister: createAsyncMock(),
    onMessage: messages.subscribe,
    emitMessage: messages.emit,
  };
}

function createFakeLocalNotifications() {
  const taps = createEmitter<PushMessage>();
  return {
    ...createFakePermission(),
    show: createAsyncMock(),
    schedule: createAsyncMock(),
    cancel: createAsyncMock(),
    onTap: taps.subscribe,
    emitTap: taps.emit,
  };
}

/** Every method is a Jest mock. The `emit*` methods act as the camera and the system. */
export function createFakeServices() {
  return {
    backgroundRefresh: {
      defineTask: jest.fn<void, [() => Promise<void>]>(),
      enable: createAsyncMock(),
      disable: createAsyncMock(),
    },
    brightness: { raise: createAsyncMock(), restore: createAsyncMock() },
    calendar: { openEventDialog: createAsyncMock() },
    googleSignIn: {
      isConfigured: true as boolean,
      requestIdToken: jest.fn(() => Promise.resolve<string | null>('google-id-token')),
    },
    haptics: { playSuccess: jest.fn(), playError: jest.fn() },
    imagePicker: {
      pickImages: jest.fn((_maxCount: number) => Promise.resolve<PickedImage[]>([])),
      prepareUpload: jest.fn(({ uri }: PickedImage) =>
        Promise.resolve<UploadFile>({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
      ),
      deleteFile: jest.fn<void, [PickedImage | UploadFile]>(),
      deleteAllFiles: jest.fn(),
    },
    links: {
      openUrl: createAsyncMock(),
      openMap: createAsyncMock(),
      openSystemSettings: createAsyncMock(),
    },
    localNotifications: createFakeLocalNotifications(),
    pushGateway: createFakePushGateway(),
    qrScanner: createFakeQrScanner(),
    tokenStore: createFakeTokenStore(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
