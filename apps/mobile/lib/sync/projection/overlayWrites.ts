import type { TrackedWrite, WriteState } from './trackWrites';

export type SyncState = 'synced' | WriteState;

/** A record as the server has it, with the queue's effect applied. */
export type Projected<Entity> = Entity & {
  syncState: SyncState;
  /** True when the write that creates it failed or is blocked, so it counts in no balance. */
  isUnsaved: boolean;
};

type WriteOf<Entity> = Pick<TrackedWrite, 'state' | 'action'> & { payload: { entity: Entity } };

function replaceOrRemove<Entity>(_current: Entity, write: WriteOf<Entity>): Entity | null {
  return write.action === 'remove' ? null : write.payload.entity;
}

/**
 * Applies `writes` to `entities` by id, so a write that the list already includes changes nothing.
 * A failed or blocked change only labels the record, which keeps the figures that balances count.
 * `applyWrite` gives a record's next version, or null to leave it out.
 */
export function overlayWrites<Entity extends { id: string }, Write extends WriteOf<Entity>>(
  entities: readonly Entity[],
  writes: readonly Write[],
  applyWrite: (current: Entity, write: Write) => Entity | null = replaceOrRemove,
): Projected<Entity>[] {
  const projectedById = new Map<string, Projected<Entity>>(
    entities.map((entity) => [entity.id, { ...entity, syncState: 'synced', isUnsaved: false }]),
  );

  for (const write of writes) {
    const { state: syncState, payload } = write;
    const { id } = payload.entity;
    const current = projectedById.get(id);
    if (syncState === 'pending') {
      const next = applyWrite(current ?? payload.entity, write);
      if (next) projectedById.set(id, { ...next, syncState, isUnsaved: false });
      else projectedById.delete(id);
    } else if (!current && write.action === 'create') {
      projectedById.set(id, { ...payload.entity, syncState, isUnsaved: true });
    } else if (current && current.syncState !== 'failed') {
      projectedById.set(id, { ...current, syncState });
    }
  }
  return [...projectedById.values()];
}
