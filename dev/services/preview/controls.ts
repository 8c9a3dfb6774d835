import type { PermissionStatus } from '../../../src/services/permission';
import type { PushMessage } from '../../../src/services/pushMessage';

export type PermissionKind = 'camera' | 'notifications';

export interface DeviceCall {
  /** Service and method, such as `calendar.openEventDialog`. */
  name: string;
  args: unknown[];
}

/** What Playwright and the browser console reach as `window.previewDevice`. */
interface PreviewControls {
  calls: DeviceCall[];
  setPermission(kind: PermissionKind, status: PermissionStatus): void;
  emitScan(payload: string): void;
  emitCameraError(): void;
  tapNotification(message: PushMessage): void;
}

declare global {
  interface Window {
    previewDevice: PreviewControls;
  }
}
