import type { EventSummary } from '../../../src/api/generated';
import { buildRows } from '../../../src/screens/EventListScreen/buildRows';
import { buildEvent } from '../../../test/fixtures/events';

const listRows = (events: EventSummary[], now: string) =>
  buildRows(events, new Date(now)).map(({ kind, event }) => `${kind}:${event.id}`);

const eveningEvent = buildEvent({ id: 'evening', startsAt: '2027-03-24T18:00:00Z' });

test.each([
  ['2027-03-24T16:59:00Z', ['date:evening', 'event:evening']],
  ['2027-03-24T17:00:00Z', ['live:evening']],
  ['2027-03-24T18:05:00Z', ['live:evening']],
  ['2027-03-24T21:30:00Z', ['live:evening']],
  ['2027-03-27T18:00:00Z', ['date:evening', 'event:evening']],
])('at %s an event from 18:00 to 21:00 gives the rows %j', (now, expectedRows) => {
  expect(listRows([eveningEvent], now)).toEqual(expectedRows);
});

test('a cancelled event is never live', () => {
  const rows = listRows([{ ...eveningEvent, status: 'cancelled' }], '2027-03-24T18:05:00Z');

  expect(rows).toEqual(['date:evening', 'event:evening']);
});

test("events on one day of the event's zone share a date header", () => {
  const events = [
    buildEvent({ id: 'morning', startsAt: '2027-03-23T23:00:00Z', timeZone: 'Asia/Tokyo' }),
    buildEvent({ id: 'evening', startsAt: '2027-03-24T10:00:00Z', timeZone: 'Asia/Tokyo' }),
    buildEvent({ id: 'next', startsAt: '2027-03-24T23:00:00Z', timeZone: 'Asia/Tokyo' }),
  ];

  const rows = listRows(events, '2027-03-01T00:00:00Z');

  expect(rows).toEqual([
    'date:morning',
    'event:morning',
    'event:evening',
    'date:next',
    'event:next',
  ]);
});
