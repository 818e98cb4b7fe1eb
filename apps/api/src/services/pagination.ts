import { encodeCursor, type Cursor } from '../schemas/pagination';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const END_OF_TIME = '9999-01-01T00:00:00Z';

/** A cursor whose page starts with the items at `latestInstant`, or with the newest of all. */
export function createCursorAfter(latestInstant = END_OF_TIME): Cursor {
  return { instant: new Date(Date.parse(latestInstant) + 1), id: NIL_UUID };
}

/** Orders as PostgreSQL's `order by instant desc, id desc` does. */
export function compareNewestFirst(a: Cursor, b: Cursor): number {
  return b.instant.getTime() - a.instant.getTime() || (a.id < b.id ? 1 : -1);
}

/** `candidates` holds more than `limit` keys exactly when there is a next page. */
export function takePage<Key extends Cursor>(candidates: Key[], limit: number) {
  const keys = candidates.slice(0, limit);
  const lastKey = keys.at(-1);
  const nextCursor = lastKey && candidates.length > limit ? encodeCursor(lastKey) : null;
  return { keys, nextCursor };
}
