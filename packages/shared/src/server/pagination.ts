export const DEFAULT_PAGE_SIZE = 20;
export const CURSOR_SEPARATOR = '_';

/** The length of the list of trips that someone else has changed. */
export const TRIP_CHANGE_COUNT = 10;

/** The sort key of the last item of a page. */
export interface Cursor {
  instant: Date;
  id: string;
}

/** Orders as PostgreSQL's `order by instant desc, id desc` does. */
export function compareNewestFirst(a: Cursor, b: Cursor): number {
  return b.instant.getTime() - a.instant.getTime() || Number(a.id < b.id) - Number(a.id > b.id);
}

function encodeCursor({ instant, id }: Cursor): string {
  return [instant.toISOString(), id].join(CURSOR_SEPARATOR);
}

/** `candidates` holds more than `limit` keys exactly when there is a next page. */
export function takePage<Key extends Cursor>(candidates: Key[], limit: number) {
  const keys = candidates.slice(0, limit);
  const lastKey = keys.at(-1);
  const nextCursor = lastKey && candidates.length > limit ? encodeCursor(lastKey) : null;
  return { keys, nextCursor };
}
