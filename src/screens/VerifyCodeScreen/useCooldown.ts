import { useEffect, useState } from 'react';

/** Reads the clock on each tick, because timers stop while the member is in their mail app. */
export function useCooldown(durationSeconds: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const remainingSeconds = durationSeconds - Math.max(0, Math.round((now - startedAt) / 1000));
  const isCoolingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isCoolingDown]);

  return { isCoolingDown, remainingSeconds, restartCooldown: () => setStartedAt(Date.now()) };
}
