import { screen } from '@testing-library/react-native';

import type { EventDetail } from '../../../src/api/generated';
import { setScreenTime } from '../../../test/clock';
import { pressButton } from '../../../test/pressButton';
import { createErrorReply, NETWORK_FAILURE, Reply, server } from '../../../test/server';
import { renderEventDetail } from './helpers';

const REGISTER_ROUTE = 'POST /events/:id/register';
const CANCEL_ROUTE = 'DELETE /events/:id/register';

test('registering shows the new state without waiting for a refetch', async () => {
  const { services } = await renderEventDetail();
  server.on(REGISTER_ROUTE, { state: 'registered' });
  server.hold('GET /events/:id');

  await pressButton('Register');

  expect(await screen.findByText("You're going")).toBeOnTheScreen();
  expect(screen.getByText('Registered')).toBeOnTheScreen();
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('a new registration offers Add to calendar', async () => {
  const { updateEvent, user, services } = await renderEventDetail();
  server.on(REGISTER_ROUTE, { state: 'registered' });
  updateEvent({ registrationState: 'registered' });
  await pressButton('Register');

  await user.press(await screen.findByText('Add to calendar'));

  expect(services.calendar.openEventDialog).toHaveBeenCalledTimes(1);
});

test('a second press during the request sends nothing', async () => {
  await renderEventDetail();
  const respond = server.hold(REGISTER_ROUTE);

  await pressButton('Register');
  await pressButton('Register');
  respond(createErrorReply(502, 'booking_failed'));

  await screen.findByText("Couldn't book your spot, try again.");
  expect(server.getRequests(REGISTER_ROUTE)).toHaveLength(1);
});

test('a pending booking is polled until it is confirmed', async () => {
  const { updateEvent } = await renderEventDetail();
  server.on(REGISTER_ROUTE, new Reply(202, { state: 'pending' }));
  updateEvent({ registrationState: 'pending' });
  await pressButton('Register');
  await screen.findByText('Booking your spot…');

  updateEvent({ registrationState: 'registered' });

  expect(await screen.findByText("You're going")).toBeOnTheScreen();
});

test.each([
  ['Event is full.', createErrorReply(409, 'event_full')],
  ["Couldn't book your spot, try again.", createErrorReply(502, 'booking_failed')],
  ['This event was cancelled.', createErrorReply(410, 'event_cancelled')],
  ['This event has ended.', createErrorReply(410, 'event_ended')],
  ["Registration isn't open.", createErrorReply(410, 'registration_closed')],
  ['Needs a connection', NETWORK_FAILURE],
])('a failed request shows "%s"', async (expectedMessage, reply) => {
  await renderEventDetail();
  server.on(REGISTER_ROUTE, reply);

  await pressButton('Register');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a booking that failed in the background can be retried', async () => {
  await renderEventDetail({ registrationState: 'failed' });

  expect(screen.getByText("Couldn't book your spot, try again.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Register' })).toBeEnabled();
});

test('confirming a cancellation offers Register again', async () => {
  const { updateEvent } = await renderEventDetail({ registrationState: 'registered' });
  server.on(CANCEL_ROUTE, { state: 'cancelled' });
  updateEvent({ registrationState: 'cancelled' });

  await pressButton('Cancel');
  await pressButton('Cancel registration');

  expect(await screen.findByText('Registration cancelled')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
});

test('declining the confirmation sends no cancellation', async () => {
  await renderEventDetail({ registrationState: 'registered' });

  await pressButton('Cancel');
  await pressButton('Keep my spot');

  expect(server.getRequests(CANCEL_ROUTE)).toEqual([]);
});

test('a failed cancellation is shown in the sheet', async () => {
  await renderEventDetail({ registrationState: 'registered' });
  server.on(CANCEL_ROUTE, NETWORK_FAILURE);

  await pressButton('Cancel');
  await pressButton('Cancel registration');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel registration' })).toBeEnabled();
});

test('a full event offers an availability alert', async () => {
  const { updateEvent } = await renderEventDetail({ spotsLeft: 0 });
  server.on('PUT /events/:id/availability-alert', null);
  updateEvent({ hasAvailabilityAlert: true });

  await pressButton('Tell me when a spot opens');

  expect(await screen.findByText("We'll tell you if a spot opens")).toBeOnTheScreen();
});

test('an availability alert can be withdrawn', async () => {
  const { updateEvent } = await renderEventDetail({
    spotsLeft: 0,
    hasAvailabilityAlert: true,
  });
  server.on('DELETE /events/:id/availability-alert', null);
  updateEvent({ hasAvailabilityAlert: false });

  await pressButton('Turn off');

  expect(await screen.findByText('Tell me when a spot opens')).toBeOnTheScreen();
});

test.each<[string, Partial<EventDetail>]>([
  ['This event was cancelled', { status: 'cancelled' }],
  ['This event has ended', { startsAt: '2027-02-01T18:30:00Z' }],
  ['Registration is closed', { isRegistrationOpen: false }],
  [
    'Opens Tue 2 Mar at 09:00',
    { isRegistrationOpen: false, registrationOpensAt: '2027-03-02T09:00:00Z' },
  ],
])('"%s" replaces the Register button', async (expectedText, overrides) => {
  setScreenTime('2027-03-01T12:00:00Z');

  await renderEventDetail({ startsAt: '2027-03-24T18:30:00Z', ...overrides });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

test.each([
  ['2027-03-23T18:00:00Z', "We'll remind you the day before"],
  ['2027-03-24T16:25:00Z', "We'll remind you 2 hours before"],
  ['2027-03-24T17:00:00Z', 'See you there'],
])('at %s a registration for 18:30 on 24 March says "%s"', async (now, expectedText) => {
  setScreenTime(now);

  await renderEventDetail({ startsAt: '2027-03-24T18:30:00Z', registrationState: 'registered' });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
