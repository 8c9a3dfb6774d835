import { useEffect, useState } from 'react';

import { useRequestSignInCode } from '../../api/auth';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { strings } from '../../i18n/en';

// The server sends an address five codes an hour, which repeated taps would use up.
const COOLDOWN_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  onSent: () => void;
  onError: (error: Error) => void;
}

/** Reads the clock on each tick, because timers stop while the member is in their mail app. */
function useCooldown() {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const remainingSeconds = COOLDOWN_SECONDS - Math.max(0, Math.round((now - startedAt) / 1000));
  const isCoolingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isCoolingDown]);

  return { isCoolingDown, remainingSeconds, restartCooldown: () => setStartedAt(Date.now()) };
}

export function ResendButton({ email, onSent, onError }: ResendButtonProps) {
  const codeRequest = useRequestSignInCode();
  const { isCoolingDown, remainingSeconds, restartCooldown } = useCooldown();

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
