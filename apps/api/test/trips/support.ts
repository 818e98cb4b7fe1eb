import { expectSuccess } from '../support/users';

export const getTrip = (viewer, trip) => viewer.getBody(`/trips/${trip.id}`);

export async function declineTrip(user, trip) {
  return expectSuccess(await user.post(`/trips/${trip.id}/decline`));
}

/** The user's own row of the all-time leaderboard. */
export async function getOwnTotals(user) {
  const { entries } = await user.getBody('/leaderboard');
  return entries.find((entry) => entry.user.id === user.id);
}

export async function listHistoryIds(user, query = '') {
  return (await user.getBody(`/trips?${query}`)).trips.map(({ id }) => id);
}

/** The user's notifications about trips, newest first. */
export async function listTripNotifications(user) {
  const { items } = await user.getBody('/notifications');
  return items.filter(({ type }) => type.startsWith('trip_'));
}
