import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from './users';

/**
 * A recovery code that the user has not confirmed yet. It belongs to the session that requested it,
 * so signing that phone out or deleting the account erases it.
 */
export const pendingRecoveryCodes = pgTable('pending_recovery_codes', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  codeHash: text().notNull().unique('pending_recovery_codes_code_hash_unique'),
});
