import { useState } from 'react';

import type { EventSummary } from '../../api/generated';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { strings } from '../../i18n/en';
import { formatShortDate, formatTime } from '../../utils/dates';
import { hasEventEnded } from '../../utils/eventTiming';
import { AvailabilityAlertControl } from './AvailabilityAlertControl';
import { BookingStatus } from './BookingStatus';
import { CancellationSheet } from './CancellationSheet';
import { RegisterControl } from './RegisterControl';
import { StatusLine } from './StatusLine';
import { useAddToCalendar } from './useAddToCalendar';
import { useNewRegistration } from './useNewRegistration';

interface RegistrationBarProps {
  event: EventSummary;
  now: Date;
}

export function RegistrationBar({ event, now }: RegistrationBarProps) {
  const text = strings.registration;

  const [isCancelling, setIsCancelling] = useState(false);
  const isNewRegistration = useNewRegistration(event);
  const addToCalendar = useAddToCalendar(event);

  function renderControl() {
    if (hasEventEnded(event, now))
      return <StatusLine title={text.endedTitle} message={text.endedMessage} />;
    if (event.registrationState === 'registered' || event.registrationState === 'pending') {
      return <BookingStatus event={event} now={now} onCancel={() => setIsCancelling(true)} />;
    }
    if (!event.isRegistrationOpen) return <ClosedStatus event={event} now={now} />;
    if (event.spotsLeft === 0) return <AvailabilityAlertControl event={event} />;
    return <RegisterControl event={event} />;
  }

  return (
    <BottomBar>
      {renderControl()}
      {isNewRegistration && (
        <Button
          label={strings.eventDetail.addToCalendar}
          icon="calendar-outline"
          onPress={addToCalendar}
        />
      )}
      <CancellationSheet
        eventId={event.id}
        isVisible={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </BottomBar>
  );
}

function ClosedStatus({ event: { registrationOpensAt, timeZone }, now }: RegistrationBarProps) {
  const text = strings.registration;
  if (!registrationOpensAt || new Date(registrationOpensAt) <= now) {
    return <StatusLine title={text.closedTitle} message={text.closedMessage} />;
  }
  const date = formatShortDate(registrationOpensAt, timeZone);
  const time = formatTime(registrationOpensAt, timeZone);
  return <StatusLine title={text.notOpenTitle} message={text.opensOn(date, time)} />;
}
