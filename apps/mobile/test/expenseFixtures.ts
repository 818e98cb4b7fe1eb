import { ACE, buildStoredExpense, buildStoredTrip, GROUP_ID } from './fixtures';

export const getTimeAtHour = (hour) => `2027-01-05T${String(hour).padStart(2, '0')}:00:00+00:00`;

/** A timeline entry: a one-way trip on 5 January that the first of `users` drove. */
export function buildTripItem(hour, oneWayKm, users, overrides = {}) {
  const trip = buildStoredTrip({
    groupId: GROUP_ID,
    tripAt: getTimeAtHour(hour),
    oneWayKm,
    isReturn: false,
    price: null,
    creatorId: users[0].id,
    participants: users.map(({ id, displayName, kind = 'account', ...options }, index) => ({
      userId: id,
      displayName,
      kind,
      isDriver: index === 0,
      ...options,
    })),
    ...overrides,
  });
  return { type: 'trip', trip };
}

/** A timeline entry: a fill-up on 5 January. */
export function buildFillUpItem(hour, overrides = {}) {
  const fields = { kind: 'fuel', payerId: ACE.id, spentAt: getTimeAtHour(hour), ...overrides };
  return { type: 'expense', expense: buildStoredExpense(fields) };
}
