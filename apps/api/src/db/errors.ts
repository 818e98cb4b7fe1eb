import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/**
 * SQLSTATE classes: 08 connection, 28 authorization, 3D missing database, 40 rollback,
 * 53 resources, 55 not accepting connections, 57 shutdown. 25P03 is the idle transaction timeout.
 */
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|40|53|55|57|25P03)/;

/** node-postgres reports lost and timed-out connections as plain errors, with no code. */
const CONNECTION_FAILURE_MESSAGE = /connection (terminated|error)|timeout exceeded|not queryable/i;

/** The driver's error. Drizzle's wrapper holds the statement's parameters, which are private. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function hasSqlState(error: unknown, sqlState: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === sqlState;
}

export function isUniqueViolation(error: unknown): boolean {
  return hasSqlState(error, '23505');
}

export function isUndefinedTable(error: unknown): boolean {
  return hasSqlState(error, '42P01');
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(cause.code ?? '');
  if (cause instanceof AggregateError) return cause.errors.some(isDatabaseUnavailable);
  return (
    cause instanceof Error && ('syscall' in cause || CONNECTION_FAILURE_MESSAGE.test(cause.message))
  );
}
