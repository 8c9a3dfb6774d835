import type { Page } from '@playwright/test';

import type { Api } from './harness/api';
import { pressButton } from './harness/navigation';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Send me a code');
  await page.getByLabel('Sign-in code').waitFor();
}

export async function signInWithCode(page: Page, api: Api, email: string): Promise<void> {
  await requestCode(page, email);
  await page.getByLabel('Sign-in code').fill(await api.getSignInCode(email));
}
