import { getEntityId, isWriteOf } from '@/lib/sync/pendingWrite';
import { usePendingWrites } from './usePendingWrites';

/** The newest failed or blocked write to one record. A form that fixes it starts from its content. */
export function useStoppedWrite<Resource extends 'trip' | 'vehicle'>(
  resource: Resource,
  entityId: string,
) {
  return usePendingWrites()
    .filter((write) => getEntityId(write) === entityId && write.state !== 'pending')
    .filter((write) => isWriteOf(resource, write))
    .at(-1);
}
