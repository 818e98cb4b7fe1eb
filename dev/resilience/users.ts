import { createApiClient } from '@/lib/api/createApiClient';
import * as api from '@/lib/api/generated';

export type User = Awaited<ReturnType<typeof createUser>>;

export async function createUser(apiUrl: string, displayName: string) {
  const { data } = await api.createAnonymousAccount({ client: createApiClient({ apiUrl }) });
  const { token } = data;
  const client = createApiClient({ apiUrl, token });
  const { data: profile } = await api.updateProfile({ client, body: { displayName } });
  return { userId: profile.id, token, displayName, client, inviteCode: String(profile.inviteCode) };
}

export async function addFriendship(user: User, friend: User): Promise<void> {
  await api.addFriend({ client: user.client, body: { code: friend.inviteCode } });
}

export async function createFriendPair(apiUrl: string): Promise<[User, User]> {
  const [user, friend] = [await createUser(apiUrl, 'Ace'), await createUser(apiUrl, 'Bea')];
  await addFriendship(user, friend);
  return [user, friend];
}

/** The same user with a second session, as after restoring the account on another phone. */
export async function signInAgain(apiUrl: string, user: User): Promise<User> {
  const { data: body } = await api.createRecoveryCode({ client: user.client });
  const { data } = await api.recoverAccount({ client: createApiClient({ apiUrl }), body });
  return { ...user, token: data.token, client: createApiClient({ apiUrl, token: data.token }) };
}
