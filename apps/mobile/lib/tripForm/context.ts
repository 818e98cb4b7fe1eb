import type { CurrencyCode, DistanceUnit } from '@pitsplit/shared';
import type {
  LedgerEntry,
  SavedRoute,
  Trip,
  UserKind,
  Vehicle,
  VehicleSnapshot,
} from '@/lib/api/generated';
import type { TripFormValues } from './values';

/** A user who can be put on the trip. */
export interface Candidate {
  userId: string;
  displayName: string;
  kind: UserKind;
  /** On the trip being edited, but no longer a friend or guest of its creator. */
  isFormer: boolean;
}

/** The account's data that the form's values refer to. */
export interface TripFormContext {
  userId: string;
  distanceUnit: DistanceUnit;
  defaultCurrency: CurrencyCode;
  vehicles: Vehicle[];
  routes: SavedRoute[];
  candidates: Candidate[];
  /** The version that an edit replaces in the balances. */
  previousTrip: Trip | null;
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

/** The form's participants with their names, in the order of `context.candidates`. */
export function listParticipants(values: TripFormValues, context: TripFormContext) {
  return context.candidates.flatMap((candidate) =>
    values.participants
      .filter(({ userId }) => userId === candidate.userId)
      .map((participant) => ({ ...candidate, ...participant })),
  );
}

export function getCandidateName(candidate: Candidate, context: TripFormContext): string {
  return candidate.userId === context.userId ? 'You' : candidate.displayName;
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
export function isGarageEmpty(values: TripFormValues, context: TripFormContext): boolean {
  return values.keptSnapshot === null && context.vehicles.length === 0;
}

export function getCurrency(values: TripFormValues, context: TripFormContext): CurrencyCode {
  return values.currency ?? context.defaultCurrency;
}
