import { getEntityId } from '@/lib/sync/pendingWrite';
import { usePendingWrites } from '@/lib/sync/usePendingWrites';
import { WriteRemedyNotice } from './WriteRemedyNotice';

/** The reason and remedies of the failed write to one record. Renders nothing without one. */
export function FailedWriteNotice({ entityId }: { entityId: string }) {
  const failedWrite = usePendingWrites().find(
    (write) => write.state === 'failed' && getEntityId(write) === entityId,
  );
  return failedWrite ? <WriteRemedyNotice key={failedWrite.id} write={failedWrite} /> : null;
}
