import { createEventInCalendarAsync } from 'expo-calendar/legacy';

export interface CalendarEntry {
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

export const expoCalendar: Calendar = {
  async openEventDialog({ startsAt, endsAt, ...details }) {
    await createEventInCalendarAsync({
      ...details,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
    });
  },
};
