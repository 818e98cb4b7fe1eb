import { BEA, buildKnownUser } from './fixtures';

/** By default BEA has just logged a trip that costs ACE 6.00 USD. */
export function buildNotification(overrides = {}) {
  const createdAt = new Date().toISOString();
  return {
    id: 1,
    type: 'trip_created',
    createdAt,
    actor: buildKnownUser(BEA),
    changes: [{ currency: 'USD', netCents: -600 }],
    group: null,
    trip: { id: 'trip-1', creatorId: BEA.id, tripAt: createdAt },
    expense: null,
    settlement: null,
    user: null,
    ...overrides,
  };
}

/** `items` are newest first. */
export function buildNotificationPage(items, { readId = 0, nextCursor = null } = {}) {
  return { items, readId, unreadCount: (items[0]?.id ?? 0) - readId, nextCursor };
}
