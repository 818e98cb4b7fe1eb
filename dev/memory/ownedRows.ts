import { assertBelowLimit, isRepeatedCreate, requireFound } from '@pitsplit/shared/server';
import { applyOnce, getCreateHash, type Context } from './context';
import type { OwnedRow } from './store';

// What vehicles and saved routes have in common: one owner, a count limit and soft deletion.

type Rows<Value> = Map<string, OwnedRow<Value>>;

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
  applyOnce(context, () => {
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
  applyOnce(context, () => change(requireFound(row.isDeleted ? undefined : row, 'id')));
  return row.value;
}

export function deleteOwnedRow<Value>(context: Context, rows: Rows<Value>): void {
  changeOwnedRow(context, rows, (row) => {
    row.isDeleted = true;
  });
}
