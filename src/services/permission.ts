/** `requestable`: the system will show its prompt. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface PermissionSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export function toPermissionStatus(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'requestable' : 'denied';
}
