import type { Page } from '@playwright/test';

import type { PermissionKind } from '../dev/services/preview/controls';
import type { PermissionStatus } from '../src/services/permission';

/** Returns the arguments of each call that a stand-in recorded under `name` since the page loaded. */
export function getDeviceCalls(page: Page, name: string): Promise<unknown[][]> {
  return page.evaluate(
    (callName) =>
      window.previewDevice.calls.filter((call) => call.name === callName).map(({ args }) => args),
    name,
  );
}

/** Call after the app has loaded. The status survives a reload. */
export function setPermission(
  page: Page,
  kind: PermissionKind,
  status: PermissionStatus,
): Promise<void> {
  return page.evaluate(
    (permission) => window.previewDevice.setPermission(permission.kind, permission.status),
    { kind, status },
  );
}
