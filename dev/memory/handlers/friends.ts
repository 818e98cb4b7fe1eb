import { LIMITS } from '@pitsplit/shared';
import { ApiError, assertBelowLimit, requireFound } from '@pitsplit/shared/server';
import type { AddedFriend } from '@/lib/api/generated';
import { WRONG_CODE_LIMITS } from '../../../apps/api/src/limits';
import { listBalances } from '../balances';
import type { Context } from '../context';
import { friendInputSchema } from '../schemas';
import { listFriends, toUserSummary, type User } from '../store';
import { assertHasName, findUserByInviteCode } from './accounts';

const MS_PER_MINUTE = 60_000;

function getInvitingUser({ store, user }: Context, code: string): User {
  const { perAccount, windowMinutes } = WRONG_CODE_LIMITS;
  const windowStartMs = Date.now() - windowMinutes * MS_PER_MINUTE;
  if (user.wrongCodeTimesMs.filter((timeMs) => timeMs > windowStartMs).length >= perAccount) {
    throw new ApiError('too_many_attempts', `More than ${perAccount} wrong codes`);
  }
  const invitingUser = findUserByInviteCode(store, code);
  if (invitingUser) return invitingUser;
  user.wrongCodeTimesMs.push(Date.now());
  throw new ApiError('unknown_invite_code', 'No account has this code');
}

export function addFriend(context: Context): AddedFriend {
  const { events, user } = context;
  const friend = getInvitingUser(context, friendInputSchema.parse(context.body).code);
  if (friend === user) throw new ApiError('own_invite_code', 'The code is the caller’s own');
  assertHasName(user);
  if (user.friendIds.has(friend.id)) {
    throw new ApiError('already_friends', 'The two accounts are already friends');
  }
  assertBelowLimit(Math.max(user.friendIds.size, friend.friendIds.size), LIMITS.friends, 'friends');

  user.friendIds.add(friend.id);
  friend.friendIds.add(user.id);
  events.publish('ledger.changed', [user.id, friend.id]);
  events.publish('friend.added', [user.id, friend.id]);
  return { user: toUserSummary(friend) };
}

export function removeFriend({ store, events, user, pathId }: Context): void {
  const friend = requireFound(
    listFriends(store, user).find(({ id }) => id === pathId),
    'friend',
  );
  if (listBalances(store, user.id, friend.id).length > 0) {
    throw new ApiError('open_balance', 'A balance with this friend is not settled');
  }
  user.friendIds.delete(friend.id);
  friend.friendIds.delete(user.id);
  events.publish('ledger.changed', [user.id, friend.id]);
}
