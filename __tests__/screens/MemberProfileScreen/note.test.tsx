import { screen, waitFor } from '@testing-library/react-native';

import type { SavedPersonUpdate } from '../../../src/api/generated';
import { NoteSync } from '../../../src/components/NoteSync';
import * as search from '../../../src/utils/search';
import { getAnnouncements } from '../../../test/announcements';
import { buildMemberProfile } from '../../../test/fixtures/members';
import { buildSavedEntry, buildSavedPerson } from '../../../test/fixtures/savedPeople';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, setOnline } from '../../../test/render';
import { createErrorReply, server } from '../../../test/server';

const NOTE_ROUTE = 'PUT /saved/member-mei';

const getNoteInput = () => screen.getByLabelText('Your note');

function acceptNotes() {
  server.on(NOTE_ROUTE, ({ body }) =>
    buildSavedPerson({ note: (body as SavedPersonUpdate).note ?? '', version: 30 }),
  );
}

async function openNoteFromSaved() {
  server.on('GET /saved', { items: [buildSavedPerson()], nextCursor: null });
  server.on('GET /members/member-mei', buildMemberProfile({ savedEntry: buildSavedEntry() }));
  acceptNotes();
  const { user, queryClient } = await renderScreen(
    'Tabs',
    { screen: 'Saved' },
    { hosts: <NoteSync /> },
  );
  await user.press(await screen.findByText('Mei Lin'));
  await screen.findByLabelText('Your note');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return user;
}

async function openConflict() {
  const user = await openNoteFromSaved();
  const savedEntry = buildSavedEntry({ note: 'From the tablet', version: 9 });
  server.on('GET /members/member-mei', buildMemberProfile({ savedEntry }));
  server.on(NOTE_ROUTE, createErrorReply(409, 'note_conflict'));
  await user.paste(getNoteInput(), 'From the phone');
  await screen.findByText('Changed on another device');
  acceptNotes();
  return user;
}

async function openRefusedDraft() {
  const user = await openNoteFromSaved();
  server.on(NOTE_ROUTE, createErrorReply(404, 'not_saved'));
  await user.paste(getNoteInput(), 'Follow up');
  await screen.findByText('Not synced. Save this person again to keep it');
  return user;
}

test('typed text syncs and stays in the editor', async () => {
  const user = await openNoteFromSaved();

  await user.type(getNoteInput(), ' daily');

  await screen.findByText('Synced');
  expect(getNoteInput()).toHaveDisplayValue('Runs nightly evals daily');
});

test('leaving at once still syncs the text, and the list shows it', async () => {
  const user = await openNoteFromSaved();

  await user.paste(getNoteInput(), 'Follow up');
  await pressButton('Back');

  await waitFor(() => expect(screen.queryByText('Not synced')).not.toBeOnTheScreen());
  expect(screen.getByText('Follow up')).toBeVisible();
  expect(server.getBodies(NOTE_ROUTE)).toEqual([{ note: 'Follow up', baseVersion: 7 }]);
});

test('typing and syncing do not re-render the list behind the profile', async () => {
  const user = await openNoteFromSaved();
  const filterOnEachListRender = jest.spyOn(search, 'filterByQuery');

  await user.type(getNoteInput(), ' daily');

  await screen.findByText('Synced');
  expect(filterOnEachListRender).not.toHaveBeenCalled();
});

test('an edit made offline says that it will sync later', async () => {
  const user = await openNoteFromSaved();
  setOnline(false);

  await user.paste(getNoteInput(), 'Follow up');

  expect(screen.getByText('Saved on this phone. Will sync later')).toBeVisible();
});

test('text past 2,000 code points is kept whole and marked', async () => {
  const user = await openNoteFromSaved();
  server.on(NOTE_ROUTE, createErrorReply(422, 'invalid_input'));

  await user.paste(getNoteInput(), '🚀'.repeat(2001));

  expect(screen.getByText('Not synced. Remove 1 character')).toBeVisible();
  expect(getNoteInput()).toHaveDisplayValue('🚀'.repeat(2001));
});

test('a conflict shows both texts', async () => {
  await openConflict();

  expect(getNoteInput()).toHaveDisplayValue('From the phone');
  expect(screen.getByText('From the tablet')).toBeVisible();
});

test.each([
  ['Keep mine', 'From the phone'],
  ['Keep both', 'From the phone\n\nFrom the tablet'],
])('"%s" replaces the version that was shown', async (buttonName, expectedNote) => {
  await openConflict();

  await pressButton(buttonName);

  await screen.findByText('Synced');
  expect(server.getBodies(NOTE_ROUTE).at(-1)).toEqual({ note: expectedNote, baseVersion: 9 });
});

test('"Use this one" adopts the text of the other device', async () => {
  await openConflict();

  await pressButton('Use this one');

  expect(getNoteInput()).toHaveDisplayValue('From the tablet');
});

test('a draft for a person unsaved elsewhere stays reachable from Saved', async () => {
  await openRefusedDraft();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Note not synced/ })).toHaveTextContent(
    /Follow up/,
  );
  expect(screen.queryByText('Mei Lin')).not.toBeOnTheScreen();
});

test('saving the person again syncs the refused draft', async () => {
  await openRefusedDraft();
  acceptNotes();

  await pressButton('Save');

  await screen.findByText('Synced');
  expect(server.getBodies(NOTE_ROUTE).at(-1)).toEqual({ note: 'Follow up', baseVersion: 30 });
});

test('a refused draft is discarded after a confirmation', async () => {
  await openRefusedDraft();

  await pressButton('Discard note');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Your note')).not.toBeOnTheScreen();
});

test('a conflict is announced', async () => {
  await openConflict();

  expect(getAnnouncements()).toContain('Not synced. Choose a version below');
});

test('syncing is not announced', async () => {
  const user = await openNoteFromSaved();

  await user.paste(getNoteInput(), 'Follow up');

  await screen.findByText('Synced');
  expect(getAnnouncements()).toEqual([]);
});
