import { screen } from '@testing-library/react-native';

import type { EventSummary } from '../../../src/api/generated';
import { setScreenTime } from '../../../test/clock';
import { buildEvent } from '../../../test/fixtures/events';
import { renderScreen, setOnline } from '../../../test/render';
import { createErrorReply, server } from '../../../test/server';

function renderEventList(...events: EventSummary[]) {
  server.on('GET /events', { items: events, nextCursor: null });
  return renderScreen('Tabs', { screen: 'Events' });
}

test("a card shows the type, title, venue, count and the time in the event's zone", async () => {
  setScreenTime('2027-03-01T12:00:00Z');

  await renderEventList(
    buildEvent({ startsAt: '2027-03-24T18:30:00Z', timeZone: 'Asia/Tokyo', attendeeCount: 64 }),
  );

  expect(await screen.findByRole('heading', { name: 'Thu 25 Mar' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Evals/ })).toHaveTextContent(
    ['Talk', 'Evals that survive production', '03:30 · Foundry Hall', '64 going'].join(''),
  );
});

test.each([
  ['2027-03-24T08:00:00Z', 'Today'],
  ['2027-03-23T08:00:00Z', 'Tomorrow'],
  ['2027-03-22T08:00:00Z', 'This week'],
  ['2027-03-21T08:00:00Z', 'Next week'],
  ['2028-03-21T08:00:00Z', '2027'],
])('at %s the header of Wednesday 24 March 2027 adds "%s"', async (now, expectedText) => {
  setScreenTime(now);

  await renderEventList(buildEvent({ startsAt: '2027-03-24T18:30:00Z' }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each<[Partial<EventSummary>, string]>([
  [{ registrationState: 'registered', spotsLeft: 0 }, 'Registered'],
  [{ registrationState: 'registered', status: 'cancelled' }, 'Cancelled'],
  [{ registrationState: 'registered', isCheckedIn: true }, 'Checked in'],
  [{ registrationState: 'pending' }, 'Booking…'],
  [{ spotsLeft: 10 }, '10 spots left'],
  [{ spotsLeft: 1 }, '1 spot left'],
  [{ spotsLeft: 0 }, 'Full'],
])('an event with %j is marked "%s"', async (overrides, expectedLabel) => {
  await renderEventList(buildEvent(overrides));

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('more than ten remaining spots are not mentioned', async () => {
  await renderEventList(buildEvent({ spotsLeft: 11 }));

  expect(await screen.findByRole('button', { name: /Evals/ })).not.toHaveTextContent(/spots left/);
});

test("the live card's Check in button opens the Scan tab", async () => {
  const { user } = await renderEventList(
    buildEvent({ startsAt: new Date().toISOString(), registrationState: 'registered' }),
  );

  await user.press(await screen.findByRole('button', { name: 'Check in' }));

  expect(screen.getByRole('button', { name: 'Scan' })).toBeSelected();
});

test('Going requests the registered scope', async () => {
  const { user } = await renderEventList();

  await user.press(await screen.findByRole('button', { name: 'Going' }));

  expect(await screen.findByText('Nothing booked yet')).toBeOnTheScreen();
  expect(server.getRequests('GET /events').at(-1)?.query.scope).toBe('registered');
});

test('the empty list leads to past events', async () => {
  const { user } = await renderEventList();
  await screen.findByText('No upcoming events yet.');

  await user.press(screen.getByRole('button', { name: 'See past events' }));

  expect(screen.getByRole('button', { name: 'Past' })).toBeSelected();
});

test('the end of the list loads the next page', async () => {
  server.on('GET /events', ({ query }) =>
    query.cursor === 'page-2'
      ? { items: [buildEvent({ id: 'event-demos', title: 'Demo night' })], nextCursor: null }
      : { items: [buildEvent()], nextCursor: 'page-2' },
  );

  await renderScreen('Tabs', { screen: 'Events' });

  expect(await screen.findByText('Demo night')).toBeOnTheScreen();
});

test('Retry loads the list after a server error', async () => {
  server.on('GET /events', createErrorReply(500, 'internal_error'));
  const { user } = await renderScreen('Tabs', { screen: 'Events' });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.on('GET /events', { items: [buildEvent()], nextCursor: null });

  await user.press(retryButton);

  expect(await screen.findByText('Evals that survive production')).toBeOnTheScreen();
});

test('cached events stay under the Offline banner', async () => {
  await renderEventList(buildEvent());
  await screen.findByText('Evals that survive production');

  setOnline(false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Evals that survive production')).toBeOnTheScreen();
});
