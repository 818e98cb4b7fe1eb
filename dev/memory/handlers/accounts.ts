import { randomInt, randomUUID } from 'node:crypto';
import { generateCode, INVITE_CODE_LENGTH } from '@pitsplit/shared';
import { ApiError, DELETED_USER_NAME } from '@pitsplit/shared/server';
import type { Profile, Session } from '@/lib/api/generated';
import { zProfile } from '@/lib/api/generated/zod.gen';
import type { Context } from '../context';
import { listVisibleVersions } from '../history';
import { profileInputSchema } from '../schemas';
import { listFriends, type Store, type User } from '../store';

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
    createdAt: new Date().toISOString(),
    friendIds: new Set(),
    writeIds: new Set(),
    badges: new Map(),
    wrongCodeTimesMs: [],
  };
  store.users.set(user.id, user);
  store.usersByToken.set(token, user);
  return { token };
}

export function findUserByInviteCode(store: Store, code: string): User | undefined {
  return [...store.users.values()].find(({ inviteCode }) => inviteCode === code);
}

export function assertHasName({ displayName }: User): void {
  if (!displayName) throw new ApiError('name_required', 'Set displayName with PATCH /me first');
}

function generateInviteCode(store: Store): string {
  const code = generateCode(INVITE_CODE_LENGTH, randomInt);
  return findUserByInviteCode(store, code) ? generateInviteCode(store) : code;
}

/** Everyone who can see the user's name. */
function listContactIds({ store, user }: Context): string[] {
  return [...store.users.keys()].filter(
    (id) => user.friendIds.has(id) || listVisibleVersions(store, id, user.id).length > 0,
  );
}

export function getProfile({ user }: Context): Profile {
  // Parsing strips the fields that are not part of a profile.
  return zProfile.parse(user);
}

export function updateProfile(context: Context): Profile {
  const { store, events, user } = context;
  const input = profileInputSchema.parse(context.body);
  Object.assign(user, input);
  if (input.displayName !== undefined) {
    user.inviteCode ??= generateInviteCode(store);
    events.publish('ledger.changed', listContactIds(context));
  }
  events.publish('ledger.changed', [user.id]);
  return getProfile(context);
}

export function replaceInviteCode(context: Context): Profile {
  const { store, events, user } = context;
  assertHasName(user);
  user.inviteCode = generateInviteCode(store);
  events.publish('ledger.changed', [user.id]);
  return getProfile(context);
}

export function deleteAccount(context: Context): void {
  const { store, events, user } = context;
  events.revokeSockets(user.id);
  events.publish('ledger.changed', listContactIds(context));
  for (const [token, owner] of store.usersByToken) {
    if (owner === user) store.usersByToken.delete(token);
  }
  for (const friend of listFriends(store, user)) friend.friendIds.delete(user.id);
  user.friendIds.clear();
  user.kind = 'deleted';
  user.displayName = DELETED_USER_NAME;
  user.inviteCode = null;
}
