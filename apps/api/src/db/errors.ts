import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: connection, transaction rollback, resources, operator intervention. */
const TRANSIENT_SQLSTATE = /^(08|40|53|57|25P03)/;

/** node-postgres reports lost and timed-out connections as plain errors, with no code. */
const CONNECTION_FAILURE_MESSAGE = /connection (terminated|error)|timeout exceeded|not queryable/i;

/** The driver's error. Drizzle's wrapper holds the statement's parameters, which are private. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === '23505';
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE.test(cause.code ?? '');
  if (cause instanceof AggregateError) return cause.errors.some(isDatabaseUnavailable);
  return (
    cause instanceof Error && ('syscall' in cause || CONNECTION_FAILURE_MESSAGE.test(cause.message))
  );
}
