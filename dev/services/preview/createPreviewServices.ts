import {
  convertToJpeg,
  expoImagePicker,
  type ImagePicker,
} from '../../../src/services/imagePicker';
import type { Links } from '../../../src/services/links';
import type { TokenStore } from '../../../src/services/tokenStore';
import type { Services } from '../../../src/services/types';
import { setPermission } from './permissions';
import {
  notificationTaps,
  previewLocalNotifications,
  previewPushGateway,
} from './previewNotifications';
import { cameraErrors, previewQrScanner, scans } from './previewQrScanner';
import { createRecorder, deviceCalls } from './recorder';

const TOKEN_KEY = 'sessionToken';

const tokenStore: TokenStore = {
  getToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  setToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  clearToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};

const imagePicker: ImagePicker = {
  ...expoImagePicker,
  // The browser keeps picked and converted images in memory.
  deleteFile: () => undefined,
  deleteAllFiles: () => undefined,
  async prepareUpload(image) {
    const response = await fetch(await convertToJpeg(image));
    return response.blob();
  },
};

const links: Links = {
  openUrl: createRecorder('links.openUrl'),
  openMap: createRecorder('links.openMap'),
  // Acts as a member who turns every permission on and comes back.
  openSystemSettings() {
    setPermission('camera', 'granted');
    setPermission('notifications', 'granted');
    return createRecorder('links.openSystemSettings')();
  },
};

export function createPreviewServices(): Omit<Services, 'googleSignIn'> {
  window.previewDevice = {
    calls: deviceCalls,
    setPermission,
    emitScan: scans.emit,
    emitCameraError: cameraErrors.emit,
    tapNotification: notificationTaps.emit,
  };
  return {
    backgroundRefresh: {
      defineTask: () => undefined,
      enable: createRecorder('backgroundRefresh.enable'),
      disable: createRecorder('backgroundRefresh.disable'),
    },
    brightness: {
      raise: createRecorder('brightness.raise'),
      restore: createRecorder('brightness.restore'),
    },
    calendar: { openEventDialog: createRecorder('calendar.openEventDialog') },
    haptics: { playSuccess: () => undefined, playError: () => undefined },
    imagePicker,
    links,
    localNotifications: previewLocalNotifications,
    pushGateway: previewPushGateway,
    qrScanner: previewQrScanner,
    tokenStore,
  };
}
