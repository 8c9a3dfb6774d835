import { screen, waitFor } from '@testing-library/react-native';

import { invalidateTags } from '../../../src/api/cache/invalidateTags';
import { getEventQueryKey } from '../../../src/api/generated/@tanstack/react-query.gen';
import { setScreenTime } from '../../../test/clock';
import { buildAttendee, buildEvent } from '../../../test/fixtures/events';
import { renderScreen, setOnline } from '../../../test/render';
import { serveEvents } from '../../../test/serveEvents';
import { createErrorReply, server } from '../../../test/server';
import { renderEventDetail } from './helpers';

async function renderListedEvent(event = buildEvent()) {
  serveEvents([event]);
  const { user, queryClient } = await renderScreen('Tabs', { screen: 'Events' });
  const card = await screen.findByRole('button', { name: /Evals/ });
  return { queryClient, openEvent: () => user.press(card) };
}

async function renderPrefetchedEvent() {
  const rendered = await renderListedEvent(buildEvent({ registrationState: 'registered' }));
  const detailKey = getEventQueryKey({ path: { event_id: buildEvent().id } });
  await waitFor(() => expect(rendered.queryClient.getQueryData(detailKey)).toBeDefined());
  return rendered;
}

test("the screen opens from the list's data before the detail arrives", async () => {
  const { openEvent } = await renderListedEvent();
  server.hold('GET /events/:id');

  await openEvent();

  expect(screen.getByRole('button', { name: 'Register' })).toBeOnTheScreen();
  expect(screen.getByText('1 Sample Street, London')).toBeOnTheScreen();
});

test('offline, an event opened for the first time lacks only its description', async () => {
  const { openEvent } = await renderListedEvent();
  setOnline(false);

  await openEvent();

  expect(screen.getByText('1 Sample Street, London')).toBeOnTheScreen();
  expect(screen.getByText('Speakers and details need a connection.')).toBeOnTheScreen();
});

test('offline, a registered event opened for the first time has its description', async () => {
  const { openEvent } = await renderPrefetchedEvent();
  setOnline(false);

  await openEvent();

  expect(screen.getByText('Two short talks, then questions.')).toBeOnTheScreen();
});

test('offline, a venue that changed after the detail was cached comes from the list', async () => {
  const { openEvent, queryClient } = await renderPrefetchedEvent();
  serveEvents([buildEvent({ registrationState: 'registered', venueAddress: '9 New Road' })]);
  await invalidateTags(queryClient, ['events']);
  setOnline(false);

  await openEvent();

  expect(screen.getByText('9 New Road')).toBeOnTheScreen();
});

test('a removed event is reported as not available', async () => {
  server.on('GET /events/:id', createErrorReply(404, 'not_found'));

  await renderScreen('EventDetail', { eventId: 'event-evals' });

  expect(await screen.findByText("This event isn't available")).toBeOnTheScreen();
});

test("the date and time are in the event's zone, which is named", async () => {
  await renderEventDetail({ startsAt: '2027-03-24T22:30:00Z', timeZone: 'America/New_York' });

  expect(screen.getByText('Wednesday 24 March')).toBeOnTheScreen();
  expect(screen.getByText('18:30 – 21:30 · New York time')).toBeOnTheScreen();
});

test('an event that ends on a later day shows that day', async () => {
  await renderEventDetail({ startsAt: '2027-03-24T22:00:00Z' });

  expect(screen.getByText('22:00 – Thu 25 Mar, 01:00 · London time')).toBeOnTheScreen();
});

test('Map opens the venue in the maps app', async () => {
  const { user, services } = await renderEventDetail();

  await user.press(screen.getByRole('button', { name: 'Map' }));

  expect(services.links.openMap).toHaveBeenCalledWith({
    venueName: 'Foundry Hall',
    venueAddress: '1 Sample Street, London',
    lat: 51.52,
    lng: -0.08,
  });
});

test('an event without a location has no Map button', async () => {
  await renderEventDetail({ venueName: '', venueAddress: '', lat: null, lng: null });

  expect(screen.getByText('Venue to be announced')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Map' })).toBeNull();
});

test("Add to calendar passes the event's times, zone and venue", async () => {
  const { user, services, event } = await renderEventDetail();

  await user.press(screen.getByRole('button', { name: 'Add to calendar' }));

  expect(services.calendar.openEventDialog).toHaveBeenCalledWith({
    title: 'Evals that survive production',
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    timeZone: 'Europe/London',
    location: 'Foundry Hall, 1 Sample Street, London',
    notes: 'Open Centroid at the venue to check in.',
  });
});

test('a calendar that fails to open is reported', async () => {
  const { user, services } = await renderEventDetail();
  services.calendar.openEventDialog.mockRejectedValue(new Error('permission denied'));

  await user.press(screen.getByRole('button', { name: 'Add to calendar' }));

  expect(await screen.findByText("Couldn't open your calendar.")).toBeOnTheScreen();
});

test('only a speaker who is a member links to a profile', async () => {
  await renderEventDetail({
    speakers: [
      { name: 'Mei Lin', title: null, member: buildAttendee() },
      { name: 'Ruth Calloway', title: 'Author', member: null },
    ],
  });

  expect(screen.getByRole('button', { name: /Mei Lin/ })).toBeOnTheScreen();
  expect(screen.getByText('Ruth Calloway')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Ruth Calloway/ })).toBeNull();
});

test('nine speakers are collapsed to four until Show all is pressed', async () => {
  const speakers = Array.from({ length: 9 }, (_, index) => ({
    name: `Speaker ${index + 1}`,
    title: null,
    member: null,
  }));
  const { user } = await renderEventDetail({ speakers });
  expect(screen.getAllByText(/^Speaker \d/)).toHaveLength(4);

  await user.press(screen.getByRole('button', { name: 'Show all 9 speakers' }));

  expect(screen.getAllByText(/^Speaker \d/)).toHaveLength(9);
});

test.each([
  ['2027-03-20T12:00:00Z', 'Opens 24 Mar'],
  ['2027-03-24T12:00:00Z', 'Opens at 18:30'],
  ['2027-03-25T12:00:00Z', 'See and add photos'],
  ['2027-04-05T12:00:00Z', 'See photos'],
])('at %s the Gallery tile reads "%s"', async (now, expectedText) => {
  setScreenTime(now);

  await renderEventDetail({ startsAt: '2027-03-24T18:30:00Z' });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the check-in hint is shown while the event is live', async () => {
  await renderEventDetail({ startsAt: new Date().toISOString(), registrationState: 'registered' });

  expect(screen.getByRole('button', { name: /Check in/ })).toBeOnTheScreen();
});

test('the check-in hint is absent before the event is live', async () => {
  await renderEventDetail({ registrationState: 'registered' });

  expect(screen.queryByText('Check in')).toBeNull();
});
