import type { Page } from '@playwright/test';

import type { TestMember } from './harness/api';
import { openTab, pressButton } from './harness/navigation';
import { expect, test } from './harness/test';
import { getMemberRow, openSavedProfile, searchPeople, writeNote } from './people';
import { openScanner, showCode } from './scanning';

let ana: TestMember;
let ben: TestMember;

test.beforeEach(async ({ api }) => {
  ana = await api.createMember('Ana Cruz');
  ben = await api.createMember('Ben Ashworth');
  await api.registerMembers(await api.createEvent(), ana, ben);
});

/** Resolves to the names that the attendee list shows, and returns to the tabs. */
async function listAttendeeNames(page: Page): Promise<string[]> {
  await openTab(page, 'Events');
  await pressButton(page, /Evals/);
  await pressButton(page, /^Attendees/);
  await expect(page.getByRole('searchbox', { name: 'Search attendees' })).toBeVisible();
  const names = page.getByRole('button').getByText(/^(Ana Cruz|Ben Ashworth)$/);
  await expect(names.first()).toBeVisible();
  const attendeeNames = await names.allTextContents();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  return attendeeNames;
}

async function openSettings(page: Page): Promise<void> {
  await openTab(page, 'Me');
  await pressButton(page, 'Settings');
}

test('acceptance check 7: a hidden member is absent for others and present in their own view', async ({
  api,
  openApp,
}) => {
  const benPage = await openApp(ben);
  await openSettings(benPage);

  await benPage.getByRole('switch', { name: 'Hide from attendee lists' }).click();
  await expect
    .poll(() => api.send('GET', '/me', { as: ben }))
    .toMatchObject({ hiddenFromLists: true });
  await pressButton(benPage, 'Back');

  const anaPage = await openApp(ana);
  expect(await listAttendeeNames(anaPage)).toEqual(['Ana Cruz']);
  await searchPeople(anaPage, 'Ashworth');
  await expect(anaPage.getByText('No matches.')).toBeVisible();
  expect(await listAttendeeNames(benPage)).toContain('Ben Ashworth');
  await searchPeople(benPage, 'Ashworth');
  await expect(benPage.getByRole('heading', { name: 'By name' })).toBeVisible();
  await expect(getMemberRow(benPage, 'Ben Ashworth')).toBeVisible();
});

test('acceptance check 8: a blocked member disappears from lists and cannot scan the blocker', async ({
  api,
  openApp,
}) => {
  await writeNote(api, ana, ben, 'Hiring');
  const anaPage = await openApp(ana);
  expect(await listAttendeeNames(anaPage)).toContain('Ben Ashworth');
  await openSavedProfile(anaPage, 'Ben Ashworth');

  await pressButton(anaPage, 'More options');
  await pressButton(anaPage, 'Block');
  await anaPage
    .getByRole('dialog', { name: 'Block Ben Ashworth?' })
    .getByText('Block', { exact: true })
    .click();

  await expect(anaPage.getByText('Nobody saved yet')).toBeVisible();
  expect(await listAttendeeNames(anaPage)).toEqual(['Ana Cruz']);
  await searchPeople(anaPage, 'Ashworth');
  await expect(anaPage.getByText('No matches.')).toBeVisible();
  const benPage = await openApp(ben);
  await openScanner(benPage);
  await showCode(benPage, ana);
  await expect(benPage.getByText('Code not recognised.')).toBeVisible();
});

test('unblocking restores the saved note', async ({ api, openApp }) => {
  await writeNote(api, ana, ben, 'Hiring');
  await api.send('PUT', `/blocks/${ben.id}`, { as: ana });
  const page = await openApp(ana);
  await openSettings(page);
  await pressButton(page, 'Blocked members');

  await pressButton(page, 'Unblock Ben Ashworth');
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Saved');

  await expect(getMemberRow(page, 'Ben Ashworth')).toContainText('Hiring');
});
