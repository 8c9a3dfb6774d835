import type { Page } from '@playwright/test';

import type { TabParamList } from '../../src/constants/routes';

export function openTab(page: Page, name: keyof TabParamList): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}
