import { isSameUsualTrip, type CurrencyCode, type DistanceUnit } from '@pitsplit/shared';
import type { Trip, UserKind, UserSummary, Vehicle, VehicleSnapshot } from '@/lib/api/generated';
import type { GroupDefaults } from '@/lib/sync/documents';
import type { StoredGroup } from '@/lib/sync/records';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import { labelParticipants, type UserLabeler } from '@/lib/users/userLabels';
import type { TripFormValues } from './values';

export interface FormUser {
  userId: string;
  displayName: string;
  kind: UserKind;
}

/** What a group's earlier entries suggest for its next trip. */
interface GroupHistory extends GroupDefaults {
  groupId: string;
  /** Active trips, newest first. Undefined while they load. */
  recentTrips: Trip[] | undefined;
}

/** The account's data that the form's values refer to. */
export interface TripFormContext {
  userId: string;
  distanceUnit: DistanceUnit;
  defaultCurrency: CurrencyCode;
  vehicles: Vehicle[];
  routes: StoredRoute[];
  groups: StoredGroup[];
  /** Those of one group at a time. `useGroupContext` adds them. */
  groupDefaults: GroupHistory | null;
  /** The user, then their friends and guests by name. */
  contacts: FormUser[];
  /** The users whom the phone has seen, in the ledger or on recent trips. */
  knownUsers: FormUser[];
  /** The display name of each user of the ledger, the groups and the edited trip, by id. */
  userLabels: ReadonlyMap<string, string>;
  /** The version that an edit replaces in the balances. */
  previousTrip: Trip | null;
  /** The version that an edit starts from: that of a refused write, or else `previousTrip`. */
  editedTrip: Trip | null;
}

export type GroupChoice = Pick<TripFormValues, 'groupId'>;

export function buildUserLabels(
  viewerId: string,
  users: readonly UserSummary[],
  trips: readonly (Trip | null)[],
  getUserLabel: UserLabeler,
): Map<string, string> {
  const participants = trips.flatMap((trip) =>
    trip ? labelParticipants(trip, viewerId, getUserLabel).participants : [],
  );
  return new Map([
    ...users.map((user) => [user.id, getUserLabel(user)] as const),
    ...participants.map(({ userId, displayName }) => [userId, displayName] as const),
  ]);
}

/** Undefined when the phone no longer has the user's name. */
export function findUserName(userId: string, context: TripFormContext): string | undefined {
  if (userId === context.userId) return 'You';
  return (
    context.userLabels.get(userId) ??
    context.knownUsers.find((user) => user.userId === userId)?.displayName
  );
}

export function getCandidateName(
  { userId, displayName }: Pick<FormUser, 'userId' | 'displayName'>,
  context: TripFormContext,
): string {
  return findUserName(userId, context) ?? displayName;
}

export function findGroup({ groupId }: GroupChoice, { groups }: TripFormContext) {
  return groups.find(({ id }) => id === groupId);
}

export function findGroupDefaults({ groupId }: GroupChoice, { groupDefaults }: TripFormContext) {
  return groupDefaults?.groupId === groupId ? groupDefaults : undefined;
}

/** True in a group that counts its fuel by fill-ups, where a trip has no price. */
export function isFuelByReceipts(choice: GroupChoice, context: TripFormContext): boolean {
  return findGroup(choice, context)?.fuelSource === 'receipts';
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

export function getCurrency(values: TripFormValues, context: TripFormContext): CurrencyCode {
  return values.currency ?? findGroup(values, context)?.currency ?? context.defaultCurrency;
}
