import { useEffect, useEffectEvent } from 'react';
import { listCandidates } from './candidates';
import { addParticipant } from './participantChanges';
import type { TripForm } from './useTripForm';

/** Puts `userId` on the trip once the ledger lists that user, then calls `onAdded`. */
export function useParticipantRequest(
  form: TripForm,
  userId: string | undefined,
  onAdded?: () => void,
): void {
  const candidates = listCandidates(form.values, form.context);
  const listedUserId = candidates.find((item) => item.userId === userId)?.userId;

  const addUser = useEffectEvent((addedUserId: string) => {
    form.updateValues((values) => addParticipant(values, addedUserId));
    onAdded?.();
  });
  useEffect(() => {
    if (listedUserId) addUser(listedUserId);
  }, [listedUserId]);
}
