import type { PermissionSource, PermissionStatus } from '../../../src/services/permission';
import type { PermissionKind } from './controls';

const DEFAULT_STATUSES: Record<PermissionKind, PermissionStatus> = {
  camera: 'requestable',
  notifications: 'granted',
};

function getStatus(kind: PermissionKind): PermissionStatus {
  const storedStatus = localStorage.getItem(`permission:${kind}`) as PermissionStatus | null;
  return storedStatus ?? DEFAULT_STATUSES[kind];
}

export function setPermission(kind: PermissionKind, status: PermissionStatus): void {
  localStorage.setItem(`permission:${kind}`, status);
  // AppState reports this as a return to the foreground, as after a visit to the system settings.
  document.dispatchEvent(new Event('visibilitychange'));
}

export function createPreviewPermission(kind: PermissionKind): PermissionSource {
  return {
    getPermission: () => Promise.resolve(getStatus(kind)),
    requestPermission() {
      if (getStatus(kind) === 'requestable') setPermission(kind, 'granted');
      return Promise.resolve(getStatus(kind));
    },
  };
}
