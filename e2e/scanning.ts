import { expect, type Page } from '@playwright/test';

import { setPermission } from './device';
import { openTab } from './harness/navigation';

export async function openScanner(page: Page): Promise<void> {
  await openTab(page, 'Scan');
  await setPermission(page, 'camera', 'granted');
  await expect(page.getByTestId('viewfinder')).toBeVisible();
}

/** Holds the member's code in front of the camera stand-in. */
export async function showCode(page: Page, { qrToken }: { qrToken: string }): Promise<void> {
  await expect(page.getByText("Point at a member's QR code")).toBeVisible();
  await page.evaluate((payload) => window.previewDevice.emitScan(payload), `app://m/${qrToken}`);
}
