import type { Settlement, Trip } from '@/lib/api/generated';
import { isCreateWrite, isWriteOf, type PendingWrite } from '../pendingWrite';
import type { TrackedWrite, WriteState } from './trackWrites';

export type SyncState = 'synced' | WriteState;

/** A record as the server has it, with the queue's effect applied. */
export type Projected<Entity> = Entity & {
  syncState: SyncState;
  /** True when the write that creates it failed or is blocked, so it counts in no balance. */
  isUnsaved: boolean;
};

export type WriteWithEntity<Entity> = PendingWrite & {
  state: WriteState;
  payload: { entity: Entity };
};

/**
 * Applies `writes` to `entities` by id, so a write that the list already includes changes nothing.
 * A failed or blocked change only labels the record, which keeps the figures that balances count.
 */
export function overlayWrites<Entity extends { id: string }>(
  entities: readonly Entity[],
  writes: readonly WriteWithEntity<Entity>[],
): Projected<Entity>[] {
  const projectedById = new Map<string, Projected<Entity>>(
    entities.map((entity) => [entity.id, { ...entity, syncState: 'synced', isUnsaved: false }]),
  );

  for (const write of writes) {
    const entity: Entity = write.payload.entity;
    const current = projectedById.get(entity.id);
    if (write.state === 'pending' || (isCreateWrite(write) && !current)) {
      const isUnsaved = write.state !== 'pending';
      projectedById.set(entity.id, { ...entity, syncState: write.state, isUnsaved });
    } else if (current && current.syncState !== 'failed') {
      projectedById.set(entity.id, { ...current, syncState: write.state });
    }
  }
  return [...projectedById.values()];
}

export function projectTrips(
  trips: readonly Trip[],
  writes: readonly TrackedWrite[],
): Projected<Trip>[] {
  return overlayWrites(
    trips,
    writes.filter((write) => isWriteOf('trip', write)),
  );
}

export function projectSettlements(
  settlements: readonly Settlement[],
  writes: readonly TrackedWrite[],
): Projected<Settlement>[] {
  return overlayWrites(
    settlements,
    writes.filter((write) => isWriteOf('settlement', write)),
  );
}
