import type { EventSummary } from '../../api/generated';
import { getRegistrationErrorMessage, useRegisterForEvent } from '../../api/registrations';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { strings } from '../../i18n/en';

export function RegisterControl({ event }: { event: EventSummary }) {
  const registration = useRegisterForEvent();

  function getFailureMessage(): string | null {
    if (registration.isPending) return null;
    if (registration.isError) return getRegistrationErrorMessage(registration.error);
    // A booking can also fail in the background, after its request was answered with `pending`.
    return event.registrationState === 'failed' ? strings.registration.errors.booking_failed : null;
  }

  const failureMessage = getFailureMessage();
  return (
    <>
      {failureMessage && <ErrorNotice message={failureMessage} />}
      <Button
        label={strings.registration.register}
        isLoading={registration.isPending}
        onPress={() => registration.mutate(event.id)}
      />
    </>
  );
}
