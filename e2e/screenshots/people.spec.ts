import { openTab, pressButton } from '../harness/navigation';
import { captureAfterText, captureScreen, captureSkeleton } from '../harness/screenshot';
import { expect, test } from '../harness/test';
import {
  getMemberRow,
  getNoteInput,
  openProfile,
  openSavedProfile,
  searchPeople,
  swipeRowLeft,
  writeNote,
} from '../people';
import { getPhotoTiles, openGallery, uploadPhoto } from '../photos';
import { LONGEST_NAME, LONGEST_PROFILE, reloadWithoutCache } from './helpers';

test('people and profiles of the demo community', async ({ api, openApp }) => {
  const { member } = await api.seedDemoData();
  const page = await openApp(member);
  await openTab(page, 'People');
  await captureAfterText(page, 'People to meet', 'people');
  await searchPeople(page, 'ra');
  await captureAfterText(page, 'By name', 'people-results');
  await searchPeople(page, 'nobody');
  await captureAfterText(page, 'No matches.', 'people-no-matches');

  await openTab(page, 'Saved');
  await captureAfterText(page, 'Today', 'saved');
  await page.getByRole('searchbox').fill('nobody');
  await captureAfterText(page, 'Search looks at', 'saved-no-matches');
  await page.getByRole('searchbox').fill('Mei');
  await getMemberRow(page, 'Mei Lin').click();
  await expect(page.getByText('Shared events')).toBeVisible();
  await captureScreen(page, 'profile-saved');
  await pressButton(page, 'More options');
  await captureAfterText(page, 'Block', 'profile-menu');
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await captureAfterText(page, 'Report this member', 'profile-report');
  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await pressButton(page, 'Block');
  await captureAfterText(page, 'Block Mei Lin?', 'profile-block');
});

test('states of a note', async ({ api, openApp }) => {
  const ana = await api.createMember('Ana Cruz', { interests: ['Evals'] });
  const mei = await api.createMember('Mei Lin', { role: 'Applied scientist' });
  await writeNote(api, ana, mei, 'Runs nightly evals.');
  await writeNote(api, ana, await api.createMember(LONGEST_NAME, LONGEST_PROFILE), '');
  const page = await openApp(ana);
  await openSavedProfile(page, LONGEST_NAME);
  await captureScreen(page, 'profile-longest');
  await getNoteInput(page).fill('A very long note. '.repeat(112));
  await captureAfterText(page, 'Not synced. Remove', 'note-too-long');
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await openSavedProfile(page, 'Mei Lin');
  await getNoteInput(page).fill('Runs nightly evals. Offered to review our judge prompts.');
  await captureAfterText(page, 'Saved on this phone', 'note-offline');
  await pressButton(page, 'Back');
  await captureAfterText(page, 'Notes will sync later', 'saved-offline');
  await openSavedProfile(page, 'Mei Lin');
  await writeNote(api, ana, mei, 'Runs nightly evals. Follow up in February.');
  await page.context().setOffline(false);
  await captureAfterText(page, 'Keep both', 'note-conflict');

  await api.send('DELETE', '/me', { as: mei });
  await pressButton(page, 'Keep mine');
  await pressButton(page, 'Back');
  await captureAfterText(page, 'Note not synced', 'saved-detached-note');
  await pressButton(page, /Note not synced/);
  await captureAfterText(page, "This profile isn't available", 'profile-not-found');
  await pressButton(page, 'Discard note');
  await captureAfterText(page, 'Discard this note?', 'note-discard');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Back');
  await swipeRowLeft(page, LONGEST_NAME);
  await captureAfterText(page, 'Undo', 'saved-empty-with-undo');
});

test('an unsaved member and blocked members', async ({ api, openApp }) => {
  const ana = await api.createMember('Ana Cruz', { interests: ['Agents'] });
  const page = await openApp(ana);
  const omar = await api.createMember('Omar Haddad', {
    role: 'CTO',
    company: 'Parallel',
    interests: ['Agents', 'Infrastructure'],
  });
  await openProfile(page, 'Omar Haddad');
  await captureAfterText(page, 'Infrastructure', 'profile-unsaved');
  await pressButton(page, 'Back');

  await api.send('PUT', `/blocks/${omar.id}`, { as: ana });
  await openTab(page, 'Me');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Blocked members');
  await captureAfterText(page, 'Unblocking brings back', 'blocked-members');
  await pressButton(page, 'Unblock Omar Haddad');
  await captureAfterText(page, 'Nobody is blocked', 'blocked-members-empty');
});

test('people while loading, failing, empty and offline', async ({ api, openApp }) => {
  const page = await openApp(await api.createMember('Ana Cruz'));
  await page.route(`${api.url}/members/discovery`, () => {});
  await openTab(page, 'People');
  await captureSkeleton(page, 'people-loading');
  await page.unrouteAll();
  await page.reload();
  await openTab(page, 'People');
  await captureAfterText(page, "You're one of the first", 'people-empty');
  await page.route(`${api.url}/members?*`, () => {});
  await searchPeople(page, 'mei');
  await captureSkeleton(page, 'people-results-loading');
  await page.route(`${api.url}/members?*`, (route) => route.fulfill({ status: 500, json: {} }));
  await searchPeople(page, 'omar');
  await captureAfterText(page, "Couldn't load this", 'people-error');
  await page.context().setOffline(true);
  await searchPeople(page, 'hana');
  await captureAfterText(page, /^Needs a connection/, 'people-offline');
});

test('Saved while loading and failing', async ({ api, openApp }) => {
  const page = await openApp(await api.createMember('Ana Cruz'));
  await page.route(`${api.url}/saved*`, () => {});
  await reloadWithoutCache(page);
  await openTab(page, 'Saved');
  await captureSkeleton(page, 'saved-loading');

  await page.route(`${api.url}/saved*`, (route) => route.fulfill({ status: 500, json: {} }));
  await page.reload();
  await openTab(page, 'Saved');
  await captureAfterText(page, "Couldn't load this", 'saved-error');
});

test('a profile while loading and failing', async ({ api, openApp }) => {
  const event = await api.createEvent({ startsInMinutes: -10 });
  const tom = await api.createMember('Tom Becker', { role: 'Recruiter' });
  const profileUrl = `${api.url}/members/${tom.id}`;
  await uploadPhoto(api, event, tom);
  const page = await openApp(await api.createMember('Ana Cruz'));
  await page.route(profileUrl, () => {});
  // A photo credit is the one link to a profile that caches no preview of it.
  await openGallery(page, event);
  await getPhotoTiles(page).click();
  await pressButton(page, /^Tom Becker/);
  await captureSkeleton(page, 'profile-loading');

  await pressButton(page, 'Back');
  await page.route(profileUrl, (route) => route.fulfill({ status: 500, json: {} }));
  await pressButton(page, /^Tom Becker/);
  await captureAfterText(page, "Couldn't load this", 'profile-error');

  await page.reload();
  await openProfile(page, 'Tom Becker');
  await captureAfterText(page, "Couldn't load the full profile", 'profile-partial');
});
