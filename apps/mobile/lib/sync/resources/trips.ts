import { calculateDebts, getNetCents, getParticipantTotals } from '@pitsplit/shared';
import { z } from 'zod';
import * as api from '@/lib/api/generated';
import { buildTrip, toTripInput, type TripDraft } from '@/lib/trips/buildTrip';
import { getTripTitle, joinNames } from '@/lib/trips/describeTrip';
import type { LedgerDraft } from '../projection/LedgerDraft';
import { overlayWrites, type Projected } from '../projection/overlayWrites';
import type { TrackedWrite } from '../projection/trackWrites';
import { tripSchema, type StoredTrip } from '../records';
import {
  buildNavigationFix,
  createKindGuard,
  type Refusal,
  type Resource,
  type WriteContext,
} from './resource';

const payloadSchema = z.object({
  entity: tripSchema,
  priceTypedAt: z.string().nullable().optional(),
});

export const tripOperationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('trip.create'), payload: payloadSchema }),
  z.object({
    kind: z.enum(['trip.update', 'trip.delete']),
    /** `previous` is the version that the user saw, which the ledger counted at that time. */
    payload: payloadSchema.extend({ previous: tripSchema }),
  }),
]);

type TripOperation = z.output<typeof tripOperationSchema>;

const KINDS = {
  'trip.create': { action: 'create', label: 'New lap' },
  'trip.update': { action: 'update', label: 'Lap edited' },
  'trip.delete': { action: 'remove', label: 'Lap deleted' },
} as const;

export const isTripWrite = createKindGuard(KINDS);

function getPreviousVersion(operation: TripOperation): StoredTrip | undefined {
  return operation.kind === 'trip.create' ? undefined : operation.payload.previous;
}

/** The trip after the server has received `operation`, given that it holds `current`. */
function applyOperation(current: StoredTrip, { kind, payload: { entity } }: TripOperation) {
  if (kind === 'trip.create' || current.status !== 'active') return current;
  if (kind === 'trip.delete') {
    return { ...current, status: entity.status, changedAt: entity.changedAt };
  }
  return Date.parse(entity.updatedAt) < Date.parse(current.updatedAt) ? current : entity;
}

/** `multiplier` 1 adds the trip, -1 subtracts it, and 0 only marks its participants as pending. */
function addTripToLedger(draft: LedgerDraft, trip: StoredTrip, multiplier: 1 | 0 | -1) {
  if (trip.status !== 'active') return;
  const debts = calculateDebts(trip.participants);
  for (const participant of trip.participants) {
    const { userId: id, displayName, kind } = participant;
    if (id === draft.userId) {
      draft.totals.tripCount += multiplier;
      draft.totals.totalKm += multiplier * getParticipantTotals(trip, participant).totalKm;
    } else {
      const entry = draft.getPendingEntry({ user: { id, displayName }, kind });
      entry.tripCount += multiplier;
      draft.addToBalance(entry, trip.currency, multiplier * getNetCents(debts, draft.userId, id));
    }
  }
}

/** Names the people behind a refusal. Undefined when the ledger does not show who they are. */
function describeUntaggableUsers(operation: TripOperation, { code, entries }: Refusal) {
  const { creatorId, participants } = operation.payload.entity;
  const previousParticipants = getPreviousVersion(operation)?.participants ?? [];
  const isAdditionRefused = code === 'participant_not_friend';
  const candidates = isAdditionRefused
    ? participants.filter(({ userId }) => !previousParticipants.some((p) => p.userId === userId))
    : previousParticipants;
  const untaggable = candidates.filter(({ userId, kind }) => {
    const entry = entries?.find(({ user }) => user.id === userId);
    const isChecked = userId !== creatorId && (isAdditionRefused || kind === 'account');
    return entries && isChecked && !entry?.isFriend && !entry?.isOwnGuest;
  });
  if (untaggable.length === 0) return undefined;

  const names = joinNames(untaggable.map(({ displayName }) => displayName));
  const relation = untaggable.every(({ kind }) => kind === 'guest') ? 'guest' : 'friend';
  const fact =
    untaggable.length === 1
      ? `${names} is no longer your ${relation}`
      : `${names} are no longer your ${relation}s`;
  return isAdditionRefused
    ? `${fact}, so this lap can’t include them.`
    : `${fact}, so a change can’t leave them worse off or add to their distance.`;
}

