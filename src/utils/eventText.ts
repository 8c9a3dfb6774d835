import { strings } from '../i18n/en';
import { countCalendarDays, formatShortDate, formatTime } from './dates';
import { hasEventEnded } from './eventTiming';

export function formatAttendeeCount(
  event: { attendeeCount: number; endsAt: string; status: string },
  now: Date,
): string {
  const isOver = event.status === 'cancelled' || hasEventEnded(event, now);
  return isOver
    ? strings.events.registeredCount(event.attendeeCount)
    : strings.events.goingCount(event.attendeeCount);
}

/** "18:30 – 21:00", with the end's date when it is on a later day. */
export function formatTimeRange({
  startsAt,
  endsAt,
  timeZone,
}: {
  startsAt: string;
  endsAt: string;
  timeZone: string;
}): string {
  const isSameDay = countCalendarDays(startsAt, endsAt, timeZone) === 0;
  const endDate = isSameDay ? '' : `${formatShortDate(endsAt, timeZone)}, `;
  return `${formatTime(startsAt, timeZone)} – ${endDate}${formatTime(endsAt, timeZone)}`;
}

/** "New York time" for America/New_York. */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return strings.eventDetail.localTime(city);
}
