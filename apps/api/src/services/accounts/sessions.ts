import { randomBytes } from 'node:crypto';
import { and, eq, ne, sql } from 'drizzle-orm';
import {
  defineQuery,
  getOnlyRow,
  runInTransaction,
  type Database,
  type Transaction,
} from '../../db/client';
import { sessions, users } from '../../db/schema';
import { publishToUsers } from '../events/publish';
import { hashText } from '../hash';
import { runWrite } from '../writes';

const TOKEN_BYTES = 32;

export interface Session {
  id: string;
  userId: string;
}

const selectSession = defineQuery((db) =>
  db
    .select({ id: sessions.id, userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session'),
);

export async function findSession(db: Database, token: string): Promise<Session | undefined> {
  const [session] = await selectSession(db).execute({ tokenHash: hashText(token) });
  return session;
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(tx: Transaction, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await tx.insert(sessions).values({ userId, tokenHash: hashText(token) });
  return token;
}

export function createAnonymousAccount(db: Database): Promise<string> {
  return runInTransaction(db, async (tx) => {
    const user = getOnlyRow(await tx.insert(users).values({}).returning({ id: users.id }));
    return createSession(tx, user.id);
  });
}

/** Deletes the user's sessions, except `keptSessionId`, and closes their sockets on commit. */
export async function revokeSessions(
  tx: Transaction,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  const revoked = await tx
    .delete(sessions)
    .where(
      and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined),
    )
    .returning({ id: sessions.id });
  await publishToUsers(
    tx,
    'sessions.revoked',
    revoked.map(({ id }) => id),
  );
}

export function deleteOtherSessions(
  db: Database,
  userId: string,
  sessionId: string,
): Promise<void> {
  return runWrite(db, { userId, resource: 'profile' }, [], ({ tx }) =>
    revokeSessions(tx, userId, sessionId),
  );
}
