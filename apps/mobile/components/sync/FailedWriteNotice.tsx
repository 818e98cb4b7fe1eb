import { getEntityId } from '@/lib/sync/pendingWrite';
import { usePendingWrites } from '@/lib/queries/usePendingWrites';
import { WriteResolutionNotice } from './WriteResolutionNotice';

/** The reason and resolutions of the failed write to one record. Renders nothing without one. */
export function FailedWriteNotice({ entityId }: { entityId: string }) {
  const failedWrite = usePendingWrites().find(
    (write) => write.state === 'failed' && getEntityId(write) === entityId,
  );
  return failedWrite ? <WriteResolutionNotice key={failedWrite.id} write={failedWrite} /> : null;
}
