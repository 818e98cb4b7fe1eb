import { randomUUID } from 'node:crypto';
import { expectSuccess } from './users';

export const VEHICLE_SNAPSHOT = {
  nickname: 'Comet',
  fuelType: 'gasoline',
  efficiency: 8,
  efficiencyUnit: 'L/100km',
};

export function buildParticipants(drivers, riders) {
  return [
    ...drivers.map(({ id }) => ({ userId: id, isDriver: true })),
    ...riders.map(({ id }) => ({ userId: id, isDriver: false })),
  ];
}

/** 100 km that cost 12.00 USD, unless `overrides` says otherwise. */
export function buildTrip(driver, riders, overrides = {}) {
  return {
    id: randomUUID(),
    originLabel: 'Vaduz',
    destLabel: 'Malbun',
    oneWayKm: 50,
    isReturn: true,
    vehicleSnapshot: VEHICLE_SNAPSHOT,
    price: 1.5,
    currency: 'USD',
    tripAt: '2025-06-15T09:41:00+02:00',
    participants: buildParticipants([driver], riders),
    updatedAt: '2025-06-15T08:00:00.000Z',
    ...overrides,
  };
}

/** Creates a trip as its driver, and returns the request body for later edits. */
export async function createTrip(driver, riders, overrides = {}) {
  const input = buildTrip(driver, riders, overrides);
  expectSuccess(await driver.post('/trips', input));
  return input;
}

export function editTrip(creator, input, changes, headers?) {
  return creator.patch(`/trips/${input.id}`, { ...input, ...changes }, headers);
}

export function buildSettlement(debtor, creditor, amountCents: number, overrides = {}) {
  return {
    id: randomUUID(),
    fromUser: debtor.id,
    toUser: creditor.id,
    amountCents,
    currency: 'USD',
    lastSettlementId: null,
    ...overrides,
  };
}

export async function createSettlement(debtor, creditor, amountCents: number, overrides = {}) {
  return expectSuccess(
    await creditor.post('/settlements', buildSettlement(debtor, creditor, amountCents, overrides)),
  );
}

export const buildVehicle = (overrides = {}) => ({
  id: randomUUID(),
  ...VEHICLE_SNAPSHOT,
  ...overrides,
});

export function buildRoute(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Commute',
    originLabel: 'Vaduz',
    destLabel: 'Malbun',
    distanceKm: 13.266,
    ...overrides,
  };
}

export async function createVehicle(owner, overrides = {}) {
  return expectSuccess(await owner.post('/vehicles', buildVehicle(overrides)));
}

export async function createRoute(owner, overrides = {}) {
  return expectSuccess(await owner.post('/routes', buildRoute(overrides)));
}

export async function getLedgerEntry(user, other) {
  return (await user.getBody('/ledger')).entries.find((entry) => entry.user.id === other.id);
}

/** What `other` owes `user`, by currency. */
export async function getBalances(user, other) {
  const balances = (await getLedgerEntry(user, other))?.balances ?? [];
  return Object.fromEntries(balances.map(({ currency, netCents }) => [currency, netCents]));
}

/** Follows `nextCursor` to the end. `url` must already have a query string. */
export async function readAllPages(user, url: string, field: string) {
  let page = await user.getBody(url);
  const items = [...page[field]];
  while (page.nextCursor) {
    page = await user.getBody(`${url}&cursor=${encodeURIComponent(page.nextCursor)}`);
    items.push(...page[field]);
  }
  return items;
}
