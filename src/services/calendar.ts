import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

interface CalendarEntry {
  title: string;
  /** ISO 8601 instant. */
  startsAt: string;
  /** ISO 8601 instant. */
  endsAt: string;
  /** IANA name, such as Europe/London. */
  timeZone: string;
  location: string;
  notes: string;
}

export interface Calendar {
  /** Opens the system's own dialog, where the member saves or discards the entry. */
  openEventDialog(entry: CalendarEntry): Promise<void>;
}

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired(): boolean {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export const expoCalendar: Calendar = {
  async openEventDialog({ startsAt, endsAt, ...details }) {
    // After a refusal, createEventInCalendarAsync rejects.
    if (isPermissionRequired()) await requestCalendarPermissionsAsync();
    await createEventInCalendarAsync({
      ...details,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
    });
  },
};
