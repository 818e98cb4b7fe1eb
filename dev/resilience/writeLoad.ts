import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { parseApiError } from '@/lib/api/apiError';
import { createTrip, listTrips, type TripInput } from '@/lib/api/generated';
import type { User } from './users';

/** What each trip adds to the rider's debt: half of 100 km at 8 L/100km and 1.50 a litre. */
export const DEBT_PER_TRIP_CENTS = 600;

const CONNECTION_COUNT = 8;
const RETRY_DELAY_MS = 100;

export function buildTripInput(driverId: string, riderIds: string[]): TripInput {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    originLabel: 'Home',
    destLabel: 'Lake',
    oneWayKm: 50,
    isReturn: true,
    vehicleSnapshot: {
      nickname: 'Hatchback',
      fuelType: 'gasoline',
      efficiency: 8,
      efficiencyUnit: 'L/100km',
    },
    price: 1.5,
    currency: 'USD',
    tripAt: `${now.slice(0, 19)}+00:00`,
    participants: [
      { userId: driverId, isDriver: true },
      ...riderIds.map((userId) => ({ userId, isDriver: false })),
    ],
    updatedAt: now,
  };
}

/** Sends the trip's id as its idempotency key too, so that a retry is the same write. */
export function sendTrip({ client }: User, body: TripInput) {
  return createTrip({ client, headers: { 'idempotency-key': body.id }, body });
}

export async function listTripIds(user: User, cursor?: string): Promise<string[]> {
  const { data } = await listTrips({ client: user.client, query: { cursor, limit: 100 } });
  const laterIds = data.nextCursor ? await listTripIds(user, data.nextCursor) : [];
  return [...data.trips.map(({ id }) => id), ...laterIds];
}

/** Creates trips on several connections. Like the app, it retries each until it is acknowledged. */
export function startWriteLoad(driver: User, rider: User) {
  const acknowledgedIds: string[] = [];
  /** The HTTP status of each failed attempt, or null when the API did not answer. */
  const failureStatuses: (number | null)[] = [];
  let isStopping = false;
  let isAborted = false;

  async function sendUntilAcknowledged(input: TripInput) {
    while (!isAborted) {
      try {
        await sendTrip(driver, input);
        acknowledgedIds.push(input.id);
        return;
      } catch (error) {
        failureStatuses.push(parseApiError(error)?.status ?? null);
        await setTimeout(RETRY_DELAY_MS);
      }
    }
  }

  const workers = Array.from({ length: CONNECTION_COUNT }, async () => {
    while (!isStopping && !isAborted) {
      await sendUntilAcknowledged(buildTripInput(driver.userId, [rider.userId]));
    }
  });

  return {
    acknowledgedIds,
    failureStatuses,
    /** Starts no further trip, and resolves once the started ones are acknowledged. */
    drain: () => {
      isStopping = true;
      return Promise.all(workers);
    },
    abort: () => {
      isAborted = true;
    },
  };
}
