import type { EventSummary } from '../../api/generated';
import { showToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n/en';

export function useAddToCalendar(event: EventSummary): () => void {
  const { calendar } = useServices();
  const { title, startsAt, endsAt, timeZone, venueName, venueAddress } = event;
  const location = [venueName, venueAddress].filter(Boolean).join(', ');

  return () => {
    calendar
      .openEventDialog({
        title,
        startsAt,
        endsAt,
        timeZone,
        location,
        notes: strings.eventDetail.calendarNotes,
      })
      .catch(() => showToast(strings.eventDetail.calendarFailed));
  };
}
