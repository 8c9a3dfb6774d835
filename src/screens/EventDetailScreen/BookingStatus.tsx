import { differenceInHours } from 'date-fns/differenceInHours';

import type { EventSummary } from '../../api/generated';
import { Button } from '../../components/Button';
import { useCurrentMember } from '../../context/AuthContext';
import { strings } from '../../i18n/en';
import { StatusLine } from './StatusLine';

function formatNextReminder(event: EventSummary, now: Date, hasReminders: boolean): string {
  const hoursUntilStart = differenceInHours(event.startsAt, now);
  if (!hasReminders || hoursUntilStart < 2) return strings.registration.seeYouThere;
  return hoursUntilStart < 24
    ? strings.registration.remindHoursBefore
    : strings.registration.remindDayBefore;
}

interface BookingStatusProps {
  event: EventSummary;
  now: Date;
  onCancel: () => void;
}

export function BookingStatus({ event, now, onCancel }: BookingStatusProps) {
  const text = strings.registration;
  const { remindersEnabled } = useCurrentMember();
  const isPending = event.registrationState === 'pending';
  return (
    <StatusLine
      title={isPending ? text.pendingTitle : text.going}
      message={isPending ? text.pendingMessage : formatNextReminder(event, now, remindersEnabled)}
      action={<Button label={text.cancel} variant="secondary" onPress={onCancel} />}
    />
  );
}
