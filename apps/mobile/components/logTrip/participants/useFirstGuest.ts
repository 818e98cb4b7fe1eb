import { parseDisplayName } from '@pitsplit/shared';
import { useState } from 'react';
import { playErrorHaptic } from '@/lib/haptics';
import { useAccount } from '@/lib/session/AccountContext';
import { createGuest } from '@/lib/sync/resources/guests';
import { listCandidates } from '@/lib/tripForm/candidates';
import { useParticipantRequest } from '@/lib/tripForm/useParticipantRequest';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import type { Step } from '@/lib/tripForm/values';
import { useQueuedWrite } from '../useQueuedWrite';

export type FirstGuest = ReturnType<typeof useFirstGuest>;

/** Lets a user who has no one to tick name a guest on the Participants step itself. */
export function useFirstGuest(form: TripForm) {
  const account = useAccount();
  const { values, context } = form;
  const { runWrite, isWriting } = useQueuedWrite();
  const [isErrorShown, setIsErrorShown] = useState(false);
  const [added, setAdded] = useState<{ userId: string; nextStep: Step }>();
  useParticipantRequest(form, added?.userId, () => {
    form.setValues({ guestName: '', step: added?.nextStep });
    setAdded(undefined);
  });

  const name = parseDisplayName(values.guestName);
  const isAsked =
    form.step === 'participants' &&
    values.groupId === null &&
    listCandidates(values, context).length === 1;

  /** Creates the guest, puts them on the trip, and opens `nextStep`. */
  function addGuest(nextStep: Step) {
    setIsErrorShown(!name.ok);
    if (!name.ok) return playErrorHaptic();
    void runWrite(async () => {
      const { id } = await createGuest(account, name.value);
      setAdded({ userId: id, nextStep });
    });
  }

  return {
    isAsked,
    isTyped: isAsked && values.guestName.trim() !== '',
    isAdding: isWriting,
    error: isErrorShown && !name.ok ? name.message : undefined,
    addGuest,
  };
}
