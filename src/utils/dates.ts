import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { strings } from '../i18n/en';

/** An ISO 8601 string, epoch milliseconds or a Date. */
type Instant = string | number | Date;

/** Without `timeZone`, the result is in the device's zone. */
function toZonedDate(instant: Instant, timeZone?: string): Date {
  const date = new Date(instant);
  return timeZone ? new TZDate(date, timeZone) : date;
}

export function formatDate(instant: Instant, pattern: string, timeZone?: string): string {
  return format(toZonedDate(instant, timeZone), pattern);
}

/** "18:30" */
export function formatTime(instant: Instant, timeZone?: string): string {
  return formatDate(instant, 'HH:mm', timeZone);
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
  return differenceInCalendarDays(toZonedDate(end, timeZone), toZonedDate(start, timeZone));
}

/** "Today", "Yesterday" or "7 Jan", in the device's zone. */
export function formatRecentDate(instant: Instant, now: Instant): string {
  const elapsedDays = countCalendarDays(instant, now);
  if (elapsedDays <= 0) return strings.common.today;
  if (elapsedDays === 1) return strings.common.yesterday;
  return formatDayMonth(instant);
}
