import type { ParticipantSplit } from '@pitsplit/shared';
import { customType } from 'drizzle-orm/pg-core';
import type { Trip } from '../../schemas/trips';

/** One version of a trip. It holds no display names, so renaming or erasing a user reaches it. */
export type TripVersion = Omit<Trip, 'creatorName' | 'participants' | 'changeSequence'> & {
  participants: ParticipantSplit[];
};

// The values of the fields that a version stored by an earlier release lacks.

const VERSION_DEFAULTS = {
  groupId: null,
  stops: [],
  legDistancesKm: null,
  note: null,
  vehicleOwnerId: null,
  convertedTotalCents: null,
  declinedUserIds: [],
  debts: null,
} satisfies Partial<TripVersion>;

const PARTICIPANT_DEFAULTS = {
  riddenKm: null,
  shareCount: 1,
  convertedShareCents: null,
  convertedPaidCents: null,
} satisfies Partial<ParticipantSplit>;

/** A jsonb column that holds a `TripVersion`, and fills in the defaults when it is read. */
export const tripVersion = customType<{ data: TripVersion; driverData: unknown }>({
  dataType: () => 'jsonb',
  toDriver: (version) => JSON.stringify(version),
  fromDriver(value) {
    const stored = value as TripVersion;
    const participants = stored.participants.map((participant) => ({
      ...PARTICIPANT_DEFAULTS,
      ...participant,
    }));
    return { ...VERSION_DEFAULTS, ...stored, participants };
  },
});
