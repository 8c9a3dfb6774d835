import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getNoteQueue } from '../../../src/api/notes/noteQueue';
import { buildEventReference, buildMemberDetails } from '../../../test/fixtures/members';
import { buildSavedPerson } from '../../../test/fixtures/savedPeople';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { NETWORK_FAILURE, server } from '../../../test/server';

const person = buildSavedPerson({ source: 'scan', event: buildEventReference() });

async function renderSaved(items = [person]) {
  server.on('GET /saved', { items, nextCursor: null });
  server.on('DELETE /saved/:id', null);
  server.on('POST /saved/member-mei/restore', { ...person, version: 20 });
  await renderScreen('Tabs', { screen: 'Saved' });
  await screen.findByText('Mei Lin');
  return { queue: getNoteQueue('member-alex') };
}

function unsavePerson(name: string) {
  fireEvent(screen.getByRole('button', { name: new RegExp(name) }), 'accessibilityAction', {
    nativeEvent: { actionName: 'unsave' },
  });
}

test('the accessibility action unsaves the person', async () => {
  await renderSaved();

  unsavePerson('Mei Lin');

  expect(await screen.findByText('Removed Mei Lin')).toBeOnTheScreen();
  expect(await screen.findByText('Nobody saved yet')).toBeVisible();
});

test('Undo restores the note, the event and the position', async () => {
  await renderSaved();
  unsavePerson('Mei Lin');

  await pressButton('Undo');

  expect(await screen.findByText('Runs nightly evals')).toBeVisible();
  expect(server.getBodies('POST /saved/member-mei/restore')).toEqual([
    { note: 'Runs nightly evals', source: 'scan', eventId: 'event-evals', savedAt: person.savedAt },
  ]);
});

test('unsaving drops the queued edit', async () => {
  const { queue } = await renderSaved();
  act(() => queue.editDraft('member-mei', 'Not sent yet', 7));

  unsavePerson('Mei Lin');

  await screen.findByText('Removed Mei Lin');
  expect(queue.getState().drafts).toEqual([]);
});

test('Undo queues the dropped edit on the restored version', async () => {
  const { queue } = await renderSaved();
  act(() => queue.editDraft('member-mei', 'Not sent yet', 7));
  unsavePerson('Mei Lin');

  await pressButton('Undo');

  await waitFor(() =>
    expect(queue.getDraft('member-mei')).toMatchObject({ text: 'Not sent yet', baseVersion: 20 }),
  );
});

test('a failed Undo can be retried', async () => {
  await renderSaved();
  server.on('POST /saved/member-mei/restore', NETWORK_FAILURE);
  unsavePerson('Mei Lin');
  await pressButton('Undo');
  await screen.findByText('Needs a connection');
  server.on('POST /saved/member-mei/restore', person);

  await pressButton('Retry');

  expect(await screen.findByText('Runs nightly evals')).toBeVisible();
});

test('a failed unsave keeps the person and the queued edit', async () => {
  const { queue } = await renderSaved();
  act(() => queue.editDraft('member-mei', 'Not sent yet', 7));
  server.on('DELETE /saved/member-mei', NETWORK_FAILURE);

  unsavePerson('Mei Lin');

  await screen.findByText('Needs a connection');
  expect(screen.getByRole('button', { name: /Mei Lin/ })).toHaveTextContent(/Not sent yet/);
});

test('the row that replaces an unsaved person can be unsaved too', async () => {
  const omar = buildSavedPerson({
    member: buildMemberDetails({ id: 'member-omar', name: 'Omar Haddad' }),
  });
  await renderSaved([person, omar]);
  unsavePerson('Mei Lin');
  await screen.findByText('Removed Mei Lin');

  unsavePerson('Omar Haddad');

  expect(await screen.findByText('Nobody saved yet')).toBeVisible();
});
