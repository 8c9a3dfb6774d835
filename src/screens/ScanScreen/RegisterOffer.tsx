import { getRegistrationErrorMessage, useRegisterForEvent } from '../../api/registrations';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../i18n/en';

interface RegisterOfferProps {
  eventId: string;
  onRegistered: () => void;
}

export function RegisterOffer({ eventId, onRegistered }: RegisterOfferProps) {
  const registerMutation = useRegisterForEvent();
  const isBookingPending = registerMutation.data?.state === 'pending';
  useAnnouncement(isBookingPending ? strings.scan.registrationPending : undefined);

  function registerForEvent(): void {
    registerMutation.mutate(eventId, {
      onSuccess: ({ state }) => {
        if (state === 'registered') onRegistered();
      },
    });
  }

  if (isBookingPending) {
    return <Notice tone="warning" icon="time-outline" title={strings.scan.registrationPending} />;
  }
  return (
    <>
      {registerMutation.isError && (
        <ErrorNotice message={getRegistrationErrorMessage(registerMutation.error)} />
      )}
      <Button
        label={strings.scan.register}
        isLoading={registerMutation.isPending}
        onPress={registerForEvent}
      />
    </>
  );
}
