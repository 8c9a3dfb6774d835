import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import { useRotateQrToken } from '../../api/me';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { showToast } from '../../components/Toast';
import { strings } from '../../i18n/en';

export function NewCodeButton() {
  const rotateMutation = useRotateQrToken();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    rotateMutation.reset();
    setIsConfirming(true);
  }

  function replaceCode(): void {
    rotateMutation.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(strings.myQr.replaced);
      },
    });
  }

  return (
    <>
      <Button
        label={strings.myQr.newCode}
        icon="refresh"
        variant="overlay"
        onPress={openConfirmation}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={strings.myQr.confirmTitle}
        message={strings.myQr.confirmMessage}
        confirmLabel={strings.myQr.confirm}
        onConfirm={replaceCode}
        isLoading={rotateMutation.isPending}
        error={rotateMutation.isError ? getErrorMessage(rotateMutation.error) : undefined}
      />
    </>
  );
}
