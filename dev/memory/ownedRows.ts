import { assertBelowLimit, isRepeatedCreate, requireFound } from '@pitsplit/shared/server';
import { applyOnce, getCreateHash, type Context } from './context';
import { listActiveTrips, type OwnedRow, type Store } from './store';

// What vehicles and saved routes have in common: one owner, a count limit and soft deletion.

type Rows<Value> = Map<string, OwnedRow<Value>>;

function getResource({ store }: Context, rows: Rows<unknown>) {
  return rows === store.vehicles ? 'vehicles' : 'routes';
}

export function listOwnedValues<Value>(rows: Rows<Value>, ownerId: string): Value[] {
  return [...rows.values()]
    .filter((row) => row.ownerId === ownerId && !row.isDeleted)
    .map(({ value }) => value);
}

/** Finds a deleted row too. */
export function findOwnedRow<Value>(rows: Rows<Value>, ownerId: string, id: string | null) {
  const row = id === null ? undefined : rows.get(id);
  return row?.ownerId === ownerId ? row : undefined;
}

export function createOwnedRow<Value>(
  context: Context,
  rows: Rows<Value>,
  { input, value, limit }: { input: { id: string }; value: Value; limit: number },
): Value {
  const ownerId = context.user.id;
  applyOnce(context, getResource(context, rows), () => {
    const createHash = getCreateHash(context, input);
    if (isRepeatedCreate(rows.get(input.id), createHash)) return;
    assertBelowLimit(listOwnedValues(rows, ownerId).length, limit, 'of this resource');
    rows.set(input.id, { ownerId, createHash, isDeleted: false, value });
  });
  return requireFound(findOwnedRow(rows, ownerId, input.id), 'id').value;
}

/** Applies `change` to the caller's row with the id in the path, and returns its value. */
export function changeOwnedRow<Value>(
  context: Context,
  rows: Rows<Value>,
  change: (row: OwnedRow<Value>) => void,
): Value {
  const row = requireFound(findOwnedRow(rows, context.user.id, context.pathId), 'id');
  applyOnce(context, getResource(context, rows), () =>
    change(requireFound(row.isDeleted ? undefined : row, 'id')),
  );
  return row.value;
}

export function deleteOwnedRow<Value>(context: Context, rows: Rows<Value>): void {
  changeOwnedRow(context, rows, (row) => {
    row.isDeleted = true;
  });
}

/** The `tripAt`, in UTC, of the latest active trip with this vehicle or route. */
export function findLastUsedAt(store: Store, field: 'vehicleId' | 'routeId', id: string) {
  const timesMs = listActiveTrips(store)
    .filter((trip) => trip[field] === id)
    .map(({ tripAt }) => Date.parse(tripAt));
  return timesMs.length === 0 ? null : new Date(Math.max(...timesMs)).toISOString();
}