export const tripResource: Resource<TripOperation> = {
  kinds: KINDS,
  changedResource: 'ledger',
  icon: 'flag-checkered',

  sendWrite(request, { kind, payload: { entity, priceTypedAt } }) {
    const path = { id: entity.id };
    const body = { ...toTripInput(entity), priceTypedAt };
    if (kind === 'trip.create') return api.createTrip({ ...request, body });
    if (kind === 'trip.update') return api.updateTrip({ ...request, path, body });
    return api.deleteTrip({ ...request, path });
  },

  describeWrite: ({ payload: { entity } }, { formatAmount }) => ({
    subject: getTripTitle(entity),
    amount: formatAmount(entity.totalCost, entity.currency),
  }),

  findResolution(operation, refusal) {
    const { code } = refusal;
    const concernsUsers =
      code === 'participant_not_friend' || code === 'former_friend_debt_increase';
    const editHref = `/trips/${operation.payload.entity.id}/edit`;
    return {
      reason: concernsUsers ? describeUntaggableUsers(operation, refusal) : undefined,
      fixes: operation.kind === 'trip.delete' ? [] : [buildNavigationFix(editHref)],
      // A stale edit keeps its `updatedAt`, so the server would refuse it again.
      canRetry: code !== 'stale_edit',
    };
  },

  listAffectedUserIds: (operation) =>
    [operation.payload.entity, getPreviousVersion(operation)]
      .flatMap((trip) => trip?.participants ?? [])
      .map(({ userId }) => userId),

  listReferencedIds: ({ payload: { entity } }) => [entity.vehicleId, entity.routeId],

  replaceUser(operation, replacedUserId, { id: userId, displayName }) {
    const replaceInTrip = (trip: StoredTrip): StoredTrip => {
      const participants = trip.participants.map((participant) =>
        participant.userId === replacedUserId
          ? { ...participant, userId, displayName }
          : participant,
      );
      // The user ids decide who gets a remainder, so the trip is split again.
      return { ...buildTrip({ ...trip, participants }, trip), status: trip.status };
    };
    const payload = { ...operation.payload, entity: replaceInTrip(operation.payload.entity) };
    if (operation.kind === 'trip.create') return { kind: operation.kind, payload };
    const previous = replaceInTrip(operation.payload.previous);
    return { kind: operation.kind, payload: { ...payload, previous } };
  },

  replaceStoppedWrite({ kind, payload }, stopped) {
    // A price that the fix leaves untouched was typed for the write that it replaces.
    const isSamePrice = payload.entity.price === stopped.payload.entity.price;
    const priceTypedAt =
      payload.priceTypedAt ?? (isSamePrice ? stopped.payload.priceTypedAt : null);
    if (kind === 'trip.create' || stopped.kind === 'trip.create') {
      const entity = { ...payload.entity, changedAt: null };
      return { kind: 'trip.create', payload: { entity, priceTypedAt } };
    }
    return { kind, payload: { ...payload, priceTypedAt, previous: stopped.payload.previous } };
  },

  projectLedger(draft, operation, isApplied) {
    const { entity } = operation.payload;
    const before = draft.tripsById.get(entity.id) ?? getPreviousVersion(operation);
    const after = before ? applyOperation(before, operation) : entity;
    if (before) addTripToLedger(draft, before, isApplied ? 0 : -1);
    addTripToLedger(draft, after, isApplied ? 0 : 1);
    if (!isApplied) draft.tripsById.set(entity.id, after);
  },
};

export function projectTrips(
  trips: readonly StoredTrip[],
  writes: readonly TrackedWrite[],
): Projected<StoredTrip>[] {
  return overlayWrites(trips, writes.filter(isTripWrite), applyOperation);
}

/** The later of `lastUsedAt` and the `tripAt` of each pending trip whose `field` is `id`. */
export function projectLastUsedAt(
  { id, lastUsedAt }: { id: string; lastUsedAt: string | null },
  field: 'vehicleId' | 'routeId',
  writes: readonly TrackedWrite[],
): string | null {
  return writes
    .filter(isTripWrite)
    .filter(({ state }) => state === 'pending')
    .map(({ payload }) => payload.entity)
    .filter((trip) => trip[field] === id && trip.status === 'active')
    .reduce(
      (latest, { tripAt }) => (latest && Date.parse(latest) > Date.parse(tripAt) ? latest : tripAt),
      lastUsedAt,
    );
}

export async function createTrip(context: WriteContext, draft: TripDraft): Promise<StoredTrip> {
  const entity = buildTrip(draft, {
    id: context.createUuid(),
    creatorId: context.userId,
    updatedAt: new Date(context.getNowMs()).toISOString(),
    changedAt: null,
  });
  const { priceTypedAt } = draft;
  await context.submitWrite({ kind: 'trip.create', payload: { entity, priceTypedAt } });
  return entity;
}

/** `previous` is the trip as the screen shows it, with pending writes applied. */
export function updateTrip(
  context: WriteContext,
  previous: StoredTrip,
  draft: TripDraft,
): Promise<void> {
  const nowMs = context.getNowMs();
  // An edit must be newer than the version that it replaces, even when this phone's clock is behind.
  const updatedAtMs = Math.max(nowMs, Date.parse(previous.updatedAt) + 1);
  const entity = buildTrip(draft, {
    ...previous,
    updatedAt: new Date(updatedAtMs).toISOString(),
    changedAt: new Date(nowMs).toISOString(),
  });
  const { priceTypedAt } = draft;
  return context.submitWrite({ kind: 'trip.update', payload: { entity, previous, priceTypedAt } });
}

export function deleteTrip(context: WriteContext, previous: StoredTrip): Promise<void> {
  const changedAt = new Date(context.getNowMs()).toISOString();
  return context.submitWrite({
    kind: 'trip.delete',
    payload: { entity: { ...previous, status: 'deleted', changedAt }, previous },
  });
}
