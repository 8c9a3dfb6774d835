import { useRequestSignInCode } from '../../api/auth';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { strings } from '../../i18n/en';
import { useCooldown } from './useCooldown';

// The server sends an address five codes an hour, which repeated taps would use up.
const COOLDOWN_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  onSent: () => void;
  onError: (error: Error) => void;
}

export function ResendButton({ email, onSent, onError }: ResendButtonProps) {
  const codeRequest = useRequestSignInCode();
  const { isCoolingDown, remainingSeconds, restartCooldown } = useCooldown(COOLDOWN_SECONDS);

  function confirmSent() {
    restartCooldown();
    showToast(strings.auth.code.resent);
    onSent();
  }

  return (
    <Button
      label={
        isCoolingDown ? strings.auth.code.resendIn(remainingSeconds) : strings.auth.code.resend
      }
      variant="secondary"
      isDisabled={isCoolingDown}
      isLoading={codeRequest.isPending}
      onPress={() => codeRequest.mutate(email, { onSuccess: confirmSent, onError })}
    />
  );
}
