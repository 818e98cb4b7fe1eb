import type { ErrorCode } from '../errors';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  validation_failed: 400,
  participant_not_friend: 400,
  trip_date_out_of_range: 400,
  unsupported_route: 400,
  conversion_required: 400,
  unauthorized: 401,
  not_found: 404,
  unknown_invite_code: 404,
  unknown_recovery_code: 404,
  name_required: 409,
  limit_reached: 409,
  id_conflict: 409,
  already_applied: 409,
  own_invite_code: 409,
  already_friends: 409,
  duplicate_guest_name: 409,
  open_balance: 409,
  former_friend_debt_increase: 409,
  stale_edit: 409,
  trip_deleted: 409,
  overpayment: 409,
  newer_settlement: 409,
  void_unavailable: 409,
  not_group_member: 409,
  not_group_owner: 409,
  former_member_net_change: 409,
  fuel_counted_by_distance: 409,
  group_has_entries: 409,
  group_full: 409,
  expense_deleted: 409,
  user_blocked: 409,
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
