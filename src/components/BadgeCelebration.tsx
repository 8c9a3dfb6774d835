import { useState } from 'react';

import type { BadgeProgress } from '../api/generated';
import { useMyProgress } from '../api/points';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useIsSheetOpen } from '../hooks/useSheetQueue';
import { BadgeBanner } from './BadgeBanner';

export function BadgeCelebration() {
  const { data: progress } = useMyProgress();
  if (!progress) return null;
  return (
    <NewBadgeQueue earnedBadges={progress.badges.filter((badge) => badge.earnedAt !== null)} />
  );
}

/**
 * Badges in the first response count as seen. After a sign-in that response is the server's; after a
 * restart it is the cached one, so a badge earned while the app was closed is still new.
 */
function NewBadgeQueue({ earnedBadges }: { earnedBadges: BadgeProgress[] }) {
  const isAppActive = useIsAppActive();
  // Behind a sheet, the banner would time out unseen.
  const isSheetOpen = useIsSheetOpen();
  const [seenCodes, setSeenCodes] = useState(() => earnedBadges.map(({ code }) => code));
  const newBadge = earnedBadges.find(({ code }) => !seenCodes.includes(code));

  if (!newBadge || !isAppActive || isSheetOpen) return null;
  return (
    <BadgeBanner
      key={newBadge.code}
      badge={newBadge}
      onDismiss={() => setSeenCodes([...seenCodes, newBadge.code])}
    />
  );
}
