import { randomUUID } from 'node:crypto';
import { RATE_DECIMALS, roundToDecimals } from '@pitsplit/shared';
import dayjs from 'dayjs';
import * as api from '@/lib/api/generated';
import { toTripInput } from '@/lib/trips/buildTrip';
import { pickRoutePath } from '@/lib/trips/routePath';
import { createRandom } from '../simulation/random';
import type { DrivingSetup } from './drivingSetups';
import type { DemoUsers } from './users';

const RANDOM_SEED = 1986;
const HISTORY_DAY_COUNT = 150;

interface TripPlan extends Partial<api.TripInput> {
  daysAgo: number;
  hour: number;
  riders: { userId: string; isDriver?: boolean; isOneWay?: boolean }[];
}

export function formatPastTripAt(daysAgo: number, hour: number): string {
  return dayjs().subtract(daysAgo, 'day').hour(hour).minute(15).second(0).format();
}

export async function logTrip(
  { driver, vehicle, route }: DrivingSetup,
  { daysAgo, hour, riders, ...options }: TripPlan,
): Promise<api.Trip> {
  const { id: vehicleId, lastPrice, ...vehicleSnapshot } = vehicle;
  const body: api.TripInput = {
    ...pickRoutePath(route),
    id: randomUUID(),
    routeId: route.id,
    oneWayKm: route.distanceKm,
    isReturn: true,
    vehicleId,
    vehicleSnapshot,
    price: lastPrice,
    currency: 'USD',
    tripAt: formatPastTripAt(daysAgo, hour),
    updatedAt: new Date().toISOString(),
    participants: [
      { userId: driver.userId, isDriver: true },
      ...riders.map(({ userId, isDriver = false, isOneWay }) => ({ userId, isDriver, isOneWay })),
    ],
    ...options,
  };
  return (await api.createTrip({ client: driver.client, body })).data;
}

/** Weekly trips with varying riders and prices. Returns the number of trips. */
export async function logRegularTrips({ users, setups }: DemoUsers): Promise<number> {
  const { ace, bea, cal, max, zoe } = users;
  const { commute, practice, hike, lake } = setups;
  const schedule = [
    { setup: commute, intervalDays: 4, hour: 8, rider: bea, occasionalRiders: [cal, max] },
    { setup: practice, intervalDays: 7, hour: 19, rider: ace, occasionalRiders: [zoe, cal] },
    { setup: hike, intervalDays: 11, hour: 9, rider: ace, occasionalRiders: [bea, max] },
    { setup: lake, intervalDays: 23, hour: 10, rider: zoe, occasionalRiders: [bea, cal] },
  ];
  const random = createRandom(RANDOM_SEED);
  let tripCount = 0;
  for (const { setup, intervalDays, hour, rider, occasionalRiders } of schedule) {
    for (let daysAgo = intervalDays; daysAgo <= HISTORY_DAY_COUNT; daysAgo += intervalDays) {
      const priceFactor = random.drawInteger(94, 106) / 100;
      const price = roundToDecimals(setup.vehicle.lastPrice * priceFactor, RATE_DECIMALS);
      const riders = [rider, ...occasionalRiders.filter(() => random.drawBoolean(0.5))];
      await logTrip(setup, { daysAgo, hour, price, riders });
      tripCount++;
    }
  }
  return tripCount;
}

/** Trips with each option, one from which an edit removes a rider, and one that is deleted. */
export async function logSpecialTrips({ users, guest, setups }: DemoUsers) {
  const { ace, bea, cal, max, zoe } = users;
  const { airport, coast, hike, lake, practice } = setups;
  const trips = {
    extraCosts: await logTrip(coast, {
      daysAgo: 9,
      hour: 7,
      riders: [{ ...ace, isDriver: true }, cal, max, { ...zoe, isOneWay: true }],
      payerIds: [ace.userId],
      extraCosts: [
        { kind: 'toll', amountCents: 1450, payerId: bea.userId },
        { kind: 'parking', amountCents: 2400, payerId: cal.userId },
      ],
    }),
    secondCurrency: await logTrip(coast, {
      daysAgo: 40,
      hour: 11,
      riders: [ace, cal],
      currency: 'EUR',
      price: 1.729,
      extraCosts: [{ kind: 'ferry', amountCents: 3800, payerId: bea.userId }],
    }),
    receiptTotal: await logTrip(lake, {
      daysAgo: 13,
      hour: 12,
      riders: [max, { userId: guest.id }],
      fuelCostOverrideCents: 1875,
    }),
    night: await logTrip(airport, {
      daysAgo: 6,
      hour: 4,
      isReturn: false,
      riders: [{ userId: guest.id }],
      extraCosts: [{ kind: 'parking', amountCents: 600, payerId: ace.userId }],
    }),
    edited: await logTrip(hike, { daysAgo: 2, hour: 9, riders: [ace, bea, max] }),
    deleted: await logTrip(practice, { daysAgo: 3, hour: 19, riders: [ace] }),
  };

  const editedTrip = toTripInput(trips.edited);
  await api.updateTrip({
    client: cal.client,
    path: { id: editedTrip.id },
    body: {
      ...editedTrip,
      price: 4.35,
      participants: editedTrip.participants.filter(({ userId }) => userId !== max.userId),
    },
  });
  await api.deleteTrip({ client: bea.client, path: { id: trips.deleted.id } });
  return trips;
}
