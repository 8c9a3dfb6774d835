import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { expoCalendar } from '../../src/services/calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const DETAILS = {
  title: 'Demo night',
  timeZone: 'Europe/London',
  location: 'Canal Yard, 1 Dock Road',
  notes: 'Bring a laptop.',
};
const ENTRY = { ...DETAILS, startsAt: '2027-03-24T18:30:00Z', endsAt: '2027-03-24T21:00:00Z' };

function mockSystemVersion(version: string) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

test("the dialog opens with the event's times, zone and venue", async () => {
  await expoCalendar.openEventDialog(ENTRY);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...DETAILS,
    startDate: new Date('2027-03-24T18:30:00Z'),
    endDate: new Date('2027-03-24T21:00:00Z'),
  });
});

test('version 17 needs no permission', async () => {
  mockSystemVersion('17.0');

  await expoCalendar.openEventDialog(ENTRY);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('version 16 needs the permission on iOS only', async () => {
  mockSystemVersion('16.7');

  await expoCalendar.openEventDialog(ENTRY);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
