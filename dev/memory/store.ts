import { listParticipantIds, type BadgeKey, type ParticipantSplit } from '@pitsplit/shared';
import type {
  Profile,
  SavedRoute,
  Settlement,
  Trip,
  UserKind,
  UserSummary,
  Vehicle,
} from '@/lib/api/generated';

export interface User extends Profile {
  kind: UserKind;
  friendIds: Set<string>;
  /** The Idempotency-Key values of the user's applied writes. */
  writeIds: Set<string>;
  badges: Map<BadgeKey, { earnedAt: string; isCelebrated: boolean }>;
}

export type TripVersion = Omit<Trip, 'participants' | 'creatorName' | 'changeSequence'> & {
  participants: ParticipantSplit[];
};

export interface StoredTrip {
  createHash: string;
  version: TripVersion;
}

/** A vehicle or a saved route. A deleted one stays, so that a repeated write can return it. */
export interface OwnedRow<Value> {
  ownerId: string;
  createHash: string;
  isDeleted: boolean;
  value: Value;
}

export type StoredVehicle = Omit<
  Vehicle,
  'priceUnit' | 'lastUsedAt' | 'lastPrice' | 'lastPriceCurrency'
>;
export type StoredRoute = Omit<SavedRoute, 'lastUsedAt' | 'lastTrip'>;

/** Each map iterates in creation order. Balances and totals are derived on read. */
export function createStore() {
  return {
    users: new Map<string, User>(),
    usersByToken: new Map<string, User>(),
    vehicles: new Map<string, OwnedRow<StoredVehicle>>(),
    routes: new Map<string, OwnedRow<StoredRoute>>(),
    trips: new Map<string, StoredTrip>(),
    settlements: new Map<string, Settlement>(),
  };
}

export type Store = ReturnType<typeof createStore>;

export function listFriends(store: Store, user: User): User[] {
  return [...store.users.values()].filter(({ id }) => user.friendIds.has(id));
}

/** The trips of every status that have all of `userIds` as participants. */
export function listSharedTrips(store: Store, ...userIds: string[]): TripVersion[] {
  return [...store.trips.values()]
    .map(({ version }) => version)
    .filter((version) => userIds.every((id) => listParticipantIds(version).includes(id)));
}

export function listActiveTrips(store: Store, ...userIds: string[]): TripVersion[] {
  return listSharedTrips(store, ...userIds).filter(({ status }) => status === 'active');
}

export function toUserSummary({ id, displayName }: User): UserSummary {
  return { id, displayName: displayName ?? '' };
}
