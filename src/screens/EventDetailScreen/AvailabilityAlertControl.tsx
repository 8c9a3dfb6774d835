import type { EventSummary } from '../../api/generated';
import {
  getRegistrationErrorMessage,
  useCreateAvailabilityAlert,
  useDeleteAvailabilityAlert,
} from '../../api/registrations';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { strings } from '../../i18n/en';
import { StatusLine } from './StatusLine';

export function AvailabilityAlertControl({ event }: { event: EventSummary }) {
  const text = strings.registration;
  const creation = useCreateAvailabilityAlert();
  const deletion = useDeleteAvailabilityAlert();
  const { error, isPending, mutate } = event.hasAvailabilityAlert ? deletion : creation;
  const toggleAlert = () => mutate(event.id);

  return (
    <>
      {error && <ErrorNotice message={getRegistrationErrorMessage(error)} />}
      {event.hasAvailabilityAlert ? (
        <StatusLine
          title={text.alertOnTitle}
          message={text.alertOnMessage}
          action={
            <Button
              label={text.withdrawAlert}
              variant="secondary"
              isLoading={isPending}
              onPress={toggleAlert}
            />
          }
        />
      ) : (
        <>
          <AppText role="alert" variant="label" align="center">
            {text.errors.event_full}
          </AppText>
          <Button
            label={text.requestAlert}
            icon="notifications-outline"
            isLoading={isPending}
            onPress={toggleAlert}
          />
        </>
      )}
    </>
  );
}
