import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { EventSummary } from '../../api/generated';
import { showToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n/en';
import { useAddToCalendar } from './useAddToCalendar';

/** Follows the event's state instead of the request, because a pending booking is confirmed later. */
export function useRegistrationFeedback(event: EventSummary): void {
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const addToCalendar = useAddToCalendar(event);
  const isRegistered = event.registrationState === 'registered';
  const wasRegistered = useRef(isRegistered);

  const showConfirmation = useEffectEvent(() => {
    if (!isFocused) return;
    haptics.playSuccess();
    showToast(strings.registration.registeredToast, {
      action: { label: strings.eventDetail.addToCalendar, onPress: addToCalendar },
    });
  });

  useEffect(() => {
    if (isRegistered && !wasRegistered.current) showConfirmation();
    wasRegistered.current = isRegistered;
  }, [isRegistered]);
}
