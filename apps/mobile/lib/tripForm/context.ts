import { isSameUsualTrip, type CurrencyCode, type DistanceUnit } from '@pitsplit/shared';
import type { LedgerEntry, Trip, UserKind, Vehicle, VehicleSnapshot } from '@/lib/api/generated';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import { createUserLabeler } from '@/lib/users/userLabels';
import type { TripFormValues } from './values';

/** A user who can be put on the trip. */
export interface Candidate {
  userId: string;
  displayName: string;
  kind: UserKind;
  /** On the trip being edited, but no longer a friend or guest of its creator. */
  isFormer: boolean;
}

export type KnownUser = Omit<Candidate, 'isFormer'>;

/** The account's data that the form's values refer to. */
export interface TripFormContext {
  userId: string;
  distanceUnit: DistanceUnit;
  defaultCurrency: CurrencyCode;
  vehicles: Vehicle[];
  routes: StoredRoute[];
  candidates: Candidate[];
  /** The users whom the phone has seen, candidates or not, in the ledger or on recent trips. */
  knownUsers: KnownUser[];
  /** The display name of each user of the ledger and of the edited trip, by id. */
  userLabels: ReadonlyMap<string, string>;
  /** The version that an edit replaces in the balances. */
  previousTrip: Trip | null;
  /** The version that an edit starts from: that of a refused write, or else `previousTrip`. */
  editedTrip: Trip | null;
}

/** The user, their friends and guests by name, then anyone else on `previousTrip`. */
export function listCandidates(
  self: Pick<Candidate, 'userId' | 'displayName'>,
  entries: readonly LedgerEntry[],
  previousTrip: Trip | null,
): Candidate[] {
  const others = entries
    .filter((entry) => entry.isFriend || entry.isOwnGuest)
    .map(({ user, kind }) => ({ userId: user.id, displayName: user.displayName, kind }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
  const current = [{ ...self, kind: 'account' as const }, ...others];
  const former = (previousTrip?.participants ?? [])
    .filter(({ userId }) => !current.some((candidate) => candidate.userId === userId))
    .map(({ userId, displayName, kind }) => ({ userId, displayName, kind, isFormer: true }));
  return [...current.map((candidate) => ({ ...candidate, isFormer: false })), ...former];
}

export function buildUserLabels(
  viewerId: string,
  entries: readonly LedgerEntry[],
  trips: readonly (Trip | null)[],
): Map<string, string> {
  const participants = trips
    .flatMap((trip) => trip?.participants ?? [])
    .filter(({ userId }) => userId !== viewerId)
    .map(({ userId, displayName }) => ({ id: userId, displayName }));
  const users = [...participants, ...entries.map(({ user }) => user)];
  const getUserLabel = createUserLabeler(users);
  return new Map(users.map((user) => [user.id, getUserLabel(user)]));
}

/** The participants of the edited trip whom the form cannot keep. */
export function listDroppedParticipants({ editedTrip, candidates }: TripFormContext) {
  return (editedTrip?.participants ?? []).filter(
    ({ userId }) => !candidates.some((candidate) => candidate.userId === userId),
  );
}

/** The form's participants with their names, in the order of `context.candidates`. */
export function listParticipants(values: TripFormValues, context: TripFormContext) {
  return context.candidates.flatMap((candidate) =>
    values.participants
      .filter(({ userId }) => userId === candidate.userId)
      .map((participant) => ({ ...candidate, ...participant })),
  );
}

export function getCandidateName(
  { userId, displayName }: Pick<Candidate, 'userId' | 'displayName'>,
  context: TripFormContext,
): string {
  return userId === context.userId ? 'You' : (context.userLabels.get(userId) ?? displayName);
}

/** The saved route of `trip`, if the trip differs from its usual one. */
export function findRouteWithOtherUsual(trip: Trip, { routes }: TripFormContext) {
  return routes.find(
    ({ id, usualTrip }) => id === trip.routeId && usualTrip && !isSameUsualTrip(usualTrip, trip),
  );
}

export function findVehicle(values: TripFormValues, context: TripFormContext): Vehicle | undefined {
  return context.vehicles.find(({ id }) => id === values.vehicleId);
}

export function findSnapshot(
  values: TripFormValues,
  context: TripFormContext,
): VehicleSnapshot | undefined {
  return values.keptSnapshot ?? findVehicle(values, context);
}

/** True when the form has no vehicle, and none to pick. */
export function isGarageEmpty(context: TripFormContext): boolean {
  return context.editedTrip === null && context.vehicles.length === 0;
}

export function getCurrency(values: TripFormValues, context: TripFormContext): CurrencyCode {
  return values.currency ?? context.defaultCurrency;
}
