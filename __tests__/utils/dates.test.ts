import {
  countCalendarDays,
  formatRecentDate,
  formatShortDate,
  formatTime,
} from '../../src/utils/dates';

test.each([
  ['Europe/London', 'Wed 24 Mar', '18:30'],
  ['Asia/Tokyo', 'Thu 25 Mar', '03:30'],
  ['Asia/Kolkata', 'Thu 25 Mar', '00:00'],
  ['America/Los_Angeles', 'Wed 24 Mar', '11:30'],
])('an instant is formatted in the zone %s', (timeZone, expectedDate, expectedTime) => {
  const instant = '2027-03-24T18:30:00Z';

  expect(formatShortDate(instant, timeZone)).toBe(expectedDate);
  expect(formatTime(instant, timeZone)).toBe(expectedTime);
});

test('a weekly event keeps its local time across the start of daylight saving', () => {
  expect(formatTime('2027-03-24T18:30:00Z', 'Europe/London')).toBe('18:30');
  expect(formatTime('2027-03-31T17:30:00Z', 'Europe/London')).toBe('18:30');
});

test('calendar days change at midnight in the given zone', () => {
  const [start, end] = ['2027-03-24T14:00:00Z', '2027-03-24T16:00:00Z'];

  expect(countCalendarDays(start, end, 'Asia/Tokyo')).toBe(1);
  expect(countCalendarDays(start, end, 'Europe/London')).toBe(0);
});

test.each([
  [new Date(2027, 0, 10, 0, 5), 'Today'],
  [new Date(2027, 0, 9, 23, 55), 'Yesterday'],
  [new Date(2027, 0, 7), '7 Jan'],
])('the recent date %s reads "%s"', (instant, expectedText) => {
  expect(formatRecentDate(instant, new Date(2027, 0, 10, 9))).toBe(expectedText);
});

test('the hour 24 that Hermes reports on Android is formatted as 00', () => {
  const { DateTimeFormat } = Intl;
  const constructorSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
    );

  // No other test uses this zone, so its formatter is not cached yet.
  const time = formatTime('2027-03-24T23:15:00Z', 'Europe/Paris');
  constructorSpy.mockRestore();

  expect(time).toBe('00:15');
});
