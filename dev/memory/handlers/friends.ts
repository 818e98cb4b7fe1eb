import { ApiError, requireFound } from '@pitsplit/shared/server';
import type { AddedFriend } from '@/lib/api/generated';
import { listBalances } from '../balances';
import { applyOnce, notifyOtherUsers, type Context } from '../context';
import { friendInputSchema } from '../schemas';
import { listFriends, toUserSummary } from '../store';
import { findUserByInviteCode } from './accounts';

export function addFriend(context: Context): AddedFriend {
  const { store, events, user } = context;
  const friend = findUserByInviteCode(store, friendInputSchema.parse(context.body).code);
  if (!friend) throw new ApiError('unknown_invite_code', 'No account has this code');
  if (friend === user) throw new ApiError('own_invite_code', 'The code is the caller’s own');
  if (!user.displayName) throw new ApiError('name_required', 'displayName is not set');

  applyOnce(context, 'ledger', () => {
    if (user.friendIds.has(friend.id)) {
      throw new ApiError('already_friends', 'The two accounts are already friends');
    }
    user.friendIds.add(friend.id);
    friend.friendIds.add(user.id);
    notifyOtherUsers(context, [friend.id]);
    events.publishEvent({ type: 'friend.added' }, [user.id, friend.id]);
  });
  return { user: toUserSummary(friend) };
}

export function removeFriend(context: Context): void {
  const { store, user, pathId } = context;
  applyOnce(context, 'ledger', () => {
    const friend = requireFound(
      listFriends(store, user).find(({ id }) => id === pathId),
      'friend',
    );
    if (listBalances(store, user.id, friend.id).length > 0) {
      throw new ApiError('open_balance', 'A balance with this friend is not settled');
    }
    user.friendIds.delete(friend.id);
    friend.friendIds.delete(user.id);
    notifyOtherUsers(context, [friend.id]);
  });
}
