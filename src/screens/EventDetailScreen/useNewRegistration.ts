import { useEffect, useState } from 'react';

import type { EventSummary } from '../../api/generated';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../i18n/en';

/**
 * Returns whether the registration was confirmed while the screen was open, and announces that.
 * It follows the event's state instead of the request, because a pending booking is confirmed later.
 */
export function useNewRegistration(event: EventSummary): boolean {
  const { haptics } = useServices();
  const isRegistered = event.registrationState === 'registered';
  const [wasUnregistered, setWasUnregistered] = useState(!isRegistered);
  if (!isRegistered && !wasUnregistered) setWasUnregistered(true);
  const isNewRegistration = isRegistered && wasUnregistered;

  useAnnouncement(isNewRegistration ? strings.registration.going : undefined);
  useEffect(() => {
    if (isNewRegistration) haptics.playSuccess();
  }, [isNewRegistration, haptics]);

  return isNewRegistration;
}
