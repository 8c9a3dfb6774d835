import { strings } from '../i18n/en';
import { countCalendarDays, formatShortDate, formatTime } from './dates';

/** A scan checks members in from this long before the start until this long after the end. */
const LIVE_MARGIN_MS = 60 * 60_000;

interface EventTimes {
  startsAt: string;
  endsAt: string;
  timeZone: string;
}

export function hasEventStarted(event: EventTimes, now: Date): boolean {
  return now.getTime() >= Date.parse(event.startsAt);
}

export function hasEventEnded(event: EventTimes, now: Date): boolean {
  return now.getTime() >= Date.parse(event.endsAt);
}

/** Computed on the device, so that a cached event turns live without a connection. */
export function isEventLive(event: EventTimes & { status: string }, now: Date): boolean {
  return (
    event.status !== 'cancelled' &&
    now.getTime() >= Date.parse(event.startsAt) - LIVE_MARGIN_MS &&
    now.getTime() <= Date.parse(event.endsAt) + LIVE_MARGIN_MS
  );
}

/** "18:30 – 21:00", with the end's date when it is on a later day. */
export function formatTimeRange({ startsAt, endsAt, timeZone }: EventTimes): string {
  const isSameDay = countCalendarDays(startsAt, endsAt, timeZone) === 0;
  const endDate = isSameDay ? '' : `${formatShortDate(endsAt, timeZone)}, `;
  return `${formatTime(startsAt, timeZone)} – ${endDate}${formatTime(endsAt, timeZone)}`;
}

/** "New York time" for America/New_York. */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return strings.eventDetail.localTime(city);
}
