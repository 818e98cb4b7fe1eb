import type { Trip } from '@/lib/api/generated';
import type { Account } from '@/lib/session/account';
import { buildTrip, type TripDraft } from '@/lib/trips/buildTrip';
import { submitWrite } from '../submitWrite';

/** Rebuilds a trip without the fields that a projection adds, so that they are never stored. */
function copyTrip(trip: Trip): Trip {
  const { id, creatorId, updatedAt, changedAt } = trip;
  return buildTrip(trip, { id, creatorId, updatedAt, changedAt });
}

export async function createTrip(account: Account, draft: TripDraft): Promise<Trip> {
  const entity = buildTrip(draft, {
    id: account.createUuid(),
    creatorId: account.userId,
    updatedAt: new Date(account.getNowMs()).toISOString(),
    changedAt: null,
  });
  await submitWrite(account, { kind: 'trip.create', payload: { entity } });
  return entity;
}

/** `previous` is the trip as the screen shows it, with pending writes applied. */
export function updateTrip(account: Account, previous: Trip, draft: TripDraft): Promise<void> {
  const nowMs = account.getNowMs();
  // An edit must be newer than the version that it replaces, even when this phone's clock is behind.
  const updatedAtMs = Math.max(nowMs, Date.parse(previous.updatedAt) + 1);
  const entity = buildTrip(draft, {
    id: previous.id,
    creatorId: previous.creatorId,
    updatedAt: new Date(updatedAtMs).toISOString(),
    changedAt: new Date(nowMs).toISOString(),
  });
  return submitWrite(account, {
    kind: 'trip.update',
    payload: { entity, previous: copyTrip(previous) },
  });
}

export function deleteTrip(account: Account, trip: Trip): Promise<void> {
  const previous = copyTrip(trip);
  const changedAt = new Date(account.getNowMs()).toISOString();
  return submitWrite(account, {
    kind: 'trip.delete',
    payload: { entity: { ...previous, status: 'deleted', changedAt }, previous },
  });
}
