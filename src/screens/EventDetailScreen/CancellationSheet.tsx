import { getRegistrationErrorMessage, useCancelRegistration } from '../../api/registrations';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { showToast } from '../../components/Toast';
import { strings } from '../../i18n/en';

interface CancellationSheetProps {
  eventId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function CancellationSheet({ eventId, isVisible, onClose }: CancellationSheetProps) {
  const text = strings.registration;
  const cancellation = useCancelRegistration();

  function closeSheet() {
    cancellation.reset();
    onClose();
  }

  function cancelRegistration() {
    cancellation.mutate(eventId, {
      onSuccess: () => {
        onClose();
        showToast(text.cancelledToast);
      },
    });
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={text.cancelTitle}
      message={text.cancelMessage}
      confirmLabel={text.confirmCancel}
      cancelLabel={text.keepSpot}
      onConfirm={cancelRegistration}
      isDestructive
      isLoading={cancellation.isPending}
      error={cancellation.isError ? getRegistrationErrorMessage(cancellation.error) : undefined}
    />
  );
}
