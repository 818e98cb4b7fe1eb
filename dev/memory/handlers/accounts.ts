import { randomInt, randomUUID } from 'node:crypto';
import { generateCode, INVITE_CODE_LENGTH } from '@pitsplit/shared';
import { DELETED_USER_NAME } from '@pitsplit/shared/server';
import type { Profile, Session } from '@/lib/api/generated';
import { zProfile } from '@/lib/api/generated/zod.gen';
import { applyOnce, notifyOtherUsers, type Context } from '../context';
import { profileInputSchema } from '../schemas';
import { listFriends, listSharedTrips, type Store, type User } from '../store';

export function createAnonymousAccount(store: Store): Session {
  const token = randomUUID();
  const user: User = {
    id: randomUUID(),
    kind: 'account',
    displayName: null,
    inviteCode: null,
    distanceUnit: 'km',
    currency: 'USD',
    hasRecoveryCode: false,
    paymentDetails: null,
    createdAt: new Date().toISOString(),
    friendIds: new Set(),
    writeIds: new Set(),
    badges: new Map(),
  };
  store.users.set(user.id, user);
  store.usersByToken.set(token, user);
  return { token };
}

export function findUserByInviteCode(store: Store, code: string): User | undefined {
  return [...store.users.values()].find(({ inviteCode }) => inviteCode === code);
}

function generateInviteCode(store: Store): string {
  const code = generateCode(INVITE_CODE_LENGTH, randomInt);
  return findUserByInviteCode(store, code) ? generateInviteCode(store) : code;
}

/** Everyone who can see the user's name. */
function listContactIds({ store, user }: Context): string[] {
  return [...store.users.keys()].filter(
    (id) => user.friendIds.has(id) || listSharedTrips(store, id, user.id).length > 0,
  );
}

export function getProfile({ user }: Context): Profile {
  // Parsing strips the fields that are not part of a profile.
  return zProfile.parse(user);
}

export function updateProfile(context: Context): Profile {
  const { store, user } = context;
  const input = profileInputSchema.parse(context.body);
  applyOnce(context, 'profile', () => {
    Object.assign(user, input);
    if (input.displayName === undefined) return;
    user.inviteCode ??= generateInviteCode(store);
    notifyOtherUsers(context, listContactIds(context));
  });
  return getProfile(context);
}

export function deleteAccount(context: Context): void {
  const { store, events, user } = context;
  events.revokeSockets(user.id);
  notifyOtherUsers(context, listContactIds(context));
  for (const [token, owner] of store.usersByToken) {
    if (owner === user) store.usersByToken.delete(token);
  }
  for (const friend of listFriends(store, user)) friend.friendIds.delete(user.id);
  user.friendIds.clear();
  user.kind = 'deleted';
  user.displayName = DELETED_USER_NAME;
  user.inviteCode = null;
}
