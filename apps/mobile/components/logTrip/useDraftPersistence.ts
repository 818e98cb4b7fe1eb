import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import { useAccount } from '@/lib/session/AccountContext';
import { saveDraft } from '@/lib/tripForm/storage';
import type { TripFormValues } from '@/lib/tripForm/values';

/** Stores every change at once, because the system can close the app without warning. */
export function useDraftPersistence(values: TripFormValues): void {
  const account = useAccount();
  useEffect(() => {
    saveDraft(account, values).catch(() =>
      showToast({ kind: 'error', message: STORAGE_ERROR_MESSAGE }),
    );
  }, [account, values]);
}
