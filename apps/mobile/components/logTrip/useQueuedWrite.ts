import { useRef, useState } from 'react';
import { showToast } from '@/components/ui/toast';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';

/** Runs one queued write at a time, so that a double tap logs one trip, and shows a storage failure. */
export function useQueuedWrite() {
  const isWritingRef = useRef(false);
  const [isWriting, setIsWriting] = useState(false);

  async function runWrite(write: () => Promise<void>) {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    setIsWriting(true);
    try {
      await write();
    } catch {
      showToast({ kind: 'error', message: STORAGE_ERROR_MESSAGE });
    } finally {
      isWritingRef.current = false;
      setIsWriting(false);
    }
  }

  return { runWrite, isWriting };
}
