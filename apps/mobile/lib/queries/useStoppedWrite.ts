import { getEntityId } from '@/lib/sync/pendingWrite';
import type { TrackedWrite } from '@/lib/sync/projection/trackWrites';
import { usePendingWrites } from './usePendingWrites';

/** The newest failed or blocked write to one record. A form that fixes it starts from its content. */
export function useStoppedWrite<Write extends TrackedWrite>(
  isResourceWrite: (write: TrackedWrite) => write is Write,
  entityId: string,
): Write | undefined {
  return usePendingWrites()
    .filter((write) => getEntityId(write) === entityId && write.state !== 'pending')
    .filter(isResourceWrite)
    .at(-1);
}
