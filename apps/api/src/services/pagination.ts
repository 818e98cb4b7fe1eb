import type { Cursor } from '@pitsplit/shared/server';

export const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const END_OF_TIME = '9999-01-01T00:00:00Z';

/** A cursor whose page starts with the items at `latestInstant`, or with the newest of all. */
export function createCursorAfter(latestInstant = END_OF_TIME): Cursor {
  return { instant: new Date(Date.parse(latestInstant) + 1), id: NIL_UUID };
}
