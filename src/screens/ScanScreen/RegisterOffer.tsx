import { getRegistrationErrorMessage, useRegisterForEvent } from '../../api/registrations';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { strings } from '../../i18n/en';

interface RegisterOfferProps {
  eventId: string;
  onRegistered: () => void;
}

export function RegisterOffer({ eventId, onRegistered }: RegisterOfferProps) {
  const registration = useRegisterForEvent();

  function register(): void {
    registration.mutate(eventId, {
      onSuccess: ({ state }) => {
        if (state === 'registered') onRegistered();
      },
    });
  }

  if (registration.data?.state === 'pending') {
    return <Notice tone="warning" icon="time-outline" title={strings.scan.registrationPending} />;
  }
  return (
    <>
      {registration.isError && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={getRegistrationErrorMessage(registration.error)}
        />
      )}
      <Button label={strings.scan.register} isLoading={registration.isPending} onPress={register} />
    </>
  );
}
