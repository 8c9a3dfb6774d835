import { screen, waitFor } from '@testing-library/react-native';

import { chunkedStorage } from '../../../src/api/cache/chunkedStorage';
import { NoteSync } from '../../../src/components/NoteSync';
import { getAnnouncements } from '../../../test/announcements';
import { buildEventReference, buildMemberDetails } from '../../../test/fixtures/members';
import { buildSavedPerson } from '../../../test/fixtures/savedPeople';
import { renderComponent, renderScreen, setOnline } from '../../../test/render';
import { server } from '../../../test/server';

const PAGE_SIZE = 100;

const renderSaved = () => renderScreen('Tabs', { screen: 'Saved' });

function serveLongNotes(personCount: number) {
  const people = Array.from({ length: personCount }, (_, index) =>
    buildSavedPerson({
      member: buildMemberDetails({ id: `member-${index}`, name: `Member ${index}` }),
      note: `Note ${index}.`.padEnd(2000, 'x'),
    }),
  );
  server.on('GET /saved', ({ query }) => {
    const endIndex = Number(query.cursor ?? 0) + PAGE_SIZE;
    const nextCursor = endIndex < personCount ? String(endIndex) : null;
    return { items: people.slice(endIndex - PAGE_SIZE, endIndex), nextCursor };
  });
}

test('a row shows the note on one line and where the two met', async () => {
  const person = buildSavedPerson({ note: '\nHiring\nin spring', event: buildEventReference() });
  server.on('GET /saved', { items: [person], nextCursor: null });

  await renderSaved();

  expect(await screen.findByText('Hiring in spring')).toBeVisible();
  expect(screen.getByText('Met at Evals that survive production')).toBeVisible();
});

test('an empty list says how to save someone', async () => {
  server.on('GET /saved', { items: [], nextCursor: null });

  await renderSaved();

  expect(await screen.findByText('Nobody saved yet')).toBeVisible();
});

test('search matches profile fields and not notes', async () => {
  const jose = buildMemberDetails({ id: 'member-jose', name: 'José Díaz' });
  const items = [buildSavedPerson({ note: 'Knows Diaz' }), buildSavedPerson({ member: jose })];
  server.on('GET /saved', { items, nextCursor: null });
  const { user } = await renderSaved();
  await screen.findByText('Mei Lin');

  await user.paste(screen.getByRole('searchbox'), 'diaz');

  await waitFor(() => expect(screen.queryByText('Mei Lin')).not.toBeOnTheScreen());
  expect(screen.getByText('José Díaz')).toBeVisible();
});

test('a search without results is announced', async () => {
  server.on('GET /saved', { items: [buildSavedPerson()], nextCursor: null });
  const { user } = await renderSaved();

  await user.paste(await screen.findByRole('searchbox'), 'nobody');

  await screen.findByText('No matches.');
  expect(getAnnouncements()).toEqual(['No matches.']);
});

test('a list of 1,000 people renders only the rows near the viewport', async () => {
  serveLongNotes(1000);

  await renderSaved();

  expect((await screen.findAllByText(/^Member \d+$/)).length).toBeLessThan(50);
});

test('the last of 1,000 notes is readable offline after a restart, though Saved was never opened', async () => {
  serveLongNotes(1000);
  await renderComponent(null, { hosts: <NoteSync /> });
  await waitFor(async () =>
    expect((await chunkedStorage.getItem('queryCache'))?.includes('Note 999.')).toBe(true),
  );
  screen.unmount();
  setOnline(false);

  const { user } = await renderSaved();
  await user.paste(await screen.findByRole('searchbox'), '999');
  await user.press(await screen.findByText('Member 999'));

  expect(await screen.findByLabelText('Your note')).toHaveDisplayValue(
    'Note 999.'.padEnd(2000, 'x'),
  );
});
