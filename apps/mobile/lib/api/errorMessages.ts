import { LIMITS, type ErrorCode } from '@pitsplit/shared';
import { ZodError } from 'zod';
import { isServerUnresponsive, parseApiError } from './apiError';

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  validation_failed: 'Something in this isn’t valid. Check it and try again.',
  unauthorized: 'This phone has been signed out.',
  not_found: 'This no longer exists, or you’re not part of it.',
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many requests. Wait a minute and try again.',
  too_many_attempts: 'Too many wrong codes. Wait a while and try again.',
  internal_error: 'The server hit a problem. Try again in a moment.',
  database_unavailable: 'The server is having trouble. Try again in a moment.',
  name_required: 'Enter your name first.',
  limit_reached: 'That list is full. Remove something from it, then try again.',
  id_conflict: 'A different version of this was already saved.',
  already_applied: 'This was already saved.',
  unknown_invite_code: 'No player has that code. Check it and try again.',
  own_invite_code: 'That’s your own code. Enter your friend’s.',
  already_friends: 'You’re already friends with that player.',
  unknown_recovery_code: 'No account has that recovery code. Check it and try again.',
  duplicate_guest_name: 'You already have a guest with this name.',
  open_balance: 'There’s still a balance open. Settle up first.',
  participant_not_friend: 'Someone in the crew is no longer your friend.',
  former_friend_debt_increase:
    'This would leave someone who is no longer your friend worse off, or add to their distance.',
  trip_date_out_of_range: `The date must be from ${LIMITS.earliestTripYear} on, and at most two days ahead.`,
  stale_edit: 'This lap was changed more recently on another phone.',
  trip_deleted: 'This lap has been deleted.',
  overpayment: 'That’s more than is owed now.',
  newer_settlement: 'Another payment between you was recorded first.',
  void_unavailable: `You can’t void this payment: it’s over ${LIMITS.settlementVoidDays} days old, the other player has left, or only they can void it.`,
  not_group_member: 'Someone in this is not in the group.',
  not_group_owner: 'Only the group’s owner can do that.',
  former_member_net_change: 'This would change the balance of someone who has left the group.',
  fuel_counted_by_distance:
    'This group counts fuel by distance, so a fill-up would count it twice.',
  group_has_entries: 'That can’t change once the group has an entry.',
  group_full: `That group is full. It can have ${LIMITS.groupMembers} people.`,
  conversion_required: 'This needs its total in the group’s currency.',
  expense_deleted: 'This cost has been deleted.',
  user_blocked: 'You’ve blocked this player. Unblock them in Profile first.',
  unsupported_route: 'This needs the real PitSplit server.',
  no_route: 'No road route found between these places.',
  geo_upstream_error: 'The map service hit a problem.',
  geo_unavailable: 'The map service isn’t available right now.',
};

export function describeErrorCode(code: ErrorCode | null): string {
  return code ? ERROR_MESSAGES[code] : 'The server refused this. Update PitSplit and try again.';
}

/** The user's wording for the failure of an API call. */
export function describeRequestError(error: unknown): string {
  const apiError = parseApiError(error);
  if (apiError) return describeErrorCode(apiError.code);
  if (error instanceof ZodError) return 'This needs a newer version of PitSplit. Update the app.';
  return isServerUnresponsive(error)
    ? 'The server isn’t answering. Try again in a moment.'
    : 'This needs a connection. Check your signal and try again.';
}

/** The user's wording for a write that the phone's storage did not accept. */
export const STORAGE_ERROR_MESSAGE =
  'Your phone couldn’t save this. Free up some storage and try again.';
