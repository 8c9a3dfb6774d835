import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { format } from 'date-fns/format';

import { strings } from '../i18n/en';

/** An ISO 8601 string, epoch milliseconds or a Date. */
type Instant = string | number | Date;

const NOON = 12;
const HOURS_PER_DAY = 24;

// Constructing a DateTimeFormat is slow in Hermes, and lists format a date per row.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Requests numeric fields only: Hermes's `timeZoneName` output differs between platforms. */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns the calendar day and time of `instant` in `timeZone` (default: the device's zone).
 * The time is separate from `day` because it may not exist in the device's zone on that day.
 */
function getLocalDateTime(instant: Instant, timeZone?: string) {
  const date = new Date(instant);
  if (!timeZone) return { day: date, hour: date.getHours(), minute: date.getMinutes() };

  const parts = getFormatter(timeZone).formatToParts(date);
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);
  return {
    day: new Date(getPart('year'), getPart('month') - 1, getPart('day'), NOON),
    // Hermes on Android formats the hour after midnight as 24, also with the h23 cycle.
    hour: getPart('hour') % HOURS_PER_DAY,
    minute: getPart('minute'),
  };
}

/** `pattern` is a date-fns pattern without time fields. */
export function formatDate(instant: Instant, pattern: string, timeZone?: string): string {
  return format(getLocalDateTime(instant, timeZone).day, pattern);
}

/** "18:30" */
export function formatTime(instant: Instant, timeZone?: string): string {
  const { hour, minute } = getLocalDateTime(instant, timeZone);
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

/** "Thu 21 Jan" */
export function formatShortDate(instant: Instant, timeZone?: string): string {
  return formatDate(instant, 'EEE d MMM', timeZone);
}

/** "Thursday 21 January" */
export function formatLongDate(instant: Instant, timeZone?: string): string {
  return formatDate(instant, 'EEEE d MMMM', timeZone);
}

/** "21 Jan" */
export function formatDayMonth(instant: Instant, timeZone?: string): string {
  return formatDate(instant, 'd MMM', timeZone);
}

/** Negative when `end` is on an earlier day than `start`. */
export function countCalendarDays(start: Instant, end: Instant, timeZone?: string): number {
  return differenceInCalendarDays(
    getLocalDateTime(end, timeZone).day,
    getLocalDateTime(start, timeZone).day,
  );
}

/** Weeks start on Monday. */
export function countCalendarWeeks(start: Instant, end: Instant, timeZone?: string): number {
  return differenceInCalendarISOWeeks(
    getLocalDateTime(end, timeZone).day,
    getLocalDateTime(start, timeZone).day,
  );
}

/** "Today", "Yesterday" or "7 Jan", in the device's zone. */
export function formatRecentDate(instant: Instant, now: Instant): string {
  const elapsedDays = countCalendarDays(instant, now);
  if (elapsedDays <= 0) return strings.common.today;
  if (elapsedDays === 1) return strings.common.yesterday;
  return formatDayMonth(instant);
}
