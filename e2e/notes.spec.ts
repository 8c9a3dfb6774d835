import type { Page } from '@playwright/test';

import type { Api, TestMember } from './harness/api';
import { openTab, pressButton } from './harness/navigation';
import { expect, test } from './harness/test';
import {
  getMemberRow,
  getNoteInput,
  openProfile,
  openSavedProfile,
  readNote,
  swipeRowLeft,
  writeNote,
} from './people';

let ana: TestMember;
let ben: TestMember;

test.beforeEach(async ({ api }) => {
  ana = await api.createMember('Ana Cruz');
  ben = await api.createMember('Ben Ashworth');
});

/** The preview's own files need the network to load, so only the API is unreachable meanwhile. */
async function restartOffline(page: Page, api: Api): Promise<void> {
  await page.route(`${api.url}/**`, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Saved' })).toBeVisible();
  await page.context().setOffline(true);
  await page.unrouteAll();
}

async function editNoteOffline(page: Page, text: string): Promise<void> {
  await openSavedProfile(page, 'Ben Ashworth');
  await page.context().setOffline(true);
  await getNoteInput(page).fill(text);
}

function waitUntilCached(page: Page, text: string) {
  return page.waitForFunction((value) => Object.values(localStorage).join().includes(value), text);
}

test('acceptance check 6: a note is visible nowhere to the member it is about', async ({
  api,
  openApp,
}) => {
  const note = 'Ask about the reranker benchmark';
  const anaPage = await openApp(ana);
  await openProfile(anaPage, 'Ben Ashworth');
  await pressButton(anaPage, 'Save');
  await getNoteInput(anaPage).pressSequentially(note);
  await expect.poll(() => readNote(api, ana, ben)).toBe(note);

  const benPage = await openApp(ben);
  await openTab(benPage, 'Saved');
  await expect(benPage.getByText('Nobody saved yet')).toBeVisible();
  await openProfile(benPage, 'Ben Ashworth');
  await expect(benPage.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await expect(benPage.getByText(note)).toHaveCount(0);
  await pressButton(benPage, 'Back');
  await benPage.getByRole('searchbox').fill('reranker');
  await expect(benPage.getByText('No matches.')).toBeVisible();
  await openProfile(benPage, 'Ana Cruz');
  await pressButton(benPage, 'Save');

  await expect(getNoteInput(benPage)).toHaveValue('');
  for (const path of ['/me', '/saved', `/members/${ana.id}`, `/members/${ben.id}`]) {
    expect(JSON.stringify(await api.send('GET', path, { as: ben }))).not.toContain(note);
  }
});

test('a note edited offline survives a restart and reaches the server', async ({
  api,
  openApp,
}) => {
  await writeNote(api, ana, ben, 'Hiring');
  const page = await openApp(ana);
  await waitUntilCached(page, 'Hiring');
  await page.context().setOffline(true);
  await openSavedProfile(page, 'Ben Ashworth');
  await getNoteInput(page).fill('Hiring in spring');

  await restartOffline(page, api);
  await openSavedProfile(page, 'Ben Ashworth');
  await expect(getNoteInput(page)).toHaveValue('Hiring in spring');
  expect(await readNote(api, ana, ben)).toBe('Hiring');
  await page.context().setOffline(false);

  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  expect(await readNote(api, ana, ben)).toBe('Hiring in spring');
});

test('a note changed on another device shows both texts and can keep both', async ({
  api,
  openApp,
}) => {
  await writeNote(api, ana, ben, 'Hiring');
  const page = await openApp(ana);
  await editNoteOffline(page, 'From the phone');
  await writeNote(api, ana, ben, 'From the tablet');

  await page.context().setOffline(false);
  await expect(page.getByText('Changed on another device')).toBeVisible();
  await expect(getNoteInput(page)).toHaveValue('From the phone');
  await expect(page.getByText('From the tablet').filter({ visible: true })).toBeVisible();
  await pressButton(page, 'Keep both');

  await expect.poll(() => readNote(api, ana, ben)).toBe('From the phone\n\nFrom the tablet');
});

test('a queued edit does not restore a person unsaved on another device', async ({
  api,
  openApp,
}) => {
  await writeNote(api, ana, ben, 'Hiring');
  const page = await openApp(ana);
  await editNoteOffline(page, 'Hiring in spring');
  await api.send('DELETE', `/saved/${ben.id}`, { as: ana });

  await page.context().setOffline(false);

  await expect(page.getByText('Not synced. Save this person again')).toBeVisible();
  await expect(getNoteInput(page)).toHaveValue('Hiring in spring');
  expect(await readNote(api, ana, ben)).toBeNull();
});

test('a swipe unsaves, and Undo restores the note', async ({ api, openApp }) => {
  await writeNote(api, ana, ben, 'Hiring');
  const page = await openApp(ana);
  await openTab(page, 'Saved');

  await swipeRowLeft(page, 'Ben Ashworth');
  await expect(page.getByText('Nobody saved yet')).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(getMemberRow(page, 'Ben Ashworth')).toContainText('Hiring');
  expect(await readNote(api, ana, ben)).toBe('Hiring');
});

test('a row that is recycled after a swipe opens its profile', async ({ api, openApp }) => {
  await writeNote(api, ana, await api.createMember('Mei Lin'), 'Evals');
  await writeNote(api, ana, ben, 'Hiring');
  const page = await openApp(ana);
  await openTab(page, 'Saved');
  await swipeRowLeft(page, 'Ben Ashworth');
  await pressButton(page, 'Undo');

  await getMemberRow(page, 'Ben Ashworth').click();

  await expect(getNoteInput(page)).toHaveValue('Hiring');
});
