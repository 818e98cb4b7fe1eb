import type { BadgeKey } from '@pitsplit/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { Overlay } from '@/components/ui/Overlay';
import { useHasOpenOverlay } from '@/components/ui/overlayStore';
import { showToast, useToastStore } from '@/components/ui/toast';
import { useCelebrationDelayMs } from '@/lib/badges/useCelebrationDelayMs';
import { useCelebrationQueue } from '@/lib/badges/useCelebrationQueue';
import { useIsTripCompleteVisible } from '@/lib/trips/tripCompleteStore';
import { BadgeCelebration } from './BadgeCelebration';

const BADGE_DURATION_MS = 4000;

/** A toast stays above overlays. Showing a copy restarts its timer, so its Undo outlasts them. */
function renewActionToast() {
  const { toast } = useToastStore.getState();
  if (toast?.actions) showToast({ ...toast });
}

/** Celebrates each newly earned badge once, one at a time. */
export function BadgeCelebrationHost() {
  const { queuedKeys, finishCelebrations } = useCelebrationQueue();
  const [badgeKey] = queuedKeys;
  const delayMs = useCelebrationDelayMs();
  const isTripCompleteVisible = useIsTripCompleteVisible();
  const hasOpenOverlay = useHasOpenOverlay();
  const [isVisible, setIsVisible] = useState(false);

  const isAllowed = badgeKey !== undefined && delayMs !== null && !isTripCompleteVisible;
  if (isVisible && !isAllowed) setIsVisible(false);

  useEffect(() => {
    if (!isAllowed || hasOpenOverlay) return;
    const timer = setTimeout(() => setIsVisible(true), delayMs);
    return () => clearTimeout(timer);
  }, [isAllowed, hasOpenOverlay, delayMs]);

  function finishBadges(badgeKeys: BadgeKey[]) {
    finishCelebrations(badgeKeys);
    renewActionToast();
  }
  const advanceBadge = () => finishBadges(queuedKeys.slice(0, 1));
  const skipAllBadges = () => finishBadges(queuedKeys);
  const handleTimeout = useEffectEvent(advanceBadge);

  useEffect(() => {
    if (!isVisible) return;
    renewActionToast();
    const timer = setTimeout(() => handleTimeout(), BADGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, badgeKey]);

  return (
    <Overlay
      visible={isVisible}
      label="Badge unlocked"
      placement="fullscreen"
      onClose={skipAllBadges}
    >
      {badgeKey && (
        <BadgeCelebration
          badgeKey={badgeKey}
          hasNext={queuedKeys.length > 1}
          onAdvance={advanceBadge}
          onSkipAll={skipAllBadges}
        />
      )}
    </Overlay>
  );
}
