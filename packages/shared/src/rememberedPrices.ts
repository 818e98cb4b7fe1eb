import type { CurrencyCode } from './currencies';
import { getPriceUnit, type EfficiencyUnit, type PriceUnit } from './units';

// A vehicle has one record for each price that its owner typed, in the Garage or on an active trip.
// The price that it remembers for a currency is that of the newest record.

/** How many records of one currency and price unit a reply lists, newest last. */
export const PRICE_RECORD_LIMIT = 10;

export interface PriceRecord {
  /** Null when the user cleared the price in the Garage. */
  price: number | null;
  currency: CurrencyCode;
  priceUnit: PriceUnit;
  typedAt: string;
  /** `typedAt`, or the trip's `tripAt` if that is earlier. */
  effectiveAt: string;
  /** Null for a price typed in the Garage. */
  tripId: string | null;
}

export type RememberedPrice = PriceRecord & { price: number };

export interface PricedVehicle {
  efficiencyUnit: EfficiencyUnit;
  prices: readonly PriceRecord[];
}

/**
 * When the user typed the price, or null if they did not touch it. Version 1.0 of the app does not
 * send it, so where it is undefined a price counts as typed if it differs from the stored one.
 */
type PriceTypedAt = string | null | undefined;

export interface GaragePriceInput {
  efficiencyUnit: EfficiencyUnit;
  lastPrice: number | null;
  /** Null only with a null `lastPrice`, which then clears the price of every currency. */
  lastPriceCurrency: CurrencyCode | null;
  priceTypedAt?: PriceTypedAt;
}

export interface PricedTrip {
  id: string;
  status: string;
  vehicleId: string | null;
  vehicleSnapshot: { efficiencyUnit: EfficiencyUnit };
  /** A trip without a price leaves no record, so the one before it still stands. */
  price: number | null;
  currency: CurrencyCode;
  tripAt: string;
  updatedAt: string;
}

export interface TripPriceChange<Trip extends PricedTrip = PricedTrip> {
  /** Undefined when the write creates the trip. */
  before: Trip | undefined;
  after: Trip;
  priceTypedAt?: PriceTypedAt;
}

type UnitPrice = Pick<PriceRecord, 'price' | 'currency' | 'priceUnit'>;

function isSamePrice(a: UnitPrice, b: UnitPrice): boolean {
  return a.price === b.price && a.currency === b.currency && a.priceUnit === b.priceUnit;
}

function getTripPrice({ price, currency, vehicleSnapshot }: PricedTrip): UnitPrice {
  return { price, currency, priceUnit: getPriceUnit(vehicleSnapshot.efficiencyUnit) };
}

function getEarlierInstant(instant: string, otherMs: number): string {
  return new Date(Math.min(Date.parse(instant), otherMs)).toISOString();
}

function compareRecords(a: PriceRecord, b: PriceRecord): number {
  return (
    Date.parse(a.effectiveAt) - Date.parse(b.effectiveAt) ||
    Date.parse(a.typedAt) - Date.parse(b.typedAt)
  );
}

/** The remembered price of each currency, in the vehicle's price unit, newest first. */
export function listRememberedPrices({ efficiencyUnit, prices }: PricedVehicle): RememberedPrice[] {
  const newestFirst = prices
    .filter(({ priceUnit }) => priceUnit === getPriceUnit(efficiencyUnit))
    .sort(compareRecords)
    .reverse();
  return newestFirst
    .filter((record) => record === newestFirst.find(({ currency }) => currency === record.currency))
    .filter((record): record is RememberedPrice => record.price !== null);
}

export function findRememberedPrice(
  vehicle: PricedVehicle,
  currency: CurrencyCode,
): RememberedPrice | undefined {
  return listRememberedPrices(vehicle).find((record) => record.currency === currency);
}

/** The fields of a vehicle reply that hold its newest remembered price, in any currency. */
export function getLastPriceFields(vehicle: PricedVehicle) {
  const [newest] = listRememberedPrices(vehicle);
  return { lastPrice: newest?.price ?? null, lastPriceCurrency: newest?.currency ?? null };
}

/** The records that saving `input` adds to a vehicle that has `prices`. */
export function buildGaragePriceRecords(
  prices: readonly PriceRecord[],
  { efficiencyUnit, lastPrice: price, lastPriceCurrency, priceTypedAt }: GaragePriceInput,
  nowMs: number,
): PriceRecord[] {
  if (priceTypedAt === null) return [];
  const typedAt = getEarlierInstant(priceTypedAt ?? new Date(nowMs).toISOString(), nowMs);
  const priceUnit = getPriceUnit(efficiencyUnit);
  const remembered = listRememberedPrices({ efficiencyUnit, prices });
  const currencies = lastPriceCurrency
    ? [lastPriceCurrency]
    : remembered.map(({ currency }) => currency);
  return currencies
    .map((currency) => ({
      price,
      currency,
      priceUnit,
      typedAt,
      effectiveAt: typedAt,
      tripId: null,
    }))
    .filter((record) => priceTypedAt || !remembered[0] || !isSamePrice(record, remembered[0]));
}

function inferPriceTypedAt({ before, after }: TripPriceChange): string | null {
  const isUnchanged =
    before?.vehicleId === after.vehicleId && isSamePrice(getTripPrice(before), getTripPrice(after));
  return isUnchanged ? null : after.updatedAt;
}

/**
 * The record that a trip has after `change`, on the vehicle `change.after.vehicleId`.
 * `storedRecord` is the one that it had on that vehicle before.
 */
export function buildTripPriceRecord(
  storedRecord: PriceRecord | undefined,
  change: TripPriceChange,
  nowMs: number,
): PriceRecord | undefined {
  const { after, priceTypedAt = inferPriceTypedAt(change) } = change;
  if (after.status !== 'active' || after.price === null) return undefined;
  const price = getTripPrice(after);
  const keptTypedAt = storedRecord && isSamePrice(storedRecord, price) && storedRecord.typedAt;
  const typedAt = priceTypedAt ? getEarlierInstant(priceTypedAt, nowMs) : keptTypedAt;
  if (!typedAt) return undefined;
  const effectiveAt = getEarlierInstant(typedAt, Date.parse(after.tripAt));
  return { ...price, typedAt, effectiveAt, tripId: after.id };
}

/** The records of `vehicle` after a trip of its owner is created, edited or deleted. */
export function applyTripToPrices(
  vehicle: { id: string; prices: readonly PriceRecord[] },
  change: TripPriceChange,
  nowMs: number,
): PriceRecord[] {
  const storedRecord = vehicle.prices.find(({ tripId }) => tripId === change.after.id);
  const otherRecords = vehicle.prices.filter((record) => record !== storedRecord);
  const record =
    change.after.vehicleId === vehicle.id && buildTripPriceRecord(storedRecord, change, nowMs);
  return record ? [...otherRecords, record] : otherRecords;
}
