import { expect, type Page } from '@playwright/test';

import type { MemberProfile, SavedPerson } from '../src/api/generated';
import type { Api, TestMember } from './harness/api';
import { openTab } from './harness/navigation';

export const getMemberRow = (page: Page, name: string) =>
  page.getByRole('button', { name }).first();

export const getNoteInput = (page: Page) => page.getByRole('textbox', { name: 'Your note' });

export async function searchPeople(page: Page, query: string): Promise<void> {
  await openTab(page, 'People');
  await page.getByRole('searchbox').fill(query);
}

export async function openProfile(page: Page, name: string): Promise<void> {
  await searchPeople(page, name);
  await expect(page.getByRole('heading', { name: 'By name' })).toBeVisible();
  await getMemberRow(page, name).click();
}

export async function openSavedProfile(page: Page, name: string): Promise<void> {
  await openTab(page, 'Saved');
  await getMemberRow(page, name).click();
  await expect(getNoteInput(page)).toBeVisible();
}

export async function swipeRowLeft(page: Page, name: string): Promise<void> {
  await getMemberRow(page, name).hover({ position: { x: 260, y: 30 } });
  const rowBox = await getMemberRow(page, name).boundingBox();
  await page.mouse.down();
  await page.mouse.move(40, (rowBox?.y ?? 0) + 30, { steps: 12 });
  await page.mouse.up();
}

/** Saves the member if necessary and replaces the note, as another device of `owner` would. */
export async function writeNote(api: Api, owner: TestMember, member: TestMember, note: string) {
  const path = `/saved/${member.id}`;
  const { version } = await api.send<SavedPerson>('PUT', path, { as: owner, data: {} });
  await api.send('PUT', path, { as: owner, data: { note, baseVersion: version } });
}

/** Resolves to null when the member is not saved. */
export async function readNote(api: Api, owner: TestMember, member: TestMember) {
  const profile = await api.send<MemberProfile>('GET', `/members/${member.id}`, { as: owner });
  return profile.savedEntry?.note ?? null;
}
