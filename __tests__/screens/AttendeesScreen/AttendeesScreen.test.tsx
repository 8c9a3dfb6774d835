import { screen } from '@testing-library/react-native';

import type { Attendee } from '../../../src/api/generated';
import { buildAttendee, buildEvent } from '../../../test/fixtures/events';
import { buildMe } from '../../../test/fixtures/me';
import { renderScreen, setOnline } from '../../../test/render';
import { server } from '../../../test/server';

const ATTENDEES_ROUTE = 'GET /events/:id/attendees';

const mei = buildAttendee();
const omar = buildAttendee({ id: 'member-omar', name: 'Omar Haddad' });

function renderAttendees(attendees: Attendee[], member = buildMe()) {
  server.on('GET /events/:id', buildEvent({ attendeeCount: attendees.length }));
  server.on(ATTENDEES_ROUTE, { items: attendees, nextCursor: null });
  return renderScreen('Attendees', { eventId: 'event-evals' }, { member });
}

test('only saved attendees are marked', async () => {
  await renderAttendees([{ ...mei, isSaved: true }, omar]);

  expect(await screen.findByRole('button', { name: /Mei Lin/ })).toHaveTextContent(/Saved/);
  expect(screen.getByRole('button', { name: /Omar Haddad/ })).not.toHaveTextContent(/Saved/);
});

test("a hidden member's own row says that it is hidden", async () => {
  const member = buildMe({ hiddenFromLists: true });

  await renderAttendees([buildAttendee({ id: member.id })], member);

  expect(await screen.findByText('You, hidden')).toBeOnTheScreen();
});

test('suggestions are shown with the list', async () => {
  server.on('GET /events/:id/suggestions', {
    items: [{ member: omar, sharedInterests: ['Agents'] }],
  });

  await renderAttendees([mei]);

  expect(await screen.findByText('Omar Haddad')).toBeOnTheScreen();
});

test('a search sends the query and shows its result', async () => {
  const { user } = await renderAttendees([mei]);
  await screen.findByText('Mei Lin');
  server.on(ATTENDEES_ROUTE, ({ query }) => ({
    items: query.q === 'omar' ? [omar] : [],
    nextCursor: null,
  }));

  await user.paste(screen.getByLabelText('Search attendees'), ' omar ');

  expect(await screen.findByText('Omar Haddad')).toBeOnTheScreen();
  expect(screen.queryByText('Mei Lin')).toBeNull();
});

test('a search without results says "No matches."', async () => {
  const { user } = await renderAttendees([]);

  await user.paste(screen.getByLabelText('Search attendees'), 'nobody');

  expect(await screen.findByText('No matches.')).toBeOnTheScreen();
});

test('a search asks for a connection when offline', async () => {
  const { user } = await renderAttendees([mei]);
  await screen.findByText('Mei Lin');
  setOnline(false);

  await user.paste(screen.getByLabelText('Search attendees'), 'omar');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

test('an event without visible attendees shows the empty state', async () => {
  await renderAttendees([]);

  expect(await screen.findByText('No one to show yet')).toBeOnTheScreen();
});

test('1,000 attendees are virtualized', async () => {
  const attendees = Array.from({ length: 1000 }, (_, index) =>
    buildAttendee({ id: `member-${index}`, name: `Member ${index}` }),
  );

  await renderAttendees(attendees);

  expect((await screen.findAllByText(/^Member \d+$/)).length).toBeLessThan(40);
});
