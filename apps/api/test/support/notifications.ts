import { expectSuccess } from './users';

export const getNotificationPage = (user, query = '') => user.getBody(`/notifications${query}`);

export async function listNotifications(user) {
  return (await getNotificationPage(user, '?limit=100')).items;
}

/** The items that `action` adds for `user`, newest first. */
export async function captureNotifications(user, action: () => Promise<unknown>) {
  const [newest] = await listNotifications(user);
  await action();
  return (await listNotifications(user)).filter(({ id }) => id > (newest?.id ?? 0));
}

export async function blockUser(user, other, options = {}) {
  expectSuccess(await user.post('/blocks', { userId: other.id, ...options }));
}
