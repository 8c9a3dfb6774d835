import type { EventSummary } from '../../api/generated';
import { formatDate } from '../../utils/dates';
import { isEventLive } from '../../utils/eventTiming';

export interface Row {
  /** A `date` row is the header above the first event of a day. */
  kind: 'live' | 'date' | 'event';
  event: EventSummary;
}

/** Puts live events first. The others keep their order, grouped by the day in the event's zone. */
export function buildRows(events: EventSummary[], now: Date): Row[] {
  const liveRows: Row[] = [];
  const datedRows: Row[] = [];
  let previousDay: string | undefined;

  for (const event of events) {
    if (isEventLive(event, now)) {
      liveRows.push({ kind: 'live', event });
      continue;
    }
    const day = formatDate(event.startsAt, 'yyyy-MM-dd', event.timeZone);
    if (day !== previousDay) datedRows.push({ kind: 'date', event });
    datedRows.push({ kind: 'event', event });
    previousDay = day;
  }
  return [...liveRows, ...datedRows];
}
