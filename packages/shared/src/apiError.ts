import type { ErrorCode } from './errors';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  validation_failed: 400,
  participant_not_friend: 400,
  trip_date_out_of_range: 400,
  unauthorized: 401,
  not_found: 404,
  unknown_invite_code: 404,
  unknown_recovery_code: 404,
  name_required: 409,
  limit_reached: 409,
  id_conflict: 409,
  own_invite_code: 409,
  already_friends: 409,
  open_balance: 409,
  former_friend_debt_increase: 409,
  stale_edit: 409,
  trip_deleted: 409,
  overpayment: 409,
  newer_settlement: 409,
  void_unavailable: 409,
  payload_too_large: 413,
  no_route: 422,
  rate_limited: 429,
  too_many_attempts: 429,
  internal_error: 500,
  geo_upstream_error: 502,
  database_unavailable: 503,
  geo_unavailable: 503,
};

/** A refusal that is sent to the client as `{code, message}`, with the status of its `code`. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.statusCode = STATUS_BY_CODE[code];
  }
}

/** The same refusal covers a missing row and someone else's, so that ids cannot be probed. */
export function requireFound<Row>(row: Row | undefined, resourceName: string): Row {
  if (row === undefined) throw new ApiError('not_found', `No such ${resourceName}`);
  return row;
}

export function assertBelowLimit(count: number, limit: number, resourceName: string): void {
  if (count >= limit) {
    throw new ApiError('limit_reached', `An account can have at most ${limit} ${resourceName}`);
  }
}

export function assertSameId(params: { id: string }, body: { id: string }): void {
  if (params.id !== body.id) {
    throw new ApiError('validation_failed', 'body/id must equal the id in the path');
  }
}

/** True when a create repeats an earlier one. Throws when its id was used for other content. */
export function isRepeatedCreate(
  existing: { createHash: string | null } | undefined,
  createHash: string,
): boolean {
  if (existing && existing.createHash !== createHash) {
    throw new ApiError('id_conflict', 'The id is already in use with different content');
  }
  return existing !== undefined;
}
