import { listParticipantIds } from '@pitsplit/shared';
import { z } from 'zod';
import * as api from '@/lib/api/generated';
import { buildTrip, toTripInput, type TripDraft } from '@/lib/trips/buildTrip';
import { getTripTitle } from '@/lib/trips/describeTrip';
import { overlayWrites, type Projected } from '../projection/overlayWrites';
import type { TrackedWrite } from '../projection/trackWrites';
import {
  addTripToLedger,
  listParticipantUsers,
  markTripPending,
  resolveTripClaims,
} from '../projection/tripEffect';
import { tripSchema, type StoredTrip } from '../records';
import { describeTripRefusal } from './describeTripRefusal';
import {
  applyEntryOperation,
  buildDeclinePayload,
  buildDeletePayload,
  getEditTimes,
  getPreviousVersion,
  listGuestIds,
} from './entries';
import { buildNavigationFix, createKindGuard, type Resource, type WriteContext } from './resource';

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
  z.object({
    kind: z.enum(['trip.decline', 'trip.undecline']),
    payload: payloadSchema.extend({ previous: tripSchema, userId: z.string() }),
  }),
]);

type TripOperation = z.output<typeof tripOperationSchema>;

const KINDS = {
  'trip.create': { action: 'create', label: 'New lap' },
  'trip.update': { action: 'update', label: 'Lap edited' },
  'trip.delete': { action: 'remove', label: 'Lap deleted' },
  'trip.decline': { action: 'update', label: 'Lap declined' },
  'trip.undecline': { action: 'update', label: 'Decline taken back' },
} as const;

export const isTripWrite = createKindGuard(KINDS);

function applyOperation(current: StoredTrip, operation: TripOperation) {
  return applyEntryOperation(current, operation, (edited) => buildTrip(edited, edited, current));
}

function listVersions(operation: TripOperation): StoredTrip[] {
  return [operation.payload.entity, getPreviousVersion(operation) ?? []].flat();
}

export const tripResource: Resource<TripOperation> = {
  kinds: KINDS,
  changedResource: 'ledger',
  icon: 'flag-checkered',

  sendWrite(request, { kind, payload: { entity, priceTypedAt } }) {
    const path = { id: entity.id };
    const body = { ...toTripInput(entity), priceTypedAt };
    switch (kind) {
      case 'trip.create':
        return api.createTrip({ ...request, body });
      case 'trip.update':
        return api.updateTrip({ ...request, path, body });
      case 'trip.delete':
        return api.deleteTrip({ ...request, path });
      case 'trip.decline':
        return api.declineTrip({ ...request, path });
      case 'trip.undecline':
        return api.undeclineTrip({ ...request, path });
    }
  },

  describeWrite: ({ payload: { entity } }, { formatAmount }) => ({
    subject: getTripTitle(entity),
    amount: formatAmount(entity.totalCost, entity.currency),
  }),

  findResolution(operation, refusal) {
    const { kind, payload } = operation;
    const isEditable = kind === 'trip.create' || kind === 'trip.update';
    return {
      reason: describeTripRefusal(payload.entity, getPreviousVersion(operation), refusal),
      fixes: isEditable ? [buildNavigationFix(`/trips/${payload.entity.id}/edit`)] : [],
      // A stale edit keeps its `updatedAt`, so the server would refuse it again.
      canRetry: refusal.code !== 'stale_edit',
    };
  },

  listAffectedUserIds: (operation) => listVersions(operation).flatMap(listParticipantIds),

  listGuestIds: ({ payload }) => listGuestIds(listParticipantUsers(payload.entity)),

  getGroupId: ({ payload }) => payload.entity.groupId,

  listReferencedIds: ({ payload: { entity } }) => [entity.vehicleId, entity.routeId],

  replaceUser(operation, replacedUserId, { id: userId, displayName }) {
    const replaceId = (id: string) => (id === replacedUserId ? userId : id);
    const replaceInTrip = (trip: StoredTrip): StoredTrip => {
      const draft = {
        ...trip,
        participants: trip.participants.map((participant) =>
          participant.userId === replacedUserId
            ? { ...participant, userId, displayName }
            : participant,
        ),
        vehicleOwnerId: trip.vehicleOwnerId && replaceId(trip.vehicleOwnerId),
        payerIds: trip.payerIds?.map(replaceId) ?? null,
        extraCosts: trip.extraCosts.map((cost) => ({ ...cost, payerId: replaceId(cost.payerId) })),
      };
      // The user ids decide who gets a remainder, so the trip is split again.
      return { ...buildTrip(draft, trip, trip), status: trip.status };
    };
    const [entity, previous] = listVersions(operation).map(replaceInTrip);
    const payload = { ...operation.payload, entity, previous };
    return tripOperationSchema.parse({ kind: operation.kind, payload });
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
    const { previous } = stopped.payload;
    return tripOperationSchema.parse({ kind, payload: { ...payload, priceTypedAt, previous } });
  },

  projectLedger(draft, operation, isApplied) {
    const { entity } = operation.payload;
    const stored = draft.tripsById.get(entity.id) ?? getPreviousVersion(operation);
    const before = stored && resolveTripClaims(stored, draft.claims);
    const after = resolveTripClaims(
      before ? applyOperation(before, operation) : entity,
      draft.claims,
    );
    if (before) markTripPending(draft, before);
    markTripPending(draft, after);
    if (isApplied) return;
    if (before) addTripToLedger(draft, before, -1);
    addTripToLedger(draft, after, 1);
    draft.tripsById.set(entity.id, after);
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

function buildCreateOperation(context: WriteContext, draft: TripDraft) {
  const entity = buildTrip(draft, {
    id: context.createUuid(),
    creatorId: context.userId,
    updatedAt: new Date(context.getNowMs()).toISOString(),
    changedAt: null,
  });
  return { kind: 'trip.create' as const, payload: { entity, priceTypedAt: draft.priceTypedAt } };
}

export async function createTrip(context: WriteContext, draft: TripDraft): Promise<StoredTrip> {
  const operation = buildCreateOperation(context, draft);
  await context.submitWrite(operation);
  return operation.payload.entity;
}

/** Queues all of the trips or, if storage fails, none. */
export async function createTrips(
  context: WriteContext,
  drafts: readonly TripDraft[],
): Promise<StoredTrip[]> {
  const operations = drafts.map((draft) => buildCreateOperation(context, draft));
  await context.submitCreates(operations);
  return operations.map(({ payload }) => payload.entity);
}

/** `previous` is the trip as the screen shows it, with pending writes applied. */
export function updateTrip(
  context: WriteContext,
  previous: StoredTrip,
  draft: TripDraft,
): Promise<void> {
  const entity = buildTrip(draft, { ...previous, ...getEditTimes(context, previous) }, previous);
  const { priceTypedAt } = draft;
  return context.submitWrite({ kind: 'trip.update', payload: { entity, previous, priceTypedAt } });
}

export function deleteTrip(context: WriteContext, previous: StoredTrip): Promise<void> {
  const payload = buildDeletePayload(context, previous);
  return context.submitWrite({ kind: 'trip.delete', payload });
}

export function setTripDeclined(
  context: WriteContext,
  previous: StoredTrip,
  isDeclined: boolean,
): Promise<void> {
  const payload = buildDeclinePayload(context, previous, isDeclined);
  return context.submitWrite({ kind: isDeclined ? 'trip.decline' : 'trip.undecline', payload });
}
