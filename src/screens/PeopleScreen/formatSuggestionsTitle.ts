import type { EventReference } from '../../api/generated';
import { strings } from '../../i18n/en';
import { countCalendarDays, formatDate, formatDayMonth } from '../../utils/dates';

const DAYS_PER_WEEK = 7;

export function formatSuggestionsTitle({ startsAt, timeZone }: EventReference, now: Date): string {
  const dayCount = countCalendarDays(now, startsAt, timeZone);
  if (dayCount <= 0) return strings.people.toMeetToday;
  if (dayCount === 1) return strings.people.toMeetTomorrow;
  return strings.people.toMeetOn(
    dayCount < DAYS_PER_WEEK
      ? formatDate(startsAt, 'EEEE', timeZone)
      : formatDayMonth(startsAt, timeZone),
  );
}
