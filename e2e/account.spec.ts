import type { Page } from '@playwright/test';

import type { Me, MemberSearchResults } from '../src/api/generated';
import { openTab, pressButton } from './harness/navigation';
import { expect, test } from './harness/test';
import { getNoteInput, openSavedProfile, writeNote } from './people';
import { signInWithCode } from './signIn';

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance check 12: deleting the account signs out and removes the profile', async ({
  api,
  openApp,
}) => {
  const mina = await api.createMember('Mina Ito');
  const omar = await api.createMember('Omar Haddad');
  const searchForMina = async () =>
    (await api.send<MemberSearchResults>('GET', '/members?q=mina', { as: omar })).byName.items;
  expect(await searchForMina()).toHaveLength(1);
  const page = await openApp(mina);
  await openTab(page, 'Me');
  await pressButton(page, 'Settings');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');

  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  expect(await searchForMina()).toEqual([]);
  await signInWithCode(page, api, mina.email);
  await expect(page.getByText('Set up your profile')).toBeVisible();
});

test('a deletion whose response is lost leaves no unsynced note on the device', async ({
  api,
  openApp,
}) => {
  const mina = await api.createMember('Mina Ito');
  const omar = await api.createMember('Omar Haddad');
  await writeNote(api, mina, omar, 'Synced');
  const page = await openApp(mina);
  await page.route(`${api.url}/saved/*`, (route) => route.abort());
  await page.route(`${api.url}/me`, async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await openSavedProfile(page, 'Omar Haddad');
  await getNoteInput(page).fill('Unsynced');
  await expect.poll(() => readStorage(page)).toContain('Unsynced');
  await pressButton(page, 'Back');
  await openTab(page, 'Me');
  await pressButton(page, 'Settings');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');

  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(new RegExp(`${mina.id}|Unsynced`));
});

test('signing out leaves nothing about the member on the device', async ({ api, openApp }) => {
  const mina = await api.createMember('Mina Ito');
  const page = await openApp(mina);
  await openTab(page, 'Me');
  await pressButton(page, 'Settings');
  await expect.poll(() => readStorage(page)).toContain('queryCache');

  await pressButton(page, /^Sign out/);
  await pressButton(page, 'Yes, sign out');

  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  await expect
    .poll(() => readStorage(page))
    .not.toMatch(new RegExp(`${mina.id}|${mina.token}|Mina`));
});

test('profile edits reach the server', async ({ api, openApp }) => {
  const mina = await api.createMember('Mina Ito');
  const page = await openApp(mina);
  await openTab(page, 'Me');
  await pressButton(page, 'Edit profile');

  await page.getByLabel('Company', { exact: true }).fill('Northwind');
  await page.getByLabel('Interests', { exact: true }).fill('C++');
  await page.getByLabel('Link', { exact: true }).fill('github.com/mina');
  await pressButton(page, 'Save');

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await api.send<Me>('GET', '/me', { as: mina })).toMatchObject({
    company: 'Northwind',
    interests: ['C++'],
    linkUrl: 'https://github.com/mina',
  });
});

test('a picked image becomes the profile photo', async ({ api, openApp }) => {
  const mina = await api.createMember('Mina Ito');
  const page = await openApp(mina);
  await openTab(page, 'Me');
  await pressButton(page, 'Edit profile');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (await fileChooser).setFiles('assets/icon.png');

  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  expect((await api.send<Me>('GET', '/me', { as: mina })).photoUrl).not.toBeNull();
});

test('discarding profile edits returns to Me', async ({ api, openApp }) => {
  const page = await openApp(await api.createMember('Ana Cruz'));
  await openTab(page, 'Me');
  await pressButton(page, 'Edit profile');
  await page.getByLabel('Company', { exact: true }).fill('Northwind');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');

  await expect(page.getByRole('heading', { name: 'Me', exact: true })).toBeVisible();
});
