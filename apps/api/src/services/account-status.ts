import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/client';
import { users } from '../db/schema';

/** False for an unknown `userId` as for a live account, so the result reveals no live account. */
export async function isAccountDeleted(db: Database, userId: string): Promise<boolean> {
  return (await db.$count(users, and(eq(users.id, userId), eq(users.kind, 'deleted')))) > 0;
}
